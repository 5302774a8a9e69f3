import { minBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { distance } from 'fastest-levenshtein';
import type { Rect } from '../../../types/geometry';
import type { PrintedLine } from '../../print/page';
import { rightOf } from '../../print/rects';
import type { Bill } from '../bill/bill';
import { isWorkedOut, rowsOf, type Purchase } from '../bill/purchases';
import type { Entry } from '../entries/entries';
import { isName, labelIn } from '../entries/labels';
import { isClear, isFigure } from '../rows/cells';
import { textOf } from '../rows/rows';

/** A purchase's likeliest amount before discounts, and whether to check it. */
interface Audited {
  purchase: Purchase;
  amount: number;
  doubtful: boolean;
}

/** What is left of an amount under a fold or a pen stroke: `$294`, `2.B5`. */
const SMUDGE = /^(?=.{3,10}$)[^\d:]*(?:\d[^\d:/]*){2,5}$/;

const amountCell = ({ priced: { cells } }: Purchase): PrintedLine =>
  cells.filter(({ text }) => /\d.*\d/.test(text)).at(-1) ?? cells[0];

/** Whether one misread digit in an amount would explain the whole gap. */
const couldExplain = (gap: number, purchase: Purchase): boolean =>
  !isWorkedOut(purchase) &&
  purchase.amount + gap > 0 &&
  distance(String(purchase.amount), String(purchase.amount + gap)) <= 1;

function readSmudge(priced: Entry, amountColumn: Rect): Purchase[] {
  const [scraps, words] = partition(
    priced.cells,
    cell => rightOf(cell) > amountColumn.x,
  );
  const label = labelIn(textOf(words));
  const amount = Number(textOf(scraps).replace(/\D/g, ''));
  return isName(label) && SMUDGE.test(textOf(scraps)) && amount > 0
    ? [{ amount, named: { ...priced, label }, priced, rated: priced }]
    : [];
}

/** Named rows among the goods that have loose digits in place of an amount. */
function findSmudged({ list, purchases }: Bill): Purchase[] {
  const [first] = purchases;
  const used = new Set(purchases.flatMap(rowsOf));
  const headerEnd = list
    .map(({ role }) => role === 'goods')
    .lastIndexOf(false, list.indexOf(first.named));
  return list
    .slice(headerEnd + 1)
    .filter(
      entry =>
        entry.role === 'goods' && entry.amount === null && !used.has(entry),
    )
    .flatMap(entry => readSmudge(entry, amountCell(first)));
}

/** Looks for what keeps a bill from adding up: smudges, or a misread digit. */
function mend(bill: Bill, wholeGap: number): Audited[] {
  const found = findSmudged(bill);
  const narrowed = wholeGap - sumBy(found, ({ amount }) => amount);
  const [smudged, gap] =
    Math.abs(narrowed) < Math.abs(wholeGap)
      ? [found, narrowed]
      : [[], wholeGap];

  const purchases = [...bill.purchases, ...smudged];
  const misread = minBy(
    purchases.filter(
      one => !isClear(amountCell(one)) && couldExplain(gap, one),
    ),
    one => amountCell(one).confidence,
  );
  const byRow = new Map(purchases.map(one => [one.priced, one]));
  return bill.list
    .flatMap(row => byRow.get(row) ?? [])
    .map(purchase => ({
      purchase,
      amount: purchase.amount + (purchase === misread ? gap : 0),
      doubtful:
        gap !== 0 &&
        (misread ? couldExplain(gap, purchase) : !isWorkedOut(purchase)),
    }));
}

/** With no total, a payment of their sum vouches for the amounts, or clear print. */
function isSoundWithoutTotal({ purchases, footer }: Bill): boolean {
  const sum = sumBy(purchases, ({ amount }) => amount);
  return footer.length > 0
    ? footer.some(({ amount }) => amount === sum)
    : purchases.every(({ priced }) => isClear(priced));
}

/** Checks each amount against the rest of the receipt. */
export function audit(bill: Bill): Audited[] {
  const { purchases, gap } = bill;
  // An amount without words may mean that the column slipped against the names.
  const mayHaveSlipped = purchases.some(
    ({ named }) => isFigure(named) && !isName(named.label),
  );
  const isUnsound =
    mayHaveSlipped || (gap === null && !isSoundWithoutTotal(bill));
  const audited = gap
    ? mend(bill, gap)
    : purchases.map(purchase => ({
        purchase,
        amount: purchase.amount,
        doubtful: false,
      }));
  return isUnsound ? audited.map(one => ({ ...one, doubtful: true })) : audited;
}
