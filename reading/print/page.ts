import { sumBy } from 'es-toolkit/math';
import type { Box, Rect } from '../../types/geometry';
import type { TextLine } from '../../types/recognition';
import { centreX, centreY } from './rects';
import { cleanLine } from './text';

/** A clean line, placed as if the photo had been taken level. */
export interface PrintedLine extends Rect {
  text: string;
  /** From 0 to 1, and 1 where the engine gives none. */
  confidence: number;
  /** Radians by which it still runs downhill, as on curled paper. */
  tilt: number;
}

export interface Page {
  /** From top to bottom. */
  lines: PrintedLine[];
  /** Radians by which the print is turned clockwise in the photo. */
  angle: number;
}

/** The same turn, between -π and π. */
const shortestTurn = (angle: number): number =>
  Math.atan2(Math.sin(angle), Math.cos(angle));

const angleOf = ({ box }: TextLine): number => box.angle ?? 0;

/** The median direction of the text, in which long lines count for more. */
function dominantAngle(lines: readonly TextLine[]): number {
  const mean = Math.atan2(
    sumBy(lines, line => line.text.length * Math.sin(angleOf(line))),
    sumBy(lines, line => line.text.length * Math.cos(angleOf(line))),
  );
  const offset = (line: TextLine) => shortestTurn(angleOf(line) - mean);
  let toMiddle = sumBy(lines, line => line.text.length) / 2;
  for (const line of [...lines].sort((a, b) => offset(a) - offset(b))) {
    toMiddle -= line.text.length;
    if (toMiddle <= 0) {
      return angleOf(line);
    }
  }
  return 0;
}

/** Carries a rectangle's centre clockwise about the origin. */
function swing(rect: Rect, angle: number): Rect {
  const { width, height } = rect;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return {
    x: centreX(rect) * cos - centreY(rect) * sin - width / 2,
    y: centreX(rect) * sin + centreY(rect) * cos - height / 2,
    width,
    height,
  };
}

/**
 * Cleans and levels recognised lines, so that a reader sees plain rows and
 * columns. Empty lines, and those that run across the rest, are left out.
 */
export function levelPage(recognised: readonly TextLine[]): Page {
  const cleaned = recognised
    .map(line => ({ ...line, text: cleanLine(line.text) }))
    .filter(({ text, box }) => text !== '' && box.width > 0 && box.height > 0);
  const angle = dominantAngle(cleaned);
  const lines = cleaned
    .map(line => ({
      ...swing(line.box, -angle),
      text: line.text,
      confidence: line.confidence ?? 1,
      tilt: shortestTurn(angleOf(line) - angle),
    }))
    .filter(({ tilt }) => Math.abs(tilt) < Math.PI / 4)
    .sort((a, b) => centreY(a) - centreY(b));
  return { lines, angle };
}

/** Where a rectangle on the levelled page lies in the photo. */
export const toPhotoBox = (rect: Rect, { angle }: Page): Box => ({
  ...swing(rect, angle),
  ...(angle !== 0 && { angle }),
});
