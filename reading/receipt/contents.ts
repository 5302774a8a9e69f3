import { LIMITS } from '../../constants/limits';
import { tidyName } from '../../domain/names';
import type { GuessField, PriceGuess } from '../../types/guesses';
import type { CurrencyCode } from '../../types/records';
import { findSizes } from '../print/sizes';
import { isName, labelIn } from './labels';
import type { Purchase } from './purchases';
import { countAt, explains } from './rates';

/** `2 x`, `x2`, `2 QTY`, `(2)` or `2 :`, which can only be a count. */
const MARKED_COUNT =
  /^([1-9]\d{0,2}) *(?:[x×](?= +\D|[ก-๛]| *$)|qty|:|@)|^\(([1-9]\d?)\)|^[x×] |(?<=\D) (?:[x×]|qty:?) ?([1-9]\d?)$| ([1-9]\d?) ?[x×]$/i;
/** A bare number at either end, which could also be part of the name. */
const BARE_COUNTS = [/^([1-9]\d?)(?:[.,]00)? +(?!%)/, /(?:^| )([1-9]\d?)$/];

/** Where the till prints counts, if most of its items have a number there. */
export function findCountColumn(
  purchases: readonly Purchase[],
): RegExp | undefined {
  return BARE_COUNTS.find(column => {
    const counted = purchases.filter(
      ({ label, amount }) => amount % Number(column.exec(label)?.[1]) === 0,
    );
    return counted.length > purchases.length / 2;
  });
}

function splitCount(
  { label, amount, rate, priced }: Purchase,
  column: RegExp | undefined,
): { words: string; count: number } {
  const rated = rate && !rate.measure ? countAt(rate, amount) : null;
  const place = [MARKED_COUNT, ...BARE_COUNTS].find(
    form =>
      form.test(label) &&
      (form === MARKED_COUNT ||
        form === column ||
        (form === BARE_COUNTS[0] &&
          Number(form.exec(label)?.[1]) === (rated ?? 1))),
  );
  const printed = (place?.exec(label) ?? MARKED_COUNT.exec(priced.label))
    ?.slice(1)
    .find(Boolean);
  return {
    words: place ? labelIn(label.replace(place, '')) : label,
    count: rated ?? Number(printed ?? 1),
  };
}

/** What a purchase is called, and how much of it there is. */
export function readContents(
  purchase: Purchase,
  countColumn: RegExp | undefined,
  currency: CurrencyCode | null,
): Omit<PriceGuess, 'amount'> {
  const { rate, amount } = purchase;
  const { words, count } = splitCount(purchase, countColumn);
  const name = isName(words)
    ? tidyName(words).slice(0, LIMITS.productName).trim()
    : null;
  const isRateDoubtful = rate !== null && !explains(rate, amount);
  const check: GuessField[] = name === null ? ['name'] : [];
  if (rate?.measure) {
    return {
      name,
      quantity: 1,
      size: rate.measure,
      check: isRateDoubtful ? [...check, 'size'] : check,
    };
  }
  const sizes = findSizes(name ?? '', currency);
  const pack = sizes.find(({ size }) => size.unit !== 'item') ?? sizes.at(0);
  const quantity = count * (pack?.quantity ?? 1);
  const isCountable = Number.isInteger(quantity) && quantity <= LIMITS.quantity;
  if (pack?.doubtful || sizes.length > 1) {
    check.push('size');
  }
  if (!isCountable || (isRateDoubtful && count > 1)) {
    check.push('quantity');
  }
  return {
    name,
    quantity: isCountable ? quantity : 1,
    size: pack?.size ?? null,
    check,
  };
}
