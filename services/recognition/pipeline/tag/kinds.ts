import { meanScore } from '../glyphs';
import type { Line } from '../lines';
import { aspectOf } from '../regions';

// Rough tests, which only steer what is read next. The tag reader decides.

const AMOUNT = /\d[.,](\d\d|-)|[$£€฿] ?\d|\d ?[€¢฿]/;
const SIZE = /\b[1-9][\d.,]* ?(k?g|[mc]?l|(fl ?)?oz|lb|ct|pack)\b/i;

export const isSize = ({ text }: Line): boolean =>
  SIZE.test(text) && !AMOUNT.test(text);

export const isFigure = (line: Line): boolean =>
  /\d/.test(line.text) &&
  !/\d{6}/.test(line.text) &&
  aspectOf(line.region) < 5 &&
  !isSize(line);

export const isWording = ({ text, glyphs }: Line): boolean =>
  /[A-Za-z]{4}/.test(text) && !AMOUNT.test(text) && meanScore(glyphs) > 0.8;

/** Whether the lines, tallest first, hold what looks like the tag's price. */
export function showsPrice(lines: Line[]): boolean {
  const wording =
    lines.find(line => line.text && !isFigure(line))?.region.height ?? 0;
  return lines.some(line =>
    AMOUNT.test(line.text)
      ? line.region.height > 0.7 * wording
      : isFigure(line) &&
        line.confidence > 0.8 &&
        line.region.height > 1.5 * wording,
  );
}
