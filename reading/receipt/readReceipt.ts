import { takeWhile } from 'es-toolkit/array';
import { amountText } from '../../domain/money';
import type { ReadingContext, ReceiptGuess } from '../../types/guesses';
import type { TextLine } from '../../types/recognition';
import { levelPage } from '../print/page';
import { readBill } from './bill/bill';
import { itemsOf } from './items/items';
import { findRows } from './rows/rows';
import { findReceiptCurrency } from './sale/currency';
import { findDate } from './sale/date';
import { findMerchant } from './sale/merchant';

/** Several times what the longest receipt in one photo holds. */
const MOST_LINES = 3000;

/**
 * Reads what was bought, where and when. Lines are gathered into rows, each row
 * is read as an entry, and the entries are understood as a bill that adds up.
 */
export function readReceipt(
  lines: readonly TextLine[],
  context: ReadingContext,
): ReceiptGuess {
  const page = levelPage(lines.slice(0, MOST_LINES));
  const rows = findRows(page.lines);
  const currency = findReceiptCurrency(rows, context.currencies);
  const code = currency?.code ?? null;

  const bill = readBill(rows, code);
  const firstItem = bill?.purchases[0].named;
  const header = takeWhile(rows, row => row.cells !== firstItem?.cells);
  const merchant = findMerchant(header, rows);
  const date = findDate(rows, code, context.today);

  const found = { merchant, date, currency };
  return {
    merchant: merchant?.name ?? null,
    date: date?.day ?? null,
    currency: code,
    total: bill?.total ? amountText(bill.total, code ?? '') : null,
    items: bill ? itemsOf(bill, page, code) : [],
    check: (['merchant', 'date', 'currency'] as const).filter(
      field => found[field]?.doubtful ?? true,
    ),
  };
}
