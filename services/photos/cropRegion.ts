import type { Box, Extent, Rect } from '../../types/geometry';
import { pixelsWithin } from './pixelsWithin';

/** Room left around the text, as a share of the box's shorter side. */
const MARGIN = 0.15;
const QUARTER_TURN = Math.PI / 2;

const centreOf = ({ x, y, width, height }: Rect) => ({
  x: x + width / 2,
  y: y + height / 2,
});

function around(
  { x, y }: Pick<Rect, 'x' | 'y'>,
  { width, height }: Extent,
): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** `box` with room around its text, before it is turned. */
export function withMargin(box: Box): Rect {
  const margins = 2 * MARGIN * Math.min(box.width, box.height);
  return around(centreOf(box), {
    width: box.width + margins,
    height: box.height + margins,
  });
}

/**
 * The upright rectangle of pixels around `box`, and the clockwise quarter turns
 * (0 to 3) that bring its text nearest to level.
 */
export function cropRegion(
  box: Box,
  photo: Extent,
): { region: Rect; quarterTurns: number } {
  const { angle = 0 } = box;
  const { width, height } = withMargin(box);
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const upright = {
    width: width * cos + height * sin,
    height: width * sin + height * cos,
  };
  return {
    region: pixelsWithin(photo, around(centreOf(box), upright)),
    quarterTurns: (4 - (Math.round(angle / QUARTER_TURN) % 4)) % 4,
  };
}

/**
 * Where `box` lies in `turned`, which is its `region` turned until the box is
 * level. The rest of a tilted row's region shows other rows, maybe card digits.
 */
export function levelledRegion(box: Box, region: Rect, turned: Extent): Rect {
  const { angle = 0 } = box;
  // These are zero unless the photo's edge cut the region short.
  const dx = centreOf(box).x - centreOf(region).x;
  const dy = centreOf(box).y - centreOf(region).y;
  const centre = {
    x: turned.width / 2 + dx * Math.cos(angle) + dy * Math.sin(angle),
    y: turned.height / 2 - dx * Math.sin(angle) + dy * Math.cos(angle),
  };
  return pixelsWithin(turned, around(centre, withMargin(box)));
}
