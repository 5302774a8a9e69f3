import { decimalsOf } from '../../../domain/currencies';
import type { CurrencyCode } from '../../../types/records';
import { findCurrency, type PrintedCurrency } from '../../print/currency';
import type { Row } from '../rows/rows';

const ENDS_IN_CENTS = /(?<![\d.])\d+[.,]\d\d\D{0,5}$/;

/**
 * The currency that the receipt's marks stand for, unless its amounts belie it:
 * the `BHD` of a Malaysian company's name is no three-decimal dinar.
 */
export function findReceiptCurrency(
  rows: readonly Row[],
  shoppersOwn: readonly CurrencyCode[],
): PrintedCurrency | null {
  const texts = rows.flatMap(row => row.cells.map(cell => cell.text));
  const currency = findCurrency(texts, shoppersOwn);
  const hasCents = rows.filter(row => ENDS_IN_CENTS.test(row.text)).length > 1;
  return currency && hasCents && decimalsOf(currency.code) !== 2
    ? null
    : currency;
}
