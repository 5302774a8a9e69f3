import { maxBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { LIMITS } from '../../constants/limits';
import { tidyName } from '../../domain/names';
import type { Rect } from '../../types/geometry';
import {
  centreX,
  centreY,
  enclose,
  gapAcross,
  gapBetween,
  gapDown,
  rightOf,
  shareRow,
} from '../print/rects';
import { hasThai } from '../print/text';
import type { Tag } from './tag';
import { isUnclear, type TagLine } from './tagLines';
import { countLetters } from './vocabulary';

export interface PrintedName extends Rect {
  text: string;
  doubtful: boolean;
}

/** Lines that read on from one to the next. */
type Paragraph = TagLine[];

const MOST_LINES = 4;
/** Letters past this many make a paragraph no likelier to be the name. */
const FULL_NAME = 16;
/** With less confidence than this, a line is a barcode or a picture. */
const LEGIBLE = 0.3;

const shareOf = (a: number, b: number) => Math.min(a, b) / Math.max(a, b);

/** The width of a character. Thai marks stack, and take none. */
const pitchOf = ({ text, width }: TagLine): number =>
  width / text.replace(/[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/g, '').length;

/** Descenders make heights differ, so like widths will also do. */
function inSameType(a: TagLine, b: TagLine): boolean {
  const heights = shareOf(a.height, b.height);
  return (
    hasThai(a.wording) === hasThai(b.wording) &&
    (heights > 0.9 ||
      (heights > 0.65 && shareOf(pitchOf(a), pitchOf(b)) > 0.85))
  );
}

function comesNext(last: TagLine, next: TagLine): boolean {
  const height = Math.max(last.height, next.height);
  const indent = Math.min(
    Math.abs(last.x - next.x),
    Math.abs(centreX(last) - centreX(next)),
    Math.abs(rightOf(last) - rightOf(next)),
  );
  return shareRow(last, next)
    ? gapAcross(last, next) < height
    : gapDown(last, next) < 0.7 * height && indent < height;
}

const startsWithSize = ({ sizes, wording }: TagLine): boolean =>
  sizes.some(({ start }) => start === 0 || !wording);

const endsInSize = ({ sizes, text }: TagLine): boolean =>
  sizes.some(({ end }) => end >= text.length - 1);

/** What follows a name's size is a maker, an origin or a flavour. */
const followsSize = (line: TagLine, { lines }: Tag): boolean =>
  lines.some(
    above =>
      centreY(above) < line.y &&
      comesNext(above, line) &&
      (endsInSize(above) || (above.wording && startsWithSize(line))),
  );

function paragraphsOf(tag: Tag): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  const worded = tag.lines.filter(
    ({ wording, confidence }) => wording && confidence >= LEGIBLE,
  );
  for (const line of worded) {
    const open =
      !followsSize(line, tag) &&
      paragraphs.find(
        paragraph =>
          paragraph.length < MOST_LINES &&
          inSameType(paragraph[0], line) &&
          paragraph.some(last => comesNext(last, line)),
      );
    if (open) {
      open.push(line);
    } else {
      paragraphs.push([line]);
    }
  }
  return paragraphs;
}

const textOf = (paragraph: Paragraph): string =>
  [...paragraph]
    .sort((a, b) => (shareRow(a, b) ? a.x - b.x : a.y - b.y))
    .map(({ wording }) => wording)
    .join(' ');

/** A name stands near the price, mostly above or before it, in smaller type. */
function placing(area: Rect, height: number, price: Rect): number {
  const distance =
    Math.hypot(
      Math.max(0, gapDown(area, price)),
      Math.max(0, gapAcross(area, price)) / 2,
    ) / Math.max(price.height, 3 * height);
  return (
    ((area.y > centreY(price) ? 0.6 : 1) *
      (area.x > rightOf(price) ? 0.6 : 1) *
      (height > 1.3 * price.height ? 0.1 : 1)) /
    (1 + distance ** 2)
  );
}

function weightOf(paragraph: Paragraph, tag: Tag, price?: Rect): number {
  const area = enclose(paragraph);
  const height = meanBy(paragraph, line => line.height);
  const leadsToSize = tag.lines.some(line =>
    paragraph.includes(line)
      ? line.sizes.length > 0
      : startsWithSize(line) && gapBetween(line, area) < height,
  );
  return (
    height *
    Math.sqrt(Math.min(countLetters(textOf(paragraph)), FULL_NAME)) *
    meanBy(paragraph, line => line.confidence) *
    (leadsToSize ? 1.5 : 1) *
    (followsSize(paragraph[0], tag) ? 0.4 : 1) *
    (price ? placing(area, height, price) : 1)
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
