import { clamp } from 'es-toolkit/math';
import type { Basis, Id, Observation } from '../types/records';
import { groupsOf, usualOf, type Sighting } from './figures';
import {
  comparePrices,
  haveSameBasis,
  unitPriceOf,
  type UnitPrice,
} from './unitPrice';

const PRICES_NEEDED = 3;
const GOOD_PERCENT = 95;
const EXPENSIVE_PERCENT = 110;

export type Label = 'great' | 'good' | 'normal' | 'expensive';

interface Labelled {
  label: Label;
  usual: UnitPrice;
  /** Whole percent; negative is under the usual price. */
  percentOverUsual: number;
  lowest: Sighting;
  matchesLowest: boolean;
}

interface Unlabelled {
  label: null;
  usual: UnitPrice | null;
  /** How many more comparable prices a label would take. */
  needed: number;
  lastSeen: Sighting | null;
}

export type Verdict = (Labelled | Unlabelled) & {
  price: UnitPrice;
  /** Set when the product also has prices that this one cannot be held against. */
  notComparable: Basis | null;
};

/** Judges a price against a product's others. `ownId` is its id, once saved. */
export function judge(
  price: UnitPrice,
  observations: readonly Observation[],
  ownId?: Id,
): Verdict {
  const isOther = (sighting: Sighting) => sighting.observation.id !== ownId;
  const groups = groupsOf(observations);
  const group = groups.find(candidate => haveSameBasis(candidate, price));
  const others = group?.cheapestFirst.filter(isOther) ?? [];
  const apart = groups.filter(
    candidate => candidate !== group && candidate.newestFirst.some(isOther),
  );
  // A missing size can be put right, so that cause is named before a currency.
  const notComparable =
    apart.find(({ currency }) => currency === price.currency) ??
    apart[0] ??
    null;

  if (others.length < PRICES_NEEDED) {
    return {
      price,
      notComparable,
      label: null,
      usual: others.length > 0 ? usualOf(others).price : null,
      needed: PRICES_NEEDED - others.length,
      lastSeen: group?.newestFirst.find(isOther) ?? null,
    };
  }
  const usual = usualOf(others).price;
  const lowest = others[0];
  const label = labelFor(price, usual, lowest.price);
  return {
    price,
    notComparable,
    label,
    usual,
    percentOverUsual: percentOver(price, usual, label),
    lowest,
    matchesLowest: comparePrices(price, lowest.price) === 0,
  };
}

function labelFor(
  price: UnitPrice,
  usual: UnitPrice,
  lowest: UnitPrice,
): Label {
  if (comparePrices(price, lowest) <= 0) {
    return 'great';
  }
  if (comparePrices(price, usual, GOOD_PERCENT) <= 0) {
    return 'good';
  }
  return comparePrices(price, usual, EXPENSIVE_PERCENT) >= 0
    ? 'expensive'
    : 'normal';
}

function percentOver(price: UnitPrice, usual: UnitPrice, label: Label): number {
  const percent = Math.round((100 * price.roughly) / usual.roughly);
  // Rounding must not lend a Normal price the figure of another label.
  const shown =
    label === 'normal'
      ? clamp(percent, GOOD_PERCENT + 1, EXPENSIVE_PERCENT - 1)
      : percent;
  return shown - 100;
}

/** Judges a saved price against the rest of its product's `observations`. */
export const judgeSaved = (
  observation: Observation,
  observations: readonly Observation[],
): Verdict => judge(unitPriceOf(observation), observations, observation.id);
