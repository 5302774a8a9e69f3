import type { Rect } from '../../types/geometry';

export const rightOf = ({ x, width }: Rect): number => x + width;
const bottomOf = ({ y, height }: Rect): number => y + height;
export const centreX = ({ x, width }: Rect): number => x + width / 2;
export const centreY = ({ y, height }: Rect): number => y + height / 2;

/** The clear width between two rectangles. Negative when they share columns. */
export const gapAcross = (a: Rect, b: Rect): number =>
  Math.max(a.x, b.x) - Math.min(rightOf(a), rightOf(b));

/** The clear height between two rectangles. Negative when they share rows. */
export const gapDown = (a: Rect, b: Rect): number =>
  Math.max(a.y, b.y) - Math.min(bottomOf(a), bottomOf(b));

/** Whether at least half of the shorter one is level with the other. */
export const shareRow = (a: Rect, b: Rect): boolean =>
  -gapDown(a, b) >= Math.min(a.height, b.height) / 2;

/** The smallest rectangle around one or more. */
export function enclose(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map(rect => rect.x));
  const y = Math.min(...rects.map(rect => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map(rightOf)) - x,
    height: Math.max(...rects.map(bottomOf)) - y,
  };
}

/** The shortest way from one rectangle to another. Zero when they touch. */
export const gapBetween = (a: Rect, b: Rect): number =>
  Math.hypot(Math.max(0, gapAcross(a, b)), Math.max(0, gapDown(a, b)));
