import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { tagDrawable, tagSvg } from './drawing';

const PLUM = '#5B2A4A';
const PALE_PLUM = '#E2B5D0';
const WARM_WHITE = '#FDFCFB';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Jamraka/Images.xcassets';

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCHER_DP = 48;
const LAUNCH_MARK_POINTS = 192;

const iconSvg = (pixels: number, rounding = 0.22) =>
  tagSvg(pixels, WARM_WHITE, { color: PLUM, rounding });

async function write(path: string, content: string | Buffer) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  console.log(path);
}

async function render(path: string, svg: string) {
  await write(path, await sharp(Buffer.from(svg)).png().toBuffer());
}

async function drawForAndroid() {
  const drawables = `${ANDROID}/drawable`;
  await write(
    `${drawables}/ic_launcher_foreground.xml`,
    tagDrawable(WARM_WHITE),
  );
  await write(`${drawables}/launch_mark.xml`, tagDrawable('@color/primary'));
  // Android 7 has no adaptive icons.
  for (const [density, scale] of Object.entries(DENSITIES)) {
    await render(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      iconSvg(LAUNCHER_DP * scale),
    );
  }
}

async function drawForIos() {
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  const opaque = sharp(Buffer.from(iconSvg(1024, 0))).removeAlpha();
  await write(
    `${IOS}/AppIcon.appiconset/icon.png`,
    await opaque.png().toBuffer(),
  );
  for (const [mode, color] of Object.entries({
    light: PLUM,
    dark: PALE_PLUM,
  })) {
    for (const scale of [2, 3]) {
      await render(
        `${IOS}/LaunchMark.imageset/${mode}@${scale}x.png`,
        tagSvg(LAUNCH_MARK_POINTS * scale, color),
      );
    }
  }
}

async function main() {
  await drawForAndroid();
  await drawForIos();
  await render('docs/images/icon.png', iconSvg(128));
}

main();
