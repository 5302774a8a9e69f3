import { isNewer } from '../../domain/figures';
import type { MerchantUse, ProductHistory } from '../../types/history';
import type {
  Id,
  Instant,
  Merchant,
  Observation,
  Product,
} from '../../types/records';
import { Catalogue } from './Catalogue';

/** The saved records, arranged the way that the screens ask for them. */
export interface Ledger {
  /** Most recently priced first. */
  products: Catalogue<ProductHistory>;
  /** Most recently used first. */
  merchants: Catalogue<MerchantUse>;
}

export const ledgerOf = (
  products: () => ProductHistory[] = () => [],
  merchants: () => MerchantUse[] = () => [],
): Ledger => ({
  products: new Catalogue(
    products,
    (a, b) => a.latest !== null && (!b.latest || isNewer(a.latest, b.latest)),
  ),
  merchants: new Catalogue(merchants, (a, b) => a.lastUsedAt > b.lastUsedAt),
});

export const productWith = (
  { id, name, createdAt, updatedAt }: Product,
  { observations, latest }: Pick<ProductHistory, 'observations' | 'latest'> = {
    observations: [],
    latest: null,
  },
): ProductHistory => ({ id, name, createdAt, updatedAt, observations, latest });

interface Tally {
  count: number;
  lastAt: Instant;
}

export const merchantWith = (
  merchant: Merchant,
  tally?: Tally,
): MerchantUse => ({
  ...merchant,
  priceCount: tally?.count ?? 0,
  lastUsedAt: tally?.lastAt || merchant.createdAt,
});

export function tallyByMerchant(
  observations: readonly Observation[],
): Map<Id, Tally> {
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
