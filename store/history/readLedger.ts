import { isNewer } from '../../domain/figures';
import type { ProductHistory } from '../../types/history';
import type { Id, Observation, Product } from '../../types/records';
import type { PriceStore } from '../../types/storage';
import {
  ledgerOf,
  merchantWith,
  productWith,
  tallyByMerchant,
  type Ledger,
} from './ledger';

/** `nameLost` names a product whose own record is damaged but whose prices are not. */
export function readLedger(
  store: PriceStore,
  nameLost: (id: Id) => string,
): Ledger {
  const observations = store.list('observations');
  const products = store.list('products');
  const merchants = store.list('merchants');
  return ledgerOf(
    () => historiesOf(products, observations, nameLost),
    () => {
      const tallies = tallyByMerchant(observations);
      return merchants.map(each => merchantWith(each, tallies.get(each.id)));
    },
  );
}

function historiesOf(
  products: readonly Product[],
  observations: readonly Observation[],
  nameLost: (id: Id) => string,
) {
  const unpriced = new Map(products.map(product => [product.id, product]));
  const histories: ProductHistory[] = [];
  gatherByProduct(observations).forEach((prices, id) => {
    const product = unpriced.get(id) ?? {
      ...prices.latest,
      id,
      name: nameLost(id),
    };
    unpriced.delete(id);
    histories.push(productWith(product, prices));
  });
  unpriced.forEach(product => histories.push(productWith(product)));
  return histories;
}

/** Walks backwards, so that products come out nearly in order and sort quickly. */
function gatherByProduct(observations: readonly Observation[]) {
  const pricesOf = new Map<
    Id,
    { observations: Observation[]; latest: Observation }
  >();
  for (let at = observations.length - 1; at >= 0; at--) {
    const price = observations[at];
    const prices = pricesOf.get(price.productId);
    if (prices) {
      prices.observations.push(price);
      // The first test alone rules out nearly all, and spares them a call.
      if (
        price.observedOn >= prices.latest.observedOn &&
        isNewer(price, prices.latest)
      ) {
        prices.latest = price;
      }
    } else {
      pricesOf.set(price.productId, { observations: [price], latest: price });
    }
  }
  return pricesOf;
}
