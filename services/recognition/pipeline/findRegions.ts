import { coresOf } from './cores';
import type { Levels, Region, TextEngine } from './engine';
import { AS_TAKEN } from './levels';
import { aspectOf, grown, meanAxis, regionAround } from './regions';

/** The detector takes sides that are multiples of this. */
const STRIDE = 32;
const PIXEL_SCORE = 0.3;

/** The scale at which an area has about this many pixels. */
export const scaleFor = ({ width, height }: Region, pixels: number): number =>
  Math.sqrt(pixels / (width * height));

/** Only a long core shows which way its line runs. */
const isLong = (core: Region) => aspectOf(core) > 4;

/** Follows the nearest guides most, since paper curls. */
const angleAt = (core: Region, guides: Region[], main: number) =>
  meanAxis(guides, main, ({ centreX, centreY, width, height }) => {
    const distance = Math.hypot(centreX - core.centreX, centreY - core.centreY);
    return (width / (distance + height)) ** 2;
  });

/** Undoes the shrinking that the detector was trained with. */
const toFullSize = (core: Region) =>
  grown(core, (0.75 * core.width * core.height) / (core.width + core.height));

/** The lines in an area of the photo, without those that cross the rest. */
export async function findRegions(
  engine: TextEngine,
  area: Region,
  scale: number,
  levels: Levels = AS_TAKEN,
): Promise<Region[]> {
  const [width, height] = [area.width, area.height].map(
    side => Math.max(1, Math.round((side * scale) / STRIDE)) * STRIDE,
  );
  const patch = { region: area, width, height, ...levels };
  const cores = coresOf(await engine.findText(patch, PIXEL_SCORE), patch);

  const long = cores.map(core => core.region).filter(isLong);
  const main = meanAxis(long, area.angle);
  const runsAlong = ({ angle }: Region) => Math.cos(2 * (angle - main)) > 0.5;
  const guides = long.filter(runsAlong);
  return cores
    .filter(({ region }) => !isLong(region) || runsAlong(region))
    .map(({ outline, region }) =>
      toFullSize(regionAround(outline, angleAt(region, guides, main))),
    );
}
