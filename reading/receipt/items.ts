import { amountText } from '../../domain/money';
import type { ReceiptItem } from '../../types/guesses';
import type { CurrencyCode } from '../../types/records';
import { toPhotoBox, type Page } from '../print/page';
import { enclose } from '../print/rects';
import type { Bill } from './bill';
import { findCountColumn, readContents } from './contents';
import type { Purchase } from './purchases';
import { explains } from './rates';

/** Under this confidence, a digit is doubtful. */
const CLEARLY_READ = 0.8;

/** Whether the receipt's own sums, or failing those the print, vouch for it. */
function isAmountSure({ amount, rate, priced }: Purchase, bill: Bill): boolean {
  if (bill.addsUp) {
    return true;
  }
  if (rate) {
    return priced.amount !== null && explains(rate, amount);
  }
  return (
    bill.total === null &&
    priced.cells.every(cell => cell.confidence >= CLEARLY_READ)
  );
}

/** A bill's purchases less their discounts. One that was voided is left out. */
export function itemsOf(
  bill: Bill,
  page: Page,
  currency: CurrencyCode | null,
): ReceiptItem[] {
  const countColumn = findCountColumn(bill.purchases);
  const discounted = new Set(
    [...bill.discounts, ...bill.unsettled].map(one => one.purchase),
  );
  const takenOff = new Map<Purchase | undefined, number>();
  for (const { purchase, off } of bill.discounts) {
    takenOff.set(purchase, (takenOff.get(purchase) ?? 0) + off);
  }
  return bill.purchases.flatMap(purchase => {
    const paid = purchase.amount - (takenOff.get(purchase) ?? 0);
    if (paid <= 0) {
      return [];
    }
    const contents = readContents(purchase, countColumn, currency);
    const isSure = !discounted.has(purchase) && isAmountSure(purchase, bill);
    return {
      ...contents,
      amount: amountText(paid, currency ?? ''),
      check: isSure ? contents.check : ['amount', ...contents.check],
      box: toPhotoBox(
        enclose(purchase.entries.flatMap(row => row.cells)),
        page,
      ),
    };
  });
}
