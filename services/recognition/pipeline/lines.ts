import { sumBy } from 'es-toolkit/math';
import type { Crop, Reading, Region } from './engine';
import { confidenceOf, decodeSteps, inked, textOf, type Glyph } from './glyphs';
import { levelsOf, softened } from './levels';
import { aspectOf, grown } from './regions';
import type { Scan } from './scan';
import { settleTwins } from './twins';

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

/** Steps enough for any print, which still draw a line a quarter narrower. */
const ampleSteps = (region: Region) => 4 + 4.4 * aspectOf(region);

/** Reads a crop with PP-OCR, whose time goes by its steps along the line. */
export async function readCrop(
  { engine, alphabet }: Scan,
  crop: Crop,
  wantedSteps = ampleSteps(crop.region),
): Promise<Line> {
  const steps = Math.min(Math.round(wantedSteps), MOST_STEPS);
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

export const readRegion = async (scan: Scan, region: Region): Promise<Line> =>
  readCrop(scan, await cropOf(scan, region));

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
  const second = await readCrop(
    scan,
    { region: closer, levels },
    1.2 * ampleSteps(closer),
  );
  return meritOf(second) > meritOf(line) ? { ...second, region: longer } : line;
}
