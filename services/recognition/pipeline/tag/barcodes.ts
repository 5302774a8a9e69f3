import type { Region, TextEngine } from '../engine';
import { AS_TAKEN } from '../levels';
import { aspectOf, partOf } from '../regions';

const ROWS = 10;
const MOST_COLUMNS = 256;
/** The change of grey that plain paper stays under. */
const NOISE = 4;

/** Whether a band has edges all along it, and hardly any across. */
async function isStriped(
  engine: TextEngine,
  region: Region,
  mostAcross: number,
) {
  const width = Math.min(Math.round(ROWS * aspectOf(region)), MOST_COLUMNS);
  const greys = await engine.sample({
    region,
    width,
    height: ROWS,
    ...AS_TAKEN,
  });
  let [along, across, edges] = [0, 0, 0];
  for (let index = width; index < greys.length; index++) {
    const change = Math.abs(greys[index] - greys[index - 1]);
    along += change;
    across += Math.abs(greys[index] - greys[index - width]);
    edges += change > NOISE ? 1 : 0;
  }
  return across < mostAcross * along && edges > greys.length / 2;
}

/** Whether a region is a barcode, or the number under one. */
export async function isBarcode(
  engine: TextEngine,
  region: Region,
): Promise<boolean> {
  const bandAt = (middle: number) =>
    partOf(region, {
      top: (middle - 0.3) * region.height,
      bottom: (middle + 0.3) * region.height,
    });
  return (
    aspectOf(region) > 3 &&
    ((await isStriped(engine, bandAt(0), 0.22)) ||
      isStriped(engine, bandAt(-0.8), 0.33))
  );
}
