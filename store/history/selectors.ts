import { compact, uniq } from 'es-toolkit/array';
import { TIMING } from '../../constants/timing';
import { suggest } from '../../domain/search';
import type { Background } from '../../review/assessment';
import { draftOfSaved, type Draft, type DraftFields } from '../../review/draft';
import type { MerchantUse, ProductHistory } from '../../types/history';
import type {
  CurrencyCode,
  Id,
  Observation,
  Settings,
} from '../../types/records';
import type { HistoryState } from './createMirror';

const NONE: readonly Observation[] = [];

export const backgroundFor = (
  { products, merchants }: HistoryState,
  draft: DraftFields,
  ownId: Id,
): Background => ({
  observations: products.named(draft.product)?.observations ?? NONE,
  merchantId: merchants.named(draft.merchant)?.id,
  ownId,
});

export const draftFor = (
  { products, merchants }: HistoryState,
  observation: Observation,
): Draft =>
  draftOfSaved(observation, {
    product: products.get(observation.productId)?.name ?? '',
    merchant: merchants.get(observation.merchantId)?.name ?? '',
  });

export const ownCurrencies = (settings: Settings): CurrencyCode[] =>
  uniq([settings.lastCurrency, settings.defaultCurrency]);

/** The shopper's own, then all others that have a price. */
export function usedCurrencies({
  settings,
  products,
}: HistoryState): CurrencyCode[] {
  const used = new Set(ownCurrencies(settings));
  products.ordered.forEach(({ observations }) =>
    observations.forEach(({ currency }) => used.add(currency)),
  );
  return [...used];
}

/**
 * Merchants to offer in place of what is `typed`. While that narrows nothing
 * down: the one of this visit, where the product was last seen, the recent.
 */
export function suggestMerchants(
  { merchants }: HistoryState,
  typed: string,
  product: ProductHistory | undefined,
  most: number,
): MerchantUse[] {
  const named = merchants.named(typed);
  const matches = suggest(merchants.ordered, typed, most);
  if (!named && typed.trim() !== '') {
    return matches;
  }
  const recent = merchants.ordered.slice(0, most + 1);
  const visiting = recent.find(
    ({ lastUsedAt }) => Date.now() - Date.parse(lastUsedAt) < TIMING.sameVisit,
  );
  const lastSeenAt = merchants.get(product?.latest?.merchantId ?? null);
  return uniq(compact([visiting, lastSeenAt, ...matches, ...recent]))
    .filter(merchant => merchant !== named)
    .slice(0, most);
}

/** The prices that a review saved, less any deleted since. */
export const findSaved = (
  { products, priceWithId }: HistoryState,
  ids: readonly Id[],
): { product: ProductHistory; price: Observation }[] =>
  ids.flatMap(id => {
    const price = priceWithId(id);
    const product = price && products.get(price.productId);
    return product ? [{ product, price }] : [];
  });
