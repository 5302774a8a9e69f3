import type { CurrencyCode } from '../../../types/records';
import { MARK } from '../../print/currency';
import { SOLD_BY } from './labels';
import { explains, inMinorUnits, valueOf, type Rate } from './rates';

interface Column {
  start: number;
  value: number;
  hasDecimals: boolean;
  unit?: string;
}

const NUMBER = `${MARK}?\\d{1,5}(?:[.,]\\d{1,3}){0,2}%?`;
/** The numbers that end a text, with the units and flags among them. */
const COLUMNS = new RegExp(
  `(?<!\\S)${NUMBER}(?: +(?:${NUMBER}|${MARK}|[a-z*@=]|[sz]r)|(?: +|(?<=\\d))${SOLD_BY}){0,7} *$`,
  'i',
);

const COLUMN = new RegExp(`(\\d[\\d.,]*)(?![\\d.,%]) *(${SOLD_BY})?`, 'gi');

/** From right to left. */
function columnsIn(text: string): Column[] {
  const from = COLUMNS.exec(text)?.index ?? text.length;
  return [...text.slice(from).matchAll(COLUMN)]
    .map(({ 1: figure, 2: unit, index }) => ({
      start: from + index,
      value: valueOf(figure),
      hasDecimals: /[.,]\d\d/.test(figure),
      unit,
    }))
    .filter(({ value }) => value > 0)
    .reverse();
}

/**
 * A rate in the bare columns before an amount, such as `2  1.50`. Their order
 * differs from till to till, so the count and the price are the two that
 * multiply to the amount. Failing that, a price that divides it stands alone.
 */
export function findColumnRate(
  text: string,
  amount: number,
  currency: CurrencyCode | null,
): Rate | null {
  const columns = columnsIn(text);
  const prices = columns.filter(column => column.hasDecimals);
  const rateOf = (price: Column, count?: Column): Rate => ({
    start:
      text.lastIndexOf(' ', Math.min(price.start, (count ?? price).start)) + 1,
    end: text.length,
    price: inMinorUnits(price.value, currency),
    count: count?.value ?? null,
    unit: count?.unit,
  });
  const rates = [
    ...prices.flatMap(price =>
      columns
        .filter(count => count !== price)
        .map(count => rateOf(price, count)),
    ),
    ...prices.map(price => rateOf(price)),
  ];
  return rates.find(rate => explains(rate, amount)) ?? null;
}
