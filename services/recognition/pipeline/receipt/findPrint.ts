import { clamp, medianBy, range } from 'es-toolkit/math';
import type { Region } from '../engine';
import { findRegions, scaleFor } from '../findRegions';
import {
  aspectOf,
  boundsIn,
  cornersOf,
  gapBetween,
  grown,
  holds,
  meanAxis,
  partOf,
  regionAround,
} from '../regions';
import type { Scan } from '../scan';

/** In the detector's pixels. */
const GLANCE = { pixels: 250_000, shortSide: 256, longSide: 6000 };
const CLOSE = {
  lineHeight: 38,
  narrowest: 640,
  widest: 1280,
  bandHeight: 1280,
};
/** With fewer lines than this, the glance may have missed most of the print. */
const FEWEST_LINES = 8;

function continues(one: Region, other: Region) {
  const { top, bottom } = boundsIn(
    one,
    cornersOf({ ...other, angle: one.angle }),
  );
  const step = Math.max(
    Math.abs(top + one.height / 2),
    Math.abs(bottom - one.height / 2),
  );
  // A faint decimal point leaves an amount in two short pieces.
  const reach = aspectOf(one) < 2.5 && aspectOf(other) < 2.5 ? 0.4 : 0;
  return step < one.height * 0.3 && gapBetween(one, other) < one.height * reach;
}

/** Joins the pieces of a line, and a line that two bands both hold. */
function joined(regions: Region[]) {
  const lines: Region[] = [];
  for (const region of regions) {
    const index = lines.findIndex(line => continues(line, region));
    if (index < 0) {
      lines.push(region);
    } else {
      const pair = [lines[index], region];
      lines[index] = regionAround(
        pair.flatMap(cornersOf),
        meanAxis(pair, region.angle),
      );
    }
  }
  return lines;
}

/**
 * A glance shows where the print is, how it lies and how large it is. It is then
 * looked at level and close, in bands so that a long receipt fits in memory.
 */
export async function findPrint(
  { engine, report }: Scan,
  photo: Region,
): Promise<Region[]> {
  const [short, long] = [photo.width, photo.height].sort((a, b) => a - b);
  const glance = await findRegions(
    engine,
    photo,
    Math.max(
      scaleFor(photo, GLANCE.pixels),
      Math.min(GLANCE.shortSide / short, GLANCE.longSide / long),
    ),
  );
  if (glance.length === 0) {
    return [];
  }
  const lineHeight = medianBy(glance, region => region.height);
  const seen = glance.length < FEWEST_LINES ? [photo] : glance;
  const print = regionAround(seen.flatMap(cornersOf), meanAxis(glance));
  const area = grown(print, 2 * lineHeight, 4 * lineHeight);
  const scale = clamp(
    CLOSE.lineHeight / lineHeight,
    Math.min(CLOSE.narrowest / area.width, 3),
    CLOSE.widest / area.width,
  );

  const bands = Math.ceil((area.height * scale) / CLOSE.bandHeight);
  const edge = (index: number) => (index / bands - 0.5) * area.height;
  const regions: Region[] = [];
  for (const index of range(bands)) {
    const band = partOf(area, { top: edge(index), bottom: edge(index + 1) });
    const found = await findRegions(
      engine,
      grown(band, 0, bands > 1 ? 3 * lineHeight : 0),
      scale,
    );
    regions.push(
      ...found.filter(region => holds(grown(band, 0, lineHeight / 2), region)),
    );
    report((index + 1) / bands);
  }
  return joined(regions);
}
