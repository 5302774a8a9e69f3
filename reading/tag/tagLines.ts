import type { CurrencyCode } from '../../types/records';
import { findAmounts, type PrintedAmount } from '../print/amounts';
import type { PrintedLine } from '../print/page';
import { findSizes, type PrintedSize } from '../print/sizes';
import { blankOut, hasThai, spanOf, type Span } from '../print/text';
import { findCounts, findMeasures, findRoles, type Label } from './labels';
import { countLetters, FREE_EXTRA, isShopTalk } from './vocabulary';

/** A line, taken apart into the kinds of thing that tags print. */
export interface TagLine extends PrintedLine {
  amounts: PrintedAmount[];
  labels: Label[];
  sizes: PrintedSize[];
  /** What is left, if that could be part of the product's name. */
  wording: string;
}

const DATE = '\\b\\d{1,4}([./-])\\d\\d?\\1\\d{2,4}\\b';
const CODE = '(?<![^ #(])\\d{6,}(?![.,])[\\d/-]*';
const NOT_MONEY = new RegExp(`${DATE}|${CODE}|${FREE_EXTRA}`, 'gi');

/** Item numbers, and the brackets and words that led to what was taken out. */
const LEFTOVERS =
  /#\d{3,}|\d{5,}|\([\d ./]*\)|(ราคา|ขนาด|net wt\.?)(?= {2})| [.,/](?= )/gi;
const LOOSE_ENDS = /^[-\s.,:;"'*/<=>|·•)+]+|[-\s.,:;"'*/<=>|·•(]+$/g;

/** Fewer letters than this are a flag, or a mark that was misread. */
const SHORTEST_WORD = 3;

export const looksLikeMoney = ({ mark, pointed }: PrintedAmount): boolean =>
  pointed || mark !== null;

export const isUnclear = ({ confidence }: PrintedLine): boolean =>
  confidence < 0.8;

const touch = (a: Span, b: Span): boolean =>
  a.start <= b.end + 1 && b.start <= a.end + 1;

function wordingOf(rest: string): string {
  const wording = rest
    .replace(LEFTOVERS, ' ')
    .replace(/ +/g, ' ')
    .replace(LOOSE_ENDS, '');
  const isAWord = countLetters(wording) >= SHORTEST_WORD || hasThai(wording);
  return isAWord && !isShopTalk(wording) ? wording : '';
}

export function takeApart(
  line: PrintedLine,
  currency: CurrencyCode | null,
): TagLine {
  let rest = line.text;
  const take = <Part extends Span>(parts: Part[]): Part[] => {
    rest = blankOut(rest, parts);
    return parts;
  };

  const codes = take([...rest.matchAll(NOT_MONEY)].map(spanOf));
  const counts = take(findCounts(rest));
  const measures = take(findMeasures(rest, currency));
  const sizes = take(findSizes(rest, currency));
  const numbers = findAmounts(rest, currency).filter(
    ({ end }) => !/^ ?%/.test(rest.slice(end)),
  );
  const money = take(numbers.filter(looksLikeMoney));
  const roles = findRoles(rest);
  const rolesBesideMoney = take(
    roles.filter(role => money.some(amount => touch(role, amount))),
  );

  // Among a product's words, `7` and `Special` are part of its name.
  const wording = wordingOf(rest);
  const isLoneNumber = !wording && codes.length === 0 && numbers.length === 1;
  return {
    ...line,
    amounts: isLoneNumber ? numbers : money,
    labels: [...counts, ...measures, ...(wording ? rolesBesideMoney : roles)],
    sizes,
    wording,
  };
}
