import { maxBy } from 'es-toolkit/array';
import type { Region } from '../engine';
import type { Line } from '../lines';
import { aspectOf, gapBetween, holds, offsetOf } from '../regions';
import { suggestsThai } from '../thai/script';
import { isFigure, isSize, isWording, showsPrice } from './kinds';

/** Wording shorter than this may be a heading like SALE, and not the name. */
const SHORTEST_NAME = 8;

/** Whether a region is a line that has been read, or a price's small cents. */
export const isCovered = (region: Region, lines: Line[]): boolean =>
  lines.some(({ text, region: read }) => {
    const height = region.height / read.height;
    const least = /\.\d\d/.test(text) && aspectOf(region) > 1.15 ? 0.35 : 0.7;
    return (
      holds(read, region) &&
      height > least &&
      height < 1.5 &&
      region.width < 1.3 * read.width
    );
  });

/** The few lines worth trying as Thai. Beside clear Latin, those that rival it. */
export function thaiProbes(lines: Line[]): Line[] {
  const latin = lines.find(line => isWording(line) && !suggestsThai(line));
  const rivalsLatin = ({ text, region }: Line) =>
    !latin ||
    (/[A-Za-z]{2}/.test(text) &&
      region.height > 0.85 * latin.region.height &&
      // A lone บาท is short, and reads as "unn".
      (region.width > latin.region.width / 2 || /[un]/i.test(text)));
  return lines.filter(rivalsLatin).filter(suggestsThai).slice(0, 3);
}

/** Whether a region could still matter, given the lines read so far. */
export function matters(region: Region, lines: Line[]): boolean {
  const wording = lines.filter(isWording);
  const price = lines.find(isFigure);
  const name = maxBy(wording, line => line.region.width * line.region.height);
  if (!price || !name) {
    return true;
  }
  const isNear = (line: Line, reach: number) =>
    gapBetween(line.region, region) < reach * line.region.height;
  // `height` is measured in names, and `drop` in prices below the price.
  const height = region.height / name.region.height;
  const aspect = aspectOf(region);
  const drop = offsetOf(region, price.region).y / price.region.height;
  const lacksSize = !lines.some(isSize);

  const mayBePrice = showsPrice(lines)
    ? height > 1 && region.height > 0.5 * price.region.height
    : height > 0.7;
  const mayBeName =
    name.text.length < SHORTEST_NAME
      ? aspect > 3 && height > 0.4
      : height > 0.75 &&
        aspect > 1.8 &&
        (isNear(name, 0.3) ||
          (drop < 0.5 && region.width > 0.8 * name.region.width));
  const mayBeSize =
    lacksSize &&
    aspect > 0.9 &&
    height > 0.35 &&
    (wording.some(line => isNear(line, 0.5)) || (aspect < 3.2 && height > 0.6));
  const mayQualifyPrice =
    isNear(price, 0.5) &&
    region.height > 0.2 * price.region.height &&
    aspect < 7 &&
    (drop < 0.5 || height > 0.9);
  return mayBePrice || mayBeName || mayBeSize || mayQualifyPrice;
}
