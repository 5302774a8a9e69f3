import { groupBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { nameKey } from '../domain/names';
import { sumDecimals } from '../domain/numbers';
import type { ReceiptGuess, ReceiptItem } from '../types/guesses';
import type { Decimal } from '../types/records';
import { blankDraft, marksFor, type Draft } from './draft';

export interface ChecklistLine extends ReceiptItem {
  selected: boolean;
}

/** A receipt while the shopper picks its lines. It is never stored. */
export interface Checklist {
  /** Holds the merchant, date and currency that every line starts from. */
  header: Draft;
  lines: readonly ChecklistLine[];
  /** Null when the printed total was not read. */
  totals: { printed: Decimal; ofLines: Decimal; agree: boolean } | null;
}

export function checklistFor(receipt: ReceiptGuess): Checklist {
  const printed = receipt.total;
  const ofLines = sumDecimals(receipt.items.map(item => item.amount));
  return {
    header: {
      ...blankDraft(receipt.currency ?? '', receipt.date ?? ''),
      merchant: receipt.merchant ?? '',
      marks: marksFor(receipt.check),
    },
    lines: joinIdentical(receipt.items),
    totals:
      printed === null
        ? null
        : { printed, ofLines, agree: Number(printed) === Number(ofLines) },
  };
}

function joinIdentical(items: readonly ReceiptItem[]): ChecklistLine[] {
  const alike = groupBy(items, ({ name, amount, quantity, size, box }) =>
    // Lines with no name are never the same line, whatever they cost.
    JSON.stringify([name ? nameKey(name) : box, amount, quantity, size]),
  );
  return Object.values(alike).map(same => ({
    ...same[0],
    amount: sumDecimals(same.map(item => item.amount)),
    quantity: sumBy(same, item => item.quantity),
    check: uniq(same.flatMap(item => item.check)),
    selected: true,
  }));
}
