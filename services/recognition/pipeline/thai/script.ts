import { meanScore, SURE, textOf, type Glyph } from '../glyphs';
import type { Line } from '../lines';
import { aspectOf } from '../regions';
import type { Scan } from '../scan';
import { holdsKnownWords } from './spelling';
import { readView } from './views';

const NUMBER =
  /(?<![\d.,])(?:\bB|[฿@])?(?!00)\d[\d.,/:-]*\d(?:\.-| ?(?:k?g|ml|L)\b|[NV]\b)?|^[1-9](?= )/;
const WORD = /(?:\d-)?[A-Za-z]{3,}/;
const LATIN_PART = new RegExp(`${NUMBER.source}|${WORD.source}`, 'g');

/** PP-OCR takes Thai letters for these, and can be quite sure of it. */
const LOOKALIKES = /[unwvajsiohmUNWJ]/g;

const looksThai = (word: string) =>
  /[unwv]/i.test(word) &&
  (word.match(LOOKALIKES) ?? []).length > 0.7 * word.length;

/** The numbers and Latin words that PP-OCR is sure of. */
export const latinParts = ({ glyphs, text }: Line): Glyph[][] =>
  [...text.matchAll(LATIN_PART)]
    .map(({ 0: part, index }) => glyphs.slice(index, index + part.length))
    .filter(part => meanScore(part) > (looksThai(textOf(part)) ? 0.99 : 0.92));

/** Whether PP-OCR's reading of a line leaves room for Thai in it. */
export function mayBeThai(line: Line): boolean {
  const { glyphs, text, region } = line;
  const places = [0, ...glyphs.map(({ at }) => at), 1];
  const hasUnreadStretch = places.some(
    (at, index) => (places[index + 1] - at) * aspectOf(region) > 1.2,
  );
  const latin = new Set(latinParts(line).flat());
  const rest = textOf(glyphs.filter(glyph => !latin.has(glyph)));
  const hasOddWord = (rest.match(/[A-Za-z]+/g) ?? []).some(
    word => word.length > 2 || looksThai(word),
  );
  return (
    aspectOf(region) > 1.3 &&
    !/[*=-]{3}/.test(text) &&
    (meanScore(glyphs) < SURE || hasUnreadStretch || hasOddWord)
  );
}

/** Whether a line is worth asking Tesseract about before any Thai is known of. */
export function suggestsThai(line: Line): boolean {
  const countLetters = (text: string) => text.replace(/[^A-Za-z]/g, '').length;
  const latin = countLetters(textOf(latinParts(line).flat()));
  return countLetters(line.text) > Math.max(1, 2.5 * latin) && mayBeThai(line);
}

/** Whether Tesseract finds Thai in any of the lines, and not only nonsense. */
export async function showsThai(scan: Scan, lines: Line[]): Promise<boolean> {
  for (const line of lines) {
    const { text, confidence } = await readView(scan, line);
    const isClean =
      /^[ก-๎\d .]+$/.test(text) && new Set(text.match(/[ก-ฮ]/g)).size >= 4;
    if (
      (confidence > 0.6 && holdsKnownWords(text)) ||
      (confidence > 0.85 && isClean)
    ) {
      return true;
    }
  }
  return false;
}
