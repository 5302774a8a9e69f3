import { LIMITS } from '../constants/limits';
import type { CurrencyCode, Decimal } from '../types/records';
import { currenciesMarked, decimalsOf, prefixOf } from './currencies';
import {
  groupThousands,
  plainDigits,
  readNumber,
  scaleDecimal,
  unscaleDecimal,
  type NumberProblem,
} from './numbers';
import { accept, refuse, type Result } from './result';

export type PriceProblem =
  | NumberProblem
  | 'zero'
  | 'tooManyDecimals'
  | 'otherCurrency';

// A dot belongs to a leading mark only after a letter: `Rs.50`, but `$.50`.
const LEADING_MARK = /^[\p{L}\p{Sc}]*(?:\p{L}\.?|\p{Sc})/u;
const TRAILING_MARK = /[\p{L}\p{Sc}]+\.?$/u;

/** Reads a typed or printed price into the currency's minor units. */
export function readPrice(
  text: string,
  currency: CurrencyCode,
): Result<number, PriceProblem> {
  if (text.trim().length > LIMITS.numberText) {
    return refuse('tooLarge');
  }
  let bare = plainDigits(text).trim();
  for (const position of [LEADING_MARK, TRAILING_MARK]) {
    const mark = position.exec(bare)?.[0] ?? '';
    const meanings = currenciesMarked(mark.replace('.', ''));
    if (meanings.length > 0) {
      if (currency !== '' && !meanings.includes(currency)) {
        return refuse('otherCurrency');
      }
      bare = bare.replace(position, '');
    }
  }

  const decimals = decimalsOf(currency);
  const number = readNumber(bare, decimals === 3 ? 'decimals' : 'thousands');
  if (!number.ok) {
    return number;
  }
  const minor = scaleDecimal(number.value, decimals);
  if (minor === null) {
    return refuse('tooManyDecimals');
  }
  if (minor > LIMITS.price * 10 ** decimals) {
    return refuse('tooLarge');
  }
  return minor === 0 ? refuse('zero') : accept(minor);
}

/** An amount as it stands in a field: `1234.50`. */
export const amountText = (minor: number, currency: CurrencyCode): Decimal =>
  unscaleDecimal(minor, decimalsOf(currency));

export const showAmount = (amount: Decimal, currency: CurrencyCode): string =>
  (currency === '' ? '' : prefixOf(currency)) + groupThousands(amount);

/** An amount as it is shown: `฿1,234.50`. */
export const showMoney = (minor: number, currency: CurrencyCode): string =>
  showAmount(amountText(minor, currency), currency);
