import { groupBy } from 'es-toolkit/array';
import type { Basis, Observation, PackageSize } from '../types/records';
import { cachePerObject } from './cachePerObject';
import { sizeOf } from './sizes';
import {
  basisOf,
  comparePrices,
  midpoint,
  unitPriceOf,
  type UnitPrice,
} from './unitPrice';

/** A saved price with its unit price worked out. */
export interface Sighting {
  observation: Observation;
  price: UnitPrice;
}

/** One product's comparable prices. Never empty. */
export interface PriceGroup extends Basis {
  newestFirst: readonly Sighting[];
  /** Among equal prices, the newest stands first. */
  cheapestFirst: readonly Sighting[];
}

export interface Usual extends Sighting {
  /** The median lies between two prices; `observation` is the newer one. */
  near: boolean;
}

export interface Figures {
  current: Sighting;
  usual: Usual;
  lowest: Sighting;
  highest: Sighting;
}

export function isNewer(a: Observation, b: Observation): boolean {
  if (a.observedOn !== b.observedOn) {
    return a.observedOn > b.observedOn;
  }
  return a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt;
}

export const latestOf = (
  observations: readonly Observation[],
): Observation | null =>
  observations.length === 0
    ? null
    : observations.reduce((a, b) => (isNewer(b, a) ? b : a));

/** What the latest price that has a size was for. */
export function lastPackOf(
  observations: readonly Observation[],
): { size: PackageSize; quantity: number } | null {
  const latest = latestOf(observations.filter(({ sizeUnit }) => sizeUnit));
  const size = latest && sizeOf(latest);
  return size && { size, quantity: latest.quantity };
}

/** Splits a product's prices by currency and dimension, latest group first. */
export const groupsOf = cachePerObject(
  (observations: readonly Observation[]): readonly PriceGroup[] => {
    const sightings = [...observations]
      .sort((a, b) => (isNewer(a, b) ? -1 : 1))
      .map(observation => ({ observation, price: unitPriceOf(observation) }));
    const groups = groupBy(
      sightings,
      ({ price }) => price.currency + price.dimension,
    );
    return Object.values(groups).map(newestFirst => ({
      ...basisOf(newestFirst[0].price),
      newestFirst,
      cheapestFirst: [...newestFirst].sort((a, b) =>
        comparePrices(a.price, b.price),
      ),
    }));
  },
);

export function usualOf(cheapestFirst: readonly Sighting[]): Usual {
  const middle = (cheapestFirst.length - 1) / 2;
  const lower = cheapestFirst[Math.floor(middle)];
  const upper = cheapestFirst[Math.ceil(middle)];
  const newer = isNewer(upper.observation, lower.observation) ? upper : lower;
  return {
    observation: newer.observation,
    price: midpoint(lower.price, upper.price),
    near: comparePrices(lower.price, upper.price) !== 0,
  };
}

export function figuresOf({ newestFirst, cheapestFirst }: PriceGroup): Figures {
  return {
    current: newestFirst[0],
    usual: usualOf(cheapestFirst),
    lowest: cheapestFirst[0],
    highest: newestFirst.reduce((highest, sighting) =>
      comparePrices(sighting.price, highest.price) > 0 ? sighting : highest,
    ),
  };
}
