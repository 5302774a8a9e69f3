import { compact, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { isPriced, type Entry } from '../entries/entries';
import { isName } from '../entries/labels';
import type { Role } from '../entries/roles';
import { isClear } from '../rows/cells';

/** A receipt's rows, cut where the goods end. */
export interface Sections {
  list: Entry[];
  footer: Entry[];
}

/** A row that passes for goods, but bears the sum of those above it. */
interface Sum {
  entry: Entry;
  rowsAbove: number;
  rowsBelow: number;
}

const CLOSING: readonly Role[] = ['subtotal', 'total', 'charge', 'payment'];
/** The roles that a product can fall into by its name. */
const MISTAKABLE: readonly Role[] = [
  'note',
  'field',
  'charge',
  'payment',
  'discount',
];
/** Tax and service never make a bill this many times larger. */
const MOST_MARKUP = 1.5;
const MOST_PAYMENT_ROWS = 4;
/** Rows and other signs that it takes to rule out a sum by chance. */
const BEYOND_CHANCE = 3;

export const isTotal = ({ role }: Entry): boolean =>
  role === 'total' || role === 'subtotal';

const amountOf = (entry: Entry): number => entry.amount ?? 0;

const closesList = ({ role, amount }: Entry): boolean =>
  CLOSING.includes(role) && amount !== null && amount >= 0;

/** Whether a row counts the goods afresh, after an earlier total or none. */
const sumsUpAgain = (entry: Entry, earlier: Entry | undefined): boolean =>
  (entry.role === 'subtotal' || entry.label === earlier?.label) &&
  amountOf(entry) > (earlier?.amount ?? 0);

/** How far the list runs on past totals that were only the sum so far. */
function pastRunningTotals(rest: readonly Entry[]): number {
  let goodsEnd = 0;
  let summedEnd = 0;
  let lastTotal: Entry | undefined;
  takeWhile(rest, ({ role }) => role !== 'payment').forEach((entry, at) => {
    if (isPriced(entry)) {
      goodsEnd = at + 1;
    } else if (isTotal(entry)) {
      summedEnd = sumsUpAgain(entry, lastTotal) ? goodsEnd : summedEnd;
      lastTotal = entry;
    }
  });
  return summedEnd;
}

function cut(entries: readonly Entry[]): Sections {
  const start = entries.findIndex(entry => isPriced(entry) || entry.rate);
  const open = takeWhile(
    entries,
    (entry, at) => at < start || !closesList(entry),
  );
  const end = open.length + pastRunningTotals(entries.slice(open.length));
  return { list: entries.slice(0, end), footer: entries.slice(end) };
}

function findSums(list: readonly Entry[]): Sum[] {
  let sum = 0;
  return list
    .filter(entry => isPriced(entry) || amountOf(entry) < 0)
    .flatMap((entry, at, { length }) => {
      const bearsSum = entry.amount === sum && entry.rate === null;
      sum += amountOf(entry);
      return bearsSum
        ? { entry, rowsAbove: at, rowsBelow: length - at - 1 }
        : [];
    });
}

function couldBeTotal(
  { entry, rowsAbove, rowsBelow }: Sum,
  footer: readonly Entry[],
): boolean {
  const labelledTotal = footer.find(isTotal)?.amount ?? 0;
  const signs = compact([
    !isName(entry.label) || !isClear(entry),
    /total/i.test(entry.label),
    footer.length > 0,
  ]);
  return (
    rowsBelow <= MOST_PAYMENT_ROWS &&
    labelledTotal < amountOf(entry) * MOST_MARKUP &&
    rowsAbove + signs.length >= BEYOND_CHANCE
  );
}

/** The ways to tell the goods from the rest, likeliest first. */
export function waysToCut(entries: readonly Entry[]): Sections[] {
  function recast(rows: readonly Entry[], role: Role): Sections[] {
    const chosen = new Set(rows);
    return chosen.size === 0
      ? []
      : [cut(entries.map(row => (chosen.has(row) ? { ...row, role } : row)))];
  }

  const asLabelled = cut(entries);
  const { list, footer } = asLabelled;
  const sums = findSums(list);
  const runningTotals = sums.map(sum => sum.entry);
  const finalTotals = runningTotals.filter((_, at) =>
    couldBeTotal(sums[at], footer),
  );
  const listedAs = (role: Role) =>
    list.filter(entry => entry.role === role && amountOf(entry) > 0);
  return [
    asLabelled,
    // The label of the total, or of a running one, may be misread or foreign.
    ...recast(finalTotals.slice(-1), 'subtotal'),
    ...recast(runningTotals, 'note'),
    // A product may be named in the till's words, as a `VISA GIFT CARD` is.
    ...recast(list.some(isPriced) ? footer.slice(0, 1) : [], 'goods'),
    ...MISTAKABLE.flatMap(role => recast(listedAs(role), 'goods')),
    // A number in the shop's address may pass for an amount.
    { list: takeRightWhile(list, ({ role }) => role !== 'field'), footer },
  ];
}
