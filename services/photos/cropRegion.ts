import type { Box, Extent, Rect } from '../../types/geometry';
import { pixelsWithin } from './pixelsWithin';

/** Room left around the text, as a share of the box's shorter side. */
const MARGIN = 0.15;
const QUARTER_TURN = Math.PI / 2;

/**
 * The pixels to cut out around `box`, and the clockwise quarter turns (0 to 3)
 * that then bring its text nearest to level.
 */
export function cropRegion(
  box: Box,
  photo: Extent,
): { region: Rect; quarterTurns: number } {
  const { angle = 0 } = box;
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const margins = 2 * MARGIN * Math.min(box.width, box.height);
  const width = box.width * cos + box.height * sin + margins;
  const height = box.width * sin + box.height * cos + margins;
  return {
    region: pixelsWithin(photo, {
      x: box.x + (box.width - width) / 2,
      y: box.y + (box.height - height) / 2,
      width,
      height,
    }),
    quarterTurns: (4 - (Math.round(angle / QUARTER_TURN) % 4)) % 4,
  };
}
