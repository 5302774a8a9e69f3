import { memoize } from 'es-toolkit/function';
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

/** So that a long word may have a letter mended, and a short one a mark. */
const COST = {
  word: 0.2,
  knownLetter: -0.4,
  wrongLetter: 0.85,
  wrongMarks: 0.55,
  lostMarks: 0.65,
  extraLetter: 0.65,
};

/** Each letter with the marks above and below it. */
const clustersOf = (text: string): string[] =>
  text.match(/\P{M}\p{M}*/gu) ?? [];

const likenessesOf = memoize(
  (letter: string) =>
    letter + ALIKE.filter(group => group.includes(letter)).join(''),
);

/** The words that start with a letter, or with one like it. */
const wordsLike = memoize((letter: string) =>
  WORDS.filter(word => likenessesOf(letter).includes(word[0])).map(clustersOf),
);

interface Spelling {
  text: string;
  cost: number;
}

function costOfMending(read: string, meant: string) {
  const letter = 'ไใโ'.includes(read[0]) ? COST.wrongMarks : COST.wrongLetter;
  const marks = read.length === 1 ? COST.lostMarks : COST.wrongMarks;
  return (
    (read[0] === meant[0] ? 0 : letter) +
    (read.slice(1) === meant.slice(1) ? 0 : marks)
  );
}

/** The cost of reading a word at `start`, and where it would end. */
function fit(word: string[], clusters: string[], start: number) {
  let cost = COST.word + COST.knownLetter * word.length;
  let end = start;
  for (const meant of word) {
    const [letter] = meant;
    if (!likenessesOf(clusters[end]?.[0] ?? ' ').includes(letter)) {
      return null;
    }
    // Between two likely letters, Tesseract often writes both.
    if (clusters[end][0] !== letter && clusters[end + 1]?.[0] === letter) {
      cost += COST.extraLetter;
      end++;
    }
    cost += costOfMending(clusters[end++], meant);
  }
  return { cost, end };
}

/** Mends the known words in a text, by the cheapest way to read it. */
export function respelt(text: string): Spelling {
  const clusters = clustersOf(text);
  const from: Spelling[] = [];
  from[clusters.length] = { text: '', cost: 0 };
  for (let start = clusters.length - 1; start >= 0; start--) {
    from[start] = {
      ...from[start + 1],
      text: clusters[start] + from[start + 1].text,
    };
    for (const word of wordsLike(clusters[start][0])) {
      const match = fit(word, clusters, start);
      if (match && match.cost + from[match.end].cost < from[start].cost) {
        const rest = from[match.end];
        from[start] = {
          text: word.join('') + rest.text,
          cost: match.cost + rest.cost,
        };
      }
    }
  }
  return from[0];
}

const KNOWN_WORD = new RegExp(
  [...WORDS].sort((a, b) => b.length - a.length).join('|'),
  'g',
);

/** The letters in a text's known words, or 0 if chance could give as many. */
export function knownLetters(text: string, shortest: number): number {
  const known = (text.match(KNOWN_WORD) ?? [])
    .filter(word => word.length >= shortest)
    .join('').length;
  return known > text.replace(/[\d\s.,]/g, '').length / 5 ? known : 0;
}
