import type { Instant, Merchant, Observation, Product } from './records';

export interface ProductHistory extends Product {
  /** In no particular order. Replaced, never changed, so figures can be cached. */
  readonly observations: readonly Observation[];
  readonly latest: Observation | null;
}

export interface MerchantUse extends Merchant {
  readonly priceCount: number;
  readonly lastUsedAt: Instant;
}
