import { maxBy } from 'es-toolkit/array';
import {
  CURRENCIES,
  CURRENCY_MARKS,
  currenciesMarked,
  currencyForMark,
} from '../../domain/currencies';
import type { CurrencyCode } from '../../types/records';
import { anyOf, LATIN, THAI } from './text';

export interface PrintedCurrency {
  code: CurrencyCode;
  doubtful: boolean;
}

// In `SHOWER GEL 2.99` or `2 KGS`, these are not currency codes.
const EVERYDAY_WORDS =
  /ALL|BAM|BBD|BOB|CUP|DOP|GEL|KGS|MAD|MOP|PEN|RON|RUB|SOS|TOP|TRY/;
const CODES = CURRENCIES.map(({ code }) => code).filter(
  code => !EVERYDAY_WORDS.test(code),
);
const SPELT = CURRENCY_MARKS.filter(mark => /^[a-z]/.test(mark));
// Thai has no spaces, so only the lone letter บ could be part of another word.
const SIGNS = CURRENCY_MARKS.filter(mark => !/^[a-z]|^บ\.?$/.test(mark));

/** The source of a pattern for any currency's sign, word or code. */
export const MARK =
  `(?:(?<![${LATIN}])(?=[a-z])${anyOf([...SPELT, ...CODES])}(?![${LATIN}])` +
  `|${anyOf(SIGNS)}|(?<=[\\d-] ?)บ(?![${THAI}])\\.?)`;

/** The source of a pattern for what follows the digits of `99p` and `99¢`. */
export const CENT_MARK = `(?: ?¢|[pc](?![${LATIN}\\d]))`;

const ANY_MARK = new RegExp(MARK, 'gi');
const PENCE = new RegExp(`(?<![${LATIN}\\d/])\\d\\d?p(?![${LATIN}\\d])`, 'g');

/** Letters are a mark beside a number, in `kr/kg`, in brackets or alone. */
function marksIn(line: string): string[] {
  const text = line.replace(PENCE, ' £').replace(/¢/g, ' $');
  return [...text.matchAll(ANY_MARK)]
    .filter(({ 0: mark, index }) => {
      const before = text.slice(0, index);
      const after = text.slice(index + mark.length);
      return (
        !/^[a-z.]+$/i.test(mark) ||
        mark === text ||
        /(\d|[.,:]-) ?$|\($/.test(before) ||
        /^[ :]*[\d/$]/.test(after)
      );
    })
    .map(([mark]) => mark);
}

/** The currency that most of the marks in clean lines can mean. */
export function findCurrency(
  texts: readonly string[],
  shoppersOwn: readonly CurrencyCode[],
): PrintedCurrency | null {
  const marks = texts.flatMap(marksIn);
  const votes = new Map<CurrencyCode, number>();
  for (const code of marks.flatMap(currenciesMarked)) {
    votes.set(code, (votes.get(code) ?? 0) + 1);
  }
  const meanings = marks.flatMap(
    mark => currencyForMark(mark, shoppersOwn) ?? [],
  );
  const votesFor = ({ code }: PrintedCurrency) => votes.get(code) ?? 0;
  const winner = maxBy(meanings, votesFor);
  return winner
    ? {
        ...winner,
        doubtful: winner.doubtful || votesFor(winner) <= marks.length / 2,
      }
    : null;
}
