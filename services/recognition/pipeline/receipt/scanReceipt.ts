import { sortBy } from 'es-toolkit/array';
import type { TextLine } from '../../../../types/recognition';
import type { Region } from '../engine';
import { finish } from '../finish';
import { SURE } from '../glyphs';
import { readAgain, readRegion, type Line } from '../lines';
import { isUpsideDown } from '../orientation';
import { aspectOf, upsideDown } from '../regions';
import { stageOf, type Scan } from '../scan';
import { withSigns } from '../signs';
import { suggestsThai } from '../thai/script';
import { findPrint } from './findPrint';

const SAMPLE = 12;

/** Short lines say little, and long ones are slow to read. */
const unfitness = (region: Region) => Math.abs(aspectOf(region) - 5);

async function checked(scan: Scan, line: Line) {
  const isDoubtful =
    /\d\d/.test(line.text) &&
    (line.confidence < SURE ||
      /^\D?\d+ \d\d\b|^\$\d+ ?[A-Z]?$/.test(line.text));
  const best = isDoubtful ? await readAgain(scan, line) : line;
  return /\d[.,] ?\d\d/.test(best.text) ? withSigns(scan, best) : best;
}

export async function scanReceipt(
  scan: Scan,
  photo: Region,
): Promise<TextLine[]> {
  const found = await findPrint(stageOf(scan, 0, 0.2), photo);
  const sample = sortBy(found, [unfitness]).slice(0, SAMPLE);
  const regions = (await isUpsideDown(scan, sample))
    ? found.map(upsideDown).reverse()
    : found;

  const lines: Line[] = [];
  for (const region of regions) {
    lines.push(await checked(scan, await readRegion(scan, region)));
    stageOf(scan, 0.2, 0.75).report(lines.length / regions.length);
  }
  const probes = sortBy(lines.filter(suggestsThai), [
    line => unfitness(line.region),
  ]);
  return finish(stageOf(scan, 0.75, 1), lines, probes.slice(0, SAMPLE));
}
