import { maxBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { LIMITS } from '../../constants/limits';
import { tidyName } from '../../domain/names';
import type { Rect } from '../../types/geometry';
import {
  centreY,
  enclose,
  gapAcross,
  gapBetween,
  gapDown,
  rightOf,
} from '../print/rects';
import { hasThai } from '../print/text';
import {
  followsSize,
  paragraphsOf,
  startsWithSize,
  textOf,
  type Paragraph,
} from './paragraphs';
import type { Tag } from './tag';
import { isUnclear } from './tagLines';
import { countLetters } from './vocabulary';

interface PrintedName extends Rect {
  text: string;
  doubtful: boolean;
}

/** Letters past this many make a paragraph no likelier to be the name. */
const FULL_NAME = 16;

/** Multiplies the factors of the clues that hold. */
const weigh = (clues: [holds: boolean, factor: number][]): number =>
  clues.reduce(
    (weight, [holds, factor]) => (holds ? weight * factor : weight),
    1,
  );

const typeHeightOf = (paragraph: Paragraph): number =>
  meanBy(paragraph, line => line.height);

/** A name stands near the price, mostly above or before it, in smaller type. */
function placing(
  paragraph: Paragraph,
  price: Rect,
  { textHeight }: Tag,
): number {
  const area = enclose(paragraph);
  // Tags are about twice as wide as they are high.
  const gap = Math.max(0, gapDown(area, price), gapAcross(area, price) / 2);
  const distance = gap / Math.max(price.height, 3 * textHeight);
  // Lettering larger than this is likely to be on a packet behind the tag.
  const largest = Math.max(price.height / 2, 1.5 * textHeight);
  const oversize = Math.max(1, typeHeightOf(paragraph) / largest);
  const side = weigh([
    [area.y > centreY(price), 0.6],
    [area.x > rightOf(price), 0.4],
  ]);
  return side / (1 + distance ** 2) / oversize ** 2;
}

const leadsToSize = (paragraph: Paragraph, { lines }: Tag): boolean =>
  paragraph.some(
    line =>
      line.sizes.length > 0 ||
      lines.some(
        next => startsWithSize(next) && gapBetween(line, next) < line.height,
      ),
  );

/** Large, long and clear print is likeliest to be the name. */
function weightOf(paragraph: Paragraph, tag: Tag, price?: Rect): number {
  const text = textOf(paragraph);
  return (
    typeHeightOf(paragraph) *
    Math.sqrt(Math.min(countLetters(text), FULL_NAME)) *
    meanBy(paragraph, line => line.confidence) *
    (price ? placing(paragraph, price, tag) : 1) *
    weigh([
      [leadsToSize(paragraph, tag), 1.5],
      [followsSize(paragraph[0], tag), 0.4],
      // A Thai tag repeats the name in English.
      [tag.isThai && !hasThai(text), 0.5],
    ])
  );
}

/** The product's name, told from slogans and from packets around the tag. */
export function chooseName(tag: Tag, price?: Rect): PrintedName | undefined {
  const best = maxBy(paragraphsOf(tag), paragraph =>
    weightOf(paragraph, tag, price),
  );
  return (
    best && {
      ...enclose(best),
      text: tidyName([...textOf(best)].slice(0, LIMITS.productName).join('')),
      doubtful: best.some(isUnclear),
    }
  );
}
