import { amountText } from '../domain/money';
import { sizeOf, sizeText } from '../domain/sizes';
import type { Offer } from '../domain/unitPrice';
import type { GuessField, PriceGuess } from '../types/guesses';
import type {
  CurrencyCode,
  Day,
  Observation,
  PackageSize,
  Unit,
} from '../types/records';

/** The form's fields, as typed. An empty string is an empty field. */
export interface DraftFields {
  product: string;
  price: string;
  currency: CurrencyCode;
  size: string;
  quantity: string;
  unit: Unit | '';
  merchant: string;
  date: Day;
  note: string;
}
export type DraftField = keyof DraftFields;

export interface Draft extends DraftFields {
  /** The fields that a scan left unread or in doubt. */
  marks: DraftField[];
}

const FIELD_OF: Record<GuessField, DraftField> = {
  name: 'product',
  amount: 'price',
  currency: 'currency',
  size: 'size',
  quantity: 'quantity',
  merchant: 'merchant',
  date: 'date',
};

export const marksFor = (check: readonly GuessField[]): DraftField[] =>
  check.map(field => FIELD_OF[field]);

export const sizeFields = (
  size: PackageSize | null,
): Pick<Draft, 'size' | 'unit'> => ({
  size: size ? sizeText(size) : '',
  unit: size?.unit ?? '',
});

export const offerFields = (offer: Offer): Partial<DraftFields> => ({
  price: amountText(offer.priceMinor, offer.currency),
  currency: offer.currency,
  ...sizeFields(sizeOf(offer)),
  quantity: String(offer.quantity),
});

export const blankDraft = (currency: CurrencyCode, date: Day): Draft => ({
  product: '',
  price: '',
  currency,
  ...sizeFields(null),
  quantity: '1',
  merchant: '',
  date,
  note: '',
  marks: [],
});

/** Lays what was read of one price over a draft that has the rest. */
export const withGuess = (draft: Draft, guess: PriceGuess): Draft => ({
  ...draft,
  product: guess.name ?? '',
  price: guess.amount ?? '',
  ...sizeFields(guess.size),
  quantity: String(guess.quantity),
  marks: marksFor(guess.check),
});

export const draftOfSaved = (
  observation: Observation,
  names: Pick<Draft, 'product' | 'merchant'>,
): Draft => ({
  ...blankDraft(observation.currency, observation.observedOn),
  ...names,
  ...offerFields(observation),
  note: observation.note ?? '',
});
