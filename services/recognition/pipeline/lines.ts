import { sumBy } from 'es-toolkit/math';
import type { Levels, Reading, Region } from './engine';
import { confidenceOf, decodeSteps, inked, textOf, type Glyph } from './glyphs';
import { levelsOf, softened } from './levels';
import { aspectOf, grown } from './regions';
import type { Scan } from './scan';
import { settleTwins } from './twins';

export interface Crop {
  region: Region;
  levels: Levels;
}

/** `text` is that of the glyphs until the line is read as Thai or repaired. */
export interface Line extends Crop, Reading {
  glyphs: Glyph[];
}

const PATCH_HEIGHT = 48;
const STEP_WIDTH = 8;
const MOST_STEPS = 250;
const LEAST_SCORE = 0.01;

export const lineOf = ({ region, levels }: Crop, glyphs: Glyph[]): Line => ({
  region,
  levels,
  glyphs,
  text: textOf(glyphs),
  confidence: confidenceOf(glyphs),
});

/** Reads a crop with PP-OCR. */
export async function readCrop(
  { engine, alphabet }: Scan,
  crop: Crop,
  stretch = 1,
): Promise<Line> {
  // Time goes by width, and a long line reads as well a quarter narrower.
  const wanted = stretch * (4 + 4.4 * aspectOf(crop.region));
  const steps = Math.min(Math.round(wanted), MOST_STEPS);
  const patch = {
    region: crop.region,
    width: steps * STEP_WIDTH,
    height: PATCH_HEIGHT,
    ...softened(crop.levels, 0.5),
  };
  const scores = await engine.scoreSteps(patch, LEAST_SCORE);
  return lineOf(crop, settleTwins(decodeSteps(scores, steps, alphabet)));
}

export const cropOf = async (
  { engine }: Scan,
  region: Region,
): Promise<Crop> => ({
  region,
  levels: await levelsOf(engine, region),
});

const linesRead = new WeakMap<Region, Line>();

/** Reads a region once, however often it is asked for. */
export async function readRegion(scan: Scan, region: Region): Promise<Line> {
  const line =
    linesRead.get(region) ?? (await readCrop(scan, await cropOf(scan, region)));
  linesRead.set(region, line);
  return line;
}

/** Grows with each clear glyph, and falls with each unclear one. */
const meritOf = ({ glyphs }: Line): number =>
  sumBy(inked(glyphs), ({ score }) => score - 0.7);

/** Reads a line larger and past its ends, and keeps the better reading. */
export async function readAgain(scan: Scan, line: Line): Promise<Line> {
  const {
    levels,
    region: { height },
  } = line;
  const longer = grown(line.region, height * 0.15, 0);
  const closer = grown(longer, 0, -height * 0.08);
  const second = await readCrop(scan, { region: closer, levels }, 1.2);
  return meritOf(second) > meritOf(line) ? { ...second, region: longer } : line;
}
