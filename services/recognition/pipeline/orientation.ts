import type { Region } from './engine';
import { inked, meanScore, SURE } from './glyphs';
import { readRegion, type Line } from './lines';
import { upsideDown } from './regions';
import type { Scan } from './scan';

/** Characters that look like no other when turned over. */
const ONE_WAY = /[2-57A-GKPRTYaef-krt]/;
/** A level photo is seldom upside down, so that takes this many more glyphs. */
const BENEFIT_OF_DOUBT = 3;
const DECISIVE = 15;

const sureGlyphs = ({ glyphs }: Line) =>
  inked(glyphs).filter(({ score }) => score > SURE).length;

/** Whether a line reads so well that it can hardly be upside down. */
export const isUpright = (line: Line): boolean =>
  sureGlyphs(line) >= 5 &&
  meanScore(line.glyphs) > SURE &&
  ONE_WAY.test(line.text);

/** Whether a sample of a photo's lines reads better the other way up. */
export async function isUpsideDown(
  scan: Scan,
  sample: Region[],
): Promise<boolean> {
  const isLevel = sample.every(({ angle }) => Math.abs(angle) < Math.PI / 4);
  let lead = isLevel ? BENEFIT_OF_DOUBT : 0;
  for (const region of sample) {
    if (Math.abs(lead) < DECISIVE) {
      lead += sureGlyphs(await readRegion(scan, region));
      lead -= sureGlyphs(await readRegion(scan, upsideDown(region)));
    }
  }
  return lead < 0;
}
