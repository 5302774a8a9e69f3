import { minBy, takeWhile, uniq } from 'es-toolkit/array';
import { isAboutGoods, isPriced, type Entry } from '../entries/entries';
import { isMostlyLetters, isName } from '../entries/labels';
import { costAt, explains, type Rate } from '../entries/rates';

/** One thing bought, gathered from the rows that tell of it. */
export interface Purchase {
  /** In minor units, before any discount. */
  amount: number;
  /** The row with its name. The three may all be one row. */
  named: Entry;
  /** The row with its amount. */
  priced: Entry;
  /** The row with its rate, if it has one. */
  rated: Entry;
}

export const rowsOf = ({ named, priced, rated }: Purchase): Entry[] => [
  named,
  priced,
  rated,
];

/** Whether a purchase's own rate comes to its amount. */
export const isWorkedOut = ({ rated: { rate }, amount }: Purchase): boolean =>
  rate !== null && explains(rate, amount);

const [UP, DOWN] = [-1, 1] as const;
type Direction = typeof UP | typeof DOWN;
/** How many rows from its amount an item's name or rate may stand. */
const REACH = 3;
/** `Served by: Ann` names no product. */
const CAPTION = /\S{3} ?:/;

const hasName = ({ role, label }: Entry): boolean =>
  role !== 'filler' && isName(label);

const isNameAlone = (entry: Entry): boolean =>
  isAboutGoods(entry) &&
  hasName(entry) &&
  entry.amount === null &&
  !CAPTION.test(entry.text);

const mayLieWithinItem = (entry: Entry): boolean =>
  entry.role === 'note' ||
  (entry.amount === null &&
    (entry.role === 'filler' ? entry.rate !== null : isAboutGoods(entry)));

/** The rows to one side of a row, nearest first, up to the next item's. */
function beside(list: readonly Entry[], at: number, side: Direction): Entry[] {
  const near =
    side === UP
      ? list.slice(Math.max(0, at - REACH), at).reverse()
      : list.slice(at + 1, at + 1 + REACH);
  return takeWhile(near, mayLieWithinItem);
}

function nameBeside(
  list: readonly Entry[],
  at: number,
  side: Direction,
): Entry | undefined {
  const names = beside(list, at, side).filter(isNameAlone);
  return names.find(({ label }) => isMostlyLetters(label)) ?? names.at(0);
}

/** Most tills print a name above its figures, and some below. */
function sideOfNames(list: readonly Entry[]): Direction {
  const namesFound = (side: Direction) =>
    list.filter(
      (entry, at) =>
        isPriced(entry) && !hasName(entry) && nameBeside(list, at, side),
    ).length;
  return namesFound(DOWN) > namesFound(UP) ? DOWN : UP;
}

/** Whether a row such as `2 @ 1.50  3.00` only works out the one above it. */
const worksOut = ({ rate, amount }: Entry, above: Entry): boolean =>
  isPriced(above) &&
  hasName(above) &&
  rate !== null &&
  above.rate === null &&
  [amount, Math.round(rate.price)].includes(above.amount);

/** Gathers the rows above the total into what was bought, in printed order. */
export function findPurchases(list: readonly Entry[]): Purchase[] {
  const side = sideOfNames(list);
  const owners = new Map<Entry, Purchase>();

  function buy(named: Entry, priced: Entry, amount: number) {
    const purchase = {
      amount,
      named,
      priced,
      rated: priced.rate ? priced : named,
    };
    owners.set(named, purchase).set(priced, purchase);
  }

  function nameFor(priced: Entry, at: number): Entry {
    if (hasName(priced)) {
      return priced;
    }
    return at > 0 && worksOut(priced, list[at - 1])
      ? list[at - 1]
      : nameBeside(list, at, side) ?? priced;
  }

  /** A rate without an amount is for the neighbour that it comes nearest to. */
  function placeRate(rated: Entry, rate: Rate, at: number) {
    const neighbours = [UP, DOWN]
      .map(way => list[at + way * (beside(list, at, way).length + 1)])
      .flatMap(entry => owners.get(entry) ?? [])
      .filter(neighbour => !isWorkedOut(neighbour));
    const nearest = minBy(
      neighbours,
      ({ amount }) => Math.abs(costAt(rate, amount) - amount) / amount,
    );
    const unpricedName = [rated, ...beside(list, at, UP).slice(0, 1)].find(
      entry => isNameAlone(entry) && !owners.has(entry),
    );
    if (nearest && (explains(rate, nearest.amount) || !unpricedName)) {
      nearest.rated = rated;
    } else if (unpricedName && rate.count !== null) {
      buy(unpricedName, rated, Math.round(rate.price * rate.count));
    }
  }

  list.forEach((entry, at) => {
    if (isPriced(entry)) {
      buy(nameFor(entry, at), entry, entry.amount);
    }
  });
  list.forEach((entry, at) => {
    if (
      entry.rate &&
      entry.amount === null &&
      isAboutGoods(entry) &&
      !owners.has(entry)
    ) {
      placeRate(entry, entry.rate, at);
    }
  });
  return uniq(list.flatMap(entry => owners.get(entry) ?? []));
}
