import type { Crop } from '../engine';
import type { Glyph } from '../glyphs';
import { lineOf, readCrop, type Line } from '../lines';
import { grown, partOf, type Bounds } from '../regions';
import type { Scan } from '../scan';
import { heightOf, shapesIn } from '../shapes';
import { withSigns } from '../signs';
import { settleTwins } from '../twins';
import { around, splitPrice } from './splitPrice';

const WHOLE = /^.*\d(?=\W*$)/;
const CENTS = /^[^\dOo]? ?[\dOo] ?[\dOo] ?[^\dOo]?$/;
const POINT: Glyph = { text: '.', score: 1, at: 0.5, candidates: [] };

async function findParts({ engine }: Scan, { region, levels }: Crop) {
  const window = grown(region, region.height * 0.9, region.height * 0.2);
  // Thinner ink frees digits that touch, and thicker ink joins a display's bars.
  for (const thicker of [0, -0.2, 0.2]) {
    const shift = (levels.paper - levels.ink) * thicker;
    const shifted = { ink: levels.ink + shift, paper: levels.paper + shift };
    const shapes = await shapesIn(engine, { region: window, levels: shifted });
    const parts = splitPrice(shapes, region.width);
    if (parts) {
      return parts;
    }
  }
  return null;
}

/**
 * Reads a price with smaller cents in its two parts, since PP-OCR would run them
 * together. Null when the crop holds no such price.
 */
export async function readSmallCents(
  scan: Scan,
  crop: Crop,
): Promise<Line | null> {
  const parts = await findParts(scan, crop);
  if (!parts) {
    return null;
  }
  const cropAt = (bounds: Bounds) => ({
    region: grown(
      partOf(crop.region, bounds),
      heightOf(bounds) * 0.1,
      heightOf(bounds) * 0.15,
    ),
    levels: crop.levels,
  });
  async function read(bounds: Bounds, pattern: RegExp) {
    const line = await withSigns(scan, await readCrop(scan, cropAt(bounds)));
    const match = pattern.exec(line.text);
    return match && line.glyphs.slice(0, match[0].length);
  }

  // A small currency sign may stand before the large digits.
  const left = Math.min(
    parts.whole.left,
    heightOf(parts.whole) * 0.1 - crop.region.width / 2,
  );
  const signed = { ...parts.whole, left };
  const cents = await read(parts.cents, CENTS);
  const whole =
    cents && ((await read(signed, WHOLE)) ?? (await read(parts.whole, WHOLE)));
  if (!cents || !whole) {
    return null;
  }
  const isDigit = (glyph?: Glyph) => /[\dOo]/.test(glyph?.text ?? '');
  const glyphs = [
    ...whole.filter(
      ({ text }, at) =>
        text !== ' ' || !isDigit(whole[at - 1]) || !isDigit(whole[at + 1]),
    ),
    POINT,
    ...cents.filter(isDigit),
    ...cents.filter(({ text }) => /[€£฿]/.test(text)),
  ];
  return lineOf(cropAt(around([signed, parts.cents])), settleTwins(glyphs));
}
