import type { CurrencyCode, PackageSize } from '../../types/records';
import { findSizes } from '../print/sizes';
import { matchInTurn, spanOf, type Span } from '../print/text';
import { THAI_PACK, THAI_PIECE, UNIT } from '../print/units';
import { ROLE_WORDS, words, type Role } from './vocabulary';

/** What labels can say about an amount. */
export interface Terms {
  role?: Role;
  /** The measure that it buys: the `100g` of `£1.18 per 100g`. */
  per?: PackageSize;
  /** The packs that it buys: the 3 of `3 for £2`. */
  count?: number;
}

export interface Label extends Span {
  terms: Terms;
  /** Whether it usually stands after its amount, as `/kg` and `off` do. */
  trails: boolean;
}

const form = (source: string) => ({ pattern: new RegExp(source, 'gi') });

const ROUND = '(?:10{0,3} ?)';
const NOT_A_MULTIPACK = '(?!(?<=(?:^|[^\\d.,$£€฿])\\d\\d?)/\\d)';

/** Each captures its measure, or nothing where it means one item. */
const MEASURES = [
  // กก.ละ
  `(${ROUND}?${UNIT}) ?ละ(?![ก-ฮ])`,
  // 1 kg =
  `(?<![\\d.,])(${ROUND}${UNIT}) ?=`,
  // per 75cl
  `${words('per|ต่อ')} ?((?:\\d+ ?)?${UNIT})`,
  // /100g, pr. kg
  `(?:\\b(?:per|je|pr)[./ ]*|${NOT_A_MULTIPACK}/ ?)(${ROUND}?${UNIT})`,
  // le kg
  '\\b(?:le|au|al|el|por|pro) (kg|kilo|lit(?:re|er|ro))\\b',
  // lb after a price, or with no number
  '(?:(?<=[$£€][\\d.,]+ ?|¢ ?)|(?<![\\d½¼¾][ -]?)\\b)(kg|lb|stk)\\b',
  `(?:/ ?|per )?${words('each|ea|cada|styck')}|/ ?${THAI_PACK}|${THAI_PACK}ละ`,
].map(form);

const SEVERAL = '(?<![\\d.,/$£€])([2-9]|[1-9]\\d)';
const THAI_PACKS = `(?:${THAI_PIECE}|${THAI_PACK})`;

/** Each captures how many packs a multi-buy takes. */
const COUNTS = [
  // 3 for £2
  `${SEVERAL} ?${words(
    'f[oöü]r|voor|pour|por',
  )}(?! ?(?!only)[a-z]{4}| ?${UNIT})`,
  // 2/$5
  `${SEVERAL} ?/ ?(?=[$£€฿]|\\d*(?:[.,]\\d\\d|¢)?$)`,
  // 2 ชิ้น 35.-
  `(?:^|พิเศษ ?)${SEVERAL} ?${THAI_PACKS}(?= ?(?:ราคา|เพียง|พิเศษ)* ?฿?\\d+(?![\\d.]* ?${UNIT}))`,
  `ซื้อ ?${SEVERAL} ?${THAI_PACKS}`,
].map(form);

const ROLES = Object.entries(ROLE_WORDS).map(([role, source]) => ({
  ...form(`${source}(?: ?price)?[.:]?`),
  role: role as Role,
}));

export const findMeasures = (
  text: string,
  currency: CurrencyCode | null,
): Label[] =>
  matchInTurn(text, MEASURES).flatMap(({ match }) => {
    const [whole, measure = 'piece'] = match;
    const counted = /^\d/.test(measure) ? measure : `1 ${measure}`;
    return findSizes(counted, currency).map(({ size }) => ({
      ...spanOf(match),
      terms: { per: size },
      trails: !/(ละ|=)$/.test(whole),
    }));
  });

export const findCounts = (text: string): Label[] =>
  matchInTurn(text, COUNTS).map(({ match }) => ({
    ...spanOf(match),
    terms: { count: Number(match[1]) },
    trails: false,
  }));

export const findRoles = (text: string): Label[] =>
  matchInTurn(text, ROLES).map(({ match, role }) => ({
    ...spanOf(match),
    terms: { role },
    trails: /^(off|deposit|\w*card)/i.test(match[0]),
  }));
