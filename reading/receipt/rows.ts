import { partition, sortBy } from 'es-toolkit/array';
import type { PrintedLine } from '../print/page';
import {
  driftFrom,
  flatten,
  hasRoomFor,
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
}

/** Puts cells that are within half a line of each other side by side. */
function lineUp(cells: readonly Cell[]): Cell[][] {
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

/** Gathers a page's lines into rows, from top to bottom. */
export function findRows(lines: readonly PrintedLine[]): Row[] {
  const [figures, words] = partition(flatten(lines), isFigure);
  const rows = lineUp(words);
  const alone: Cell[] = [];
  for (const { figure, row = alone } of pairUp(figures, rows)) {
    row.push(figure);
  }
  return sortBy([...rows, ...lineUp(alone)], [levelOf]).map(row => {
    const cells = sortBy(row, ['x']);
    return { cells, text: cells.map(cell => cell.text).join('  ') };
  });
}
