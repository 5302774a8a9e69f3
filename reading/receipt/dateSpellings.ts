import { LATIN, THAI } from '../print/text';

/** A date as printed. The year may be short, or Buddhist. */
export interface PrintedDate {
  day: number;
  month: number;
  year: number;
  /** Whether it is all digits, like `03/04/25`, so that their order is a guess. */
  unordered: boolean;
}

const MONTHS = [
  'january jan มกราคม มค',
  'february feb กุมภาพันธ์ กพ',
  'march mar มีนาคม มีค',
  'april apr เมษายน เมย',
  'may พฤษภาคม พค',
  'june jun มิถุนายน มิย',
  'july jul กรกฎาคม กค',
  'august aug สิงหาคม สค',
  'september sept sep กันยายน กย',
  'october oct ตุลาคม ตค',
  'november nov พฤศจิกายน พย',
  'december dec ธันวาคม ธค',
].map(names => names.split(' '));

const DAY = '(?<day>[0-3]?\\d)(?:st|nd|rd|th)?';
const MONTH = '(?<month>[0-3]?\\d)';
const NAMED_MONTH = `(?<month>[${LATIN}]{3,9}|[${THAI}]{1,2}\\. ?[${THAI}]|[${THAI}]{2,10})\\.?`;
const FULL_YEAR = '(?<year>2[05]\\d\\d)';
const YEAR = "(?:[พค]\\.?ศ\\.? ?|')?(?<year>(?:19|2[05])?\\d\\d)";
const STROKE = ' ?(?<stroke>[/.-]) ?';
const SAME_STROKE = ' ?\\k<stroke> ?';
const GAP = '[ ,/.-]{0,3}';
/** A time may follow with no space before it. */
const END = '(?=\\d\\d?:\\d\\d|$|[^\\d:/-]|[/-]\\D|-\\d\\d?:)';

const FORMS = [
  `(?<!\\d|\\d[/.-])${DAY}${STROKE}${MONTH}${SAME_STROKE}${YEAR}`,
  `(?<!\\d)${FULL_YEAR}${STROKE}${MONTH}${SAME_STROKE}${DAY}`,
  `(?<!\\d)${FULL_YEAR}[/-]${NAMED_MONTH}[/-]${DAY}`,
  `(?<![${LATIN}])${NAMED_MONTH}${GAP}${DAY}(?:[ ,/.-]{1,3}|(?='))${YEAR}`,
  `(?<!\\d:?)${DAY}${GAP}${NAMED_MONTH}${GAP}${YEAR}`,
].map(source => new RegExp(source + END, 'gi'));

function monthNumber(printed: string): number {
  const name = printed.toLowerCase().replace(/[. ]/g, '');
  return Number(name) || MONTHS.findIndex(names => names.includes(name)) + 1;
}

/** Everything in a row that is spelt like a date. */
export function findDates(text: string): PrintedDate[] {
  return FORMS.flatMap(form =>
    [...text.matchAll(form)].map(({ groups = {} }) => ({
      day: Number(groups.day),
      month: monthNumber(groups.month),
      year: Number(groups.year),
      unordered: form === FORMS[0],
    })),
  );
}
