import { orderBy } from 'es-toolkit/array';
import type { Region } from '../engine';
import { meanScore, SURE } from '../glyphs';
import { cropOf, readAgain, readCrop, readRegion, type Line } from '../lines';
import { aspectOf, holds, partOf } from '../regions';
import type { Scan } from '../scan';
import { withSigns } from '../signs';
import { strokesIn } from '../strokes';
import { isFigure, isSize } from './kinds';
import { readSmallCents } from './smallCents';

const LONE_CENTS = /^[.,]?\d\d$/;
/** A unit after something that is no number, or digits that end in a unit's twin. */
const MISREAD_SIZE =
  /(?:^[0Oo]+ ?|\d[a-z]\d+|[a-z] )(?:[gG]|ml?)\b|\b\d{2,3} ?[89]$|\b\d\.\d1$|\dm$/;

/** Where the large digits before raised cents would stand. */
const beforeCents = (cents: Region) =>
  partOf(cents, {
    left: -cents.width / 2 - 1.2 * cents.height,
    right: -cents.width / 2,
    top: -0.6 * cents.height,
    bottom: 1.8 * cents.height,
  });

async function readPrice(scan: Scan, region: Region) {
  const joined = await readSmallCents(scan, await cropOf(scan, region));
  if (joined) {
    return joined;
  }
  const line = await readRegion(scan, region);
  // The detector can find the cents and miss a large digit before them.
  const completed =
    LONE_CENTS.test(line.text) &&
    (await readSmallCents(scan, { ...line, region: beforeCents(region) }));
  const isDoubtful =
    isFigure(line) && Math.min(line.confidence, meanScore(line.glyphs)) < SURE;
  return (
    completed ||
    withSigns(scan, isDoubtful ? await readAgain(scan, line) : line)
  );
}

async function readWording(scan: Scan, region: Region, wantsSize: boolean) {
  const crop = await cropOf(scan, region);
  // A step for each stroke is the least that reads well. Blur hides strokes.
  const steps =
    3 +
    Math.max(1.15 * (await strokesIn(scan.engine, crop)), 3 * aspectOf(region));
  const first = await readCrop(scan, crop, steps);
  const isDoubtfulSize =
    wantsSize && MISREAD_SIZE.test(first.text) && !isSize(first);
  const line = isDoubtfulSize ? await readAgain(scan, first) : first;
  return /\d[.,]\d|^.{0,4}$/.test(line.text) ? withSigns(scan, line) : line;
}

/** Reads a region, and adds it to a tag's lines, which stay tallest first. */
export async function withRegion(
  scan: Scan,
  lines: Line[],
  region: Region,
): Promise<Line[]> {
  const priceHeight = lines.find(isFigure)?.region.height ?? 0;
  const line =
    aspectOf(region) < 4 && region.height > priceHeight / 2
      ? await readPrice(scan, region)
      : await readWording(scan, region, !lines.some(isSize));
  const others = lines.filter(
    other =>
      !(
        holds(line.region, other.region) &&
        line.text.includes(other.text.replace(/\W/g, ''))
      ),
  );
  return orderBy([...others, line], [each => each.region.height], ['desc']);
}
