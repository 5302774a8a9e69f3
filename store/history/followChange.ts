import { groupBy, keyBy } from 'es-toolkit/array';
import { latestOf } from '../../domain/figures';
import type { Merchant, Observation, Product } from '../../types/records';
import type { Change } from '../../types/storage';
import {
  merchantWith,
  productWith,
  tallyByMerchant,
  type Ledger,
} from './ledger';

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
      const observations = kept.concat(added[id] ?? []);
      const prices = { observations, latest: latestOf(observations) };
      return record ? [productWith(record, prices)] : [];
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
