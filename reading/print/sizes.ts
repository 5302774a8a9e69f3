import { zipObject } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { LIMITS } from '../../constants/limits';
import { readQuantity, readSize } from '../../domain/sizes';
import type { CurrencyCode, PackageSize } from '../../types/records';
import { LATIN, matchInTurn, spanOf, type Span } from './text';
import { PIECE, readUnit, THAI_PACK, UNIT } from './units';

export interface PrintedSize extends Span {
  size: PackageSize;
  /** The 6 of `6 x 330ml`, and otherwise 1. */
  quantity: number;
  /** A US or a UK volume, with no currency to say which. */
  doubtful: boolean;
}

// A size starts neither within a price nor within a code such as `3A7G`.
const START = '(?<!\\d[.,a-wyz]?|[$£€฿])';
const COUNT = '(\\d{1,3})';
const FRACTION = '(?:1/[24]|3/4|[½¼¾])';
const NUMBER = `${FRACTION}|\\d+(?:[.,]\\d+)?|(?<![^ /(])\\.\\d+`;
const MEASURE = `(${NUMBER})[ -]?(${UNIT})`;
const TIMES = ' ?[x×*] ?';
const COUNT_END = `(?: ?${PIECE}|(?![.,]?\\d|[%${LATIN}]| ${UNIT}))`;

type Part = 'count' | 'value' | 'word';

const form = (source: string, ...captures: Part[]) => ({
  pattern: new RegExp(source, 'gi'),
  captures,
});

/** The ways to print a size. An earlier one takes its text from the later. */
const FORMS = [
  form(
    `${START}(?!${FRACTION} ?${UNIT})${COUNT}(?:${TIMES}|/)${MEASURE}`,
    'count',
    'value',
    'word',
  ),
  form(
    `${START}${MEASURE}\\.?${TIMES}${COUNT}${COUNT_END}`,
    'value',
    'word',
    'count',
  ),
  form(`(?:pack of|${THAI_PACK}) ?${COUNT}${COUNT_END}`, 'value'),
  form(`${START}${MEASURE}`, 'value', 'word'),
  form('(?<!/|per )\\b(half )?(dozen|gallon|gal)\\b', 'value', 'word'),
];

/** `1/2`, `½` and `half` as `0.5`. Other numbers stay as they are. */
function withoutFraction(value: string): string {
  const [above, below] = value
    .replace(/half/i, '½')
    .normalize('NFKC')
    .split(/[/⁄]/);
  return below ? String(Number(above) / Number(below)) : value;
}

function readMatch(
  match: RegExpExecArray,
  captures: Part[],
  currency: CurrencyCode | null,
): PrintedSize | null {
  const {
    count = '1',
    value = '1',
    word = 'pack',
  } = zipObject(captures, match.slice(1));
  const printed = readUnit(word, currency);
  if (!printed) {
    return null;
  }
  const { unit, times, doubtful } = printed;
  const number = readSize(withoutFraction(value), unit);
  const quantity = readQuantity(count);
  if (!number.ok || !quantity.ok || number.value * times > LIMITS.size) {
    return null;
  }
  return {
    ...spanOf(match),
    size: { value: round(number.value * times, LIMITS.sizeDecimals), unit },
    quantity: quantity.value,
    doubtful,
  };
}

/** Every size, count and multipack in a clean line, from left to right. */
export function findSizes(
  text: string,
  currency: CurrencyCode | null,
): PrintedSize[] {
  return matchInTurn(text, FORMS)
    .flatMap(
      ({ match, captures }) => readMatch(match, captures, currency) ?? [],
    )
    .sort((a, b) => a.start - b.start);
}
