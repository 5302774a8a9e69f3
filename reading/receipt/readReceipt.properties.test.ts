import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { LIMITS } from '../../constants/limits';
import { amountText, readPrice } from '../../domain/money';
import type { TextLine } from '../../types/recognition';
import * as entries from './entries/entries';
import { readReceipt } from './readReceipt';
import * as cells from './rows/cells';
import { CUTS, print, SHOPPER, turn } from '../../test/tillRoll';

interface Bought {
  name: string;
  count: number;
  price: number;
}

const NAMES = [
  'RYE LOAF',
  'Plum jam',
  'CASHEWS',
  'TOTAL CARE FLOSS',
  'น้ำปลาแท้',
  'ผัดผักรวม',
];
const money = (minor: number) => amountText(minor, '');
const row = (words: string, minor: number) =>
  words + money(minor).padStart(44 - words.replace(/\p{M}/gu, '').length);

const LAYOUTS: ((bought: Bought) => string)[] = [
  ({ name, count, price }) => row(`${count} x ${name}`, count * price),
  ({ name, count, price }) =>
    row(`${count}  ${name}  @${money(price)}`, count * price),
  ({ name, count, price }) =>
    `${row(`${name}  ${count}  ${money(price)}`, count * price)} V`,
  ({ name, count, price }) =>
    `${name}\n${row(`  ${count} @ ${money(price)}`, count * price)}`,
  ({ name, count, price }) =>
    `${row(`440011 ${name}`, count * price)}\n  ${count} x ${money(price)}`,
  ({ name, count, price }) =>
    `${count} @ ${money(price)}\n${row(name, count * price)}`,
  ({ name, count, price }) =>
    `${name}\n${row(`${count}.00   ${money(price)}   0.00`, count * price)}`,
];

const totalOf = (goods: Bought[]) => sumBy(goods, one => one.count * one.price);
const receiptFor = (
  goods: Bought[],
  layout = LAYOUTS[0],
  total = totalOf(goods),
) =>
  [
    'Corner Mart',
    '21/03/2026 09:14',
    ...goods.map(layout),
    row('TOTAL', total),
    row('VISA ********4417', total),
  ].join('\n');

const anyGoods = fc.array(
  fc.record({
    name: fc.constantFrom(...NAMES),
    count: fc.integer({ min: 1, max: 12 }),
    price: fc.integer({ min: 5, max: 50_000 }),
  }),
  { minLength: 1, maxLength: 12 },
);

test('a receipt reads back exactly, however it is laid out, cut and turned', () => {
  fc.assert(
    fc.property(
      anyGoods,
      fc.constantFrom(...LAYOUTS),
      fc.constantFrom(...Object.values(CUTS)),
      fc.oneof(
        fc.constantFrom(0, 90, -90, 180),
        fc.integer({ min: -180, max: 180 }),
      ),
      fc.integer({ min: 14, max: 32 }),
      (goods, layout, cut, degrees, height) => {
        const level = print(receiptFor(goods, layout), cut).map(
          ({ text, box }) => ({ text, box: { ...box, height } }),
        );
        const lines = turn(level, (degrees * Math.PI) / 180);
        expect(readReceipt(lines.reverse(), SHOPPER)).toMatchObject({
          merchant: 'Corner Mart',
          date: '2026-03-21',
          total: money(totalOf(goods)),
          items: goods.map(({ name, count, price }) => ({
            name,
            quantity: count,
            amount: money(count * price),
            size: null,
            check: [],
          })),
        });
      },
    ),
  );
});

test('a misread amount is always marked', () => {
  fc.assert(
    fc.property(
      anyGoods,
      fc.nat(),
      fc.integer({ min: 1, max: 900 }),
      (goods, pick, error) => {
        const at = pick % goods.length;
        const misread = goods.map((one, index) =>
          index === at ? { ...one, price: one.price + error } : one,
        );
        const text = receiptFor(misread, LAYOUTS[0], totalOf(goods));
        expect(readReceipt(print(text), SHOPPER).items[at].check).toContain(
          'amount',
        );
      },
    ),
  );
});

