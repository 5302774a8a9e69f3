import type { Box, Extent, Rect } from '../../types/geometry';
import { pixelsWithin } from './pixelsWithin';

const centreOf = ({ x, y, width, height }: Rect) => ({
  x: x + width / 2,
  y: y + height / 2,
});

function around({ x, y }: Pick<Rect, 'x' | 'y'>, { width, height }: Extent) {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** The smallest upright rectangle of the photo that holds a tilted `box`. */
export function uprightRegion(box: Box, photo: Extent): Rect {
  const { width, height, angle = 0 } = box;
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const extent = {
    width: width * cos + height * sin,
    height: width * sin + height * cos,
  };
  return pixelsWithin(photo, around(centreOf(box), extent));
}

/** Where `box` lies in `turned`, which is its upright region turned to level it. */
export function levelledRegion(box: Box, upright: Rect, turned: Extent): Rect {
  const { angle = 0 } = box;
  // These are zero unless the photo's edge cut the upright region short.
  const dx = centreOf(box).x - centreOf(upright).x;
  const dy = centreOf(box).y - centreOf(upright).y;
  const centre = {
    x: turned.width / 2 + dx * Math.cos(angle) + dy * Math.sin(angle),
    y: turned.height / 2 - dx * Math.sin(angle) + dy * Math.cos(angle),
  };
  return pixelsWithin(turned, around(centre, box));
}
