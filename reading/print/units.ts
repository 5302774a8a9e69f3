import type { CurrencyCode, Unit } from '../../types/records';
import { THAI, wholly, WORD_EDGE } from './text';

/** What a printed word measures: `cl` is 10 of `ml`. */
interface PrintedUnit {
  unit: Unit;
  times: number;
  /** A US or a UK volume, with no currency to say which. */
  doubtful: boolean;
}

type Meaning = Unit | { us: Unit; uk: Unit };

// Thai has no spaces, so a short form counts only where no letter follows it.
const thaiShort = (letters: string) => `${letters}(?:\\.|(?![.${THAI}]))`;
const NOT_A_MONTH = '(?![พคย]\\.)';

/** The sources of patterns for the words that count things. */
export const THAI_PACK = 'แพ็?[คก]';
export const THAI_PIECE =
  'ชิ้น|ฟอง|ม้วน|เม็ด|ซอง|ขวด|กระป๋อง|กล่อง|ถุง|แผ่น|ก้อน|ห่อ|ถ้วย|ลูก';
export const PIECE =
  '(?:count|ct|pack|pk|pieces?|pcs?|eggs|rolls?|(?:tea ?)?bags|sheets|tablets' +
  `|capsules|pods|cans|bottles|bars|sachets|stück|stuks|stk?|${THAI_PIECE})`;

/** Patterns for each unit's spellings. `fl oz` has to stand before `oz`. */
const SPELLINGS: readonly [pattern: string, Meaning, times?: number][] = [
  ['fl\\.? ?oz|fluid ounces?|fz', { us: 'fl_oz_us', uk: 'fl_oz_imp' }],
  ['pints?|pt', { us: 'pt_us', uk: 'pt_imp' }],
  ['gallons?|gal', { us: 'gal_us', uk: 'gal_imp' }],
  ['quarts?|qt', 'qt_us'],
  ['ounces?|oz', 'oz'],
  ['pounds?|lbs?', 'lb'],
  [`kilo(?:gram)?s?|kgs?|กิโล(?:กรัม)?|โล|${thaiShort('ก\\.?ก')}`, 'kg'],
  ['hg|ขีด', 'g', 100],
  [`gram(?:me?)?s?|grs?|gms?|g|กรัม?|${thaiShort('ก')}${NOT_A_MONTH}`, 'g'],
  [`millilit(?:re|er)s?|mls?|cc|มิลลิลิตร|ซีซี|${thaiShort('มล')}`, 'ml'],
  ['cl', 'ml', 10],
  ['dl', 'ml', 100],
  [`lit(?:re|er|ro)s?|ltrs?|lt|l|ลิตร|${thaiShort('ล')}`, 'l'],
  ['dozen|doz|โหล', 'item', 12],
  [PIECE, 'item'],
];

const MATCHERS = SPELLINGS.map(([pattern, meaning, times = 1]) => ({
  whole: wholly(pattern),
  meaning,
  times,
}));

const ANY_SPELLING = SPELLINGS.map(([pattern]) => pattern).join('|');

/** The source of a pattern for any unit's word, also in `330mlx6`. */
export const UNIT = `(?:${ANY_SPELLING})(?:${WORD_EDGE}|(?=x ?\\d))`;

/** Reads a word that `UNIT` matches. */
export function readUnit(
  word: string,
  currency: CurrencyCode | null,
): PrintedUnit | null {
  const found = MATCHERS.find(({ whole }) => whole.test(word));
  if (!found) {
    return null;
  }
  const { meaning, times } = found;
  return typeof meaning === 'string'
    ? { unit: meaning, times, doubtful: false }
    : {
        unit: currency === 'GBP' ? meaning.uk : meaning.us,
        times,
        doubtful: currency !== 'GBP' && currency !== 'USD',
      };
}
