import { LIMITS } from '../constants/limits';
import { cachePerObject } from './cachePerObject';
import { shortlist } from './shortlist';
import { closeness, spell, type Spelling } from './spelling';

export interface Named {
  readonly name: string;
}

const CLOSE_ENOUGH = 0.66;
const FEWEST_LETTERS_TO_GUESS = 3;

const spellingOf = cachePerObject((item: Named) => spell(item.name));
const lettersOfAll = cachePerObject((items: readonly Named[]) =>
  items.map(item => spellingOf(item).letters),
);

/** Does the slow part of searching `items` ahead of the first keystroke. */
export function prepareSearch(items: readonly Named[]): void {
  items.forEach(spellingOf);
}

/** The items whose names hold every word of `query`, in their given order. */
export function search<Item extends Named>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const { words } = spell(query);
  if (words.length === 0) {
    const signs = query.trim();
    return signs === ''
      ? items
      : items.filter(item => item.name.includes(signs));
  }
  const letters = lettersOfAll(items);
  return items.filter((_, at) =>
    words.every(word => letters[at].includes(word)),
  );
}

/** What `query` may mean: the name itself, names that hold it, close names. */
export function suggest<Item extends Named>(
  items: readonly Item[],
  query: string,
  most: number,
): Item[] {
  const typed = spell(query.slice(0, LIMITS.productName));
  const holding = search(items, query);
  const same = typed.letters ? lettersOfAll(items).indexOf(typed.letters) : -1;
  const found = new Set([
    ...(same < 0 ? [] : [items[same]]),
    ...holding.slice(0, most),
    ...(holding.length < most ? closeTo(typed, items) : []),
  ]);
  return [...found].slice(0, most);
}

function closeTo<Item extends Named>(
  typed: Spelling,
  items: readonly Item[],
): Item[] {
  if (typed.letters.length < FEWEST_LETTERS_TO_GUESS) {
    return [];
  }
  return shortlist(typed.letters, lettersOfAll(items))
    .map(at => items[at])
    .map(item => ({ item, score: closeness(typed, spellingOf(item)) }))
    .filter(({ score }) => score >= CLOSE_ENOUGH)
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}
