import { compact, partition } from 'es-toolkit/array';
import { LIMITS } from '../../constants/limits';
import { UNITS } from '../../constants/units';
import { amountText } from '../../domain/money';
import { tidyName } from '../../domain/names';
import type { ReceiptItem } from '../../types/guesses';
import type { CurrencyCode } from '../../types/records';
import { toPhotoBox, type Page } from '../print/page';
import { enclose } from '../print/rects';
import { findSizes, type PrintedSize } from '../print/sizes';
import type { Bill } from './bill';
import { isClear } from './cells';
import { readCounts } from './counts';
import { isName } from './labels';
import { isWorkedOut, type Purchase } from './purchases';

/** The size in a name. Beside a count, a volume is that of each bottle. */
function packIn(
  name: string,
  currency: CurrencyCode | null,
): PrintedSize | undefined {
  const sizes = findSizes(name, currency);
  const [[count], [measure]] = partition(
    sizes,
    ({ size }) => size.unit === 'item',
  );
  if (sizes.length < 2) {
    return sizes.at(0);
  }
  return count &&
    measure?.quantity === 1 &&
    UNITS[measure.size.unit].dimension === 'volume'
    ? { ...measure, quantity: count.size.value }
    : { ...(measure ?? count), doubtful: true };
}

/** The purchases whose amounts neither the sums nor the print vouch for. */
function doubtfulIn(bill: Bill): Set<Purchase | undefined> {
  const { purchases, discounts, unsettled, total, gap } = bill;
  const isSound =
    total === null
      ? purchases.every(({ priced }) => isClear(priced))
      : gap === 0;
  return new Set([
    ...[...discounts, ...unsettled].map(({ purchase }) => purchase),
    ...purchases.filter(({ amount, priced }) => amount !== priced.amount),
    ...purchases.filter(purchase => !isSound && !isWorkedOut(purchase)),
  ]);
}

/** A bill's purchases less their discounts. One that was voided is left out. */
export function itemsOf(
  bill: Bill,
  page: Page,
  currency: CurrencyCode | null,
): ReceiptItem[] {
  const counts = readCounts(bill.purchases);
  const doubtfulAmounts = doubtfulIn(bill);
  const takenOff = new Map<Purchase | undefined, number>();
  for (const { purchase, off } of bill.discounts) {
    takenOff.set(purchase, (takenOff.get(purchase) ?? 0) + off);
  }

  return bill.purchases.flatMap((purchase, at) => {
    const paid = purchase.amount - (takenOff.get(purchase) ?? 0);
    if (paid <= 0) {
      return [];
    }
    const { named, priced, rated } = purchase;
    const { count, words, doubtful } = counts[at];
    const name = tidyName(tidyName(words).slice(0, LIMITS.productName));
    const weighed = rated.rate?.measure;
    const pack = weighed ?? packIn(name, currency);
    const quantity = weighed ? 1 : count * (pack?.quantity ?? 1);
    const isWhole = Number.isInteger(quantity) && quantity <= LIMITS.quantity;
    return {
      name: isName(name) ? name : null,
      amount: amountText(paid, currency ?? ''),
      quantity: isWhole ? quantity : 1,
      size: pack?.size ?? null,
      check: compact([
        (!isName(name) || !isClear(named)) && 'name',
        doubtfulAmounts.has(purchase) && 'amount',
        (!isWhole || (doubtful && !weighed)) && 'quantity',
        (pack?.doubtful || (doubtful && weighed)) && 'size',
      ] as const),
      box: toPhotoBox(
        enclose([named, priced, rated].flatMap(row => row.cells)),
        page,
      ),
    };
  });
}
