import type { TextLine } from '../../types/recognition';
import { readReceipt } from './readReceipt';
import {
  LETTER,
  print,
  read,
  ROW_PITCH,
  SHOPPER,
  summary,
  turn,
} from '../../test/tillRoll';

const RECEIPT = `Corner Mart
21/03/2026 09:14
TWINE               £4.00
PLUMS
0.5 kg @ £3.00/kg   £1.50
SEEDS               £2.50
LABELS              £1.20
TOTAL               £9.20
VISA ********4417   £9.20`;
const ITEMS = [
  'TWINE 4.00',
  'PLUMS [0.5 kg] 1.50',
  'SEEDS 2.50',
  'LABELS 1.20',
];
const PLUMS_BOX = {
  x: 0,
  y: 3 * ROW_PITCH,
  width: 25 * LETTER.width,
  height: ROW_PITCH + LETTER.height,
};

const itemsIn = (lines: TextLine[]) =>
  readReceipt(lines, SHOPPER).items.map(summary);

test('reads the header, the items and the total', () => {
  const { items, ...rest } = read(RECEIPT);
  expect(items.map(summary)).toEqual(ITEMS);
  expect(rest).toEqual({
    merchant: 'Corner Mart',
    date: '2026-03-21',
    currency: 'GBP',
    total: '9.20',
    check: [],
  });
});

test('what is not there is null and marked', () => {
  expect(readReceipt([], SHOPPER)).toEqual({
    merchant: null,
    date: null,
    currency: null,
    total: null,
    items: [],
    check: ['merchant', 'date', 'currency'],
  });
});

test.each([
  ['TWINE  $4.00', [], 'USD', true],
  ['TWINE  $4.00', ['CAD'], 'CAD', false],
  ['SERI SDN BHD 104477-K\nTWINE  4.00\nTOTAL  4.00', [], null, true],
  ['TWINE  4.00\nTOTAL THB  4.00', [], 'THB', false],
  ['Item  Price EUR\nTWINE  4.00', [], 'EUR', false],
  ['TWINE  RM4.00', [], 'MYR', false],
  ['เชือก  40.00 บาท', [], 'THB', false],
  ['เชือก  40.00', ['THB'], null, true],
])('%j, for a shopper with %j, is in %s', (text, currencies, code, marked) => {
  const { currency, check } = read(text, { currencies });
  expect([currency, check.includes('currency')]).toEqual([code, marked]);
});

test("an item's box holds its own rows and no others", () => {
  expect(read(RECEIPT).items[1].box).toEqual(PLUMS_BOX);
});

test("an item's box turns with the photo", () => {
  const { items } = readReceipt(turn(print(RECEIPT), 1.4), SHOPPER);
  const [{ box }] = turn([{ text: '', box: PLUMS_BOX }], 1.4);
  for (const [key, value] of Object.entries(box)) {
    expect(items[1].box).toHaveProperty(key, expect.closeTo(value));
  }
});

test('a card number is never taken for a name', () => {
  const { items } = read('ACORN PLUS XXXXXXXX4417\n2 @ 2.00    4.00');
  expect(items).toMatchObject([{ name: null, box: { y: ROW_PITCH } }]);
});

test.each([-0.6, 0.6])(
  'amounts that curl %d of a row away keep their names',
  rows => {
    const curled = print(RECEIPT).map(({ text, box }) => {
      const lift = rows * ROW_PITCH * Math.min(1, 2 - box.y / (4 * ROW_PITCH));
      return { text, box: { ...box, y: box.y + (box.x > 0 ? lift : 0) } };
    });
    expect(itemsIn(curled)).toEqual(ITEMS);
  },
);

test('rows of nothing but figures stay apart in tight print', () => {
  const text = `PLUMS
0.50 lb   @ 3.00/lb   1.50
FIGS
0.25 lb   @ 8.00/lb   2.00
SEEDS                 2.50
Thank you`;
  const tight = print(text).map(line => ({
    ...line,
    box: { ...line.box, height: 1.2 * ROW_PITCH },
  }));
  expect(itemsIn(tight)).toEqual([
    'PLUMS [0.5 lb] 1.50',
    'FIGS [0.25 lb] 2.00',
    'SEEDS 2.50',
  ]);
});

