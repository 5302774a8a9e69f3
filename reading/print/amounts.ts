import { decimalsOf } from '../../domain/currencies';
import { readPrice } from '../../domain/money';
import { unscaleDecimal } from '../../domain/numbers';
import type { CurrencyCode } from '../../types/records';
import { CENT_MARK, MARK } from './currency';
import { spanOf, type Span } from './text';

/** A number that could be money. Its span takes in its mark and its sign. */
export interface PrintedAmount extends Span {
  /** Positive, in the currency's minor units. */
  minor: number;
  /** Its digits and separators, as printed. */
  figure: string;
  /** The currency mark beside it, or the `p` of `99p`. */
  mark: string | null;
  /** Whether it ends as prices do: in the currency's decimals, or in `.-`. */
  pointed: boolean;
  /** Whether it is printed as `-4.00` or `4.00-`. */
  negative: boolean;
}

const WHOLE_ENDING = ' ?[.,:] ?--?(?!\\d)';
const FIGURE =
  `\\d+(?:[.,']\\d+)*(?:${WHOLE_ENDING})` +
  // Engines often put a space beside the decimal point.
  `|\\d+(?:[.,] | [.,] ?)\\d\\d(?![.,/]?\\d)` +
  `|\\d+(?:[.,']\\d+)*` +
  `|(?<=^|[ $£€@-])\\.\\d\\d(?!\\d)`;
// A mark between two numbers is the second's in `2 $3` and in `2 € 3.99`.
const WANTS_THE_MARK = `\\d| \\d+[.,]\\d\\d(?! ?${MARK})`;
const AMOUNT = new RegExp(
  `((?<!\\S)-)?(?:(${MARK}) ?(-)?)?(${FIGURE})` +
    `(?:(${CENT_MARK})| ?(${MARK})(?!${WANTS_THE_MARK}))?(-(?!\\d))?`,
  'gi',
);

/** Unit prices have tenths, as in `12.5p`. They are rounded away. */
const CENTS = /^\d\d?(\.\d)?$/;

/**
 * Every number in a clean line that reads as a price, from left to right. Bare
 * counts and codes are among them: `mark` and `pointed` tell them apart.
 */
export function findAmounts(
  text: string,
  currency: CurrencyCode | null,
): PrintedAmount[] {
  return [...text.matchAll(AMOUNT)].flatMap(match => {
    const [, minus, before, innerMinus, figure, cent, after, lastMinus] = match;
    // In capitals, `12P` is a pack or a code.
    const inCents = /[pc¢]/.test(cent ?? '') && !before && CENTS.test(figure);
    const price = readPrice(
      inCents ? unscaleDecimal(Math.round(Number(figure)), 2) : figure,
      currency ?? '',
    );
    if (!price.ok) {
      return [];
    }
    const decimals = /[.,] ?(\d+)$/.exec(figure)?.[1].length;
    return {
      ...spanOf(match),
      minor: price.value,
      figure,
      mark: inCents ? cent.trim() : before ?? after ?? null,
      pointed: figure.endsWith('-') || decimals === decimalsOf(currency ?? ''),
      negative: Boolean(minus ?? innerMinus ?? lastMinus),
    };
  });
}
