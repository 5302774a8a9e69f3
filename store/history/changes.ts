import { nanoid } from 'nanoid/non-secure';
import { baseAmountOf, dimensionOf } from '../../domain/sizes';
import type { ConfirmedEntry } from '../../review/validation';
import type { ProductHistory } from '../../types/history';
import type {
  Id,
  Instant,
  Merchant,
  Observation,
  Product,
  Settings,
} from '../../types/records';
import type { Change } from '../../types/storage';
import type { Ledger } from './ledger';

/** The parts of an observation that the form does not decide. */
type Origin = Pick<Observation, 'id' | 'source' | 'sourceImageUri'> &
  Partial<Pick<Observation, 'createdAt'>>;

// Ids are not secrets, and Hermes has no secure random source.
export const newId = (): Id => nanoid(12);

const now = (): Instant => new Date().toISOString();

/** Stores an entry, along with its product and merchant where they are new. */
export function recording(
  entry: ConfirmedEntry,
  origin: Origin,
  ledger: Ledger,
): Change {
  const at = now();
  const products: Product[] = [];
  const merchants: Merchant[] = [];
  const { productName, merchantName, offer } = entry;

  let productId = ledger.products.named(productName)?.id;
  if (productId === undefined) {
    productId = newId();
    products.push({
      id: productId,
      name: productName,
      createdAt: at,
      updatedAt: at,
    });
  }
  let merchantId = ledger.merchants.named(merchantName ?? '')?.id ?? null;
  if (merchantId === null && merchantName !== null) {
    merchantId = newId();
    merchants.push({ id: merchantId, name: merchantName, createdAt: at });
  }

  const observation: Observation = {
    id: origin.id,
    productId,
    merchantId,
    ...offer,
    dimension: dimensionOf(offer),
    baseAmount: baseAmountOf(offer),
    source: origin.source,
    observedOn: entry.observedOn,
    note: entry.note,
    sourceImageUri: origin.sourceImageUri,
    createdAt: origin.createdAt ?? at,
    updatedAt: at,
  };
  return { put: { products, merchants, observations: [observation] } };
}

export const renamingProduct = (
  { id, createdAt }: Product,
  name: string,
): Change => ({
  put: { products: [{ id, name, createdAt, updatedAt: now() }] },
});

export const merging = (source: ProductHistory, target: Product): Change => ({
  put: { observations: revised(source.observations, { productId: target.id }) },
  delete: { products: [source.id] },
});

export const deletingProduct = (product: ProductHistory): Change => ({
  delete: {
    products: [product.id],
    observations: product.observations.map(observation => observation.id),
  },
});

export const renamingMerchant = (
  { id, createdAt }: Merchant,
  name: string,
): Change => ({ put: { merchants: [{ id, name, createdAt }] } });

export function deletingMerchant(id: Id, ledger: Ledger): Change {
  const itsPrices = ledger.products.ordered.flatMap(product =>
    product.observations.filter(observation => observation.merchantId === id),
  );
  return {
    put: { observations: revised(itsPrices, { merchantId: null }) },
    delete: { merchants: [id] },
  };
}

/** A new default currency is also what the next form starts with. */
export const adjusting = (
  settings: Settings,
  wanted: Partial<Settings>,
): Change => ({
  settings: {
    ...settings,
    lastCurrency: wanted.defaultCurrency ?? settings.lastCurrency,
    ...wanted,
  },
});

function revised(
  observations: readonly Observation[],
  fields: Partial<Observation>,
): Observation[] {
  const revision = { ...fields, updatedAt: now() };
  return observations.map(observation => ({ ...observation, ...revision }));
}
