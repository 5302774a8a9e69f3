import { deburr } from 'es-toolkit/string';
import { plainDigits } from './numbers';
import { accept, refuse, type Result } from './result';

export type NameProblem = 'missing' | 'tooLong';

// Thai text often carries unseen word breaks, and pasted text unseen marks.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Joins the Thai vowels ำ and แ where they were typed or read in two parts. */
const joinThaiVowels = (text: string): string =>
  text.replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1ำ').replace(/เเ/g, 'แ');

/** A name as it is stored. */
export const tidyName = (text: string): string =>
  joinThaiVowels(text.replace(INVISIBLE, '').normalize('NFC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Names with the same key are the same name. */
export const nameKey = (name: string): string =>
  // Going through upper case folds ß with ss, and ς with σ.
  tidyName(name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase())
    // iPhones type the curly apostrophe, and tags print the straight one.
    .replace(/[’‘ʼ]/g, "'");

/** A name's words without case, accents, Thai tone marks or punctuation. */
export function searchWords(name: string): string[] {
  return (
    plainDigits(deburr(nameKey(name)).normalize('NFD'))
      .replace(/['\u0300-\u036f\u0e47-\u0e4c]/g, '')
      .match(/[^\s!-/:-@[-`{-~]+/g) ?? []
  );
}

/** Counts an emoji once, where `length` counts it twice. */
export const isLongerThan = (text: string, most: number): boolean =>
  text.length > most * 2 || [...text].length > most;

export function readName(
  text: string,
  most: number,
): Result<string, NameProblem> {
  const name = tidyName(text);
  if (name === '') {
    return refuse('missing');
  }
  return isLongerThan(name, most) ? refuse('tooLong') : accept(name);
}
