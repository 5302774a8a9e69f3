import { sumBy } from 'es-toolkit/math';
import { LIMITS } from '../constants/limits';
import type { Decimal } from '../types/records';
import { accept, refuse, type Result } from './result';

export type NumberProblem =
  | 'missing'
  | 'negative'
  | 'notANumber'
  | 'badSeparators'
  | 'tooLarge';

/** What the three digits after a lone separator are, as in `1,500`. */
type ThreeDigits = 'thousands' | 'decimals';

const OTHER_DIGITS = /[๐-๙０-９٠-٩۰-۹]/g;
const WHOLE_ENDING = /[.,:] ?[-–—]{1,2}$/;
// Groups of three, or the Indian 12,34,567, under one kind of separator.
const GROUPED = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** Rewrites Thai, full-width and Arabic-Indic digits and separators in ASCII. */
export function plainDigits(text: string): string {
  return (
    text
      // Each of these scripts has its zero at a multiple of 16.
      .replace(OTHER_DIGITS, digit => String(digit.charCodeAt(0) % 16))
      .replace(/[．٫]/g, '.')
      .replace(/，/g, ',')
      .replace(/[’‘٬]/g, "'")
  );
}

/** Reads a number as people type or print it, in either separator style. */
export function readNumber(
  text: string,
  threeDigits: ThreeDigits,
): Result<Decimal, NumberProblem> {
  const trimmed = text.trim();
  if (trimmed === '') {
    return refuse('missing');
  }
  if (trimmed.length > LIMITS.numberText) {
    return refuse('tooLarge');
  }
  const plain = plainDigits(trimmed)
    .replace(/\s+/g, ' ')
    .replace(WHOLE_ENDING, '')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (/^[-−–] ?[\d.,]|\d[-−–]$/.test(plain)) {
    return refuse('negative');
  }
  if (/[^\d., ']/.test(plain) || !/\d/.test(plain)) {
    return refuse('notANumber');
  }
  const [whole, fraction] = splitAtDecimalPoint(plain, threeDigits);
  if (/\D/.test(whole) && !GROUPED.test(whole)) {
    return refuse('badSeparators');
  }
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return accept(fraction === '' ? digits : `${digits}.${fraction}`);
}

function splitAtDecimalPoint(
  text: string,
  threeDigits: ThreeDigits,
): [whole: string, fraction: string] {
  const [, before, after] = /^(.*)[.,](\d*)$/.exec(text) ?? [];
  const onlyGroups =
    before === undefined ||
    (GROUPED.test(text) && (threeDigits === 'thousands' || /\D/.test(before)));
  return onlyGroups ? [text, ''] : [before, after];
}

/**
 * Moves the decimal point right by `places` without passing through a float.
 * Null when the number has more decimals than that, unless all are zeros.
 */
export function scaleDecimal(decimal: Decimal, places: number): number | null {
  const [whole, fraction = ''] = decimal.split('.');
  return fraction.length > places && /[1-9]/.test(fraction)
    ? null
    : Number(whole + fraction.slice(0, places).padEnd(places, '0'));
}

/** The reverse of `scaleDecimal`. */
export function unscaleDecimal(
  scaled: number | bigint,
  places: number,
): Decimal {
  const digits = String(scaled).padStart(places + 1, '0');
  return places === 0
    ? digits
    : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** An exact sum, with as many decimals as the finest of its terms. */
export function sumDecimals(terms: readonly Decimal[]): Decimal {
  const places = Math.max(
    0,
    ...terms.map(term => term.split('.')[1]?.length ?? 0),
  );
  return unscaleDecimal(
    sumBy(terms, term => scaleDecimal(term, places) ?? 0),
    places,
  );
}

export function groupThousands(decimal: Decimal | number): string {
  return String(decimal).replace(/^\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
