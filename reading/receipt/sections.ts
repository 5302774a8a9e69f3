import { compact, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { isClear } from './cells';
import { isPriced, type Entry } from './entries';
import { isName } from './labels';
import type { Role } from './roles';

/** A receipt's rows, cut where the goods end. */
export interface Sections {
  list: Entry[];
  footer: Entry[];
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

/** The rows that pass for goods, but bear the sum of those above them. */
function unlabelledTotals({ list, footer }: Sections): Entry[] {
  const labelledTotal = footer.find(isTotal)?.amount ?? 0;
  const counted = list.filter(entry => isPriced(entry) || amountOf(entry) < 0);
  let sum = 0;
  return counted.filter((entry, rowsAbove) => {
    const bearsSum = entry.amount === sum && labelledTotal < sum * MOST_MARKUP;
    sum += amountOf(entry);
    const signs = compact([
      !isName(entry.label) || !isClear(entry),
      /total/i.test(entry.label),
      footer.length > 0,
    ]);
    return bearsSum && rowsAbove + signs.length >= BEYOND_CHANCE;
  });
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
  const listedAs = (role: Role) =>
    list.filter(entry => entry.role === role && amountOf(entry) > 0);
  return [
    asLabelled,
    // The total's label may be misread, or in another language.
    ...recast(unlabelledTotals(asLabelled).slice(-1), 'subtotal'),
    // A product may be named in the till's words, as a `VISA GIFT CARD` is.
    ...recast(list.some(isPriced) ? footer.slice(0, 1) : [], 'goods'),
    ...MISTAKABLE.flatMap(role => recast(listedAs(role), 'goods')),
    // A number in the shop's address may pass for an amount.
    { list: takeRightWhile(list, ({ role }) => role !== 'field'), footer },
  ];
}
