import fc from 'fast-check';
import { LIMITS } from '../../constants/limits';
import { isCurrency } from '../../domain/currencies';
import { amountText, readPrice } from '../../domain/money';
import { readName } from '../../domain/names';
import { accept } from '../../domain/result';
import { readQuantity, readSize, sizeText } from '../../domain/sizes';
import type { TextLine } from '../../types/recognition';
import { readTag } from './readTag';

const read = (lines: TextLine[]) =>
  readTag(lines, { today: '2026-03-14', currencies: [] });

const PRINT =
  '$ £ € ฿ ¥ KWD p ¢ .- . , / - x % = for per each was save member kg g cl lb gal pack dozen Tea นม บาท กก. ละ ขีด แพ็ค ชิ้น ๓๕ ½ ⁹⁹';

const texts = fc
  .array(
    fc.oneof(
      fc.constantFrom(...PRINT.split(' ')),
      fc.constant(' '),
      fc.nat(99).map(String),
      fc.nat(99_999).map(String),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { maxLength: 6 },
  )
  .map(parts => parts.join(''));

const linesWith = (
  numbers: fc.Arbitrary<number>,
  angle: fc.Arbitrary<number>,
) =>
  fc.array(
    fc.record({
      text: texts,
      box: fc.record({
        x: numbers,
        y: numbers,
        width: numbers,
        height: numbers,
        angle,
      }),
    }),
  );

const tags = linesWith(fc.integer({ min: 10, max: 200 }), fc.constant(0));

test('no text or box makes it throw', () => {
  fc.assert(
    fc.property(linesWith(fc.double(), fc.double()), lines => {
      expect(() => read(lines)).not.toThrow();
    }),
    { numRuns: 300 },
  );
});

test('whatever it fills in is valid, and whatever it leaves is marked', () => {
  fc.assert(
    fc.property(tags, lines => {
      const guess = read(lines);
      fc.pre(guess !== null);
      const { name, amount, currency, size, quantity, otherAmounts } = guess;
      const code = currency ?? '';
      for (const text of amount ? [amount, ...otherAmounts] : otherAmounts) {
        const price = readPrice(text, code);
        expect(price.ok && amountText(price.value, code)).toBe(text);
      }
      if (name !== null) {
        expect(readName(name, LIMITS.productName)).toEqual(accept(name));
      }
      if (size) {
        expect(readSize(sizeText(size), size.unit)).toEqual(accept(size.value));
      }
      expect(readQuantity(String(quantity))).toEqual(accept(quantity));
      expect(currency === null || isCurrency(currency)).toBe(true);
      expect(otherAmounts).not.toContain(amount);
      const fields = ['name', 'amount', 'currency', 'size'] as const;
      const unread = fields.filter(field => guess[field] === null);
      expect(guess.check).toEqual(expect.arrayContaining(unread));
    }),
    { numRuns: 1000 },
  );
});

describe('its work is bounded', () => {
  const line = (text: string, y: number, height: number) => ({
    text,
    box: { x: 0, y, width: 200, height },
  });
  const tag = [line('Green tea 40 g', 0, 20), line('€2.10', 30, 80)];

  test('the end of an endless line is not read', () => {
    fc.assert(
      fc.property(texts, text => {
        const endless = `${text}1 `.repeat(200);
        expect(read([line(`${endless} €2.10`, 0, 20)])).toEqual(
          read([line(endless, 0, 20)]),
        );
      }),
    );
  });

  test('more small print does not mean more text to read', () => {
    const linesLookedAt = (count: number) => {
      const seen = new Set<number>();
      const smallPrint = Array.from({ length: count }, (_, index) => ({
        box: line('', 200 + index * 10, 8).box,
        get text() {
          seen.add(index);
          return 'Terms apply';
        },
      }));
      expect(read([...smallPrint, ...tag])).toEqual(read(tag));
      return seen.size;
    };
    expect(linesLookedAt(10_000)).toBe(linesLookedAt(100));
  });
});
