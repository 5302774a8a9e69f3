import type { Figures, PriceGroup, Sighting } from '../../domain/figures';
import type { Extent } from '../../types/geometry';

/** Room at the edges for the dots. */
const INSET = 6;
/** About as many points as a phone's width can show apart. */
const MOST_POINTS = 60;

interface Plot {
  /** Oldest first. */
  points: { x: number; y: number }[];
  usualY: number;
}

/** Places unit prices by their day across, and by their amount up. */
export function plot(
  { newestFirst }: PriceGroup,
  { current, usual, lowest, highest }: Figures,
  { width, height }: Extent,
): Plot {
  const step = Math.ceil(newestFirst.length / MOST_POINTS);
  const named = [current, lowest, highest];
  const shown = [...newestFirst]
    .reverse()
    .filter((each, index) => index % step === 0 || named.includes(each));

  const days = shown.map(({ observation }) =>
    Date.parse(observation.observedOn),
  );
  // Prices that all share a day are spread out in the order they were saved.
  const times = days[0] === days.at(-1) ? days.map((_, index) => index) : days;
  const xOf = scale(times[0], times[times.length - 1], width);
  const heightOf = scale(lowest.price.roughly, highest.price.roughly, height);
  const yOf = ({ price }: Sighting) => height - heightOf(price.roughly);

  return {
    points: shown.map((each, index) => ({
      x: xOf(times[index]),
      y: yOf(each),
    })),
    usualY: yOf(usual),
  };
}

function scale(least: number, most: number, length: number) {
  return (value: number) => {
    const share = most > least ? (value - least) / (most - least) : 0.5;
    return Math.round(INSET + share * (length - 2 * INSET));
  };
}
