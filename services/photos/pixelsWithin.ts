import { clamp } from 'es-toolkit/math';
import type { Extent, Rect } from '../../types/geometry';

/** The whole pixels of `photo` that `area` covers: always at least one. */
export function pixelsWithin(photo: Extent, area: Rect): Rect {
  const x = clamp(Math.round(area.x), 0, photo.width - 1);
  const y = clamp(Math.round(area.y), 0, photo.height - 1);
  const right = clamp(Math.round(area.x + area.width), x + 1, photo.width);
  const bottom = clamp(Math.round(area.y + area.height), y + 1, photo.height);
  return { x, y, width: right - x, height: bottom - y };
}
