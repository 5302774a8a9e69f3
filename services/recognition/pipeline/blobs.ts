import { groupBy } from 'es-toolkit/array';

/** Neighbouring pixels of one row, from `start` up to but without `end`. */
export interface Run {
  row: number;
  start: number;
  end: number;
}

/** Groups the runs that touch. They must come row by row, from the left. */
export function blobsOf<Part extends Run>(runs: Part[]): Part[][] {
  const parents = runs.map((_, index) => index);
  function rootOf(index: number) {
    while (parents[index] !== index) {
      index = parents[index] = parents[parents[index]];
    }
    return index;
  }

  let firstAbove = 0;
  runs.forEach(({ row, start, end }, index) => {
    const isBehind = (run: Run) =>
      run.row < row - 1 || (run.row === row - 1 && run.end < start);
    while (isBehind(runs[firstAbove])) {
      firstAbove++;
    }
    for (
      let at = firstAbove;
      runs[at].row < row && runs[at].start <= end;
      at++
    ) {
      parents[rootOf(at)] = rootOf(index);
    }
  });
  return Object.values(groupBy(runs, (_, index) => rootOf(index)));
}
