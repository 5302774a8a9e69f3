import type { Region } from '../engine';
import { meanScore } from '../glyphs';
import type { Line } from '../lines';
import { aspectOf, gapBetween, holds } from '../regions';
import { suggestsThai } from '../thai/script';

const AMOUNT = /\d[.,](\d\d|-)/;
const SIZE = /\b[1-9][\d.,]* ?(k?g|[mc]?l|oz|lb)\b/i;

export const isFigure = ({ text, region }: Line): boolean =>
  /\d/.test(text) && !/\d{6}/.test(text) && aspectOf(region) < 5;

export const isWording = ({ text, glyphs }: Line): boolean =>
  /[A-Za-z]{4}/.test(text) && meanScore(glyphs) > 0.85;

export const isSize = ({ text }: Line): boolean =>
  SIZE.test(text) && !AMOUNT.test(text);

/** Whether the lines, tallest first, hold what looks like the tag's price. */
export function showsPrice(lines: Line[]): boolean {
  const wording =
    lines.find(line => line.text && !isFigure(line))?.region.height ?? 0;
  return lines.some(line =>
    AMOUNT.test(line.text) || (/[$£€฿¢]/.test(line.text) && isFigure(line))
      ? line.region.height > 0.7 * wording
      : isFigure(line) &&
        line.confidence > 0.8 &&
        line.region.height > 1.5 * wording,
  );
}

/** Whether a region is a line that has been read, or a price's small cents. */
export const isCovered = (region: Region, lines: Line[]): boolean =>
  aspectOf(region) > 1.15 &&
  lines.some(
    line =>
      line.text !== '' &&
      holds(line.region, region) &&
      region.height > 0.35 * line.region.height &&
      region.height < 1.5 * line.region.height &&
      region.width < 1.3 * line.region.width,
  );

/** The lines worth trying as Thai: those no smaller than any clear Latin. */
export function thaiProbes(lines: Line[]): Line[] {
  const latin = lines.find(line => isWording(line) && !suggestsThai(line));
  const least = 0.85 * (latin?.region.height ?? 0);
  return lines
    .filter(line => line.region.height > least && suggestsThai(line))
    .slice(0, 3);
}

/** Whether a region could still matter, given the taller lines read so far. */
export function matters(region: Region, lines: Line[]): boolean {
  if (isCovered(region, lines)) {
    return false;
  }
  const price = lines.find(isFigure)?.region;
  const wording = lines.filter(isWording).map(line => line.region);
  if (!price || wording.length === 0) {
    return true;
  }
  const isNear = (other: Region, reach: number) =>
    gapBetween(other, region) < reach * other.height;
  const mayNameIt = region.height > 0.8 * wording[0].height;
  const mayQualifyPrice =
    isNear(price, 0.5) &&
    region.height > 0.2 * price.height &&
    aspectOf(region) < 8;
  const mayBeSize =
    !lines.some(isSize) &&
    (aspectOf(region) < 0 ||
      wording.slice(0, 3).some(line => isNear(line, 0.8)));
  return mayNameIt || mayQualifyPrice || mayBeSize;
}
