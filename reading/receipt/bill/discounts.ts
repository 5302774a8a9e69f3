import { maxBy, takeWhile } from 'es-toolkit/array';
import type { CurrencyCode } from '../../../types/records';
import { findAmounts } from '../../print/amounts';
import { LATIN, THAI } from '../../print/text';
import type { Entry } from '../entries/entries';
import { roleOf, skeletonOf } from '../entries/roles';
import { rowsOf, type Purchase } from './purchases';
import { isTotal } from './sections';

export interface Discount {
  entry: Entry;
  /** Positive, in minor units. */
  off: number;
  /** Absent when it is for the whole bill, or its item cannot be told. */
  purchase?: Purchase;
}

const WORD_OR_CODE = new RegExp(`[${LATIN}]{3,}|[1-9]\\d{4,}`, 'g');
const FOUR_THAI_LETTERS = new RegExp(`(?=([${THAI}]{4}))`, 'g');

const isDiscount = ({ role, amount }: Entry): boolean =>
  role === 'discount' || role === 'saving'
    ? Boolean(amount)
    : (amount ?? 0) < 0 && role !== 'note' && role !== 'charge';

/** The scraps of a row by which another row can refer to it. */
function cluesIn({ text }: Entry): string[] {
  const skeleton = skeletonOf(text);
  return [
    ...(skeleton.match(WORD_OR_CODE) ?? []).filter(
      word => roleOf(word) === 'goods',
    ),
    ...[...skeleton.matchAll(FOUR_THAI_LETTERS)].map(match => match[1]),
  ];
}

/** Finds the latest purchase whose name or article number a row repeats. */
function createIndex() {
  const byClue = new Map<string, Purchase>();
  return {
    add(purchase: Purchase) {
      for (const clue of rowsOf(purchase).flatMap(cluesIn)) {
        byClue.set(clue, purchase);
      }
    },
    namedBy(entry: Entry): Purchase | undefined {
      const clues = cluesIn(entry);
      const named = clues.flatMap(clue => byClue.get(clue) ?? []);
      const votes = (one: Purchase) =>
        named.filter(other => other === one).length;
      const best = maxBy(named, votes);
      return best && votes(best) >= clues.length / 3 ? best : undefined;
    },
  };
}

const firstToBear = (off: number, candidates: (Purchase | undefined)[]) =>
  candidates.find(purchase => purchase && purchase.amount >= off);

/** Discounts among the goods: each is for the item it names, or the one above. */
export function discountsAmong(
  list: readonly Entry[],
  purchases: readonly Purchase[],
): Discount[] {
  const byRow = new Map(purchases.map(one => [one.priced, one]));
  const index = createIndex();
  let above: Purchase | undefined;
  return list.flatMap((entry, at) => {
    const bought = byRow.get(entry);
    if (bought) {
      above = bought;
      index.add(bought);
    }
    if (!above || !isDiscount(entry)) {
      return [];
    }
    const off = Math.abs(entry.amount ?? 0);
    const { role, amount } = list[at - 1];
    // `Regular Price 5.99`, then `Savings 1.00-`, under an amount of 4.99.
    const isOffAlready = role === 'note' && amount === above.amount + off;
    return isOffAlready
      ? []
      : {
          entry,
          off,
          purchase: firstToBear(off, [index.namedBy(entry), above]),
        };
  });
}

/** Discounts under the subtotal, which name their item or its new price. */
export function discountsAfter(
  footer: readonly Entry[],
  purchases: readonly Purchase[],
  currency: CurrencyCode | null,
): Discount[] {
  const byAmount = new Map(purchases.map(one => [one.amount, one]));
  const index = createIndex();
  purchases.forEach(index.add);
  const beforeNextTotal = takeWhile(
    footer.slice(1),
    entry => !isTotal(entry) && entry.role !== 'payment',
  );
  return beforeNextTotal.filter(isDiscount).map(entry => {
    const off = Math.abs(entry.amount ?? 0);
    const newPrice = findAmounts(entry.label, currency).find(one => one.mark);
    const purchase = firstToBear(off + 1, [
      index.namedBy(entry),
      newPrice && byAmount.get(newPrice.minor + off),
      purchases.length === 1 ? purchases[0] : undefined,
    ]);
    return { entry, off, purchase };
  });
}
