import { compact, partition } from 'es-toolkit/array';
import { LIMITS } from '../../../constants/limits';
import { UNITS } from '../../../constants/units';
import { tidyName } from '../../../domain/names';
import type { PriceGuess } from '../../../types/guesses';
import type { CurrencyCode } from '../../../types/records';
import { findSizes, type PrintedSize } from '../../print/sizes';
import { isWorkedOut, type Purchase } from '../bill/purchases';
import { isName } from '../entries/labels';
import { isClear } from '../rows/cells';
import type { Count } from './counts';

const isPieces = ({ size }: PrintedSize): boolean => size.unit === 'item';

/** The size in a name. Beside a count, a volume is that of each bottle. */
function packIn(
  name: string,
  currency: CurrencyCode | null,
): PrintedSize | undefined {
  const sizes = findSizes(name, currency);
  if (sizes.length < 2) {
    return sizes.at(0);
  }
  const [[pieces], [measure]] = partition(sizes, isPieces);
  const isMultipack =
    pieces &&
    measure?.quantity === 1 &&
    UNITS[measure.size.unit].dimension === 'volume';
  return isMultipack
    ? { ...measure, quantity: pieces.size.value }
    : { ...(measure ?? pieces), doubtful: true };
}

/** What was weighed or pumped: as printed, or else as its price implies. */
function measureOf(
  purchase: Purchase,
  currency: CurrencyCode | null,
): PrintedSize | undefined {
  const { rate } = purchase.rated;
  if (!rate?.unit) {
    return undefined;
  }
  const value = rate.count ?? (purchase.amount / rate.price).toFixed(2);
  const measure = findSizes(`${value} ${rate.unit}`, currency).find(
    size => !isPieces(size),
  );
  return (
    measure && {
      ...measure,
      doubtful: measure.doubtful || !isWorkedOut(purchase),
    }
  );
}

/** What a purchase is called, and how much of it there is. */
export function contentsOf(
  purchase: Purchase,
  { count, words, doubtful }: Count,
  currency: CurrencyCode | null,
): Omit<PriceGuess, 'amount'> {
  const name = tidyName(words).slice(0, LIMITS.productName).trim();
  const measure = measureOf(purchase, currency);
  const pack = measure ?? packIn(name, currency);
  const quantity = measure ? 1 : count * (pack?.quantity ?? 1);
  const isWhole = Number.isInteger(quantity) && quantity <= LIMITS.quantity;
  return {
    name: isName(name) ? name : null,
    quantity: isWhole ? quantity : 1,
    size: pack?.size ?? null,
    check: compact([
      (!isName(name) || !isClear(purchase.named)) && 'name',
      (!isWhole || (doubtful && !measure)) && 'quantity',
      pack?.doubtful && 'size',
    ] as const),
  };
}
