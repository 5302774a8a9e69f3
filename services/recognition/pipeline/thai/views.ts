import { minBy } from 'es-toolkit/array';
import { clamp, meanBy } from 'es-toolkit/math';
import { distance } from 'fastest-levenshtein';
import type { Crop, Reading } from '../engine';
import { softened } from '../levels';
import { aspectOf, grown } from '../regions';
import type { Scan } from '../scan';
import { respelt } from './spelling';

const PATCH_HEIGHT = 56;
/** Room for the marks over and under a line, and help for narrow till fonts. */
const VIEWS = [
  { margin: 0.22, stretch: 1 },
  { margin: 0.15, stretch: 1.1 },
  { margin: 0.28, stretch: 1.2 },
  { margin: 0.1, stretch: 0.92 },
  { margin: 0.32, stretch: 1.05 },
  { margin: 0.2, stretch: 1.3 },
];

const tidied = (text: string) =>
  text
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1ำ')
    .replace(/([\u0e48-\u0e4b])[\u0e48-\u0e4b]+/g, '$1')
    // Tesseract drops the ring of ำ under a tone mark.
    .replace(/(?<!ห)น้า/g, 'น้ำ')
    // A Thai zero with no other Thai digit is an Arabic one.
    .replace(/(?<=(?:\d|(?<![๐-๙.,/:]))๐*)๐(?!๐*[.,]?[๑-๙])/g, '0')
    // Specks at the ends come back as punctuation.
    .replace(/^(?:[ฯๆ]|[^\p{L}\p{N}(@])+|[^\p{L}\p{M}\p{N}).%]+$/gu, '')
    .replace(/(?<=[ก-๎]{4}|\.)\.+$/, '');

/** Reads a crop with Tesseract. */
export async function readView(
  { engine }: Scan,
  crop: Crop,
  { margin, stretch } = VIEWS[0],
): Promise<Reading> {
  const region = grown(crop.region, 0, crop.region.height * margin);
  const width = clamp(
    Math.round(stretch * PATCH_HEIGHT * aspectOf(region)),
    16,
    2000,
  );
  const patch = {
    region,
    width,
    height: PATCH_HEIGHT,
    ...softened(crop.levels, 0.2),
  };
  const { text, confidence } = await engine.readThai(patch);
  return { text: tidied(text), confidence };
}

/** Each view errs in its own way, so the one most like the others is kept. */
export async function readViews(scan: Scan, crop: Crop): Promise<Reading> {
  const readings: (Reading & { cost: number })[] = [];
  for (const view of VIEWS) {
    const { text, confidence } = await readView(scan, crop, view);
    const reading = { ...respelt(text), confidence };
    if (readings.some(earlier => earlier.text === reading.text)) {
      return reading;
    }
    readings.push(reading);
  }
  return minBy(
    readings,
    ({ text, cost }) =>
      2 * cost + meanBy(readings, other => distance(text, other.text)),
  )!;
}
