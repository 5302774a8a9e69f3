import { minBy, partition, sortBy } from 'es-toolkit/array';
import { meanBy, medianBy, sumBy } from 'es-toolkit/math';
import type { PrintedLine } from '../print/page';
import { centreX, centreY, gapAcross } from '../print/rects';

/** What the till printed as one line, however the engine cut it up. */
export interface Row {
  /** From left to right. */
  cells: PrintedLine[];
  /** The cells' texts, with two spaces between them. */
  text: string;
}

interface Cell extends PrintedLine {
  /** The height at which its row would cross the middle of the paper. */
  level: number;
}

/** One way to give each figure so far a row. */
interface Pairing {
  figure: Cell;
  /** Absent for a figure that stands alone. */
  row?: Cell[];
  /** How far the figure lies below its row, in line heights. */
  drift: number;
  cost: number;
  previous?: Pairing;
}

/** An amount with no more than a currency mark and a tax flag beside it. */
const FIGURE = /^\D{0,4}[\d,. ]*[.,] ?\d\d\D{0,5}$/;
/** Lines either side whose tilt tells how the paper lies. */
const NEIGHBOURS = 6;
/** Paper bends slowly, so a change of drift costs more than drift itself. */
const COST = { drift: 1, changeOfDrift: 4, standingAlone: 0.9 };

export const isFigure = ({ text }: { text: string }): boolean =>
  FIGURE.test(text);

/** Follows each line along the local slope of the paper to its middle. */
function levelCells(lines: readonly PrintedLine[]): Cell[] {
  const middle = medianBy(lines, centreX);
  const trust = ({ width, height }: PrintedLine) => (width / height) ** 2;
  const cells = lines.map((line, at) => {
    const near = lines.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1);
    const slope =
      sumBy(near, other => trust(other) * Math.tan(other.tilt)) /
      sumBy(near, trust);
    return { ...line, level: centreY(line) - slope * (centreX(line) - middle) };
  });
  return sortBy(cells, ['level']);
}

const levelOf = (row: readonly Cell[]): number =>
  meanBy(row, cell => cell.level);

const driftFrom = (row: readonly Cell[], cell: Cell): number =>
  (cell.level - levelOf(row)) / Math.min(cell.height, row[0].height);

const hasRoomFor = (row: readonly Cell[], cell: Cell): boolean =>
  row.length < 12 &&
  row.every(
    other => gapAcross(other, cell) > -Math.min(other.width, cell.width) / 2,
  );

function stack(cells: readonly Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    if (row && driftFrom(row, cell) < 0.5 && hasRoomFor(row, cell)) {
      row.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows;
}

function extend(
  previous: Pairing | undefined,
  figure: Cell,
  row: Cell[] | undefined,
): Pairing {
  const { cost = 0, drift: lastDrift = 0 } = previous ?? {};
  if (
    !row ||
    (row === previous?.row && !hasRoomFor([previous.figure], figure))
  ) {
    return {
      figure,
      previous,
      drift: lastDrift,
      cost: cost + COST.standingAlone,
    };
  }
  const drift = driftFrom(row, figure);
  const linesApart = previous
    ? Math.max(1, driftFrom([previous.figure], figure))
    : Infinity;
  const step =
    COST.drift * drift ** 2 +
    (COST.changeOfDrift * (drift - lastDrift) ** 2) / linesApart;
  return { figure, row, previous, drift, cost: cost + step };
}

/**
 * On curled paper an amount can lie nearer to the next name than to its own.
 * So the column is paired as a whole, by the cheapest path down it (Viterbi).
 */
function pairUp(figures: readonly Cell[], rows: Cell[][]): Pairing | undefined {
  let paths: (Pairing | undefined)[] = [undefined];
  let below = 0;
  for (const figure of figures) {
    while (below < rows.length && levelOf(rows[below]) < figure.level) {
      below += 1;
    }
    const near = rows
      .slice(Math.max(0, below - 2), below + 2)
      .filter(row => hasRoomFor(row, figure));
    const earlier = paths;
    paths = [...near, undefined].map(row =>
      cheapest(earlier.map(path => extend(path, figure, row))),
    );
  }
  return cheapest(paths);
}

const cheapest = (paths: readonly (Pairing | undefined)[]) =>
  minBy(paths, path => path?.cost ?? 0);

/** Gathers levelled lines into rows, from top to bottom. */
export function findRows(lines: readonly PrintedLine[]): Row[] {
  const [figures, others] = partition(levelCells(lines), isFigure);
  const rows = stack(others);
  for (let pair = pairUp(figures, rows); pair; pair = pair.previous) {
    if (pair.row) {
      pair.row.push(pair.figure);
    } else {
      rows.push([pair.figure]);
    }
  }
  return sortBy(rows, [levelOf]).map(row => {
    const cells = sortBy(row, ['x']);
    return { cells, text: cells.map(cell => cell.text).join('  ') };
  });
}
