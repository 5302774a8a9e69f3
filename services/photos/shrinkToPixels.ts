import type { Extent } from '../../types/geometry';

/**
 * The same shape with about `pixels` pixels at most. Limiting the area and not
 * the long side keeps a long, narrow receipt wide enough to read.
 */
export function shrinkToPixels(photo: Extent, pixels: number): Extent {
  const scale = Math.min(1, Math.sqrt(pixels / (photo.width * photo.height)));
  return {
    width: Math.max(1, Math.round(photo.width * scale)),
    height: Math.max(1, Math.round(photo.height * scale)),
  };
}
