import { minBy } from 'es-toolkit/array';
import type { Bounds } from '../regions';
import { heightOf } from '../shapes';

export const around = (shapes: Bounds[]): Bounds => ({
  left: Math.min(...shapes.map(shape => shape.left)),
  top: Math.min(...shapes.map(shape => shape.top)),
  right: Math.max(...shapes.map(shape => shape.right)),
  bottom: Math.max(...shapes.map(shape => shape.bottom)),
});

/** `first`, and the shapes of its size that follow it closely on its level. */
function rowFrom(first: Bounds, shapes: Bounds[]) {
  const height = heightOf(first);
  const row = [first];
  for (const shape of shapes.filter(({ left }) => left > first.left)) {
    const last = row[row.length - 1];
    if (
      shape.left - last.right < 0.7 * height &&
      Math.abs(shape.top - last.top) < 0.25 * height &&
      Math.abs(heightOf(shape) - heightOf(last)) < 0.17 * height
    ) {
      row.push(shape);
    }
  }
  return row;
}

/** Finds large digits in a region of this width, and smaller ones after them. */
export function splitPrice(
  shapes: Bounds[],
  width: number,
): { whole: Bounds; cents: Bounds } | null {
  const own = shapes.filter(
    ({ left, right }) => right > -width / 2 && left < width / 2,
  );
  const height = Math.max(...own.map(heightOf));
  const first = own.find(shape => heightOf(shape) > 0.85 * height);
  if (!first) {
    return null;
  }
  const whole = around([
    ...rowFrom(first, shapes),
    ...own.filter(shape => heightOf(shape) > 0.85 * height),
  ]);
  const rows = shapes
    .filter(
      shape =>
        heightOf(shape) > 0.25 * height &&
        heightOf(shape) < 0.75 * height &&
        shape.top > whole.top - 0.25 * height &&
        shape.bottom < whole.bottom + 0.15 * height &&
        shape.left > whole.right - 0.15 * height &&
        shape.left < whole.right + 0.6 * height,
    )
    .map(shape => around(rowFrom(shape, shapes)))
    .filter(row => row.right - row.left > 0.7 * heightOf(row));
  const cents = minBy(rows, row => row.top + row.left / 2);
  return cents ? { whole, cents } : null;
}
