import { orderBy } from 'es-toolkit/array';
import type { TextLine } from '../../../../types/recognition';
import type { Levels, Region } from '../engine';
import { findRegions, scaleFor } from '../findRegions';
import { finish } from '../finish';
import { AS_TAKEN } from '../levels';
import type { Line } from '../lines';
import { isUpright, isUpsideDown } from '../orientation';
import {
  cornersOf,
  meanAxis,
  offsetOf,
  regionAround,
  upsideDown,
} from '../regions';
import { stageOf, type Scan } from '../scan';
import { showsThai } from '../thai/script';
import { isBarcode } from './barcodes';
import { showsPrice } from './kinds';
import { withRegion } from './readTagLine';
import { isCovered, matters, thaiProbes } from './relevance';

/** The pixels that the detector gets. Its time goes by them. */
const FIRST_LOOK = 100_000;
/** The detector misses very large digits unless it sees them small. */
const FAR_LOOK = 25_000;
/** Brings out an unlit electronic display. */
const BRIGHTENED: Levels = { ink: 0, paper: 80 };
/** Radians beyond which the detector needs the photo turned. */
const STEEP = 0.35;
/** Lines of fewer pixels than this cannot be read. */
const LEAST_HEIGHT = 8;
/** The letters that show a tag to be in Thai. */
const THAI_LETTERS = 4;

async function tallestFirst(...look: Parameters<typeof findRegions>) {
  const regions = await findRegions(...look);
  const legible = regions.filter(({ height }) => height >= LEAST_HEIGHT);
  return orderBy(legible, ['height'], ['desc']);
}

/** The photo turned so that its print is level, and the regions in it. */
async function findLevel({ engine }: Scan, photo: Region) {
  const scale = scaleFor(photo, FIRST_LOOK);
  const regions = await tallestFirst(engine, photo, scale);
  const angle = meanAxis(regions);
  if (Math.abs(angle) < STEEP) {
    return { area: photo, regions };
  }
  const area = regionAround(cornersOf(photo), angle);
  return { area, regions: await tallestFirst(engine, area, scale) };
}

async function readWhatMatters(scan: Scan, area: Region, found: Region[]) {
  // Tags put what matters large and high up, and their small print at the foot.
  const rank = (region: Region) =>
    region.height * (1 - offsetOf(region, area).y / area.height);
  const regions = orderBy(found, [rank], ['desc']);
  let lines: Line[] = [];
  for (const [index, region] of regions.entries()) {
    scan.report(index / regions.length);
    if (
      !isCovered(region, lines) &&
      matters(region, lines) &&
      !(await isBarcode(scan.engine, region))
    ) {
      lines = await withRegion(scan, lines, region);
    }
  }
  return lines;
}

/** Looks from afar for a price that the lines lack. */
async function withPrice(scan: Scan, area: Region, read: Line[]) {
  const scale = scaleFor(area, FAR_LOOK);
  let lines = read;
  for (const levels of [AS_TAKEN, BRIGHTENED]) {
    const far = showsPrice(lines)
      ? []
      : await tallestFirst(scan.engine, area, scale, levels);
    for (const region of far.slice(0, 2)) {
      if (!isCovered(region, lines)) {
        lines = await withRegion(scan, lines, region);
      }
    }
  }
  return lines;
}

async function readUpright(scan: Scan, photo: Region) {
  const { area, regions } = await findLevel(scan, photo);
  const lines = await readWhatMatters(stageOf(scan, 0.4, 0.9), area, regions);
  const sample = orderBy(regions, ['width'], ['desc']).slice(0, 4);
  if (lines.some(isUpright) || !(await isUpsideDown(scan, sample))) {
    return withPrice(scan, area, lines);
  }
  const turned = upsideDown(area);
  const reread = await readWhatMatters(
    stageOf(scan, 0.9, 1),
    turned,
    regions.map(upsideDown),
  );
  return withPrice(scan, turned, reread);
}

/** Reads a tag from its largest print down, as far as the print matters. */
export async function scanTag(scan: Scan, photo: Region): Promise<TextLine[]> {
  const lines = await readUpright(stageOf(scan, 0, 0.8), photo);
  const hasThai = await showsThai(scan, thaiProbes(lines), THAI_LETTERS);
  return finish(stageOf(scan, 0.8, 1), lines, hasThai);
}
