import { minBy } from 'es-toolkit/array';
import { MARK } from '../print/currency';
import type { PrintedLine } from '../print/page';
import { centreX, enclose, gapAcross, rightOf, shareRow } from '../print/rects';
import { THAI_PIECE, UNIT } from '../print/units';

/** A small piece of a price, which engines give as a line of its own. */
interface Piece {
  pattern: RegExp;
  /** What the larger line beside it has to be. */
  beside: RegExp;
  side: 'before' | 'after';
  glue: string;
}

const only = (source: string) => new RegExp(`^(?:${source})$`, 'i');

const LEAD = `(?:\\d\\d? ?(?:/|for) ?)?(?:${MARK} ?)?`;
const CENTS = `\\d\\d(?![.,/]?\\d| ?%| ?(?!lb|kg)${UNIT})`;
const WHOLE = only(`${LEAD}\\d{1,4}[.,]?`);
const FIGURE = only(`${LEAD}\\d[\\d., ]*\\D{0,8}`);

const PIECES: readonly Piece[] = [
  {
    pattern: only(`[.,€]? ?${CENTS}\\D*`),
    beside: WHOLE,
    side: 'after',
    glue: ' ',
  },
  { pattern: only('[¢p]|[.,:]-|%.*'), beside: WHOLE, side: 'after', glue: '' },
  { pattern: only('for'), beside: WHOLE, side: 'after', glue: ' ' },
  { pattern: only(MARK), beside: FIGURE, side: 'before', glue: '' },
  {
    pattern: only(`${MARK}( ?/.*)?`),
    beside: FIGURE,
    side: 'after',
    glue: ' ',
  },
  {
    pattern: only(`\\d ?(?:${THAI_PIECE})`),
    beside: FIGURE,
    side: 'before',
    glue: ' ',
  },
];

/** Ways in which tags set a price, each with the plain way to write it. */
const SPELLINGS: readonly [RegExp, string][] = [
  // 2€65
  [new RegExp(`(\\d) ?€ ?(${CENTS})`, 'i'), '$1.$2€'],
  // $2 65, also among words
  [new RegExp(`([$£€฿]\\d{1,4}) (${CENTS})`, 'i'), '$1.$2'],
  // 2 65, 2:65 and 2'65
  [only(`(${LEAD}(?!0\\d)\\d{1,4})[ :'·.,]{1,2}(${CENTS}\\D*)`), '$1.$2'],
  // 1 265,00
  [only(`(${LEAD}\\d\\d?) (\\d{3}(?:[.,:][\\d-]+)?(?: ?${MARK})?)`), '$1$2'],
  // -.65
  [/^-[.,](\d\d)\b/, '0.$1'],
  // 265-
  [only(`(${LEAD}\\d+)-`), '$1.-'],
];

const liesJustBefore = (left: PrintedLine, right: PrintedLine): boolean =>
  shareRow(left, right) &&
  centreX(right) > rightOf(left) - left.height / 4 &&
  gapAcross(left, right) < 0.6 * Math.max(left.height, right.height);

function attach(
  lines: PrintedLine[],
  { pattern, beside, side, glue }: Piece,
): PrintedLine[] {
  const inOrder = (
    piece: PrintedLine,
    figure: PrintedLine,
  ): [PrintedLine, PrintedLine] =>
    side === 'before' ? [piece, figure] : [figure, piece];
  const result = new Set(lines);
  for (const piece of lines.filter(({ text }) => pattern.test(text))) {
    const figure = minBy(
      [...result].filter(
        line =>
          line !== piece &&
          line.height >= piece.height &&
          liesJustBefore(...inOrder(piece, line)) &&
          beside.test(line.text),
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

const lowerSuperscripts = (text: string): string =>
  text.replace(
    /[.,]?([⁰¹²³⁴-⁹]{2})/,
    (_, cents: string) => `.${cents.normalize('NFKC')}`,
  );

const respell = (text: string): string =>
  SPELLINGS.reduce(
    (plain, [spelling, plainly]) => plain.replace(spelling, plainly),
    lowerSuperscripts(text),
  );

const PRICE_OR_WEIGHT = /^((?:\d+[., ]?|\.)\d\d) ?(lb|kg)\.?$/i;

/** `2.49 lb` is a weight in small print, and a price in the largest. */
const asPricePerWeight = (text: string): string =>
  text.replace(PRICE_OR_WEIGHT, '$1/$2');

/** Makes one plainly written figure of each price that is set in pieces. */
export function mendFigures(printed: PrintedLine[]): PrintedLine[] {
  const lines = PIECES.reduce(attach, printed);
  const [, secondTallest] = lines
    .map(({ height }) => height)
    .sort((a, b) => b - a);
  return lines.map(({ text, ...line }) => ({
    ...line,
    text: respell(
      line.height > 1.3 * secondTallest ? asPricePerWeight(text) : text,
    ),
  }));
}
