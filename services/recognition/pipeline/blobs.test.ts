import { blobsOf } from './blobs';

const runsOf = rows =>
  rows.flatMap((pixels, row) =>
    [...pixels.matchAll(/#+/g)].map(({ 0: run, index }) => ({
      row,
      start: index,
      end: index + run.length,
    })),
  );

test.each([
  [[], 0],
  [['#.#', '#.#'], 2],
  [['#.#.#', '#####'], 1],
  [['#####', '#.#.#'], 1],
  [['#..', '.#.', '#..'], 1],
  [['###', '...', '###'], 2],
])('%j holds %i', (rows, count) => {
  expect(blobsOf(runsOf(rows))).toHaveLength(count);
});
