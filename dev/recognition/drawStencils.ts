import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chunk } from 'es-toolkit/array';
import sharp from 'sharp';
import { inkRuns } from '../../services/recognition/pipeline/shapes';
import { gridOf } from '../../services/recognition/pipeline/stencils';
import { installed } from './modelFiles';

const TARGET = path.join(
  __dirname,
  '../../services/recognition/pipeline/stencils.json',
);

const SIGNS_AND_RIVALS = '£€฿¢$(0123456789';
const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙/';
const FAMILIES = {
  Inter: SIGNS_AND_RIVALS,
  Oswald: SIGNS_AND_RIVALS.replace('฿', ''),
  'Noto Sans Thai': SIGNS_AND_RIVALS + THAI_DIGITS,
  Sarabun: SIGNS_AND_RIVALS + THAI_DIGITS,
};
const WEIGHTS = { Regular: '400Regular', Bold: '700Bold' };

function fontFile(family: string, weight: string) {
  const folder = family.toLowerCase().replaceAll(' ', '-');
  const name = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return installed(`@expo-google-fonts/${folder}/${weight}/${name}`);
}

/** A character's grid, with one digit for the ink in each cell. */
async function stencilOf(text: string, font: string, fontfile: string) {
  const { data, info } = await sharp({ text: { text, font, fontfile } })
    .negate()
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const runs = chunk([...data], info.width).flatMap(inkRuns);
  return gridOf(runs)
    .map(ink => Math.round(ink * 9))
    .join('');
}

async function main() {
  const stencils: Record<string, string[]> = {};
  for (const [family, characters] of Object.entries(FAMILIES)) {
    for (const [style, weight] of Object.entries(WEIGHTS)) {
      const font = [`${family} ${style} 80`, fontFile(family, weight)] as const;
      for (const character of characters) {
        (stencils[character] ??= []).push(await stencilOf(character, ...font));
      }
    }
  }
  await writeFile(TARGET, `${JSON.stringify(stencils, null, 2)}\n`);
}

main();
