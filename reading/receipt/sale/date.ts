import { maxBy, uniq } from 'es-toolkit/array';
import { isDay } from '../../../domain/days';
import type { CurrencyCode, Day } from '../../../types/records';
import { THAI } from '../../print/text';
import { isClear } from '../rows/cells';
import type { Row } from '../rows/rows';
import { findDates, type PrintedDate } from './dateSpellings';

/** How the shop's country writes dates. */
interface Custom {
  monthFirst: boolean;
  /** Canadian tills also print `26/02/18` for 18 February 2026. */
  yearMayLead: boolean;
  buddhist: boolean;
}

const BUDDHIST_ERA = 543;
const THAI_LETTER = new RegExp(`[${THAI}]`);
const US_ADDRESS_OR_PHONE =
  /, ?[A-Z]{2}\.? +\d{5}\b|(?:\(\d{3}\) ?|\b[2-9]\d\d-)[2-9]\d\d-\d{4}\b/;
const UNKNOWN_IN_AMERICA = /tax invoice/i;
const CANADIAN = /\b(?:HST|PST|TVQ|[A-Z]\d[A-Z] \d[A-Z]\d)\b/;
const OF_THE_SALE = /\d:\d\d|date|วันที่/i;
const OF_SOMETHING_ELSE =
  /\b(?:exp\w*|valid|until|thru|through|by|before|from|since|ends?|returns?)\b|หมดอายุ|ถึง|ภายใน/i;

function customOf(
  texts: readonly string[],
  currency: CurrencyCode | null,
): Custom {
  const shows = (sign: RegExp) => texts.some(text => sign.test(text));
  // Many American tills print no dollar sign, and other countries share it.
  const isAmerican =
    currency === null
      ? shows(US_ADDRESS_OR_PHONE)
      : ['USD', 'CAD'].includes(currency) && !shows(UNKNOWN_IN_AMERICA);
  return {
    monthFirst: isAmerican,
    yearMayLead: currency === 'CAD' || shows(CANADIAN),
    buddhist: currency === 'THB' || shows(THAI_LETTER),
  };
}

function fullYear(year: number, { buddhist }: Custom): number {
  if (year >= 100) {
    return year >= 2500 ? year - BUDDHIST_ERA : year;
  }
  // The Buddhist year 2543 is 2000, so a lower short year is Gregorian.
  return buddhist && year >= 43 ? 2500 + year - BUDDHIST_ERA : 2000 + year;
}

/** The days up to today that a printed date can mean, likeliest first. */
function daysMeant(date: PrintedDate, custom: Custom, today: Day): Day[] {
  const swapped = { ...date, day: date.month, month: date.day };
  const reversed = { ...date, day: date.year, year: date.day };
  const orders = date.unordered
    ? [
        ...(custom.yearMayLead && date.day > 12 ? [reversed] : []),
        ...(custom.monthFirst ? [swapped, date] : [date, swapped]),
      ]
    : [date];
  const days = orders.map(({ year, month, day }) =>
    [fullYear(year, custom), month, day]
      .map(part => `${part}`.padStart(2, '0'))
      .join('-'),
  );
  return uniq(days).filter(day => day <= today && isDay(day));
}

/** The day of the sale, wherever on the receipt it stands. */
export function findDate(
  rows: readonly Pick<Row, 'text' | 'confidence'>[],
  currency: CurrencyCode | null,
  today: Day,
): { day: Day; doubtful: boolean } | null {
  const custom = customOf(
    rows.map(row => row.text),
    currency,
  );
  const dates = rows
    .flatMap(({ text, confidence }) =>
      findDates(text).map(date => ({
        days: daysMeant(date, custom, today),
        confidence,
        weight:
          Number(OF_THE_SALE.test(text)) -
          2 * Number(OF_SOMETHING_ELSE.test(text)),
      })),
    )
    .filter(({ days }) => days.length > 0);
  const best = maxBy(dates, date => date.weight);
  if (!best) {
    return null;
  }
  // A card slip often repeats the day in a spelling that settles its order.
  const settled = dates.find(
    ({ days }) => days.length === 1 && best.days.includes(days[0]),
  );
  return {
    day: (settled ?? best).days[0],
    doubtful: !settled || !isClear(settled) || best.weight < 0,
  };
}
