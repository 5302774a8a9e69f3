import { maxBy } from 'es-toolkit/array';
import { clamp, medianBy, sumBy } from 'es-toolkit/math';
import { LIMITS } from '../../../constants/limits';
import { searchWords, tidyName } from '../../../domain/names';
import type { PrintedLine } from '../../print/page';
import { gapDown } from '../../print/rects';
import { isName } from '../entries/labels';
import { roleOf, skeletonOf } from '../entries/roles';
import { isClear } from '../rows/cells';
import type { Row } from '../rows/rows';

interface Candidate {
  name: string;
  row: Row;
  /** What its size and place say for it. */
  prominence: number;
}

interface Lettering {
  height: number;
  letterWidth: number;
}

const HEADER_ROWS = 16;
const MOST_MENTIONS = 6;
/** Print this much taller than the rest is a logo. */
const LOGO_SIZE = 1.3;
const SURE_SCORE = 2;

const COMPANY =
  /\b(?:ltd|limited|inc|llc|plc|pty|gmbh|sdn|bhd|s\/b|enterprises?|trading)\b|บริษัท|บจก|บมจ|หจก|จำกัด|^ร้าน/i;
const TRADE =
  /mark[et]|mart\b|pharmac|grocer|foods?\b|restaurant|caf[eé]|bakery|สาขา/i;
const ADDRESS =
  /^\W*\d+\S* .*\b(?:st|street|rd|road|ave|avenue|blvd|dr|drive|hwy|way|lane)\b|^(?:no|lot|unit|jalan|jln)\b|\d{4}|:|ถนน|ซอย/i;
const HOUSE_NUMBER = /^\d+\w? /;
const CHATTER =
  /\b(?:you|your|our|we|us|please|thanks?|welcome|survey|win|chance|feedback|rewards|offers|join|earn|online|app|copy)\b|[?@]|www|\.com?\b|ขอบคุณ|ต้อนรับ|^รายการ/i;

/** Small print that names the shop, and is easier to read than a logo. */
const MENTIONS = [
  /\b(?:welcome to|for (?:shopping|dining)(?: at| with)?|for (?:choosing|visiting)) +(?!(?:at|with|us|your|our)\b)([^!,]{3,30}?)[!,. ]*$/i,
  /\bwww\. ?([a-z-]{3,30}) ?\./i,
];

/** What follows a shop's name in its row: a branch, a number or a phone. */
const AFTER_NAME =
  / *สาขา.*| *\(\D{0,8}\d{3}.*| (?:store *)?#.*| \d{3}.*|(?<=\S \S+) \d+\b.*/i;
/** `สาขา Corner Mart สีลม` names the chain in Latin letters, then the branch. */
const CHAIN_AND_BRANCH = /^(?:สาขา)?([ -~]*[a-z]{3}[ -~]*) [ก-๛].*/i;

const nameIn = (text: string): string =>
  tidyName(text.replace(CHAIN_AND_BRANCH, '$1').replace(AFTER_NAME, ''))
    .slice(0, LIMITS.merchantName)
    .replace(/^[ !-/:-@~_|·•]+|[ !*,=~_|®™-]+$/g, '');

const mainCell = ({ cells }: Row): PrintedLine =>
  maxBy(cells, cell => cell.width) ?? cells[0];

const letterWidth = ({ width, text }: PrintedLine): number =>
  width / text.length;

/** A row without the specks and scraps of emblem that stand beside its words. */
const wordsOf = (row: Row): string =>
  row.cells
    .filter(cell => cell === mainCell(row) || isClear(cell))
    .map(cell => cell.text)
    .join(' ');

const isSomethingElse = (name: string): boolean =>
  !['goods', 'discount'].includes(roleOf(name)) || ADDRESS.test(name);

const couldBeShop = (name: string): boolean =>
  isName(name) &&
  skeletonOf(name).length > 2 &&
  !CHATTER.test(name) &&
  (COMPANY.test(name) || !isSomethingElse(name));

function headings(header: readonly Row[], usual: Lettering): Candidate[] {
  const rows = header
    .slice(0, HEADER_ROWS)
    .filter(row => couldBeShop(nameIn(wordsOf(row))));
  return rows.map((row, at) => {
    const cell = mainCell(row);
    const size = cell.height / usual.height;
    const rowsBefore = sumBy(
      rows.slice(0, at),
      above => mainCell(above).confidence ** 2,
    );
    const next = rows.at(at + 1);
    const logoGoesOn =
      next &&
      size > LOGO_SIZE &&
      /^\D{3,12}$/.test(wordsOf(next)) &&
      letterWidth(mainCell(next)) > LOGO_SIZE * usual.letterWidth &&
      gapDown(cell, mainCell(next)) < usual.height;
    return {
      name: nameIn((logoGoesOn ? [row, next] : [row]).map(wordsOf).join(' ')),
      row,
      prominence:
        clamp(size, 1, 2) * cell.confidence ** 2 - Math.log1p(rowsBefore) * 0.6,
    };
  });
}

const mentions = (rows: readonly Row[]): Candidate[] =>
  MENTIONS.flatMap((mention, rank) =>
    rows.flatMap(row => {
      const name = nameIn(mention.exec(row.text)?.[1] ?? '');
      return isName(name) ? { name, row, prominence: 1.1 - rank } : [];
    }),
  ).slice(0, MOST_MENTIONS);

/** The shop's name: large or early print that the receipt repeats elsewhere. */
export function findMerchant(
  header: readonly Row[],
  rows: readonly Row[],
): { name: string; doubtful: boolean } | null {
  const letters = rows.map(row => searchWords(row.text).join(''));
  const cells = rows.map(mainCell);
  const usual = {
    height: medianBy(cells, cell => cell.height),
    letterWidth: medianBy(cells, letterWidth),
  };

  function scoreOf({ name, row, prominence }: Candidate): number {
    const start = searchWords(name).join('').slice(0, 10);
    const isRepeated =
      start.length > 3 &&
      letters.some((other, at) => rows[at] !== row && other.includes(start));
    const signs = [isRepeated, COMPANY.test(name), TRADE.test(row.text)];
    return (
      prominence +
      signs.filter(Boolean).length -
      Number(HOUSE_NUMBER.test(name))
    );
  }

  const best = maxBy([...headings(header, usual), ...mentions(rows)], scoreOf);
  return best
    ? { name: best.name, doubtful: scoreOf(best) < SURE_SCORE }
    : null;
}
