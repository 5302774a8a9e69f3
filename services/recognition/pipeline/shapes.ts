import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { blobsOf, type Run } from './blobs';
import type { Crop, TextEngine } from './engine';
import { aspectOf, type Bounds } from './regions';

/** One connected piece of ink. */
export interface Shape extends Bounds {
  runs: Run[];
}

const ROWS = 48;
const MOST_COLUMNS = 512;
const INK_BELOW = 128;

export const heightOf = ({ top, bottom }: Bounds): number => bottom - top;

export function inkRuns(greys: number[], row: number): Run[] {
  const runs: Run[] = [];
  for (let column = 0; column < greys.length; column++) {
    const start = column;
    while (greys[column] < INK_BELOW) {
      column++;
    }
    if (column > start) {
      runs.push({ row, start, end: column });
    }
  }
  return runs;
}

/** The shapes that lie wholly in a crop, from left to right. */
export async function shapesIn(
  engine: TextEngine,
  { region, levels }: Crop,
): Promise<Shape[]> {
  const columns = clamp(
    Math.round(1.25 * ROWS * aspectOf(region)),
    ROWS,
    MOST_COLUMNS,
  );
  const greys = await engine.sample({
    region,
    width: columns,
    height: ROWS,
    ...levels,
  });
  const x = (column: number) => (column / columns - 0.5) * region.width;
  const y = (row: number) => (row / ROWS - 0.5) * region.height;
  const isInside = ({ row, start, end }: Run) =>
    row > 0 && row < ROWS - 1 && start > 0 && end < columns;
  return blobsOf(chunk(greys, columns).flatMap(inkRuns))
    .filter(runs => runs.every(isInside))
    .map(runs => ({
      runs,
      left: x(Math.min(...runs.map(run => run.start))),
      right: x(Math.max(...runs.map(run => run.end))),
      top: y(runs[0].row),
      bottom: y(runs[runs.length - 1].row + 1),
    }))
    .sort((a, b) => a.left - b.left);
}
