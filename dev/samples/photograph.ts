import { once } from 'es-toolkit/function';
import sharp from 'sharp';
import { FONT_FILES } from '../preview/fontFiles';

// Setting text in a font file is how sharp learns of it for SVG too.
const loadFonts = once(async () => {
  for (const fontfile of Object.values(FONT_FILES)) {
    await sharp({ text: { text: 'a', fontfile } })
      .raw()
      .toBuffer();
  }
});

/** Turns a drawing into a JPEG, in the app's own fonts. */
export async function photograph(svg: string): Promise<Buffer> {
  await loadFonts();
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
