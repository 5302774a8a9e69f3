import { amountText } from '../../../domain/money';
import type { ReceiptItem } from '../../../types/guesses';
import type { CurrencyCode } from '../../../types/records';
import { toPhotoBox, type Page } from '../../print/page';
import { enclose } from '../../print/rects';
import type { Bill } from '../bill/bill';
import { rowsOf, type Purchase } from '../bill/purchases';
import { audit } from './audit';
import { contentsOf } from './contents';
import { readCounts } from './counts';

/** A bill's purchases less their discounts. One that was voided is left out. */
export function itemsOf(
  bill: Bill,
  page: Page,
  currency: CurrencyCode | null,
): ReceiptItem[] {
  const audited = audit(bill);
  const counts = readCounts(audited.map(({ purchase }) => purchase));
  const mayHaveCostLess = new Set(
    bill.unsettled.map(({ purchase }) => purchase),
  );
  const takenOff = new Map<Purchase | undefined, number>();
  for (const { purchase, off } of bill.discounts) {
    takenOff.set(purchase, (takenOff.get(purchase) ?? 0) + off);
  }

  return audited.flatMap(({ purchase, amount, doubtful }, at) => {
    const paid = amount - (takenOff.get(purchase) ?? 0);
    if (paid <= 0) {
      return [];
    }
    const contents = contentsOf(purchase, counts[at], currency);
    const isSure =
      paid === purchase.priced.amount &&
      !doubtful &&
      !mayHaveCostLess.has(purchase);
    return {
      ...contents,
      amount: amountText(paid, currency ?? ''),
      check: isSure ? contents.check : ['amount', ...contents.check],
      box: toPhotoBox(
        enclose(rowsOf(purchase).flatMap(row => row.cells)),
        page,
      ),
    };
  });
}
