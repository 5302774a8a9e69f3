import {
  centreX,
  centreY,
  gapAcross,
  gapDown,
  rightOf,
  shareRow,
} from '../print/rects';
import { hasThai } from '../print/text';
import type { Tag } from './tag';
import type { TagLine } from './tagLines';

/** Lines of wording that read on from one to the next. */
export type Paragraph = TagLine[];

const MOST_LINES = 4;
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
    : gapDown(last, next) < 0.7 * next.height && indent < height;
}

export const startsWithSize = ({ sizes, wording }: TagLine): boolean =>
  sizes.some(({ start }) => start === 0 || !wording);

const endsInSize = ({ sizes, text }: TagLine): boolean =>
  sizes.some(({ end }) => end >= text.length - 1);

/** What follows a name's size is a maker, an origin or a flavour. */
export const followsSize = (line: TagLine, { lines }: Tag): boolean =>
  lines.some(
    above =>
      centreY(above) < line.y &&
      comesNext(above, line) &&
      (endsInSize(above) || (above.wording && startsWithSize(line))),
  );

export function paragraphsOf(tag: Tag): Paragraph[] {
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

export const textOf = (paragraph: Paragraph): string =>
  [...paragraph]
    .sort((a, b) => (shareRow(a, b) ? a.x - b.x : a.y - b.y))
    .map(({ wording }) => wording)
    .join(' ');
