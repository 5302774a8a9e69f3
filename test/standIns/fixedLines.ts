import type { TextLine } from '../../types/recognition';

const line = (
  text: string,
  x: number,
  y: number,
  height: number,
): TextLine => ({
  text,
  box: { x, y, width: text.length * height * 0.55, height },
  confidence: 0.99,
});

/** A tag: its name, a large price, then any small print. */
export const tagLines = (
  name: string,
  price: string,
  ...smallPrint: string[]
) =>
  [
    line(name, 40, 40, 50),
    line(price, 220, 220, 140),
    ...smallPrint.map((text, row) => line(text, 40, 105 + row * 300, 34)),
  ].filter(({ text }) => text !== '');

/** A receipt: each row is its text, or a name and an amount. */
export const receiptLines = (...rows: (string | [string, string])[]) =>
  rows.flatMap((row, index) => {
    const y = 40 + index * 50;
    return typeof row === 'string'
      ? [line(row, 160, y, index === 0 ? 42 : 30)]
      : [
          line(row[0], 40, y, 30),
          line(row[1], 700 - row[1].length * 16.5, y, 30),
        ];
  });

export const THAI_RECEIPT = receiptLines(
  'ร้านบ้านสวน',
  '๑๘/๑๑/๒๕๖๙ ๐๙:๑๕',
  ['นมสด', '๔๘.๐๐'],
  ['น้ำปลา', '๓๒.๐๐'],
  ['ขนมปัง', '๔๐.๐๐'],
  ['ยอดสุทธิ', '๑๒๐.๐๐ บาท'],
  ['เงินสด', '๒๐๐.๐๐'],
);

export function createFixedRecognizer() {
  const recognizer = {
    lines: [] as TextLine[],
    prepare: jest.fn(async () => {}),
    recognize: jest.fn(async () => ({ lines: recognizer.lines })),
  };
  return recognizer;
}
