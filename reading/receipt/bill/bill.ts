import { minBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { distance } from 'fastest-levenshtein';
import type { CurrencyCode } from '../../../types/records';
import type { Notation } from '../entries/endings';
import { readEntries, type Entry } from '../entries/entries';
import { costAt } from '../entries/rates';
import { isClear } from '../rows/cells';
import type { Row } from '../rows/rows';
import { discountsAfter, discountsAmong, type Discount } from './discounts';
import { findPurchases, isWorkedOut, type Purchase } from './purchases';
import { isTotal, waysToCut, type Sections } from './sections';

/** One way to understand a receipt's sums. Amounts are in minor units. */
export interface Bill extends Sections {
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
/** Any page has bare numbers: only a total shows them to be amounts. */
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
  const unclear = footer.find(entry => isTotal(entry) && !isClear(entry));
  // The payment repeats the total, and may have the digit that it lost.
  const correctsTotal = (amount: number) =>
    unclear && distance(String(unclear.amount), String(amount)) === 1;
  let charges = 0;
  return footer
    .flatMap(entry => {
      const amount = entry.amount ?? 0;
      charges += entry.role === 'charge' ? amount : 0;
      return isTotal(entry) || correctsTotal(amount)
        ? [amount, amount - charges]
        : [];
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
        list,
        footer,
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

const nearlyAddsUp = ({ total, gap }: Bill): boolean =>
  total !== null && gap !== null && Math.abs(gap) <= total / 2;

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
    // Stray numbers can add up by chance, so a looser notation has to find more.
    const toBeat = likeliest?.purchases.length ?? 0;
    const isCredible = (bill: Bill) =>
      bill.purchases.length > toBeat &&
      (notation !== BARE || nearlyAddsUp(bill));
    for (const sections of waysToCut(readEntries(rows, currency, notation))) {
      const bills = billsFor(sections, currency).filter(isCredible);
      const balanced = bills.find(({ gap }) => gap === 0);
      if (balanced) {
        return balanced;
      }
      likeliest ??= bills.at(0);
    }
  }
  return likeliest;
}
