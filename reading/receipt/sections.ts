import { takeWhile } from 'es-toolkit/array';
import { isPriced, type Entry } from './entries';
import { isName } from './labels';
import type { Role } from './roles';

/** A receipt's rows, cut where the goods end. */
export interface Sections {
  list: Entry[];
  footer: Entry[];
}

const CLOSING: readonly Role[] = ['subtotal', 'total', 'charge', 'payment'];
/** Under this confidence, a label may be a keyword misread beyond repair. */
const CLEARLY_READ = 0.9;
/** With fewer items than this, one may well cost as much as those before it. */
const BEYOND_CHANCE = 3;

function endOfList(entries: readonly Entry[]): number {
  const first = entries.findIndex(entry => isPriced(entry) || entry.rate);
  const end = entries.findIndex(
    ({ role, amount }, at) =>
      at > first && amount !== null && CLOSING.includes(role),
  );
  return end < 0 ? entries.length : end + goodsAfter(entries.slice(end));
}

/** How far the list runs on after a subtotal that was only a running one. */
function goodsAfter(footer: readonly Entry[]): number {
  const unpaid = takeWhile(footer, ({ role }) => role !== 'payment');
  let end = 0;
  let hasGoods = false;
  for (const [at, entry] of unpaid.entries()) {
    hasGoods ||= isPriced(entry);
    if (hasGoods && entry.role === 'subtotal') {
      [end, hasGoods] = [at, false];
    }
  }
  return footer[0].role === 'subtotal' ? end : 0;
}

/** The last row that passes for goods but bears the sum of those above it. */
function unlabelledTotal(list: readonly Entry[]): Entry | undefined {
  let found: Entry | undefined;
  let [sum, count] = [0, 0];
  for (const entry of list) {
    const isUnclear =
      !isName(entry.label) ||
      entry.cells.some(cell => cell.confidence < CLEARLY_READ);
    if (
      isPriced(entry) &&
      entry.amount === sum &&
      (isUnclear || count >= BEYOND_CHANCE)
    ) {
      found = entry;
    }
    if (isPriced(entry) || (entry.amount ?? 0) < 0) {
      sum += entry.amount ?? 0;
      count += 1;
    }
  }
  return found;
}

function cut(entries: readonly Entry[]): Sections {
  const end = endOfList(entries);
  return { list: entries.slice(0, end), footer: entries.slice(end) };
}

/**
 * The places where the goods may end, likeliest first: where the labels say,
 * at a total whose label was misread, or past a product named like a total.
 */
export function waysToCut(entries: readonly Entry[]): Sections[] {
  const asLabelled = cut(entries);
  const recast = (target: Entry | undefined, role: Role) =>
    target
      ? [
          cut(
            entries.map(entry =>
              entry === target ? { ...entry, role } : entry,
            ),
          ),
        ]
      : [];
  return [
    asLabelled,
    ...recast(unlabelledTotal(asLabelled.list), 'subtotal'),
    ...recast(asLabelled.footer[0], 'goods'),
  ];
}
