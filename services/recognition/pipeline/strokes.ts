import { chunk } from 'es-toolkit/array';
import { clamp, meanBy } from 'es-toolkit/math';
import type { Crop, TextEngine } from './engine';
import { softened } from './levels';
import { aspectOf, grown } from './regions';

const COLUMNS_PER_HEIGHT = 32;
/** A smaller change of grey is noise. */
const LEAST_SWING = 14;

function countDips(greys: number[]) {
  let [dips, extreme, isFalling] = [0, greys[0], false];
  for (const grey of greys) {
    if (isFalling ? grey < extreme : grey > extreme) {
      extreme = grey;
    } else if (Math.abs(grey - extreme) > LEAST_SWING) {
      [extreme, isFalling] = [grey, !isFalling];
      dips += isFalling ? 1 : 0;
    }
  }
  return dips;
}

/** How many strokes of ink the middle of a line crosses: about two a letter. */
export async function strokesIn(
  engine: TextEngine,
  { region, levels }: Crop,
): Promise<number> {
  const width = clamp(
    Math.round(COLUMNS_PER_HEIGHT * aspectOf(region)),
    8,
    1600,
  );
  const middle = grown(region, 0, -0.35 * region.height);
  const greys = await engine.sample({
    region: middle,
    width,
    height: 3,
    ...softened(levels, 0.1),
  });
  return meanBy(chunk(greys, width), countDips);
}
