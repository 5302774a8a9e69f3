import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Region, TextEngine } from '../engine';
import { AS_TAKEN } from '../levels';
import { aspectOf, partOf } from '../regions';

const SAMPLE = { width: 128, height: 4 };

const product = (one: number[], other: number[]) =>
  sumBy(one, (value, index) => value * other[index]);

/** Bars have the same edges at every height, which letters do not. */
async function isStriped(engine: TextEngine, region: Region) {
  const greys = await engine.sample({ region, ...SAMPLE, ...AS_TAKEN });
  const [first, ...others] = chunk(greys, SAMPLE.width).map(row =>
    row.slice(1).map((grey, index) => grey - row[index]),
  );
  const strong = first.filter(
    edge => edge ** 2 > Math.max(9, product(first, first) / SAMPLE.width / 10),
  );
  return (
    strong.length > SAMPLE.width * 0.4 &&
    others.every(
      edges =>
        product(first, edges) >
        0.5 * Math.sqrt(product(first, first) * product(edges, edges)),
    )
  );
}

/** Whether a region is a barcode, or the number under one. */
export async function isBarcode(
  engine: TextEngine,
  region: Region,
): Promise<boolean> {
  const above = partOf(region, {
    top: -1.2 * region.height,
    bottom: -0.45 * region.height,
  });
  return (
    aspectOf(region) > 3 &&
    ((await isStriped(engine, above)) || isStriped(engine, region))
  );
}
