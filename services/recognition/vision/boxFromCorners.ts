import type {
  VisionCorner,
  VisionLine,
} from '../../../specs/NativeVisionTextIOS';
import type { Box, Extent } from '../../../types/geometry';

/** The turned rectangle, in the photo's pixels, nearest to Vision's corners. */
export function boxFromCorners(line: VisionLine, photo: Extent): Box {
  const midway = (a: VisionCorner, b: VisionCorner) => ({
    x: ((a.x + b.x) / 2) * photo.width,
    y: (1 - (a.y + b.y) / 2) * photo.height,
  });
  const start = midway(line.topLeft, line.bottomLeft);
  const end = midway(line.topRight, line.bottomRight);
  const top = midway(line.topLeft, line.topRight);
  const bottom = midway(line.bottomLeft, line.bottomRight);

  const width = Math.hypot(end.x - start.x, end.y - start.y);
  const height = Math.hypot(bottom.x - top.x, bottom.y - top.y);
  return {
    x: (start.x + end.x - width) / 2,
    y: (start.y + end.y - height) / 2,
    width,
    height,
    angle: Math.atan2(end.y - start.y, end.x - start.x),
  };
}
