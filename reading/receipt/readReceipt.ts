import { takeWhile } from 'es-toolkit/array';
import { amountText } from '../../domain/money';
import type { ReadingContext, ReceiptGuess } from '../../types/guesses';
import type { TextLine } from '../../types/recognition';
import { findCurrency } from '../print/currency';
import { levelPage } from '../print/page';
import { readBill } from './bill';
import { findDate } from './date';
import { itemsOf } from './items';
import { findMerchant } from './merchant';
import { findRows } from './rows';

/** Reads what was bought, where and when from a receipt's recognised lines. */
export function readReceipt(
  lines: readonly TextLine[],
  context: ReadingContext,
): ReceiptGuess {
  const page = levelPage(lines);
  const rows = findRows(page.lines);
  const currency = findCurrency(
    page.lines.map(line => line.text),
    context.currencies,
  );
  const code = currency?.code ?? null;

  const bill = readBill(rows, code);
  const firstItem = bill?.purchases[0].named;
  const header = takeWhile(rows, row => row.cells !== firstItem?.cells);
  const merchant = findMerchant(header, rows);
  const date = findDate(
    rows.map(row => row.text),
    code,
    context.today,
  );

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
