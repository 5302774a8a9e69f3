import { MARK } from '../print/currency';
import type { PrintedLine } from '../print/page';
import { wholly } from '../print/text';
import { UNIT } from '../print/units';

/** The source of a pattern for what may precede a figure: `2 for $`. */
export const LEAD = `(?:\\d\\d? ?(?:/|for) ?)?(?:${MARK} ?)?`;
/** The source of a pattern for two digits that begin nothing else. */
export const CENTS = `\\d\\d(?![.,/]?\\d| ?%| ?(?!lb|kg)${UNIT})`;

/** Ways in which tags set a price, each with the plain way to write it. */
const SPELLINGS: readonly [RegExp, string][] = [
  // 2€65
  [new RegExp(`(\\d) ?€ ?(${CENTS})`, 'i'), '$1.$2€'],
  // $2 65, also among words
  [new RegExp(`([$£€฿]\\d{1,4}) (${CENTS})`, 'i'), '$1.$2'],
  // 2 65, 2:65 and 2'65
  [wholly(`(${LEAD}(?!0\\d)\\d{1,4})[ :'·.,]{1,2}(${CENTS}\\D*)`), '$1.$2'],
  // 1 265,00
  [wholly(`(${LEAD}\\d\\d?) (\\d{3}(?:[.,:][\\d-]+)?(?: ?${MARK})?)`), '$1$2'],
  // -.65
  [/^-[.,](\d\d)\b/, '0.$1'],
  // 265-
  [wholly(`(${LEAD}\\d+)-`), '$1.-'],
];

const lowerSuperscripts = (text: string): string =>
  text.replace(
    /[.,]?([⁰¹²³⁴-⁹]{2})/,
    (_, cents: string) => `.${cents.normalize('NFKC')}`,
  );

const respell = (text: string): string =>
  SPELLINGS.reduce(
    (plain, [spelling, plainly]) => plain.replace(spelling, plainly),
    lowerSuperscripts(text),
  );

const PRICE_OR_WEIGHT = /^((?:\d+[., ]?|\.)\d\d) ?(lb|kg)\.?$/i;

/** `2.49 lb` is a weight in small print, and a price in the largest. */
const asPricePerWeight = (text: string): string =>
  text.replace(PRICE_OR_WEIGHT, '$1/$2');

/** Rewrites each price in the way that one would type it. */
export function respellPrices(lines: readonly PrintedLine[]): PrintedLine[] {
  const [, secondTallest] = lines
    .map(({ height }) => height)
    .sort((a, b) => b - a);
  return lines.map(({ text, ...line }) => ({
    ...line,
    text: respell(
      line.height > 1.3 * secondTallest ? asPricePerWeight(text) : text,
    ),
  }));
}
