import type { CurrencyCode } from '../../../types/records';
import { findAmounts, type PrintedAmount } from '../../print/amounts';
import { UNIT } from '../../print/units';

/** Tells a till's amounts from its other numbers. */
export type Notation = (number: PrintedAmount) => boolean;

/** The amount that ends a row. It may be zero or negative. */
interface Ending {
  minor: number;
  start: number;
}

const ZERO = /(?:(?<![\d.,])0 ?|(?<!\d ?))[.,] ?000?[^\d%]{0,6}$/;
/** What may follow an amount: tax flags, or a word such as `SALE`. */
const FLAGS = /^[^\s\d%/]{0,4}\d?(?: +(?:[^\s\d%/]{1,4}\d?|\d)){0,3} *$/;
/** `1.25L` is a size, but the letters of `1.25 L` and `1.25G` are tax flags. */
const MEASURED = new RegExp(`^(?! ?g\\b| l\\b| ?st\\b) ?${UNIT}`, 'i');
/** The start of `2/5.00`, which is an offer and not what was paid. */
const DEAL = /\d ?(?:\/|\/?for) ?$/i;

export function findEnding(
  text: string,
  currency: CurrencyCode | null,
  notation: Notation,
): Ending | null {
  const zero = ZERO.exec(text);
  if (zero) {
    return { minor: 0, start: zero.index };
  }
  const last = findAmounts(text, currency).filter(notation).at(-1);
  if (!last) {
    return null;
  }
  const before = text.slice(0, last.start);
  const after = text.slice(last.end);
  if (DEAL.test(before) || MEASURED.test(after) || !FLAGS.test(after)) {
    return null;
  }
  const isNegative =
    last.negative ||
    /^ *[A-Z]?-(?!-)/.test(after) ||
    /(?:^| {2})- $/.test(before) ||
    (before.endsWith('(') && after.startsWith(')'));
  return { minor: isNegative ? -last.minor : last.minor, start: last.start };
}
