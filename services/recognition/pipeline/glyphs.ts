import { chunk, groupBy, maxBy } from 'es-toolkit/array';
import { meanBy, sumBy } from 'es-toolkit/math';

export interface Candidate {
  /** One character, or none for the blank that parts two glyphs. */
  text: string;
  score: number;
}

export interface Glyph extends Candidate {
  /** Where it stands in its line, from 0 to 1. */
  at: number;
  /** All that the reader considered there. */
  candidates: Candidate[];
}

/** The character of each of the reader's classes, or null if it is not Latin. */
export type Alphabet = (string | null)[];

/** The reader knows these only as Chinese print or mathematics has them. */
const STAND_INS: Record<string, string> = {
  '∈': '€',
  '—': '-',
  '’': "'",
  '×': 'x',
};
/** Letters whose score is no evidence against a digit. */
const TWINS: Record<string, string> = { 0: 'Oo', 1: 'lI', 5: 'S' };
/** Trained on Chinese, the reader seldom gives a space its best score. */
const SPACE_SCORE = 0.05;

/** A glyph with this score is seldom wrong. */
export const SURE = 0.9;

export function alphabetOf(keys: string): Alphabet {
  const characters = keys
    .split('\n')
    .filter(Boolean)
    .map(key => {
      const plain =
        STAND_INS[key] ?? (key >= '！' ? key.normalize('NFKC') : key);
      return /^[ -ɏ€]$/.test(plain) ? plain : null;
    });
  return ['', ...characters, ' '];
}

export const scoreOf = (characters: string, candidates: Candidate[]): number =>
  sumBy(candidates, ({ text, score }) =>
    text && characters.includes(text) ? score : 0,
  );

/** Turns the result of `scoreSteps` into glyphs, by the likeliest path. */
export function decodeSteps(
  scores: number[],
  steps: number,
  alphabet: Alphabet,
): Glyph[] {
  const latin = chunk(scores, 3).flatMap(([step, index, score]) => {
    const text = alphabet[index];
    return text === null ? [] : { step, text, score };
  });
  const glyphs: Glyph[] = [];
  let previous = '';
  let space = 0;
  for (const candidates of Object.values(groupBy(latin, ({ step }) => step))) {
    const { step, text } = maxBy(candidates, ({ score }) => score)!;
    const score = scoreOf(text + (TWINS[text] ?? ''), candidates);
    const at = (step + 0.5) / steps;
    const last = glyphs[glyphs.length - 1];
    space += scoreOf(' ', candidates);
    if (text.trim() !== '' && text === previous) {
      last.score = Math.max(last.score, score);
    } else if (text.trim() !== '') {
      if (last && space > SPACE_SCORE) {
        glyphs.push({
          text: ' ',
          score: 1,
          at: (last.at + at) / 2,
          candidates: [],
        });
      }
      glyphs.push({ text, score, at, candidates });
      space = 0;
    }
    previous = text;
  }
  return glyphs;
}

export const textOf = (glyphs: Glyph[]): string =>
  glyphs.map(glyph => glyph.text).join('');

export const inked = (glyphs: Glyph[]): Glyph[] =>
  glyphs.filter(({ text }) => text !== ' ');

export const meanScore = (glyphs: Glyph[]): number =>
  meanBy(inked(glyphs), ({ score }) => score) || 0;

/** One wrong digit spoils a price, whereas a name survives a wrong letter. */
export function confidenceOf(glyphs: Glyph[]): number {
  const text = textOf(glyphs);
  const numbers = /\d[.,]\d/.test(text) ? /\d+(?:[.,]\d+)+/g : /\d+/g;
  const digits = [...text.matchAll(numbers)]
    .flatMap(({ 0: number, index }) =>
      glyphs.slice(index, index + number.length),
    )
    .filter(glyph => /\d/.test(glyph.text));
  return digits.length === 0
    ? meanScore(glyphs)
    : Math.min(1, ...digits.map(({ score }) => score));
}
