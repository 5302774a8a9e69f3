import { dropRightWhile, partition, sortBy } from 'es-toolkit/array';
import type { PrintedLine } from '../../print/page';
import { centreX, enclose, gapAcross, rightOf } from '../../print/rects';
import {
  flatten,
  hasRoomFor,
  isBeside,
  isClear,
  isFigure,
  levelOf,
  type Cell,
} from './cells';
import { pairUp } from './pairing';

/** What the till printed as one line, however the engine cut it up. */
export interface Row {
  /** From left to right. */
  cells: PrintedLine[];
  /** The cells' texts, with two spaces between them. */
  text: string;
  /** That of its least clear cell, flags aside. */
  confidence: number;
}

/** It bounds every pattern's work on a row. */
const LONGEST_ROW = 200;
const GAP_BEFORE_CENTS = /(?<= {2}[1-9][\d,]{0,5}) {1,2}(?=\d\d[A-Z]?$)/;

function lineUp(cells: readonly Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    if (row && isBeside(row, cell)) {
      row.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows;
}

export const textOf = (cells: readonly PrintedLine[]): string =>
  cells
    .map(cell => cell.text)
    .join('  ')
    .slice(0, LONGEST_ROW);

/** Whether a row ends in an amount with a gap where its faint point was. */
function hasLostPoint(cells: readonly Cell[]): boolean {
  const [whole, cents] = cells.slice(-2);
  return (
    GAP_BEFORE_CENTS.test(textOf(cells)) &&
    (cents.text.includes(' ') || gapAcross(whole, cents) < cents.height / 2)
  );
}

function rowOf(unsorted: readonly Cell[]): Row {
  const sorted = sortBy(unsorted, ['x']);
  // Beyond the amount, unclear print is a pen mark or the table's pattern.
  const cells = sorted.some(isFigure)
    ? dropRightWhile(sorted, cell => !isFigure(cell) && !isClear(cell))
    : sorted;
  if (hasLostPoint(cells)) {
    return {
      cells,
      text: textOf(cells).replace(GAP_BEFORE_CENTS, '.'),
      confidence: 0,
    };
  }
  const telling = cells.filter(({ text }) => text.length > 3);
  return {
    cells,
    text: textOf(cells),
    confidence: Math.min(1, ...telling.map(cell => cell.confidence)),
  };
}

/** Gathers a page's lines into rows, from top to bottom. */
export function findRows(lines: readonly PrintedLine[]): Row[] {
  const middle = centreX(enclose(lines));
  const [figures, words] = partition(
    flatten(lines),
    cell => isFigure(cell) && rightOf(cell) > middle,
  );
  const rows = lineUp(words);
  const alone: Cell[] = [];
  for (const { figure, row } of pairUp(figures, rows)) {
    (row && hasRoomFor(row, figure) ? row : alone).push(figure);
  }
  return sortBy([...rows, ...lineUp(alone)], [levelOf]).map(rowOf);
}