test('print along the margin, specks and scribbles are passed over', () => {
  const margin = { x: -90, y: 100, width: 160, height: 14, angle: Math.PI / 2 };
  const scribble = { x: 320, y: 2 * ROW_PITCH, width: 60, height: 20 };
  const speck = { x: 100, y: 2 * ROW_PITCH + 8, width: 5, height: 5 };
  const lines = [
    ...print(RECEIPT),
    { text: 'Save 5.00 today', box: margin },
    { text: 'abc', box: speck },
    { text: 'mm77w', box: scribble, confidence: 0.3 },
  ];
  expect(itemsIn(lines)).toEqual(ITEMS);
});

test('columns of flags, and figures short of the amounts, are left out', () => {
  const text = `PLASTERS    HMRJ          3.29
  ELIGIBLE 3.29
COMB        22%           1.10`;
  expect(itemsIn(print(text))).toEqual(['PLASTERS 3.29', 'COMB 1.10']);
});

test('unclear print is marked unless it adds up', () => {
  const unclear = (text: string) =>
    print(text).map(line => ({ ...line, confidence: 0.5 }));
  expect(itemsIn(unclear('TWINE  4.00'))).toEqual([
    'TWINE 4.00 check amount name',
  ]);
  expect(itemsIn(unclear('TWINE  4.00\nTOTAL  4.00'))).toEqual([
    'TWINE 4.00 check name',
  ]);
});

test.each([
  ['2.B0', '11.95', ['4.00', '2.50 check amount', '11.95']],
  ['250', '1195', ['4.00', '2.50 check amount', '11.95 check amount']],
  ['82.50', '11.95', ['4.00', '2.50 check amount', '11.95']],
  [
    '7.85',
    '11.95',
    ['4.00 check amount', '7.85 check amount', '11.95 check amount'],
  ],
])(
  'the total makes an unclear %s, and %s, into %j',
  (second, third, amounts) => {
    const lines = print(
      `TWINE    4.00\nSEEDS    ${second}\nSHEARS  ${third}\nTOTAL   18.45`,
    ).map(line => ({
      ...line,
      confidence: line.text === second ? 0.5 : 1,
    }));
    const { items } = readReceipt(lines, SHOPPER);
    expect(
      items.map(({ amount, check }) =>
        check.includes('amount') ? `${amount} check amount` : amount,
      ),
    ).toEqual(amounts);
  },
);

test.each([
  '1250.00',
  '1,250.00',
  '1, 250.00',
  '1.250,00',
  '1 250,00',
  "1'250.00",
  '1,250.-',
  '๑,๒๕๐.๐๐',
])('an amount printed as %s is 1250.00', amount => {
  expect(itemsIn(print(`LAWN MOWER    ${amount}`))).toEqual([
    'LAWN MOWER 1250.00',
  ]);
});

test('a gap in place of a faint point still reads as one', () => {
  const { items, total } = read('TWINE   4 00F\nSEEDS   2 50F\nTOTAL   6 50');
  expect([items.map(item => item.amount), total]).toEqual([
    ['4.00', '2.50'],
    '6.50',
  ]);
});

test('bare numbers that come nowhere near the total are no amounts', () => {
  expect(read('Mill Lane 4410\nTWINE   400\nTOTAL   4.00').items).toEqual([]);
});

test('the payment puts an unclear total right', () => {
  const lines = print('TWINE  4.00\nTOTAL  4.06\nVISA   4.00').map(line => ({
    ...line,
    confidence: line.text === '4.06' ? 0.5 : 1,
  }));
  expect(readReceipt(lines, SHOPPER)).toMatchObject({
    total: '4.00',
    items: [{ check: [] }],
  });
});
