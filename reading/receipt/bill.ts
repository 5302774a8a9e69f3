import { minBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { CurrencyCode } from '../../types/records';
import { discountsAfter, discountsAmong, type Discount } from './discounts';
import type { Notation } from './endings';
import { readEntries, type Entry } from './entries';
import { findPurchases, isWorkedOut, type Purchase } from './purchases';
import { costAt } from './rates';
import type { Row } from './rows';
import { isTotal, waysToCut, type Sections } from './sections';
import { findSmudged } from './smudges';

/** One way to understand a receipt's sums. Amounts are in minor units. */
export interface Bill {
  purchases: Purchase[];
  /** Those that come off the printed amounts. */
  discounts: Discount[];
  /** Those left on, although their items may have cost less. */
  unsettled: Discount[];
  total: number | null;
  /** What the purchases less the discounts lack to come to the total. */
  gap: number | null;
}

const WITH_DECIMALS: Notation = ({ pointed }) => pointed;
const WITH_MARK: Notation = ({ pointed, mark }) => pointed || mark !== null;
const BARE: Notation = ({ figure }) => !/^0\d|\d{6}/.test(figure);

/** Which discounts the printed amounts do not yet reflect, likeliest first. */
const STILL_TO_COME_OFF: readonly ((discount: Discount) => boolean)[] = [
  ({ entry, off }) => entry.role !== 'saving' || entry.amount === -off,
  ({ entry }) => entry.role !== 'saving',
  () => true,
  () => false,
];

/** What the goods may come to: each total, with and without its charges. */
function totalsIn(footer: readonly Entry[]): number[] {
  let charges = 0;
  return footer
    .flatMap(entry => {
      const amount = entry.amount ?? 0;
      charges += entry.role === 'charge' ? amount : 0;
      return isTotal(entry) && amount > 0 ? [amount, amount - charges] : [];
    })
    .filter(total => total > 0);
}

/** Where a rate and its amount disagree, either may be the misread one. */
function trustingRate(purchase: Purchase): Purchase {
  const { rate } = purchase.rated;
  return rate && !isWorkedOut(purchase)
    ? { ...purchase, amount: costAt(rate, purchase.amount) }
    : purchase;
}

function billsFor(
  { list, footer }: Sections,
  currency: CurrencyCode | null,
): Bill[] {
  const totals = totalsIn(footer);
  const asPrinted = findPurchases(list);

  return [asPrinted, asPrinted.map(trustingRate)].flatMap(purchases => {
    function bill(discounts: Discount[], left: Discount[]): Bill {
      const sum =
        sumBy(purchases, one => one.amount) - sumBy(discounts, one => one.off);
      const total = minBy(totals, figure => Math.abs(figure - sum)) ?? null;
      const unsettled = left.filter(({ entry }) => entry.role !== 'saving');
      return {
        purchases,
        discounts,
        unsettled,
        total,
        gap: total && total - sum,
      };
    }

    const among = discountsAmong(list, purchases);
    const after = discountsAfter(footer, purchases, currency);
    return STILL_TO_COME_OFF.map(comesOff => {
      const [taken, left] = partition(among, comesOff);
      const net = bill([...taken, ...after], left);
      return net.gap === 0 && after.every(({ purchase }) => purchase)
        ? net
        : bill(taken, [...left, ...after]);
    });
  });
}

/** The gap stays: a total that supplied an amount can vouch for no other. */
function withSmudged(bill: Bill, list: readonly Entry[]): Bill {
  const smudged = findSmudged(list, bill.purchases, bill.gap ?? 0);
  const byRow = new Map(
    [...bill.purchases, ...smudged].map(one => [one.priced, one]),
  );
  return { ...bill, purchases: list.flatMap(row => byRow.get(row) ?? []) };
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
    for (const sections of waysToCut(readEntries(rows, currency, notation))) {
      // Any page has bare numbers. Only a total shows them to be amounts.
      const bills = billsFor(sections, currency).filter(
        ({ purchases, total }) =>
          purchases.length > 0 && (notation !== BARE || total !== null),
      );
      const balanced = bills.find(({ gap }) => gap === 0);
      if (balanced) {
        return balanced;
      }
      likeliest ??= bills[0] && withSmudged(bills[0], sections.list);
    }
  }
  return likeliest;
}
