import { zipObject } from 'es-toolkit/array';
import { LATIN, matchInTurn } from '../../print/text';

/** A date as printed. The year may be short, or Buddhist. */
export interface PrintedDate {
  day: number;
  month: number;
  year: number;
  /** In `03/04/25`, the parts may stand in another order. */
  unordered: boolean;
}

const MONTHS = [
  'january|jan|มกราคม|ม.ค',
  'february|feb|กุมภาพันธ์|ก.พ',
  'march|mar|มีนาคม|มี.ค',
  'april|apr|เมษายน|เม.ย',
  'may|พฤษภาคม|พ.ค',
  'june|jun|มิถุนายน|มิ.ย',
  'july|jul|กรกฎาคม|ก.ค',
  'august|aug|สิงหาคม|ส.ค',
  'september|sept|sep|กันยายน|ก.ย',
  'october|oct|ตุลาคม|ต.ค',
  'november|nov|พฤศจิกายน|พ.ย',
  'december|dec|ธันวาคม|ธ.ค',
].map(names => names.replace('.', '\\.? ?'));
const MONTH_NAMES = MONTHS.map(names => new RegExp(`^(?:${names})$`, 'i'));

const DAY = '([0-3]?\\d)(?:st|nd|rd|th)?';
const MONTH = '([0-3]?\\d)';
const NAMED_MONTH = `(?<![${LATIN}])(${MONTHS.join('|')})`;
const FULL_YEAR = '(2[05]\\d\\d)';
const YEAR = "(?:[พค]\\.?ศ\\.? ?|')?((?:2[05])?\\d\\d)";
const STROKE = ' ?([/.-]) ?';
const SAME_STROKE = ' ?\\2 ?';
const GAP = '[ ,/.-]{0,3}';
/** No more digits may follow, except those of a time. */
const END = '(?=-?\\d\\d?:\\d\\d|(?![:/.-]?\\d))';

/** Each has the order of its captures. An earlier form takes its text first. */
const FORMS = Object.entries({
  'year stroke month day': `(?<!\\d)${FULL_YEAR}${STROKE}${MONTH}${SAME_STROKE}${DAY}`,
  'year name day': `(?<!\\d)${FULL_YEAR}[/-]${NAMED_MONTH}[/-]${DAY}`,
  'day stroke month year': `(?<!\\d[/.-]?)${DAY}${STROKE}${MONTH}${SAME_STROKE}${YEAR}`,
  'day name year': `(?<!\\d:?)${DAY}${GAP}${NAMED_MONTH}${GAP}${YEAR}(?!,? 20\\d\\d\\b)`,
  'name day year': `${NAMED_MONTH}${GAP}${DAY}(?!\\d)${GAP}${YEAR}`,
}).map(([parts, source]) => ({
  parts: parts.split(' '),
  pattern: new RegExp(source + END, 'gi'),
}));

/** Everything in a row that is spelt like a date. */
export const findDates = (text: string): PrintedDate[] =>
  matchInTurn(text, FORMS).map(({ match, parts }) => {
    const { day, month, name, year } = zipObject(parts, match.slice(1));
    return {
      day: Number(day),
      month: name
        ? MONTH_NAMES.findIndex(names => names.test(name)) + 1
        : Number(month),
      year: Number(year),
      unordered: !name && parts[0] === 'day',
    };
  });
