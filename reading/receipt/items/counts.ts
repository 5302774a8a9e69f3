import { THAI } from '../../print/text';
import { isWorkedOut, type Purchase } from '../bill/purchases';
import { labelIn, SOLD_BY } from '../entries/labels';
import { countAt } from '../entries/rates';

/** How many of something were bought, and its label without that number. */
export interface Count {
  count: number;
  words: string;
  doubtful: boolean;
}

/** `2 x`, `2 QTY`, `2 :`, `(2)` and `x2` can only be counts. */
const SIGNED = [
  /^([1-9]\d{0,2}) *(?:[x×](?= +\D|\D{3}|$)|qty|[:@])/i,
  /^\(([1-9]\d?)\)/,
  /(?<=\D) (?:[x×]|qty:?) ?([1-9]\d?)$/i,
  / ([1-9]\d?) ?[x×]$/i,
];
/** A bare number at either end of a label may also be part of the name. */
const LEADING = new RegExp(
  `^([1-9]\\d?)(?:[.,]0*)?(?: {2,}|(?: |(?=[${THAI}]))(?!%|${SOLD_BY}(?![${THAI}])))`,
  'i',
);
const TRAILING = /(?:^| )([1-9]\d?)$/;

const numberAt = (place: RegExp, label: string): number =>
  Number(place.exec(label)?.[1]);

/** Whether most labels have a number there that divides their amount. */
function isCountColumn(place: RegExp, purchases: readonly Purchase[]): boolean {
  const counted = purchases.filter(
    ({ named, amount }) => amount % numberAt(place, named.label) === 0,
  );
  return counted.length > Math.max(1, purchases.length / 2);
}

function countOf(purchase: Purchase, column: RegExp | undefined): Count {
  const { named, priced, rated, amount } = purchase;
  const { label } = named;
  const byRate = rated.rate && countAt(rated.rate, amount);
  const printedAt = (place: RegExp) =>
    numberAt(place, label) || numberAt(place, priced.label);

  const leading = numberAt(LEADING, label);
  const isSetApart = /^\d+ {2}/.test(label) && amount % leading === 0;
  const leadsWithCount = leading === 1 || leading === byRate || isSetApart;
  const place = SIGNED.find(printedAt) ?? (leadsWithCount ? LEADING : column);
  return {
    count: byRate ?? ((place && printedAt(place)) || 1),
    words: place ? labelIn(label.replace(place, '')) : label,
    doubtful: byRate
      ? byRate !== 1 && !isWorkedOut(purchase)
      : !place && leading > 1,
  };
}

/** Each purchase's count, from its rate or from a number in its label. */
export function readCounts(purchases: readonly Purchase[]): Count[] {
  const column = [LEADING, TRAILING].find(place =>
    isCountColumn(place, purchases),
  );
  return purchases.map(purchase => countOf(purchase, column));
}
