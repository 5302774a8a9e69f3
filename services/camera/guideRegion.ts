import type { Extent, Rect } from '../../types/geometry';
import { pixelsWithin } from '../photos/pixelsWithin';

export const WHOLE_VIEW: Rect = { x: 0, y: 0, width: 1, height: 1 };

/**
 * The pixels of a photo that lay under `guide`, which is in shares of the view.
 * The preview covers the view, so the view shows only the photo's middle.
 */
export function guideRegion(guide: Rect, view: Extent, photo: Extent): Rect {
  const scale = Math.min(photo.width / view.width, photo.height / view.height);
  const seen = { width: view.width * scale, height: view.height * scale };
  return pixelsWithin(photo, {
    x: (photo.width - seen.width) / 2 + guide.x * seen.width,
    y: (photo.height - seen.height) / 2 + guide.y * seen.height,
    width: guide.width * seen.width,
    height: guide.height * seen.height,
  });
}
