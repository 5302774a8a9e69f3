import { decimalsOf } from '../../domain/currencies';
import { readNumber } from '../../domain/numbers';
import type { CurrencyCode, PackageSize } from '../../types/records';
import { MARK } from '../print/currency';
import { findSizes } from '../print/sizes';
import { LATIN, spanOf, type Span } from '../print/text';
import { UNIT } from '../print/units';

/** How an amount was worked out: `2 @ 1.50`, or `2.31 lb @ 0.58/lb`. */
export interface Rate {
  /** Minor units for one. It has a fraction in `3 for 1.00`. */
  price: number;
  /** How many, or how much. Null where only the price is printed. */
  count: number | null;
  /** What was weighed or pumped. */
  measure: PackageSize | null;
}

const EACH = `(?:each|ea|units?)(?![${LATIN}])\\.?`;
const COUNT = `(?<![${LATIN}\\d.,])(?<count>\\d{0,3}[.,]\\d{1,3}|\\d{1,4})`;
const COUNTED = `(?:qty:? *|@ *)?${COUNT} *(?:(?<unit>${UNIT})\\.?|${EACH})?(?: *net)?`;
const TIMES = ' *(?:[@x×*à]|at) *@? *';
const DEAL = `(?:(?<deal>[1-9]\\d?) *(?:${UNIT} *)?(?:/|for) *)?`;
const PRICE = `(?:${MARK} *)?(?<price>(?:\\d{1,3},)?\\d{0,6}[.,] ?\\d{2,3})(?![\\d%]|${UNIT})(?: ?${MARK}(?! ?\\d))?`;
const PER = ` *(?:(?:/|per) *(?<lot>100 ?)?(?<per>${UNIT})|/? *${EACH})`;

/** The ways to print a rate, the most telling first. */
const FORMS = [
  `${COUNTED}${TIMES}${DEAL}${PRICE}(?:${PER})?`,
  `${COUNT} *(?<unit>${UNIT}) +${PRICE} */ *${UNIT}`,
  `(?<![\\d.,])${PRICE} *[x×*] *(?<count>\\d{1,3})(?![\\d.,])`,
  `@ *${DEAL}${PRICE}(?:${PER})?`,
  `(?<![\\d.,])${PRICE}${PER}`,
].map(source => new RegExp(source, 'i'));

function valueOf(figure: string): number | null {
  const number = readNumber(figure, 'decimals');
  return (number.ok && Number(number.value)) || null;
}

export function findRate(
  text: string,
  currency: CurrencyCode | null,
): (Rate & Span) | null {
  const match = FORMS.map(form => form.exec(text)).find(Boolean);
  const { count = '', price = '', deal, lot, unit, per } = match?.groups ?? {};
  const major = valueOf(price);
  if (!match || major === null) {
    return null;
  }
  const [measured] = findSizes(`${count} ${unit ?? per}`, currency);
  return {
    ...spanOf(match),
    price:
      (major * 10 ** decimalsOf(currency ?? '')) / Number(deal ?? lot ?? 1),
    count: valueOf(count),
    measure: measured && measured.size.unit !== 'item' ? measured.size : null,
  };
}

/** The printed count, or else the whole number that comes nearest `amount`. */
export const countAt = (rate: Rate, amount: number): number =>
  rate.count ?? Math.max(1, Math.round(amount / rate.price));

export const costAt = (rate: Rate, amount: number): number =>
  Math.round(rate.price * countAt(rate, amount));

/** Tills round up or down, so they may differ by one minor unit. */
export const explains = (rate: Rate, amount: number): boolean =>
  Math.abs(costAt(rate, amount) - amount) <= 1;
