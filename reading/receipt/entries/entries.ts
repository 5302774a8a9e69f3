import { medianBy } from 'es-toolkit/math';
import type { CurrencyCode } from '../../../types/records';
import { rightOf } from '../../print/rects';
import { blankOut } from '../../print/text';
import { isFigure } from '../rows/cells';
import type { Row } from '../rows/rows';
import { findColumnRate } from './columns';
import { findEnding, type Notation } from './endings';
import { isName, labelIn } from './labels';
import { explains, findRates, type Rate } from './rates';
import { roleOf, type Role } from './roles';

/** What one row says. */
export interface Entry extends Row {
  /** Its words, without codes, flags and figures. */
  label: string;
  role: Role;
  /** The figure that ends it, in minor units. It may be zero or negative. */
  amount: number | null;
  rate: Rate | null;
}

const CARD_NUMBER = /[*x#•]{4}[ -]*\d{4}(?![.,]?\d)/i;
const DAY_OR_HOURS =
  /\b\d\d?([/.-])\d\d?\1(?:\d\d){1,2}\b|\b\d\d?:\d\d\b|\d\.[03]0 ?(?:- ?\d\d\.[03]0|[ap]m\b)/i;
/** A remark with a figure of its own, after the one that matters. */
const AFTERWORD = /(\d[.,]\d\d\D{0,4}) (?:(?:you )?saved?|tare) .*/i;
/** In `1 250,00` and `1, 250.00`. `1 250.00` is a count and an amount. */
const SPACE_IN_THOUSANDS =
  /(?<=(?:^| )\d\d?) (?=\d{3},\d\d\b)|(?<=\d,) (?=\d{3}\.\d\d)/g;
/** Some tills print the tax and the total on one row. */
const BEFORE_SECOND_LABEL = /(?<=[.,]\d\d) +(?=bal|tot)/i;

/** Whether a row is about goods, and not about the bill. */
export const isAboutGoods = ({ role }: Entry): boolean =>
  role === 'goods' || role === 'department' || role === 'filler';

export const isPriced = (entry: Entry): entry is Entry & { amount: number } =>
  isAboutGoods(entry) && (entry.amount ?? 0) > 0;

function roleOfRow(text: string, words: string): Role {
  if (CARD_NUMBER.test(text)) {
    return 'payment';
  }
  const role = roleOf(words);
  return role === 'goods' && DAY_OR_HOURS.test(text) ? 'field' : role;
}

/** Finds a row's rate and amount, preferring a rate that comes to the amount. */
function findFigures(
  text: string,
  currency: CurrencyCode | null,
  notation: Notation,
): Pick<Entry, 'rate' | 'amount'> & { words: string } {
  const readings = [...findRates(text, currency), null].map(signed => {
    const rest = signed ? blankOut(text, [signed]) : text;
    const ending = findEnding(rest, currency, notation);
    const lead = rest.slice(0, ending?.start);
    const bare = ending && findColumnRate(lead, ending.minor, currency);
    return {
      words: lead.slice(0, bare?.start),
      rate: signed ?? bare,
      amount: ending?.minor ?? null,
    };
  });
  return (
    readings.find(
      ({ rate, amount }) => rate && amount && explains(rate, amount),
    ) ?? readings[0]
  );
}

function readEntry(
  row: Row,
  currency: CurrencyCode | null,
  notation: Notation,
): Entry {
  const text = row.text
    .replace(AFTERWORD, '$1')
    .replace(SPACE_IN_THOUSANDS, '');
  const { words, ...figures } = findFigures(text, currency, notation);
  const label = labelIn(words);
  const role = roleOfRow(text, isName(label) ? label : words);
  return { ...row, ...figures, label, role };
}

export function readEntries(
  rows: readonly Row[],
  currency: CurrencyCode | null,
  notation: Notation,
): Entry[] {
  const amounts = rows.flatMap(row => row.cells.filter(isFigure).slice(-1));
  const amountColumn = medianBy(amounts, cell => cell.x - cell.height);

  function roleInPlace(entry: Entry, above: Entry | undefined): Role {
    const standsUnderItsLabel =
      above?.amount === null &&
      !isAboutGoods(above) &&
      above.role !== 'field' &&
      isFigure(entry) &&
      !isName(entry.label);
    if (standsUnderItsLabel) {
      return above.role;
    }
    const stopsShortOfAmounts = entry.cells.every(
      cell => !isFigure(cell) && rightOf(cell) < amountColumn,
    );
    return isPriced(entry) && !entry.rate && stopsShortOfAmounts
      ? 'note'
      : entry.role;
  }

  return rows
    .flatMap(row =>
      row.text.split(BEFORE_SECOND_LABEL).map(text => ({ ...row, text })),
    )
    .map(row => readEntry(row, currency, notation))
    .map((entry, at, entries) => ({
      ...entry,
      role: roleInPlace(entry, entries[at - 1]),
    }));
}
