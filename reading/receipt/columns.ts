import { decimalsOf } from '../../domain/currencies';
import { readNumber } from '../../domain/numbers';
import type { CurrencyCode } from '../../types/records';
import { MARK } from '../print/currency';
import { explains, type Rate } from './rates';

const NUMBER = `(?:${MARK} ?|@)?\\d{1,5}(?:[.,]\\d{1,3}){0,2}%?`;
/** Numbers, and the short unit words or flags among them. */
const COLUMNS = new RegExp(
  `(?<=^| )${NUMBER}(?: +(?:${NUMBER}|[^\\s\\d]{1,4})){0,7} *$`,
  'i',
);
const PRICE = /[.,]\d{2,3}(?![\d%])/;

function valueOf(column: string): number {
  const number = readNumber(column.replace(/^\D+/, ''), 'decimals');
  return number.ok ? Number(number.value) : 0;
}

/**
 * Parts the text before an amount into its words and the bare columns after
 * them, such as `2  1.50`. Their order differs from till to till, so the count
 * and the price are the two that multiply to the amount.
 */
export function splitColumns(
  text: string,
  amount: number | null,
  currency: CurrencyCode | null,
): { words: string; rate: Rate | null } {
  const run = amount ? COLUMNS.exec(text) : null;
  if (!run || !amount) {
    return { words: text, rate: null };
  }
  const columns = [...run[0].matchAll(/\S+/g)]
    .map(({ 0: figure, index }) => ({
      start: run.index + index,
      value: valueOf(figure),
      isPrice: PRICE.test(figure),
    }))
    .filter(({ value }) => value > 0);
  const scale = 10 ** decimalsOf(currency ?? '');
  const prices = columns.filter(column => column.isPrice).reverse();
  const found = [
    ...prices.flatMap(price =>
      columns
        .filter(count => count !== price)
        .reverse()
        .map(count => ({
          start: Math.min(price.start, count.start),
          rate: { price: price.value * scale, count: count.value },
        })),
    ),
    ...prices.map(({ start, value }) => ({
      start,
      rate: { price: value * scale, count: null },
    })),
  ].find(({ rate }) => explains(rate, amount));
  return { words: text.slice(0, found?.start), rate: found?.rate ?? null };
}
