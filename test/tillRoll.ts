import type { ReadingContext, ReceiptItem } from '../types/guesses';
import type { TextLine } from '../types/recognition';
import { readReceipt } from '../reading/receipt/readReceipt';

export const LETTER = { width: 12, height: 20 };
export const ROW_PITCH = 24;
export const SHOPPER: ReadingContext = { today: '2026-06-15', currencies: [] };

/** The two ways in which engines cut up a row. */
export const CUTS = { 'by column': /\S+(?: \S+)*/g, 'by row': /\S.*\S|\S/g };

/** The lines that an engine would find in `text`, printed in a till's font. */
export const print = (text: string, cut = CUTS['by column']): TextLine[] =>
  text.split('\n').flatMap((row, at) =>
    [...row.matchAll(cut)].map(({ 0: piece, index }) => ({
      text: piece,
      box: {
        x: lettersIn(row.slice(0, index)) * LETTER.width,
        y: at * ROW_PITCH,
        width: lettersIn(piece) * LETTER.width,
        height: LETTER.height,
      },
    })),
  );

/** Thai marks stand over or under a letter, and take no room. */
const lettersIn = (text: string) => text.replace(/\p{M}/gu, '').length;

/** The same lines in a photo that is turned clockwise by `angle`. */
export const turn = (lines: TextLine[], angle: number): TextLine[] =>
  lines.map(({ text, box }) => {
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    return {
      text,
      box: {
        ...box,
        x: x * Math.cos(angle) - y * Math.sin(angle) - box.width / 2,
        y: x * Math.sin(angle) + y * Math.cos(angle) - box.height / 2,
        angle,
      },
    };
  });

export const read = (text: string, context: Partial<ReadingContext> = {}) =>
  readReceipt(print(text), { ...SHOPPER, ...context });

/** An item in a few words: `2 × MILK [1 l] 3.00 check amount`. */
export const summary = ({ name, quantity, size, amount, check }: ReceiptItem) =>
  [
    quantity > 1 && `${quantity} ×`,
    name,
    size && `[${size.value} ${size.unit}]`,
    amount,
    check.length > 0 && `check ${check.join(' ')}`,
  ]
    .filter(Boolean)
    .join(' ');

type Case = [
  title: string,
  text: string,
  items: string[],
  total: string | null,
];

/** Tests each receipt's items and total, under both cuts. */
export const testReceipts = (cases: Case[]) =>
  describe.each(Object.entries(CUTS))('cut %s', (_, cut) => {
    test.each(cases)('%s', (_title, text, items, total) => {
      const guess = readReceipt(print(text, cut), SHOPPER);
      expect([guess.items.map(summary), guess.total]).toEqual([items, total]);
    });
  });
