import { minBy } from 'es-toolkit/array';
import { gapAcross } from '../../print/rects';
import { driftFrom, hasRoomFor, isBeside, levelOf, type Cell } from './cells';

/** A figure and the row that it ends, if any. */
interface Pair {
  figure: Cell;
  row?: Cell[];
}

/** One way to pair the figures so far. */
interface Path {
  cost: number;
  last?: Pair & { before: Path };
  /** The last figure that found a row, and how far below that row it lies. */
  anchor?: { figure: Cell; drift: number };
}

const START: Path = { cost: 0 };
/** Paper bends slowly, so a change of drift costs more than drift itself. */
const COST = { drift: 0.4, changeOfDrift: 4, standingAlone: 1 };
/** How many rows above and below a figure could be its own. */
const REACH = 2;
const MOST_DRIFT = 1;

const linesBetween = (a: Cell, b: Cell): number =>
  Math.hypot(a.level - b.level, Math.max(0, gapAcross(a, b))) / b.height;

function extend(before: Path, { figure, row }: Pair): Path {
  const { cost, last, anchor } = before;
  const isTaken =
    last && last.row === row && !hasRoomFor([last.figure], figure);
  if (!row || isTaken) {
    // A row of nothing but figures pays once.
    const hasCompany = last && !last.row && isBeside([last.figure], figure);
    return {
      cost: hasCompany ? cost : cost + COST.standingAlone,
      last: { figure, before },
      anchor,
    };
  }
  const drift = driftFrom(row, figure);
  const change = anchor
    ? (drift - anchor.drift) ** 2 /
      Math.max(1, linesBetween(anchor.figure, figure))
    : 0;
  return {
    cost: cost + COST.drift * drift ** 4 + COST.changeOfDrift * change,
    last: { figure, row, before },
    anchor: { figure, drift },
  };
}

const cheapest = (paths: readonly Path[]): Path =>
  minBy(paths, path => path.cost) ?? START;

/**
 * On curled paper an amount can lie nearer to the next name than to its own.
 * So the column is paired as a whole, by the cheapest path down it (Viterbi).
 * Both lists run from top to bottom.
 */
export function pairUp(
  figures: readonly Cell[],
  rows: readonly Cell[][],
): Pair[] {
  let paths = [START];
  let below = 0;
  for (const figure of figures) {
    while (below < rows.length && levelOf(rows[below]) < figure.level) {
      below += 1;
    }
    const near = rows
      .slice(Math.max(0, below - REACH), below + REACH)
      .filter(
        row =>
          hasRoomFor(row, figure) &&
          Math.abs(driftFrom(row, figure)) <= MOST_DRIFT,
      );
    const soFar = paths;
    paths = [...near, undefined].map(row =>
      cheapest(soFar.map(path => extend(path, { figure, row }))),
    );
  }

  const pairs: Pair[] = [];
  for (let { last } = cheapest(paths); last; { last } = last.before) {
    pairs.push(last);
  }
  return pairs.reverse();
}
