import { maxBy } from 'es-toolkit/array';
import { mean, sumBy } from 'es-toolkit/math';
import type { Run } from './blobs';
import type { Candidate } from './glyphs';
import drawn from './stencils.json';

const CELLS = 10;

/** How much of each cell is inked, in a square grid stretched over a shape. */
export function gridOf(runs: Run[]): number[] {
  const left = Math.min(...runs.map(run => run.start));
  const across = CELLS / (Math.max(...runs.map(run => run.end)) - left);
  const down = CELLS / (runs[runs.length - 1].row + 1 - runs[0].row);
  const overlap = (cell: number, from: number, length: number) =>
    Math.max(0, Math.min(cell + 1, from + length) - Math.max(cell, from));

  const grid = Array<number>(CELLS * CELLS).fill(0);
  for (const { row, start, end } of runs) {
    const top = (row - runs[0].row) * down;
    for (let y = Math.floor(top); y < Math.min(top + down, CELLS); y++) {
      for (let x = 0; x < CELLS; x++) {
        grid[y * CELLS + x] +=
          overlap(y, top, down) *
          overlap(x, (start - left) * across, (end - start) * across);
      }
    }
  }
  return grid;
}

/** Scaled so that the product of two is their correlation. */
function standardised(grid: number[]) {
  const middle = mean(grid);
  const centred = grid.map(cell => cell - middle);
  const length = Math.hypot(...centred) || 1;
  return centred.map(cell => cell / length);
}

// `npm run stencils` draws them from fonts.
const STENCILS = Object.entries(drawn).flatMap(([text, grids]) =>
  grids.map(grid => ({ text, cells: standardised([...grid].map(Number)) })),
);

/** Which of `characters` a shape looks most like, scored up to 1. */
export function closestStencil(runs: Run[], characters: string): Candidate {
  const shape = standardised(gridOf(runs));
  const matches = STENCILS.filter(({ text }) => characters.includes(text)).map(
    ({ text, cells }) => ({
      text,
      score: sumBy(cells, (cell, index) => cell * shape[index]),
    }),
  );
  return maxBy(matches, ({ score }) => score)!;
}
