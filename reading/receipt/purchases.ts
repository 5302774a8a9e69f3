import { minBy, takeWhile, uniq } from 'es-toolkit/array';
import { isPriced, type Entry } from './entries';
import { isName } from './labels';
import { costAt, explains, type Rate } from './rates';

/** One thing bought, gathered from the rows that tell of it. */
export interface Purchase {
  label: string;
  /** In minor units, before any discount. */
  amount: number;
  rate: Rate | null;
  /** The row that bears its amount. */
  priced: Entry;
  entries: Entry[];
}

type Direction = -1 | 1;
const [UP, DOWN] = [-1, 1] as const;
/** How many rows from its amount an item's name or rate may stand. */
const REACH = 3;

const hasName = ({ role, label }: Entry): boolean =>
  role !== 'filler' && isName(label);

const isNameOnly = (entry: Entry): boolean =>
  entry.role === 'goods' &&
  entry.amount === null &&
  isName(entry.label) &&
  !/\w{3} ?:/.test(entry.text);

/** The rows beside one, as far as they can belong to the same item. */
function rowsFrom(
  list: readonly Entry[],
  at: number,
  direction: Direction,
): Entry[] {
  const near =
    direction === UP
      ? list.slice(Math.max(0, at - REACH), at).reverse()
      : list.slice(at + 1, at + 1 + REACH);
  return takeWhile(
    near,
    ({ role, amount }) =>
      role === 'note' ||
      (amount === null && (role === 'goods' || role === 'filler')),
  );
}

/** Most tills print a name above its figures, and some below. */
function sideOfNames(list: readonly Entry[]): Direction {
  const named = (direction: Direction) =>
    list.filter(
      (entry, at) =>
        isPriced(entry) &&
        !hasName(entry) &&
        rowsFrom(list, at, direction).some(isNameOnly),
    ).length;
  return named(DOWN) > named(UP) ? DOWN : UP;
}

/** Gathers the rows above the total into what was bought, in printed order. */
export function findPurchases(list: readonly Entry[]): Purchase[] {
  const side = sideOfNames(list);
  const owners = new Map<Entry, Purchase>();

  function buy(at: number, amount: number, direction: Direction) {
    const priced = list[at];
    const named = hasName(priced)
      ? priced
      : rowsFrom(list, at, direction).find(isNameOnly) ?? priced;
    const purchase = {
      label: named.label,
      amount,
      rate: priced.rate ?? named.rate,
      priced,
      entries: [named, priced],
    };
    owners.set(named, purchase).set(priced, purchase);
  }

  /** A rate on its own row belongs to the neighbour that it comes nearest to. */
  function placeRate(at: number, rate: Rate) {
    const neighbours = [UP, DOWN]
      .map(way => list[at + way * (rowsFrom(list, at, way).length + 1)])
      .flatMap(entry => owners.get(entry) ?? [])
      .filter(other => !other.rate || !explains(other.rate, other.amount));
    const nearest = minBy(
      neighbours,
      ({ amount }) => Math.abs(costAt(rate, amount) - amount) / amount,
    );
    const lostItsAmount =
      rate.count !== null &&
      list
        .slice(Math.max(0, at - 1), at + 1)
        .some(entry => isNameOnly(entry) && !owners.has(entry));
    if (lostItsAmount && !(nearest && explains(rate, nearest.amount))) {
      buy(at, costAt(rate, 0), UP);
    } else if (nearest) {
      nearest.rate = rate;
      nearest.entries.push(list[at]);
    }
  }

  list.forEach((entry, at) => isPriced(entry) && buy(at, entry.amount, side));
  list.forEach((entry, at) => {
    if (
      entry.rate &&
      entry.amount === null &&
      !owners.has(entry) &&
      (entry.role === 'goods' || entry.role === 'filler')
    ) {
      placeRate(at, entry.rate);
    }
  });
  return uniq(list.flatMap(entry => owners.get(entry) ?? []));
}
