import { medianBy } from 'es-toolkit/math';
import type { CurrencyCode } from '../../types/records';
import { findAmounts, type PrintedAmount } from '../print/amounts';
import { rightOf } from '../print/rects';
import { blankOut } from '../print/text';
import { UNIT } from '../print/units';
import { splitColumns } from './columns';
import { isName, labelIn } from './labels';
import { findRate, type Rate } from './rates';
import { roleOf, type Role } from './roles';
import { isFigure, type Row } from './rows';

/** What one row says, taken alone. */
export interface Entry extends Row {
  /** Its words, without codes, flags and figures. */
  label: string;
  role: Role;
  /** The figure that ends it, in minor units. It may be zero or negative. */
  amount: number | null;
  rate: Rate | null;
}

/** Tells amounts from the other numbers on a receipt. */
export type Notation = (number: PrintedAmount) => boolean;

const ZERO = /(?:(?<![\d.,])0 ?|(?<!\d ?))[.,] ?000?[^\d%]{0,6}$/;
/** What may follow an amount: tax flags, or a word such as `SALE`. */
const FLAGS = /^\)?[^\s\d%/]{0,4}\d?(?: +(?:[^\s\d%/]{1,4}\d?|\d)){0,3} *$/;
const MEASURED = new RegExp(`^(?! ?g\\b| l\\b) ?${UNIT}`, 'i');
const REMARK = /(?<=\d[.,]\d\d.*) (?:you )?saved? .*$/i;
const CARD_NUMBER = /[*x#•]{4}[ -]*\d{4}(?![.,]?\d)/i;
const DAY_OR_TIME = /\b\d\d?([/.-])\d\d?\1(?:\d\d){1,2}\b|\b\d\d?:\d\d\b/;

function closingAmount(
  text: string,
  currency: CurrencyCode | null,
  isAmount: Notation,
): { amount: number | null; start: number } {
  const zero = ZERO.exec(text);
  if (zero) {
    return { amount: 0, start: zero.index };
  }
  const last = findAmounts(text, currency).filter(isAmount).at(-1);
  const before = text.slice(0, last?.start);
  const after = text.slice(last?.end);
  if (
    !last ||
    /\d ?\/ ?$/.test(before) ||
    !FLAGS.test(after) ||
    MEASURED.test(after)
  ) {
    return { amount: null, start: text.length };
  }
  const negative =
    last.negative ||
    /^ *-(?!-)/.test(after) ||
    (before.endsWith('(') && after.startsWith(')'));
  return { amount: negative ? -last.minor : last.minor, start: last.start };
}

function readEntry(
  row: Row,
  currency: CurrencyCode | null,
  isAmount: Notation,
): Entry {
  const rate = findRate(row.text, currency);
  const text = blankOut(row.text, rate ? [rate] : []).replace(REMARK, '');
  const { amount, start } = closingAmount(text, currency, isAmount);
  const columns = splitColumns(text.slice(0, start), amount, currency);
  const label = labelIn(columns.words);
  return {
    ...row,
    label,
    role: roleOfRow(row, label),
    amount,
    rate: rate ?? columns.rate,
  };
}

function roleOfRow({ text }: Row, label: string): Role {
  if (CARD_NUMBER.test(text)) {
    return 'payment';
  }
  const role = roleOf(label);
  return role === 'goods' && DAY_OR_TIME.test(text) ? 'field' : role;
}

export function readEntries(
  rows: readonly Row[],
  currency: CurrencyCode | null,
  isAmount: Notation,
): Entry[] {
  const figures = rows.flatMap(row => row.cells.filter(isFigure).slice(-1));
  const amountColumn = medianBy(figures, cell => cell.x - cell.height);
  const stopsShort = ({ cells }: Row) =>
    cells.every(cell => !isFigure(cell) && rightOf(cell) < amountColumn);

  return rows
    .map(row => readEntry(row, currency, isAmount))
    .map((entry, at, entries) => {
      const above = entries[at - 1];
      if (
        isFigure(entry) &&
        !isName(entry.label) &&
        above?.amount === null &&
        CARRIES_OVER.includes(above.role)
      ) {
        return { ...entry, role: above.role };
      }
      return isPriced(entry) && stopsShort(entry) && !entry.rate
        ? { ...entry, amount: null }
        : entry;
    });
}

const CARRIES_OVER: readonly Role[] = [
  'subtotal',
  'total',
  'charge',
  'payment',
  'discount',
  'saving',
];
const SOLD: readonly Role[] = ['goods', 'department', 'filler'];

/** Whether a row charges for something that was bought. */
export const isPriced = (entry: Entry): entry is Entry & { amount: number } =>
  SOLD.includes(entry.role) && (entry.amount ?? 0) > 0;
