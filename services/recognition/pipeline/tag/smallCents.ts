import { minBy } from 'es-toolkit/array';
import { inked, textOf, type Glyph } from '../glyphs';
import { lineOf, readCrop, type Crop, type Line } from '../lines';
import { grown, partOf, type Bounds } from '../regions';
import type { Scan } from '../scan';
import { heightOf, shapesIn } from '../shapes';
import { withSigns } from '../signs';

const POINT: Glyph = { text: '.', score: 1, at: 0.5, candidates: [] };

const around = (shapes: Bounds[]): Bounds => ({
  left: Math.min(...shapes.map(shape => shape.left)),
  top: Math.min(...shapes.map(shape => shape.top)),
  right: Math.max(...shapes.map(shape => shape.right)),
  bottom: Math.max(...shapes.map(shape => shape.bottom)),
});

/** `first`, and the shapes of its size that follow it closely on its level. */
function rowFrom(first: Bounds, shapes: Bounds[]) {
  const height = heightOf(first);
  const row = [first];
  for (const shape of shapes.filter(({ left }) => left > first.left)) {
    const last = row[row.length - 1];
    if (
      shape.left - last.right < 0.7 * height &&
      Math.abs(shape.top - last.top) < 0.25 * height &&
      Math.abs(heightOf(shape) - heightOf(last)) < 0.17 * height
    ) {
      row.push(shape);
    }
  }
  return row;
}

/** Finds large digits that start before `right`, and smaller ones after them. */
function splitPrice(shapes: Bounds[], halfWidth: number) {
  const own = shapes.filter(
    ({ left, right }) => right > -halfWidth && left < halfWidth,
  );
  const height = Math.max(...own.map(heightOf));
  const first = own.find(shape => heightOf(shape) > 0.85 * height);
  if (!first) {
    return null;
  }
  const whole = around([
    ...rowFrom(first, shapes),
    ...own.filter(shape => heightOf(shape) > 0.85 * height),
  ]);
  const rows = shapes
    .filter(
      shape =>
        heightOf(shape) > 0.25 * height &&
        heightOf(shape) < 0.83 * height &&
        shape.top > whole.top - 0.25 * height &&
        shape.bottom < whole.bottom + 0.15 * height &&
        shape.left > whole.right - 0.15 * height &&
        shape.left < whole.right + 0.6 * height,
    )
    .map(shape => around(rowFrom(shape, shapes)))
    .filter(row => row.right - row.left > 0.7 * heightOf(row));
  const cents = minBy(rows, row => row.top + row.left / 2);
  return cents ? { whole, cents } : null;
}

/**
 * Reads a price with smaller cents in its two parts, since PP-OCR would run them
 * together. Null when the crop holds no such price.
 */
export async function readSmallCents(
  scan: Scan,
  { region, levels }: Crop,
): Promise<Line | null> {
  const window = grown(region, region.height * 0.9, region.height * 0.2);
  // Thinner ink frees digits that touch, and thicker ink joins a display's bars.
  const split = async (thicker: number) => {
    const shift = (levels.paper - levels.ink) * thicker;
    const crop = {
      region: window,
      levels: { ink: levels.ink + shift, paper: levels.paper + shift },
    };
    return splitPrice(await shapesIn(scan.engine, crop), region.width / 2);
  };
  const parts = (await split(0)) ?? (await split(-0.2)) ?? (await split(0.2));
  if (!parts) {
    return null;
  }
  const cropAt = (bounds: Bounds) => ({
    region: grown(
      partOf(region, bounds),
      heightOf(bounds) * 0.1,
      heightOf(bounds) * 0.15,
    ),
    levels,
  });
  const read = async (bounds: Bounds) => {
    const line = await withSigns(scan, await readCrop(scan, cropAt(bounds)));
    return inked(line.glyphs);
  };
  const cents = (await read(parts.cents)).map(g => ({
    ...g,
    text: g.text.replace(/o/i, '0'),
  }));
  if (!/^\D?\d\d\D?$/.test(textOf(cents))) {
    return null;
  }
  const left = Math.min(
    parts.whole.left,
    heightOf(parts.whole) * 0.1 - region.width / 2,
  );
  const whole = await read({ ...parts.whole, left });
  const end = textOf(whole).search(/\d\W*$/) + 1;
  const digits = cents.filter(({ text }) => /\d/.test(text));
  const sign = cents.filter(({ text }) => /[€£฿]/.test(text));
  return end === 0
    ? null
    : lineOf(cropAt({ ...around([parts.whole, parts.cents]), left }), [
        ...whole.slice(0, end),
        POINT,
        ...digits,
        ...sign,
      ]);
}
