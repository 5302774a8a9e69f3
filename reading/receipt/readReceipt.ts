import { amountText, readPrice } from '../../domain/money';
import { tidyName } from '../../domain/names';
import type {
  ReadingContext,
  ReceiptGuess,
  ReceiptItem,
} from '../../types/guesses';
import type { TextLine } from '../../types/recognition';

const NAME_AND_AMOUNT = /^(.{1,80}\S) +(\d[\d,]{0,9}[.,]\d\d)(?: ?[A-Z])?$/;
const TOTAL = /total|ยอด|รวม/i;

function readItem({ text, box }: TextLine): ReceiptItem[] {
  const [, name, printed = ''] = NAME_AND_AMOUNT.exec(tidyName(text)) ?? [];
  const price = readPrice(printed, '');
  if (!price.ok) {
    return [];
  }
  const amount = amountText(price.value, '');
  return [{ name, amount, quantity: 1, size: null, check: [], box }];
}

/** Reads the lines above the total that end in an amount. */
export function readReceipt(
  lines: readonly TextLine[],
  _context: ReadingContext,
): ReceiptGuess {
  const end = lines.findIndex(({ text }) => TOTAL.test(text));
  return {
    merchant: null,
    date: null,
    currency: null,
    total: null,
    items: lines.slice(0, end < 0 ? undefined : end).flatMap(readItem),
    check: ['merchant', 'date', 'currency'],
  };
}
