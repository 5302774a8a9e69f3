import type { Figures, PriceGroup } from '../../domain/figures';
import { approximate, type UnitPrice } from '../../domain/unitPrice';
import type { Extent } from '../../types/geometry';

/** Room at the edges for the dots. */
const INSET = 6;

export interface Plot {
  /** Oldest first. */
  points: { x: number; y: number }[];
  usualY: number;
}

/** Places unit prices by their day across, and by their amount up. */
export function plot(
  { newestFirst }: PriceGroup,
  figures: Figures,
  { width, height }: Extent,
): Plot {
  const oldestFirst = [...newestFirst].reverse();
  const days = oldestFirst.map(({ observation }) =>
    Date.parse(observation.observedOn),
  );
  // Prices that all share a day are spread out in the order they were saved.
  const times = days[0] === days.at(-1) ? days.map((_, index) => index) : days;
  const xOf = scale(times[0], times[times.length - 1], width);
  const heightOf = scale(
    approximate(figures.lowest.price),
    approximate(figures.highest.price),
    height,
  );
  const yOf = (price: UnitPrice) => height - heightOf(approximate(price));

  return {
    points: oldestFirst.map(({ price }, index) => ({
      x: xOf(times[index]),
      y: yOf(price),
    })),
    usualY: yOf(figures.usual.price),
  };
}

const scale =
  (least: number, most: number, length: number) => (value: number) =>
    Math.round(
      INSET +
        (length - 2 * INSET) *
          (most > least ? (value - least) / (most - least) : 0.5),
    );
