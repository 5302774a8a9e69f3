import type { TFunction } from 'i18next';
import { LIMITS } from '../../../constants/limits';
import { decimalsOf } from '../../../domain/currencies';
import type { Problems } from '../../../review/validation';
import type { CurrencyCode } from '../../../types/records';

export type CheckedField = keyof Problems;

// Spelt out as a type, so that a problem with no message does not compile.
type MessageKey = {
  [Field in CheckedField]: `problems.${Field}.${NonNullable<Problems[Field]>}`;
}[CheckedField];

const MOST: Partial<Record<CheckedField, number>> = {
  product: LIMITS.productName,
  merchant: LIMITS.merchantName,
  price: LIMITS.price,
  size: LIMITS.size,
  quantity: LIMITS.quantity,
  note: LIMITS.note,
};

export const problemText = (
  t: TFunction,
  field: CheckedField,
  problem: string,
  currency: CurrencyCode,
): string =>
  t(`problems.${field}.${problem}` as MessageKey, {
    most: MOST[field] ?? 0,
    currency: currency || t('problems.anyCurrency'),
    decimals: field === 'price' ? decimalsOf(currency) : LIMITS.sizeDecimals,
  });
