import { orderBy } from 'es-toolkit/array';
import type { TextLine } from '../../../../types/recognition';
import type { Levels, Region } from '../engine';
import { findRegions, scaleFor } from '../findRegions';
import { finish } from '../finish';
import { AS_TAKEN } from '../levels';
import type { Line } from '../lines';
import { isUpsideDown } from '../orientation';
import {
  aspectOf,
  cornersOf,
  meanAxis,
  regionAround,
  upsideDown,
} from '../regions';
import { stageOf, type Scan } from '../scan';
import { isBarcode } from './barcodes';
import { withRegion } from './readTagLine';
import { isCovered, matters, showsPrice, thaiProbes } from './relevance';

/** The pixels that the detector gets. Its time goes by them. */
const FIRST_LOOK = 110_000;
/** The detector misses very large digits unless it sees them small. */
const FAR_LOOK = 25_000;
/** Brings out an unlit electronic display. */
const BRIGHTENED: Levels = { ink: 0, paper: 80 };
/** Radians beyond which the detector needs the photo turned. */
const STEEP = 0.35;
/** Lines of fewer pixels than this cannot be read. */
const LEAST_HEIGHT = 8;

async function tallestFirst(...look: Parameters<typeof findRegions>) {
  const regions = await findRegions(...look);
  const legible = regions.filter(({ height }) => height >= LEAST_HEIGHT);
  return orderBy(legible, ['height'], ['desc']);
}

/** The photo turned so that its print is upright, and the regions in it. */
async function findUpright(scan: Scan, photo: Region) {
  const scale = scaleFor(photo, FIRST_LOOK);
  let area = photo;
  let regions = await tallestFirst(scan.engine, area, scale);
  if (Math.abs(meanAxis(regions)) > STEEP) {
    area = regionAround(cornersOf(photo), meanAxis(regions));
    regions = await tallestFirst(scan.engine, area, scale);
  }
  const sample = regions.filter(region => aspectOf(region) > 3).slice(0, 4);
  return (await isUpsideDown(scan, sample))
    ? { area: upsideDown(area), regions: regions.map(upsideDown) }
    : { area, regions };
}

/** Reads a tag from its largest print down, as far as the print matters. */
export async function scanTag(scan: Scan, photo: Region): Promise<TextLine[]> {
  const { area, regions } = await findUpright(scan, photo);
  let lines: Line[] = [];
  for (const [index, region] of regions.entries()) {
    stageOf(scan, 0.3, 0.8).report(index / regions.length);
    if (matters(region, lines) && !(await isBarcode(scan.engine, region))) {
      lines = await withRegion(scan, lines, region);
    }
  }
  for (const levels of [AS_TAKEN, BRIGHTENED]) {
    if (!showsPrice(lines)) {
      const far = await tallestFirst(
        scan.engine,
        area,
        scaleFor(photo, FAR_LOOK),
        levels,
      );
      for (const region of far.slice(0, 2)) {
        lines = isCovered(region, lines)
          ? lines
          : await withRegion(scan, lines, region);
      }
    }
  }
  return finish(stageOf(scan, 0.8, 1), lines, thaiProbes(lines));
}
