import { cachePerObject } from './cachePerObject';
import { blend } from './spelling';

const LENGTH = 40;
const GRADES = 50;

/** All the names in one string, which the engine can scan far faster than we can. */
const haystackOf = cachePerObject((names: readonly string[]) => {
  const text = names.join(' ');
  const nameAt = new Uint32Array(text.length);
  let start = 0;
  names.forEach((name, index) => {
    nameAt.fill(index, start, (start += name.length + 1));
  });
  return { text, nameAt };
});

/** The places of the few names that share the most pairs of letters with `typed`. */
export function shortlist(typed: string, names: readonly string[]): number[] {
  const { text, nameAt } = haystackOf(names);
  const shared = new Uint16Array(names.length);
  const pairs = Array.from({ length: typed.length - 1 }, (_, at) =>
    typed.slice(at, at + 2),
  );
  for (const pair of new Set(pairs)) {
    for (
      let at = text.indexOf(pair);
      at >= 0;
      at = text.indexOf(pair, at + 1)
    ) {
      shared[nameAt[at]] += 1;
    }
  }

  // Grading into buckets spares a sort of thousands.
  const bestFirst: number[][] = Array.from({ length: GRADES + 1 }, () => []);
  shared.forEach((count, index) => {
    if (count > 0) {
      const share = blend(count / typed.length, count / names[index].length);
      const bucket = bestFirst[Math.round(GRADES * Math.max(0, 1 - share))];
      if (bucket.length < LENGTH) {
        bucket.push(index);
      }
    }
  });
  return bestFirst.flat().slice(0, LENGTH);
}
