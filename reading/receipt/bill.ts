import { minBy, takeRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { CurrencyCode } from '../../types/records';
import { discountsAfter, discountsAmong, type Discount } from './discounts';
import { readEntries, type Entry, type Notation } from './entries';
import { findPurchases, type Purchase } from './purchases';
import type { Row } from './rows';
import { waysToCut, type Sections } from './sections';

/** One way to understand a receipt's sums. Amounts are in minor units. */
export interface Bill {
  purchases: Purchase[];
  /** Those that come off the printed amounts. */
  discounts: Discount[];
  /** Those under the subtotal that stay on, as not all of them have an item. */
  unsettled: Discount[];
  total: number | null;
  /** Whether the purchases less the discounts come to the total. */
  addsUp: boolean;
}

const WITH_DECIMALS: Notation = number => number.pointed;
const WITH_MARK: Notation = number => number.pointed || number.mark !== null;
const BARE: Notation = number => !/^0\d|\d{6}/.test(number.figure);

/** Which discount rows still have to come off, likeliest first. */
const STILL_TO_COME_OFF: readonly ((entry: Entry) => boolean)[] = [
  ({ role, amount }) => role !== 'saving' || (amount ?? 0) < 0,
  ({ role }) => role !== 'saving',
  () => true,
  () => false,
];

/** What the goods may come to: each total, with and without its charges. */
function totalsIn(footer: readonly Entry[]): number[] {
  const totals: number[] = [];
  let charges = 0;
  for (const { role, amount, text } of footer) {
    if (!amount) {
      continue;
    }
    if (role === 'charge') {
      charges += amount;
    } else if (role === 'total' || role === 'subtotal') {
      totals.push(amount, amount - charges);
    }
  }
  return totals.filter(total => total > 0);
}

function billsFor(
  { list, footer }: Sections,
  currency: CurrencyCode | null,
): Bill[] {
  const purchases = findPurchases(list);
  const totals = totalsIn(footer);
  const among = discountsAmong(list, purchases);
  const after = discountsAfter(footer, purchases, currency);

  function bill(discounts: Discount[], unsettled: Discount[]): Bill {
    const sum =
      sumBy(purchases, one => one.amount) - sumBy(discounts, one => one.off);
    const total = minBy(totals, figure => Math.abs(figure - sum)) ?? null;
    return { purchases, discounts, unsettled, total, addsUp: total === sum };
  }

  return STILL_TO_COME_OFF.map(comesOff => {
    const discounts = among.filter(({ entry }) => comesOff(entry));
    const net = bill([...discounts, ...after], []);
    const gross = bill(discounts, after);
    return net.addsUp && after.every(one => one.purchase) ? net : gross;
  });
}

/**
 * Tills differ in how they print amounts, totals and discounts. Of the ways to
 * read the rows, this takes the first that adds up, or else the likeliest.
 */
export function readBill(
  rows: readonly Row[],
  currency: CurrencyCode | null,
): Bill | undefined {
  let likeliest: Bill | undefined;
  for (const notation of [WITH_DECIMALS, WITH_MARK, BARE]) {
    for (const { list, footer } of waysToCut(
      readEntries(rows, currency, notation),
    )) {
      const goods =
        notation === BARE
          ? takeRightWhile(list, ({ role }) => role !== 'field')
          : list;
      const bills = billsFor({ list: goods, footer }, currency).filter(
        ({ purchases, total }) =>
          purchases.length > 0 && (notation !== BARE || total !== null),
      );
      const balanced = bills.find(bill => bill.addsUp);
      if (balanced) {
        return balanced;
      }
      likeliest ??= bills[0];
    }
  }
  return likeliest;
}
