import type {
  Basis,
  CurrencyCode,
  Decimal,
  Dimension,
  Observation,
} from '../types/records';
import { decimalsOf } from './currencies';
import { unscaleDecimal } from './numbers';
import {
  BASE_SCALE,
  dimensionOf,
  exactBaseAmount,
  type Contents,
} from './sizes';

/** An amount of money for an amount of goods, saved or not. */
export type Offer = Contents & Pick<Observation, 'priceMinor' | 'currency'>;

/**
 * Minor units per 100 g, litre or item. It is a fraction because floats put
 * ordinary prices on the wrong side of a label's threshold.
 */
export interface UnitPrice extends Basis {
  numerator: bigint;
  denominator: bigint;
  /** The nearest float, for drawing and wording. */
  roughly: number;
}

const SHOWN_PER: Record<Dimension, bigint> = {
  mass: 100n * BASE_SCALE,
  volume: 1000n * BASE_SCALE,
  count: BASE_SCALE,
};

/** Floats that differ by more than this share are certainly in the right order. */
const BEYOND_ROUNDING = 1e-9;

const fraction = (
  currency: CurrencyCode,
  dimension: Dimension,
  numerator: bigint,
  denominator: bigint,
): UnitPrice => ({
  currency,
  dimension,
  numerator,
  denominator,
  roughly: Number(numerator) / Number(denominator),
});

export function unitPriceOf(offer: Offer): UnitPrice {
  const dimension = dimensionOf(offer);
  const scaledPrice = BigInt(offer.priceMinor) * SHOWN_PER[dimension];
  return fraction(
    offer.currency,
    dimension,
    scaledPrice,
    exactBaseAmount(offer),
  );
}

export const basisOf = ({ currency, dimension }: Basis): Basis => ({
  currency,
  dimension,
});

export const haveSameBasis = (a: Basis, b: Basis): boolean =>
  a.currency === b.currency && a.dimension === b.dimension;

/** Negative, zero or positive as `a` is under, at or over `percent` of `b`. */
export function comparePrices(
  a: UnitPrice,
  b: UnitPrice,
  percent = 100,
): number {
  const gap = (a.roughly * 100) / (b.roughly * percent) - 1;
  if (gap > BEYOND_ROUNDING || gap < -BEYOND_ROUNDING) {
    return gap;
  }
  return Number(
    a.numerator * b.denominator * 100n -
      b.numerator * a.denominator * BigInt(percent),
  );
}

export const midpoint = (a: UnitPrice, b: UnitPrice): UnitPrice =>
  fraction(
    a.currency,
    a.dimension,
    a.numerator * b.denominator + b.numerator * a.denominator,
    2n * a.denominator * b.denominator,
  );

const roundHalfUp = (numerator: bigint, denominator: bigint): bigint =>
  (2n * numerator + denominator) / (2n * denominator);

/** Rounds for display, with extra decimals until two significant digits show. */
export function roundUnitPrice(price: UnitPrice): Decimal {
  let places = decimalsOf(price.currency);
  let scaled = price.numerator;
  while (roundHalfUp(scaled * 10n, price.denominator) < 100n) {
    scaled *= 10n;
    places += 1;
  }
  return unscaleDecimal(roundHalfUp(scaled, price.denominator), places);
}
