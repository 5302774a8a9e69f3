import { sortBy } from 'es-toolkit/array';
import { meanBy, medianBy, sumBy } from 'es-toolkit/math';
import type { PrintedLine } from '../../print/page';
import { centreX, centreY, enclose, gapAcross } from '../../print/rects';

/** A piece of a row: the whole of it, or one of its columns. */
export interface Cell extends PrintedLine {
  /** How far down it would cross the middle of the paper. */
  level: number;
}

/** Under this confidence, a line may be misread. */
const CLEAR = 0.8;
/** A line under this share of the usual height is a speck or a stray accent. */
const SPECK = 0.4;
/** How many lines either side tell how the paper lies. */
const NEIGHBOURS = 6;
/** The trust put in paper lying flat: that of a line 4 times as wide as high. */
const TRUST_IN_FLAT = 16;
const MOST_COLUMNS = 12;
const FIGURE = /^\D{0,4}(?:\d[,. ]?)*[.,] ?\d\d\D{0,5}$/;

export const isClear = ({ confidence }: { confidence: number }): boolean =>
  confidence >= CLEAR;

/** Whether it is an amount, with at most a currency mark and a tax flag. */
export const isFigure = ({ text }: { text: string }): boolean =>
  FIGURE.test(text);

/** The longer a line, the more exactly its tilt is known. */
const trustIn = ({ width, height }: PrintedLine): number =>
  (width / height) ** 2;

/** The slope of the paper around a line, on its own side of the roll. */
function slopeAt(lines: readonly PrintedLine[], at: number): number {
  const near = lines
    .slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1)
    .filter(line => gapAcross(line, lines[at]) < 0);
  return (
    sumBy(near, line => trustIn(line) * Math.tan(line.tilt)) /
    (sumBy(near, trustIn) + TRUST_IN_FLAT)
  );
}

/** The lines from top to bottom, as they would stand on flat paper. */
export function flatten(lines: readonly PrintedLine[]): Cell[] {
  const paper = enclose(lines.some(isClear) ? lines.filter(isClear) : lines);
  const usualHeight = medianBy(lines, line => line.height);
  const print = lines.filter(line => line.height >= SPECK * usualHeight);
  const cells = print.map((line, at) => ({
    ...line,
    level:
      centreY(line) - slopeAt(print, at) * (centreX(line) - centreX(paper)),
  }));
  return sortBy(cells, ['level']);
}

/** A row lies where its widest cells do. */
export const levelOf = (row: readonly Cell[]): number =>
  sumBy(row, cell => cell.level * cell.width) / sumBy(row, cell => cell.width);

/** How far a cell lies below a row, in line heights. */
export const driftFrom = (row: readonly Cell[], cell: Cell): number =>
  (cell.level - levelOf(row)) / meanBy([...row, cell], one => one.height);

export const hasRoomFor = (row: readonly Cell[], cell: Cell): boolean =>
  row.length < MOST_COLUMNS &&
  row.every(
    other => gapAcross(other, cell) > -Math.min(other.width, cell.width) / 2,
  );

/** Whether a cell fits into a row, within half a line of its level. */
export const isBeside = (row: readonly Cell[], cell: Cell): boolean =>
  Math.abs(driftFrom(row, cell)) < 0.5 && hasRoomFor(row, cell);
