import { escapeRegExp } from 'es-toolkit/string';
import { tidyName } from '../../domain/names';
import { plainDigits } from '../../domain/numbers';

/** Where something stands in a text. `end` is one past its last character. */
export interface Span {
  start: number;
  end: number;
}

/** No tag or till roll holds a longer line. It bounds every pattern's work. */
const LONGEST_LINE = 160;

/** For use inside a character class. `\b` knows no accents. */
export const LATIN = 'A-Za-zÀ-ÖØ-öø-ž';
export const THAI = 'ก-ฺเ-๎';

/** The source of a pattern for any place but the inside of a Latin word. */
export const WORD_EDGE = `(?:(?<![${LATIN}])|(?![${LATIN}]))`;

/** A line as the readers expect it: Arabic digits, single spaces, plain dashes. */
export const cleanLine = (text: string): string =>
  tidyName(plainDigits(text.slice(0, LONGEST_LINE))).replace(/[‐-―−]/g, '-');

/** The source of a pattern that matches the longest of `words` that it can. */
export const anyOf = (words: readonly string[]): string =>
  `(?:${[...words]
    .sort((a, b) => b.length - a.length)
    .map(escapeRegExp)
    .join('|')})`;

/** A pattern that has to match the whole text, in any case. */
export const wholly = (source: string): RegExp =>
  new RegExp(`^(?:${source})$`, 'i');

export const spanOf = (match: RegExpExecArray): Span => ({
  start: match.index,
  end: match.index + match[0].length,
});

/** Writes spaces over `spans`, so that the rest keeps its place. */
export const blankOut = (text: string, spans: readonly Span[]): string =>
  spans.reduce(
    (rest, { start, end }) =>
      rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );

const THAI_WORD = new RegExp(`[${THAI}]{2}`);

export const hasThai = (text: string): boolean => THAI_WORD.test(text);

/** Each form's matches in turn, in the text that the earlier ones have left. */
export function matchInTurn<Form extends { pattern: RegExp }>(
  text: string,
  forms: readonly Form[],
): (Form & { match: RegExpExecArray })[] {
  let rest = text;
  return forms.flatMap(form => {
    const matches = [...rest.matchAll(form.pattern)];
    rest = blankOut(rest, matches.map(spanOf));
    return matches.map(match => ({ ...form, match }));
  });
}
