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
import { showsThai, suggestsThai } from '../thai/script';
import { findPrint } from './findPrint';

/** The most lines that are read both ways up. */
const SAMPLE_SIZE = 16;
/** The letters that show a receipt to be in Thai. */
const THAI_LETTERS = 12;
/** An amount that may have lost its decimal point. */
const UNPOINTED = /^\$\d+ ?[A-Z]?$|^\d\d+[A-Z]$/;

/** The regions, turned over if they read better so. */
async function upright(scan: Scan, regions: Region[]) {
  // Thai reads badly either way up, so the sample takes lines of every length.
  const byLength = sortBy(
    regions.filter(region => aspectOf(region) > 2),
    [aspectOf],
  );
  const stride = Math.ceil(byLength.length / SAMPLE_SIZE);
  const sample = byLength.filter((_, index) => index % stride === 0);
  return (await isUpsideDown(scan, sample))
    ? regions.map(upsideDown).reverse()
    : regions;
}

async function readReceiptLine(scan: Scan, region: Region) {
  const first = await readRegion(scan, region);
  const isDoubtful =
    UNPOINTED.test(first.text) ||
    (/\d\d/.test(first.text) && first.confidence < SURE);
  const line = isDoubtful ? await readAgain(scan, first) : first;
  return /\d[.,] ?\d\d/.test(line.text) ? withSigns(scan, line) : line;
}

/** Reads every line of a receipt. */
export async function scanReceipt(
  scan: Scan,
  photo: Region,
): Promise<TextLine[]> {
  const regions = await upright(
    scan,
    await findPrint(stageOf(scan, 0, 0.2), photo),
  );
  const lines: Line[] = [];
  for (const region of regions) {
    lines.push(await readReceiptLine(scan, region));
    stageOf(scan, 0.25, 0.75).report(lines.length / regions.length);
  }
  const hasThai = await showsThai(
    scan,
    lines.filter(suggestsThai),
    THAI_LETTERS,
  );
  return finish(stageOf(scan, 0.75, 1), lines, hasThai);
}
