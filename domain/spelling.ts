import { sumBy } from 'es-toolkit/math';
import { distance } from 'fastest-levenshtein';
import { searchWords } from './names';

/** A name reduced to what matters when looking for it. */
export interface Spelling {
  words: readonly string[];
  /** The words run together, since Thai has no spaces and scans lose them. */
  letters: string;
}

/** Any word this long may have one wrong letter, and one more per as many again. */
const LETTERS_PER_SLIP = 4;

export function spell(name: string): Spelling {
  const words = searchWords(name);
  return { words, letters: words.join('') };
}

/** From 0 to 1: how likely `typed` is a misread or shortened `known`. */
export function closeness(typed: Spelling, known: Spelling): number {
  const pairs = typed.words.flatMap(word => {
    const meant = known.words.find(candidate => standsFor(word, candidate));
    return meant === undefined ? [] : [{ word, meant }];
  });
  const ofWords = blend(
    sumBy(pairs, pair => pair.word.length) / typed.letters.length,
    Math.min(1, sumBy(pairs, pair => pair.meant.length) / known.letters.length),
  );
  return Math.max(ofWords, closenessOfLetters(typed.letters, known.letters));
}

/** Joins how much of each name matched. One may hold the other and more. */
export const blend = (a: number, b: number): number =>
  0.75 * Math.max(a, b) + 0.25 * Math.min(a, b);

function standsFor(word: string, full: string): boolean {
  if (/\d/.test(full) || word.length < 2) {
    return word === full;
  }
  return (
    abbreviates(word, full) ||
    (full.length >= LETTERS_PER_SLIP &&
      Math.abs(word.length - full.length) <= 1 &&
      distance(word, full) <= 1)
  );
}

/** `chkn` abbreviates `chicken`: the same start, then letters in order. */
function abbreviates(word: string, full: string): boolean {
  let from = 0;
  return (
    word[0] === full[0] &&
    [...word].every(letter => {
      from = full.indexOf(letter, from) + 1;
      return from > 0;
    })
  );
}

function closenessOfLetters(a: string, b: string): number {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  if (short.length <= LETTERS_PER_SLIP && long.length > short.length) {
    // A short Thai word runs on into the next, but `tea` is not in `steak`.
    const runsOn = !/[a-z\d]/.test(short) && long.includes(short);
    return runsOn ? blend(1, short.length / long.length) : 0;
  }
  // Line the short one up with the start, and with its own first and last pair.
  const starts = new Set([
    0,
    Math.max(0, long.indexOf(short.slice(0, 2))),
    Math.max(0, long.lastIndexOf(short.slice(-2)) + 2 - short.length),
  ]);
  const slips = Math.min(
    ...[...starts].map(at =>
      distance(short, long.slice(at, at + short.length)),
    ),
  );
  return slips * LETTERS_PER_SLIP > short.length + 2
    ? 0
    : blend(1 - slips / short.length, short.length / long.length);
}
