import { difference } from 'es-toolkit/array';
import { meanScore, SURE, textOf, type Glyph } from '../glyphs';
import type { Line } from '../lines';
import { aspectOf } from '../regions';
import type { Scan } from '../scan';
import { knownLetters, respelt } from './spelling';
import { readView } from './views';

const NUMBER =
  /(?<![\d.,])(?:\bB|[฿@])?(?!00)\d[\d.,/:-]*\d(?:\.-| ?(?:k?g|ml|L)\b|[NV]\b)?|^[1-9](?= |$)/;
const WORD = /(?:\d-)?[A-Za-z]{3,}/;
const LATIN_PART = new RegExp(`${NUMBER.source}|${WORD.source}`, 'g');

/** PP-OCR takes Thai letters for these, and can be quite sure of it. */
const LOOKALIKES = /[unwvajsiohmUNWJ]/g;

const looksThai = (word: string) =>
  (word.match(LOOKALIKES) ?? []).length > 0.7 * word.length;

function scoreNeeded(part: string) {
  // น and บ both read as u, and few Latin words hold two.
  if (looksThai(part)) {
    return /u.*u/i.test(part) ? Infinity : 0.97;
  }
  return /[a-z]{5}/.test(part) ? 0.82 : 0.92;
}

/** The numbers and Latin words that PP-OCR is sure of. */
export const latinParts = ({ glyphs, text }: Line): Glyph[][] =>
  [...text.matchAll(LATIN_PART)]
    .map(({ 0: part, index }) => glyphs.slice(index, index + part.length))
    .filter(part => meanScore(part) > scoreNeeded(textOf(part)));

const wordsIn = (glyphs: Glyph[]): string[] =>
  textOf(glyphs).match(/[A-Za-z]+/g) ?? [];

const otherWords = (line: Line) =>
  wordsIn(difference(line.glyphs, latinParts(line).flat()));

/** Whether PP-OCR's reading of a line leaves room for Thai in it. */
export function mayBeThai(line: Line): boolean {
  const { glyphs, text, region } = line;
  const places = [0, ...glyphs.map(({ at }) => at), 1];
  const hasUnreadStretch = places.some(
    (at, index) => (places[index + 1] - at) * aspectOf(region) > 1.2,
  );
  const hasOddWord = otherWords(line).some(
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
  const latin = wordsIn(latinParts(line).flat()).join('');
  const others = otherWords(line);
  return (
    mayBeThai(line) &&
    (others.join('').length >= 1.5 * latin.length ||
      others.filter(looksThai).join('').length > Math.max(2, latin.length / 3))
  );
}

/**
 * Whether the lines hold this many letters of real Thai. Tesseract also makes
 * Thai of Latin print, with fair confidence, but seldom whole words.
 */
export async function showsThai(
  scan: Scan,
  lines: Line[],
  letters: number,
): Promise<boolean> {
  let found = 0;
  for (const line of lines) {
    const { text, confidence } = await readView(scan, line);
    const consonants = new Set(
      /^[ก-๎\d .]+$/.test(text) ? text.match(/[ก-ฮ]/g) : [],
    );
    found += Math.max(
      confidence > 0.3 ? knownLetters(respelt(text).text, 4) : 0,
      confidence > 0.85 && consonants.size > 2 ? consonants.size : 0,
    );
    if (found >= letters || text.includes('บาท')) {
      return true;
    }
  }
  return false;
}
