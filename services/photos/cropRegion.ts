import type { Box, Extent } from '../../types/geometry';
import { pixelsWithin } from './pixelsWithin';

/** Room left around the text, as a share of the box's shorter side. */
const MARGIN = 0.15;

/** What to cut out for `box`, in whole pixels. Only a tilted one can overhang. */
export function cropRegion(box: Box, photo: Extent): Box {
  const margin = MARGIN * Math.min(box.width, box.height);
  const region = {
    x: Math.round(box.x - margin),
    y: Math.round(box.y - margin),
    width: Math.ceil(box.width + 2 * margin),
    height: Math.ceil(box.height + 2 * margin),
  };
  return box.angle
    ? { ...region, angle: box.angle }
    : pixelsWithin(photo, region);
}
