import { groupBy, keyBy } from 'es-toolkit/array';
import { isNewer, latestOf } from '../../domain/figures';
import type { MerchantUse, ProductHistory } from '../../types/history';
import type {
  Id,
  Instant,
  Merchant,
  Observation,
  Product,
} from '../../types/records';
import type { Change, PriceStore } from '../../types/storage';
import { Catalogue } from './Catalogue';

/** The saved records, arranged the way that the screens ask for them. */
export interface Ledger {
  /** Most recently priced first. */
  products: Catalogue<ProductHistory>;
  /** Most recently used first. */
  merchants: Catalogue<MerchantUse>;
}

interface Tally {
  count: number;
  lastAt: Instant;
}

export const ledgerOf = (
  products: ProductHistory[],
  merchants: MerchantUse[],
): Ledger => ({
  products: new Catalogue(
    products,
    (a, b) => a.latest !== null && (!b.latest || isNewer(a.latest, b.latest)),
  ),
  merchants: new Catalogue(merchants, (a, b) => a.lastUsedAt > b.lastUsedAt),
});

/** `nameLost` names a product whose own record is damaged but whose prices are not. */
export function readLedger(
  store: PriceStore,
  nameLost: (id: Id) => string,
): Ledger {
  const observations = store.list('observations');
  const pricesOf = new Map<Id, Observation[]>();
  observations.forEach(observation => {
    const prices = pricesOf.get(observation.productId);
    if (prices) {
      prices.push(observation);
    } else {
      pricesOf.set(observation.productId, [observation]);
    }
  });

  const products = store.list('products').map(product => {
    const prices = pricesOf.get(product.id) ?? [];
    pricesOf.delete(product.id);
    return historyOf(product, prices);
  });
  pricesOf.forEach((prices, id) => {
    const { createdAt, updatedAt } = prices[0];
    products.push(
      historyOf({ id, name: nameLost(id), createdAt, updatedAt }, prices),
    );
  });

  const tallies = tallyByMerchant(observations);
  const merchants = store
    .list('merchants')
    .map(merchant => merchantWith(merchant, tallies.get(merchant.id)));
  return ledgerOf(products, merchants);
}

/**
 * Follows a change that was written, touching only what it names. `replaced`
 * holds the observations that it overwrote or deleted.
 */
export function followChange(
  ledger: Ledger,
  change: Change,
  replaced: readonly Observation[],
): void {
  followProducts(ledger.products, change, replaced);
  followMerchants(ledger.merchants, change, replaced);
}

function followProducts(
  products: Ledger['products'],
  { put, delete: deleted }: Change,
  replaced: readonly Observation[],
): void {
  deleted?.products?.forEach(id => products.delete(id));
  const records = keyBy(put?.products ?? [], product => product.id);
  const added = groupBy(put?.observations ?? [], price => price.productId);
  const gone = new Set(replaced.map(price => price.id));
  const touched = new Set([
    ...Object.keys(records),
    ...Object.keys(added),
    ...replaced.map(price => price.productId),
  ]);
  products.putAll(
    [...touched].flatMap(id => {
      const old = products.get(id);
      const record: Product | undefined = records[id] ?? old;
      const kept = old?.observations.filter(price => !gone.has(price.id)) ?? [];
      return record ? [historyOf(record, kept.concat(added[id] ?? []))] : [];
    }),
  );
}

function followMerchants(
  merchants: Ledger['merchants'],
  { put, delete: deleted }: Change,
  replaced: readonly Observation[],
): void {
  deleted?.merchants?.forEach(id => merchants.delete(id));
  const records = keyBy(put?.merchants ?? [], merchant => merchant.id);
  const added = tallyByMerchant(put?.observations ?? []);
  const gone = tallyByMerchant(replaced);
  const touched = new Set([
    ...Object.keys(records),
    ...added.keys(),
    ...gone.keys(),
  ]);
  merchants.putAll(
    [...touched].flatMap(id => {
      const old = merchants.get(id);
      const record: Merchant | undefined = records[id] ?? old;
      const { count = 0, lastAt = '' } = added.get(id) ?? {};
      const tally = {
        count: (old?.priceCount ?? 0) + count - (gone.get(id)?.count ?? 0),
        lastAt: old && old.lastUsedAt > lastAt ? old.lastUsedAt : lastAt,
      };
      return record ? [merchantWith(record, tally)] : [];
    }),
  );
}

function historyOf(
  { id, name, createdAt, updatedAt }: Product,
  observations: readonly Observation[],
): ProductHistory {
  const latest = latestOf(observations);
  return { id, name, createdAt, updatedAt, observations, latest };
}

const merchantWith = (merchant: Merchant, tally?: Tally): MerchantUse => ({
  ...merchant,
  priceCount: tally?.count ?? 0,
  lastUsedAt: tally?.lastAt || merchant.createdAt,
});

function tallyByMerchant(observations: readonly Observation[]): Map<Id, Tally> {
  const tallies = new Map<Id, Tally>();
  observations.forEach(({ merchantId, createdAt }) => {
    if (merchantId === null) {
      return;
    }
    const tally = tallies.get(merchantId);
    if (tally) {
      tally.count += 1;
      tally.lastAt = createdAt > tally.lastAt ? createdAt : tally.lastAt;
    } else {
      tallies.set(merchantId, { count: 1, lastAt: createdAt });
    }
  });
  return tallies;
}
