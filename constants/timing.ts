/** In milliseconds. */
export const TIMING = {
  /** How long a deleted price can be brought back. */
  undo: 8_000,
  /** A merchant used this recently is probably where the shopper still is. */
  sameVisit: 60 * 60 * 1000,
  /** The second tap of a double tap comes within this. */
  doubleTap: 300,
  /** The pause in typing after which a screen reader hears the verdict. */
  announce: 700,
  sheet: 180,
} as const;
