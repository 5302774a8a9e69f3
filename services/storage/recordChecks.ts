// Every record passes through these at each start, so they are plain
// predicates: without a JIT, a schema takes five times as long as parsing does.

import { LIMITS } from '../../constants/limits';
import { UNITS } from '../../constants/units';
import type {
  Merchant,
  Observation,
  Product,
  Settings,
} from '../../types/records';
import type { Collection, RecordOf } from '../../types/storage';

type Unchecked<T> = { [Field in keyof T]?: unknown } | null | undefined;

const { MAX_SAFE_INTEGER } = Number;
const { quantity: LARGEST_QUANTITY, size: LARGEST_SIZE } = LIMITS;
const SMALLEST_SIZE = 1 / 10 ** LIMITS.sizeDecimals;
const INSTANT_LENGTH = new Date(0).toISOString().length;
const FACTS_OF_UNIT = new Map<unknown, { dimension: string }>(
  Object.entries(UNITS),
);

/** Runs a costly test once for each text that passes it. */
function textWhere(test: (text: string) => boolean) {
  const passed = new Set<unknown>();
  return (value: unknown) =>
    passed.has(value) ||
    (typeof value === 'string' && test(value) && !!passed.add(value));
}

// Not the ISO list: a price must outlive its currency's withdrawal.
const isCurrency = textWhere(code => /^[A-Z]{3}$/.test(code));

const isDay = textWhere(
  day => new Date(day).toJSON() === `${day}T00:00:00.000Z`,
);

const isInstant = (value: unknown) =>
  typeof value === 'string' && value.length === INSTANT_LENGTH;

const isCount = (value: unknown, most: number) =>
  typeof value === 'number' && value >= 1 && value <= most && value % 1 === 0;

function isMerchant(value: unknown): value is Merchant {
  const it = value as Unchecked<Merchant>;
  return (
    typeof it?.id === 'string' &&
    typeof it.name === 'string' &&
    it.name !== '' &&
    isInstant(it.createdAt)
  );
}

function isProduct(value: unknown): value is Product {
  const it = value as Unchecked<Product>;
  return isInstant(it?.updatedAt) && isMerchant(it);
}

function isObservation(value: unknown): value is Observation {
  const it = value as Unchecked<Observation>;
  if (typeof it?.id !== 'string') {
    return false;
  }
  const { sizeValue, dimension, baseAmount, source } = it;
  return (
    typeof it.productId === 'string' &&
    (typeof it.merchantId === 'string' || it.merchantId === null) &&
    isCount(it.priceMinor, MAX_SAFE_INTEGER) &&
    isCurrency(it.currency) &&
    isCount(it.quantity, LARGEST_QUANTITY) &&
    (typeof sizeValue === 'number'
      ? sizeValue >= SMALLEST_SIZE &&
        sizeValue <= LARGEST_SIZE &&
        dimension !== undefined &&
        dimension === FACTS_OF_UNIT.get(it.sizeUnit)?.dimension
      : sizeValue === null && it.sizeUnit === null && dimension === 'count') &&
    typeof baseAmount === 'number' &&
    baseAmount > 0 &&
    baseAmount <= MAX_SAFE_INTEGER &&
    (source === 'tag' || source === 'receipt' || source === 'manual') &&
    isDay(it.observedOn) &&
    (it.note === null || typeof it.note === 'string') &&
    (it.sourceImageUri === null || typeof it.sourceImageUri === 'string') &&
    isInstant(it.createdAt) &&
    isInstant(it.updatedAt)
  );
}

export function isSettings(value: unknown): value is Settings {
  const it = value as Unchecked<Settings>;
  return (
    isCurrency(it?.defaultCurrency) &&
    isCurrency(it?.lastCurrency) &&
    (it?.displayUnits === 'metric' || it?.displayUnits === 'imperial')
  );
}

export const IS_RECORD: {
  [C in Collection]: (value: unknown) => value is RecordOf[C];
} = { products: isProduct, merchants: isMerchant, observations: isObservation };
