import { LIMITS } from '../constants/limits';
import { isCurrency } from '../domain/currencies';
import { isDay } from '../domain/days';
import { readPrice, type PriceProblem } from '../domain/money';
import {
  isLongerThan,
  readName,
  tidyName,
  type NameProblem,
} from '../domain/names';
import { accept, acceptAll, refuse, type Result } from '../domain/result';
import { readQuantity, type SizeProblem } from '../domain/sizes';
import type { Offer } from '../domain/unitPrice';
import type { Day } from '../types/records';
import type { DraftFields } from './draft';
import { readTypedSize, type TypedSizeProblem } from './typedSize';

export interface Problems {
  product?: NameProblem;
  price?: PriceProblem;
  currency?: 'missing';
  size?: TypedSizeProblem;
  quantity?: SizeProblem;
  merchant?: NameProblem;
  date?: 'missing' | 'future';
  note?: 'tooLong';
}

declare const reviewed: unique symbol;

/** The only thing that can be saved, and only `confirm` makes one. */
export interface ConfirmedEntry {
  readonly [reviewed]: true;
  productName: string;
  merchantName: string | null;
  offer: Offer;
  observedOn: Day;
  note: string | null;
}

interface Calendar {
  today: Day;
  /** The day of the price being edited, which travel can put in the future. */
  savedOn?: Day;
}

const readCurrency = (code: string) =>
  isCurrency(code) ? accept(code) : refuse('missing');

const readMerchant = (name: string) =>
  tidyName(name) === '' ? accept(null) : readName(name, LIMITS.merchantName);

const readNote = (note: string) =>
  isLongerThan(note.trim(), LIMITS.note)
    ? refuse('tooLong')
    : accept(note.trim() || null);

function readDate(day: Day, { today, savedOn }: Calendar) {
  if (!isDay(day)) {
    return refuse('missing');
  }
  return day > today && day !== savedOn ? refuse('future') : accept(day);
}

const headerFields = (draft: DraftFields, calendar: Calendar) => ({
  currency: readCurrency(draft.currency),
  merchant: readMerchant(draft.merchant),
  date: readDate(draft.date, calendar),
});

/** The part of a draft that a unit price needs. */
export function readOffer(draft: DraftFields): Result<Offer, Problems> {
  const read = acceptAll({
    price: readPrice(draft.price, draft.currency),
    currency: readCurrency(draft.currency),
    size: readTypedSize(draft),
    quantity: readQuantity(draft.quantity),
  });
  if (!read.ok) {
    return read;
  }
  const { price, currency, size, quantity } = read.value;
  return accept({
    priceMinor: price,
    currency,
    quantity,
    sizeValue: size?.value ?? null,
    sizeUnit: size?.unit ?? null,
  });
}

/** Checks the fields that all of a receipt's lines share. */
export function confirmHeader<Header extends DraftFields>(
  header: Header,
  calendar: Calendar,
): Result<Header, Problems> {
  const read = acceptAll(headerFields(header, calendar));
  return read.ok ? accept(header) : read;
}

export function confirm(
  draft: DraftFields,
  calendar: Calendar,
): Result<ConfirmedEntry, Problems> {
  const offer = readOffer(draft);
  const rest = acceptAll({
    ...headerFields(draft, calendar),
    product: readName(draft.product, LIMITS.productName),
    note: readNote(draft.note),
  });
  if (!offer.ok || !rest.ok) {
    return refuse({
      ...(offer.ok ? {} : offer.problem),
      ...(rest.ok ? {} : rest.problem),
    });
  }
  return accept({
    productName: rest.value.product,
    merchantName: rest.value.merchant,
    offer: offer.value,
    observedOn: rest.value.date,
    note: rest.value.note,
  } as ConfirmedEntry);
}
