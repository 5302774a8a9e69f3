import { accept, type Result } from '../domain/result';
import {
  comparePrices,
  unitPriceOf,
  type Offer,
  type UnitPrice,
} from '../domain/unitPrice';
import { judge, type Verdict } from '../domain/verdict';
import type { Id, Observation } from '../types/records';
import type { DraftFields } from './draft';
import { readOffer, type Problems } from './validation';

/** What the history holds for the names in a draft. */
export interface Background {
  observations: readonly Observation[];
  merchantId: Id | undefined;
  /** The draft's own id, so that it is never judged against itself. */
  ownId: Id;
}

export interface FarFromUsual {
  direction: 'over' | 'under';
  /** The price with its point moved, when that makes it an ordinary one. */
  likelyMinor: number | undefined;
}

/** What the form says about a draft before it is saved. */
export interface Assessment {
  verdict: Verdict;
  farFromUsual: FarFromUsual | null;
  alreadySaved: boolean;
}

const FAR_PERCENT = 300;
const PLAUSIBLE_PERCENT = 200;
const SLIPS_OF_THE_POINT = [100, 10, 1000];

/** Refused until the draft has a readable price, currency and size. */
export function assess(
  draft: DraftFields,
  background: Background,
): Result<Assessment, Problems> {
  const offer = readOffer(draft);
  if (!offer.ok) {
    return offer;
  }
  const { observations, merchantId, ownId } = background;
  const verdict = judge(unitPriceOf(offer.value), observations, ownId);
  const isSameSighting = (saved: Observation) =>
    saved.observedOn === draft.date &&
    saved.id !== ownId &&
    saved.priceMinor === offer.value.priceMinor &&
    saved.currency === offer.value.currency &&
    // A merchant left blank on either side may well be the same one.
    (saved.merchantId === merchantId ||
      saved.merchantId === null ||
      draft.merchant.trim() === '');

  return accept({
    verdict,
    farFromUsual: verdict.usual && farFrom(verdict.usual, offer.value),
    alreadySaved: observations.some(isSameSighting),
  });
}

function farFrom(usual: UnitPrice, offer: Offer): FarFromUsual | null {
  const direction = offBy(FAR_PERCENT, usual, offer);
  if (direction === null) {
    return null;
  }
  const likelyMinor = SLIPS_OF_THE_POINT.map(slip =>
    direction === 'over' ? offer.priceMinor / slip : offer.priceMinor * slip,
  ).find(
    priceMinor =>
      Number.isInteger(priceMinor) &&
      offBy(PLAUSIBLE_PERCENT, usual, { ...offer, priceMinor }) === null,
  );
  return { direction, likelyMinor };
}

/** Which way an offer is off, if one of it and the usual is `percent` of the other. */
function offBy(
  percent: number,
  usual: UnitPrice,
  offer: Offer,
): FarFromUsual['direction'] | null {
  const price = unitPriceOf(offer);
  if (comparePrices(price, usual, percent) >= 0) {
    return 'over';
  }
  return comparePrices(usual, price, percent) >= 0 ? 'under' : null;
}