const SCRAPS = [
  ...NAMES,
  ...'TOTAL SUBTOTAL TAX COUPON ยอดรวม ส่วนลด @ x / - ( ) $ ฿ ¥ KWD kg 6x330ml 999PK'.split(
    ' ',
  ),
  ...'0 1 2 9999 0.00 0.001 1.50 3.00 4.00- 999999.99 21/03/26'.split(' '),
];
const anyText = fc.oneof(fc.string({ unit: 'binary' }), {
  weight: 6,
  arbitrary: fc
    .array(fc.constantFrom(...SCRAPS), { maxLength: 6 })
    .map(scraps => scraps.join(' ')),
});
const anyLength = fc.oneof(fc.double(), { weight: 9, arbitrary: fc.nat(300) });
const anyLines = fc.oneof(
  fc.array(anyText).map(texts => print(texts.join('\n'))),
  fc.array(
    fc.record({
      text: anyText,
      confidence: fc.double({ min: 0, max: 1 }),
      box: fc.record(
        {
          x: anyLength,
          y: anyLength,
          width: anyLength,
          height: anyLength,
          angle: fc.double(),
        },
        { requiredKeys: ['x', 'y', 'width', 'height'] },
      ),
    }),
  ),
);

test('any lines give items that the form can take', () => {
  fc.assert(
    fc.property(anyLines, lines => {
      const { items, currency } = readReceipt(lines, SHOPPER);
      for (const { name, amount, quantity, check } of items) {
        const price = readPrice(amount, currency ?? '');
        expect(price.ok && amountText(price.value, currency ?? '')).toBe(
          amount,
        );
        expect(Number.isInteger(quantity) && quantity >= 1).toBe(true);
        expect(quantity).toBeLessThanOrEqual(LIMITS.quantity);
        expect(name?.length ?? 0).toBeLessThanOrEqual(LIMITS.productName);
        expect(check.includes('name') || name !== null).toBe(true);
      }
    }),
    { numRuns: 500 },
  );
});

const { flatten } = cells;
const { readEntries } = entries;

/** How often the reader looks at any cell or entry. */
function looksAt(lines: TextLine[]): number {
  let looks = 0;
  const watch = <Part extends object>(part: Part) =>
    new Proxy(part, {
      get(target, key) {
        looks += 1;
        return Reflect.get(target, key);
      },
    });
  jest
    .spyOn(cells, 'flatten')
    .mockImplementation((...args) => flatten(...args).map(watch));
  jest
    .spyOn(entries, 'readEntries')
    .mockImplementation((...args) => readEntries(...args).map(watch));
  readReceipt(lines, SHOPPER);
  jest.restoreAllMocks();
  return looks;
}

const repeated = (text: string) => (times: number) =>
  print(`${text}\n`.repeat(times) + row('TOTAL', 1));

test.each([
  ['items', repeated(row('RYE LOAF', 248))],
  ['names', repeated('RYE LOAF')],
  ['amounts', repeated(row('', 248))],
  ['rates', repeated('2 @ 1.50')],
  ['discounts', repeated(`${row('RYE LOAF', 248)}\n${row('RYE COUPON', 50)}`)],
  ['subtotals', repeated(`${row('RYE LOAF', 248)}\n${row('SUBTOTAL', 50)}`)],
  ['cells in one row', (times: number) => print('RYE  2.48  '.repeat(times))],
  [
    'lines on one spot',
    (times: number) => Array(times).fill(print('RYE  2.48')).flat(),
  ],
])('work grows in step with the number of %s', (_, linesFor) => {
  const growth = looksAt(linesFor(200)) / looksAt(linesFor(50));
  expect(growth).toBeGreaterThan(3);
  expect(growth).toBeLessThan(5);
});
