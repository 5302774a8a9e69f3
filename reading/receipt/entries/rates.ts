import { zipObject } from 'es-toolkit/array';
import { decimalsOf } from '../../../domain/currencies';
import { readNumber } from '../../../domain/numbers';
import type { CurrencyCode } from '../../../types/records';
import { MARK } from '../../print/currency';
import { LATIN, spanOf, type Span } from '../../print/text';
import { UNIT } from '../../print/units';
import { isName, SOLD_BY } from './labels';

/** How an amount was worked out: `2 @ 1.50`, or `2.31 lb @ 0.58/lb`. */
export interface Rate extends Span {
  /** Minor units for one. It has a fraction in `3 for 1.00`. */
  price: number;
  /** How many, or how much. Null where only the price is printed. */
  count: number | null;
  /** The printed word for what the price buys one of, such as `kg`. */
  unit?: string;
}

const EACH = `(?:each|ea|units?)(?![${LATIN}])\\.?`;
const COUNT = `(?<![${LATIN}\\d.,])(\\d{0,3}[.,] ?\\d{1,3}|\\d{1,4})`;
const COUNTED = `${COUNT} *(?:(${SOLD_BY})\\.? *)?(?:net *)?`;
const TIMES = '(?:[@x×*à]|at) *(?:@ *)?';
/** The start of `2/5.00`, `2 for 5.00` or `1 lb /0.58`. */
const DEAL = `(?:([1-9]\\d?) *(?:${UNIT} *)?(?:/|for) *)?`;
const FIGURE = '(?<![\\d.,])((?:\\d{1,3},)?\\d{0,6}[.,] ?\\d{2,4})';
const PRICE = `(?:${MARK} *)?${FIGURE}(?![\\d%]|${UNIT})(?: ?${MARK}(?! ?\\d))?`;
const PER = ` *(?:(?:/|per) *(100 ?)?(${UNIT})|(?:/ *)?${EACH})`;

/** The ways to print a rate, by their captures, the most telling first. */
const FORMS = Object.entries({
  'count unit deal price lot per': `(?:qty:? *|@ *)?${COUNTED}${TIMES}${DEAL}${PRICE}(?:${PER})?`,
  'count unit price lot per': `${COUNT} *(${SOLD_BY}) +(?:\\S +)?${PRICE}${PER}`,
  'price count': `${PRICE} *[x×*] *(\\d{1,3})(?![\\d.,]| *$)`,
  'deal price lot per': `[@à] *${DEAL}${PRICE}(?:${PER})?`,
  'price lot per': `${PRICE}${PER}`,
}).map(([parts, source]) => ({
  parts: parts.split(' '),
  pattern: new RegExp(source, 'i'),
}));

/** A printed count or unit price. Zero when it is no number. */
export function valueOf(figure: string): number {
  const number = readNumber(figure, 'decimals');
  return number.ok ? Number(number.value) : 0;
}

export const inMinorUnits = (
  price: number,
  currency: CurrencyCode | null,
): number => price * 10 ** decimalsOf(currency ?? '');

/** In `Toastie  2 x  9.00`, the figure is what both cost. */
const endsInAmount = (match: RegExpExecArray): boolean =>
  isName(match.input.slice(0, match.index)) &&
  /^[^@/]*[x×*][^/]*\d$/i.test(match[0]) &&
  !/\d/.test(match.input.slice(spanOf(match).end));

/** The ways to read a rate that a sign or a word marks, likeliest first. */
export function findRates(text: string, currency: CurrencyCode | null): Rate[] {
  return FORMS.flatMap(({ parts, pattern }) => {
    const match = pattern.exec(text);
    if (!match || endsInAmount(match)) {
      return [];
    }
    const {
      count = '',
      price,
      deal,
      lot,
      unit,
      per,
    } = zipObject(parts, match.slice(1));
    return {
      ...spanOf(match),
      price: inMinorUnits(valueOf(price), currency) / Number(deal ?? lot ?? 1),
      count: valueOf(count) || null,
      unit: unit ?? per,
    };
  }).filter(rate => rate.price > 0);
}

/** The printed count, or else the whole number that comes nearest `amount`. */
export const countAt = (rate: Rate, amount: number): number =>
  rate.count ?? Math.max(1, Math.round(amount / rate.price));

export const costAt = (rate: Rate, amount: number): number =>
  Math.round(rate.price * countAt(rate, amount));

/** Tills round a weight's cost up or down, so it may be off by a minor unit. */
export const explains = (rate: Rate, amount: number): boolean =>
  Math.abs(rate.price * countAt(rate, amount) - amount) < 0.99;
