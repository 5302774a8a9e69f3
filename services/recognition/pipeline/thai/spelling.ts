import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { WORDS } from './words';

/** Letters that differ by a notch or a loop, which small print loses. */
const ALIKE = [
  'ขชซษธ',
  'ขชซยบป',
  'บปมน',
  'ดตค',
  'คศก',
  'ไใโ',
  'พฟผฝ',
  'ทหพ',
  'ลส',
  'รวธจ',
  'กถภ',
  'งจ',
  'าำ',
];

const COST = { unknown: 0.4, word: 0.15, letter: 1, marks: 0.6 };

/** Each letter with the marks above and below it. */
const clustersOf = (text: string): string[] =>
  text.match(/\P{M}\p{M}*/gu) ?? [];

const likeness = (letter: string) => [
  ...new Set(letter + ALIKE.filter(group => group.includes(letter)).join('')),
];

const BY_INITIAL = groupBy(WORDS.map(clustersOf), word => word[0][0]);

interface Spelling {
  text: string;
  cost: number;
}

/** The cheapest way to see a text as known words and unknown letters. */
export function respelt(text: string): Spelling {
  const clusters = clustersOf(text);
  const alike = clusters.map(cluster => likeness(cluster[0]));
  function costAt(index: number, meant: string) {
    if (!alike[index]?.includes(meant[0])) {
      return Infinity;
    }
    const read = clusters[index];
    return (
      (read[0] === meant[0] ? 0 : read[0] === 'า' ? COST.marks : COST.letter) +
      (read.slice(1) === meant.slice(1) ? 0 : COST.marks)
    );
  }

  const best: Spelling[] = [];
  best[clusters.length] = { text: '', cost: 0 };
  for (let start = clusters.length - 1; start >= 0; start--) {
    const offer = (word: string[], ownCost: number) => {
      const rest = best[start + word.length];
      if (rest && ownCost + rest.cost < (best[start]?.cost ?? Infinity)) {
        best[start] = {
          text: word.join('') + rest.text,
          cost: ownCost + rest.cost,
        };
      }
    };
    offer([clusters[start]], 0);
    for (const word of alike[start].flatMap(
      letter => BY_INITIAL[letter] ?? [],
    )) {
      offer(
        word,
        COST.word -
          COST.unknown * word.length +
          sumBy(word, (meant, at) => costAt(start + at, meant)),
      );
    }
  }
  return best[0];
}

const LONGER_WORD = new RegExp(
  WORDS.filter(word => word.length > 2)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

/** Whether known words make up more of a text than chance would give. */
export const holdsKnownWords = (text: string): boolean =>
  (text.match(LONGER_WORD) ?? []).join('').length >
  text.replace(/[\d\s.,]/g, '').length / 3;
