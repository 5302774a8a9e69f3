import { sumBy } from 'es-toolkit/math';
import type { Box, Extent } from '../../../types/geometry';
import type { Patch, Region } from './engine';

export interface Point {
  x: number;
  y: number;
}

/** Edges measured along and across a region, from its centre. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const turn = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** Where the photo has the point that is `offset` from a region's centre. */
function pointOf(region: Region, offset: Point): Point {
  const { x, y } = turn(offset, region.angle);
  return { x: region.centreX + x, y: region.centreY + y };
}

/** Where the photo has a point of a patch. */
export const inPhoto = ({ region, ...patch }: Patch, { x, y }: Point): Point =>
  pointOf(region, {
    x: (x / patch.width - 0.5) * region.width,
    y: (y / patch.height - 0.5) * region.height,
  });

export const cornersOf = (region: Region): Point[] =>
  [-region.width / 2, region.width / 2].flatMap(x =>
    [-region.height / 2, region.height / 2].map(y => pointOf(region, { x, y })),
  );

/** How far `points` reach, as seen from a region. */
export function boundsIn(region: Region, points: Point[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = turn(
      { x: point.x - region.centreX, y: point.y - region.centreY },
      -region.angle,
    );
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, right, bottom };
}

/** A region with the given edges moved. */
export function partOf(region: Region, bounds: Partial<Bounds>): Region {
  const {
    left = -region.width / 2,
    top = -region.height / 2,
    right = region.width / 2,
    bottom = region.height / 2,
  } = bounds;
  const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const { x: centreX, y: centreY } = pointOf(region, centre);
  const [width, height] = [right - left, bottom - top];
  return { centreX, centreY, width, height, angle: region.angle };
}

/** The smallest region at `angle` that holds all `points`. */
export function regionAround(points: Point[], angle: number): Region {
  const origin = { centreX: 0, centreY: 0, width: 0, height: 0, angle };
  return partOf(origin, boundsIn(origin, points));
}

export const wholePhoto = ({ width, height }: Extent): Region => ({
  centreX: width / 2,
  centreY: height / 2,
  width,
  height,
  angle: 0,
});

/** Adds a margin at both ends, and one above and below. */
export const grown = (region: Region, ends: number, sides = ends): Region => ({
  ...region,
  width: region.width + 2 * ends,
  height: region.height + 2 * sides,
});

export const upsideDown = (region: Region): Region => ({
  ...region,
  angle: region.angle + (region.angle > 0 ? -Math.PI : Math.PI),
});

export const toBox = ({ centreX, centreY, ...shape }: Region): Box => ({
  x: centreX - shape.width / 2,
  y: centreY - shape.height / 2,
  ...shape,
});

export const aspectOf = ({ width, height }: Extent): number => width / height;

/** Where a region's centre lies, along and across another from its centre. */
export const offsetOf = (region: Region, from: Region): Point =>
  turn(
    { x: region.centreX - from.centreX, y: region.centreY - from.centreY },
    -from.angle,
  );

/** Whether the centre of `inner` lies in `outer`. */
export function holds(outer: Region, inner: Region): boolean {
  const { x, y } = offsetOf(inner, outer);
  return Math.abs(x) < outer.width / 2 && Math.abs(y) < outer.height / 2;
}

/** Negative where the two overlap. */
export function gapBetween(one: Region, other: Region): number {
  const { left, top, right, bottom } = boundsIn(one, cornersOf(other));
  return Math.max(
    Math.max(left, -right) - one.width / 2,
    Math.max(top, -bottom) - one.height / 2,
  );
}

/** The way that regions run on the whole, as the angle nearest to `near`. */
export function meanAxis(
  regions: Region[],
  near = 0,
  weightOf = (region: Region): number => region.width,
): number {
  // Doubling the angles makes opposite directions agree.
  const sum = (wave: (angle: number) => number) =>
    sumBy(
      regions,
      region => weightOf(region) * wave(2 * (region.angle - near)),
    );
  return near + Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
}
