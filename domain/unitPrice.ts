import type {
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

/** Prices are comparable only when they share both of these. */
export interface Basis {
  currency: CurrencyCode;
  dimension: Dimension;
}

/**
 * Minor units per 100 g, litre or item. It is a fraction because floats put
 * ordinary prices on the wrong side of a label's threshold.
 */
export interface UnitPrice extends Basis {
  numerator: bigint;
  denominator: bigint;
}

const SHOWN_PER: Record<Dimension, bigint> = {
  mass: 100n * BASE_SCALE,
  volume: 1000n * BASE_SCALE,
  count: BASE_SCALE,
};

export function unitPriceOf(offer: Offer): UnitPrice {
  const dimension = dimensionOf(offer);
  return {
    currency: offer.currency,
    dimension,
    numerator: BigInt(offer.priceMinor) * SHOWN_PER[dimension],
    denominator: exactBaseAmount(offer),
  };
}

export const haveSameBasis = (a: Basis, b: Basis): boolean =>
  a.currency === b.currency && a.dimension === b.dimension;

/** Negative, zero or positive as `a` is under, at or over `percent` of `b`. */
export function comparePrices(
  a: UnitPrice,
  b: UnitPrice,
  percent = 100n,
): number {
  return Number(
    a.numerator * b.denominator * 100n - b.numerator * a.denominator * percent,
  );
}

export const midpoint = (a: UnitPrice, b: UnitPrice): UnitPrice => ({
  ...a,
  numerator: a.numerator * b.denominator + b.numerator * a.denominator,
  denominator: 2n * a.denominator * b.denominator,
});

const roundHalfUp = (numerator: bigint, denominator: bigint): bigint =>
  (2n * numerator + denominator) / (2n * denominator);

/** For drawing and for wording, never for comparing. */
export const approximate = (price: UnitPrice): number =>
  Number(price.numerator) / Number(price.denominator);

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
