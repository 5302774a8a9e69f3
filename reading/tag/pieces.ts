import { minBy } from 'es-toolkit/array';
import { MARK } from '../print/currency';
import type { PrintedLine } from '../print/page';
import { centreX, enclose, gapAcross, rightOf, shareRow } from '../print/rects';
import { wholly } from '../print/text';
import { THAI_PIECE } from '../print/units';
import { CENTS, LEAD } from './spellings';

/** A small part of a price, the figure that it stands by, and what joins them. */
type Piece = [
  piece: RegExp,
  side: 'before' | 'after',
  figure: RegExp,
  glue: string,
];

const WHOLE = wholly(`${LEAD}\\d{1,4}[.,]?`);
const ANY_FIGURE = wholly(`${LEAD}\\d[\\d., ]*\\D{0,8}`);

const PIECES: readonly Piece[] = [
  [wholly(`[.,€]? ?${CENTS}\\D*`), 'after', WHOLE, ' '],
  [wholly('[¢p]|[.,:]-|%.*'), 'after', WHOLE, ''],
  [wholly('for'), 'after', WHOLE, ' '],
  [wholly(MARK), 'before', ANY_FIGURE, ''],
  [wholly(`${MARK}( ?/.*)?`), 'after', ANY_FIGURE, ' '],
  [wholly(`\\d ?(?:${THAI_PIECE})`), 'before', ANY_FIGURE, ' '],
];

const liesJustBefore = (left: PrintedLine, right: PrintedLine): boolean =>
  shareRow(left, right) &&
  centreX(right) > rightOf(left) - left.height / 4 &&
  gapAcross(left, right) < 0.6 * Math.max(left.height, right.height);

function attach(
  lines: PrintedLine[],
  [piecePattern, side, figurePattern, glue]: Piece,
): PrintedLine[] {
  const inOrder = (
    piece: PrintedLine,
    figure: PrintedLine,
  ): [PrintedLine, PrintedLine] =>
    side === 'before' ? [piece, figure] : [figure, piece];
  const result = new Set(lines);
  for (const piece of lines.filter(({ text }) => piecePattern.test(text))) {
    const figure = minBy(
      [...result].filter(
        line =>
          line !== piece &&
          line.height >= piece.height &&
          liesJustBefore(...inOrder(piece, line)) &&
          figurePattern.test(line.text),
      ),
      line => gapAcross(piece, line) / line.height,
    );
    if (figure && result.delete(piece)) {
      const both = inOrder(piece, figure);
      const withDigits = both.filter(({ text }) => /\d/.test(text));
      const { x, width } = enclose(both);
      result.delete(figure);
      result.add({
        ...figure,
        x,
        width,
        text: both.map(({ text }) => text).join(glue),
        confidence: Math.min(...withDigits.map(line => line.confidence)),
      });
    }
  }
  return [...result];
}

/** Makes one line of a price whose cents or mark came as lines of their own. */
export const joinPieces = (lines: PrintedLine[]): PrintedLine[] =>
  PIECES.reduce(attach, lines);
