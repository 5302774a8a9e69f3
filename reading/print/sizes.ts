import { round } from 'es-toolkit/math';
import { LIMITS } from '../../constants/limits';
import { readQuantity, readSize } from '../../domain/sizes';
import type { CurrencyCode, PackageSize } from '../../types/records';
import { blankOut, LATIN, spanOf, type Span } from './text';
import { readUnit, UNIT } from './units';

export interface PrintedSize extends Span {
  size: PackageSize;
  /** The 6 of `6 x 330ml`, and otherwise 1. */
  quantity: number;
  /** A US or a UK volume, with no currency to say which. */
  doubtful: boolean;
}

const START = '(?<!\\d[.,]?|[$£€฿])';
const COUNT = '(?<count>\\d{1,3})';
const FRACTION = '1/[24]|3/4|[½¼¾]';
const VALUE = `(?<value>${FRACTION}|\\d+(?:[.,]\\d+)?|(?<![^ /(])\\.\\d+)`;
const MEASURE = `${VALUE}[ -]?(?<unit>${UNIT})`;
const TIMES = ' ?[x×*] ?';
const NO_MORE = `(?![.,]?\\d|[%${LATIN}])`;

/** The ways to print a size. An earlier one takes its text from the later. */
const FORMS = [
  `${START}(?!(?:${FRACTION}) ?${UNIT})${COUNT}(?:${TIMES}|/)${MEASURE}`,
  `${START}${MEASURE}\\.?${TIMES}${COUNT}(?: ?${UNIT}|${NO_MORE})`,
  `${START}${MEASURE}`,
  `(?:pack of|แพ็?[คก]) ?(?<value>\\d{1,3})${NO_MORE}`,
].map(source => new RegExp(source, 'gi'));

/** `1/2` and `½` as `0.5`. Other numbers stay as they are. */
function withoutFraction(value: string): string {
  const [above, below] = value.normalize('NFKC').split(/[/⁄]/);
  return below ? String(Number(above) / Number(below)) : value;
}

function readMatch(
  match: RegExpExecArray,
  currency: CurrencyCode | null,
): PrintedSize | null {
  const { count = '1', value = '', unit: word = 'pack' } = match.groups ?? {};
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
  const sizes: PrintedSize[] = [];
  for (const form of FORMS) {
    const matches = [...blankOut(text, sizes).matchAll(form)];
    sizes.push(...matches.flatMap(match => readMatch(match, currency) ?? []));
  }
  return sizes.sort((a, b) => a.start - b.start);
}
