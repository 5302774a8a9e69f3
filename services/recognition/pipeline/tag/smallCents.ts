import type { Crop } from '../engine';
import { inked, textOf, type Glyph } from '../glyphs';
import { lineOf, readCrop, type Line } from '../lines';
import { grown, partOf, type Bounds } from '../regions';
import type { Scan } from '../scan';
import { heightOf, shapesIn } from '../shapes';
import { withSigns } from '../signs';
import { around, splitPrice } from './splitPrice';

const WHOLE = /^.*\d(?=\W*$)/;
const CENTS = /^\D?\d\d\D?$/;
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
    const glyphs = inked(line.glyphs).map(glyph => ({
      ...glyph,
      text: glyph.text.replace(/o/i, '0'),
    }));
    const match = pattern.exec(textOf(glyphs));
    return match && glyphs.slice(0, match[0].length);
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
  return (
    whole &&
    lineOf(cropAt(around([signed, parts.cents])), [
      ...whole,
      POINT,
      ...cents.filter(({ text }) => /\d/.test(text)),
      ...cents.filter(({ text }) => /[€£฿]/.test(text)),
    ])
  );
}
