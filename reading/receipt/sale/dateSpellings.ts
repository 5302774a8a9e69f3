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

const DAY = '(?<day>[0-3]?\\d)(?:st|nd|rd|th)?';
const MONTH = '(?<month>[0-3]?\\d)';
const NAMED_MONTH = `(?<![${LATIN}])(?<month>${MONTHS.join('|')})`;
const FULL_YEAR = '(?<year>2[05]\\d\\d)';
const YEAR = "(?:[พค]\\.?ศ\\.? ?|')?(?<year>(?:2[05])?\\d\\d)";
const STROKE = ' ?(?<stroke>[/.-]) ?';
const SAME_STROKE = ' ?\\k<stroke> ?';
const GAP = '[ ,/.-]{0,3}';
/** No more digits may follow, except those of a time. */
const END = '(?=-?\\d\\d?:\\d\\d|(?![:/.-]?\\d))';

const form = (source: string, unordered = false) => ({
  pattern: new RegExp(source + END, 'gi'),
  unordered,
});

/** An earlier form takes its text from the later ones. */
const FORMS = [
  form(`(?<!\\d)${FULL_YEAR}${STROKE}${MONTH}${SAME_STROKE}${DAY}`),
  form(`(?<!\\d)${FULL_YEAR}[/-]${NAMED_MONTH}[/-]${DAY}`),
  form(`(?<!\\d[/.-]?)${DAY}${STROKE}${MONTH}${SAME_STROKE}${YEAR}`, true),
  form(`${NAMED_MONTH}${GAP}${DAY}${GAP}${FULL_YEAR}`),
  form(`(?<!\\d:?)${DAY}${GAP}${NAMED_MONTH}${GAP}${YEAR}`),
  form(`${NAMED_MONTH}${GAP}${DAY}(?!\\d)${GAP}${YEAR}`),
];

const monthNumber = (month: string): number =>
  Number(month) || MONTH_NAMES.findIndex(names => names.test(month)) + 1;

/** Everything in a row that is spelt like a date. */
export const findDates = (text: string): PrintedDate[] =>
  matchInTurn(text, FORMS).map(({ match: { groups = {} }, unordered }) => ({
    day: Number(groups.day),
    month: monthNumber(groups.month),
    year: Number(groups.year),
    unordered,
  }));
