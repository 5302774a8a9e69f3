import { decimalsOf } from '../../../domain/currencies';
import type { CurrencyCode } from '../../../types/records';
import { findCurrency, type PrintedCurrency } from '../../print/currency';
import { roleOf } from '../entries/roles';
import type { Row } from '../rows/rows';

const ENDS_IN_CENTS = /(?<![\d.])\d+[.,]\d\d\D{0,5}$/;

/** In `TOTAL THB` or `Price RM`, a mark counts with no number beside it. */
const isCaption = (text: string): boolean =>
  ['total', 'subtotal', 'department', 'filler'].includes(roleOf(text));

/**
 * The currency that the receipt's marks stand for, unless its amounts belie it:
 * the `BHD` of a Malaysian company's name is no three-decimal dinar.
 */
export function findReceiptCurrency(
  rows: readonly Row[],
  shoppersOwn: readonly CurrencyCode[],
): PrintedCurrency | null {
  const texts = rows.flatMap(({ text }) =>
    isCaption(text) ? text.split(/[ :]+/) : text,
  );
  const currency = findCurrency(texts, shoppersOwn);
  const hasCents = rows.filter(row => ENDS_IN_CENTS.test(row.text)).length > 1;
  return currency && hasCents && decimalsOf(currency.code) !== 2
    ? null
    : currency;
}
