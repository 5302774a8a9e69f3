import { LIMITS } from '../../constants/limits';
import { PhotoTooLargeError } from '../../types/errors';
import type { Extent } from '../../types/geometry';
import { shrinkToPixels } from '../photos/shrinkToPixels';

const PIXELS_FOR_READING = 3000 * 2250;

/** Throws `PhotoTooLargeError` for a photo that is too large to decode. */
export function refuseOversized({ width, height }: Extent): void {
  if (width * height > LIMITS.photoMegapixels * 1_000_000) {
    throw new PhotoTooLargeError(
      `${width} × ${height} is over ${LIMITS.photoMegapixels} megapixels.`,
    );
  }
}

/** The size to save a photo at for recognition. It is never enlarged. */
export function fitForReading(photo: Extent): Extent {
  return shrinkToPixels(photo, PIXELS_FOR_READING);
}
