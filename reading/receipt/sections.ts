import { takeRightWhile, takeWhile } from 'es-toolkit/array';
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
const NOT_CHARGED: readonly Role[] = ['note', 'field', 'charge', 'payment'];

export const isTotal = ({ role }: Entry): boolean =>
  role === 'total' || role === 'subtotal';

/** How far the list runs on past totals that were only the sum so far. */
function pastRunningTotals(rest: readonly Entry[]): number {
  const unpaid = takeWhile(rest, ({ role }) => role !== 'payment');
  let end = 0;
  let goodsEnd = 0;
  let soFar: Entry | undefined;
  unpaid.forEach((entry, at) => {
    if (isPriced(entry)) {
      goodsEnd = at + 1;
    } else if (soFar ? supersedes(entry, soFar) : isTotal(entry)) {
      // Between a tax and the total, unknown words name another tax.
      end = soFar || entry.role === 'subtotal' ? goodsEnd : 0;
      soFar = entry;
    }
  });
  return end;
}

const supersedes = (later: Entry, earlier: Entry): boolean =>
  (later.role === 'subtotal' || later.label === earlier.label) &&
  (later.amount ?? 0) > (earlier.amount ?? 0);

function cut(entries: readonly Entry[]): Sections {
  const start = entries.findIndex(entry => isPriced(entry) || entry.rate);
  const open = takeWhile(
    entries,
    ({ role, amount }, at) =>
      at < start || amount === null || amount < 0 || !CLOSING.includes(role),
  ).length;
  const end = open + pastRunningTotals(entries.slice(open));
  return { list: entries.slice(0, end), footer: entries.slice(end) };
}

/** The last row that passes for goods but bears the sum of those above it. */
function unlabelledTotal({ list, footer }: Sections): Entry[] {
  const labelled = footer.find(isTotal)?.amount ?? 0;
  let sum = 0;
  return list
    .filter(entry => isPriced(entry) || (entry.amount ?? 0) < 0)
    .filter(({ amount, label, cells }, rowsAbove) => {
      const bearsSum = amount === sum && labelled < sum * 1.5;
      sum += amount ?? 0;
      // Under one or two items, the next may cost as much by chance.
      const signs = [
        !isName(label) || !cells.every(isClear),
        /total/i.test(label),
        footer.length > 0,
      ];
      return bearsSum && rowsAbove + signs.filter(Boolean).length >= 3;
    })
    .slice(-1);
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
  const uncharged = list.filter(
    ({ role, amount }) => amount && NOT_CHARGED.includes(role),
  );
  return [
    asLabelled,
    ...recast(unlabelledTotal(asLabelled), 'subtotal'),
    // A product may be named in the till's words, as a `VISA GIFT CARD` is.
    ...recast(list.some(isPriced) ? footer.slice(0, 1) : [], 'goods'),
    ...recast(uncharged, 'goods'),
    // A number in the shop's address may pass for an amount.
    { list: takeRightWhile(list, ({ role }) => role !== 'field'), footer },
  ];
}
