import { groupBy } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';
import { LATIN, THAI } from '../../print/text';
import { COMMON_WORDS, SURE_WORDS, type Sense } from './vocabulary';

/** What a row is. `goods` is any row that is not in the till's own words. */
export type Role = Exclude<Sense, 'qualifier'> | 'goods';

interface Keyword {
  spelling: string;
  sense: Sense;
  sure: boolean;
}

/** In a shorter word, one other letter makes another word. */
const SHORTEST_MISREAD = 5;
/** `PRIMO` is one letter from `PROMO`, so a misread word is sure only if long. */
const SHORTEST_SURE_MISREAD = 7;
/** Three letters or more. The 1 of `TOTA1` is a letter, but not that of `TAX1`. */
const LATIN_WORD = new RegExp(`[${LATIN}][${LATIN}01]{4,}|[${LATIN}]{3,}`, 'g');
const THAI_RUN = new RegExp(`[${THAI}]{2,}`, 'g');

/** Lower case, without the small Thai marks that are the first to be misread. */
export const skeletonOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[ัิ-ฺ็-๎]/g, '')
    .replace(/ำ/g, 'า');

const KEYWORDS: Keyword[] = [SURE_WORDS, COMMON_WORDS].flatMap(words =>
  Object.entries(words).flatMap(([sense, list]) =>
    skeletonOf(list)
      .split(/\s+/)
      .map(spelling => ({
        spelling,
        sense: sense as Sense,
        sure: words === SURE_WORDS,
      })),
  ),
);
const BY_SPELLING = new Map(KEYWORDS.map(word => [word.spelling, word]));
/** The keywords that matter enough to be known with one wrong letter. */
const BY_LENGTH = groupBy(
  KEYWORDS.filter(
    ({ sure, sense }) => sure || sense === 'total' || sense === 'payment',
  ),
  word => word.spelling.length,
);
const LONGEST = Math.max(...KEYWORDS.map(word => word.spelling.length));

function lookUp(word: string): Keyword | undefined {
  return (
    BY_SPELLING.get(word) ??
    (word.length < SHORTEST_MISREAD
      ? undefined
      : BY_LENGTH[word.length]?.find(
          ({ spelling }) => distance(spelling, word) === 1,
        ))
  );
}

function lookUpLatin(word: string): Keyword | undefined {
  const found = lookUp(word);
  return !found ||
    found.spelling === word ||
    word.length >= SHORTEST_SURE_MISREAD
    ? found
    : { ...found, sure: false };
}

/** Thai has no spaces: takes keywords off the front until none is left there. */
function lookUpThai(run: string): (Keyword | undefined)[] {
  for (let end = Math.min(run.length, LONGEST); end > 1; end -= 1) {
    const found = lookUp(run.slice(0, end));
    if (found) {
      return [found, ...lookUpThai(run.slice(end))];
    }
  }
  return run.length > 1 ? [undefined] : [];
}

/** The senses of a label's keywords, unless they are part of a product's name. */
function sensesOf(label: string): Set<Sense> {
  const text = skeletonOf(label)
    .replace(/\b(sub|sous)[ -]+(?=t)/, 'sub')
    .replace('tax invoice', 'invoice');
  const spacedOut = BY_SPELLING.get(text.replace(/[ .:()]/g, ''));
  const words = spacedOut
    ? [spacedOut]
    : [
        ...(text.match(LATIN_WORD) ?? []).map(lookUpLatin),
        ...(text.match(THAI_RUN) ?? []).flatMap(lookUpThai),
      ];
  const known = words.filter(word => word !== undefined);
  const isTillTalk =
    known.length > words.length / 2 || known.some(word => word.sure);
  return new Set(isTillTalk ? known.map(word => word.sense) : []);
}

/** Where a label has several senses, the first of these decides. */
const PRECEDENCE = [
  'saving',
  'discount',
  'subtotal',
  'charge',
  'note',
  'payment',
  'total',
  'field',
  'department',
  'filler',
] as const;

export function roleOf(label: string): Role {
  const senses = sensesOf(label);
  const role = PRECEDENCE.find(sense => senses.has(sense)) ?? 'goods';
  if (!senses.has('total') && !senses.has('subtotal')) {
    return role;
  }
  if (senses.has('qualifier')) {
    return 'total';
  }
  // A total of discounts only repeats them.
  return role === 'saving' || role === 'discount' ? 'note' : role;
}
