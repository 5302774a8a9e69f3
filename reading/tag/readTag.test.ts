import type { TextLine } from '../../types/recognition';
import { readTag } from './readTag';

/** A line whose top left corner is at `x`, `y`. */
const at = (text: string, x: number, y: number, height = 20): TextLine => ({
  text,
  box: { x, y, width: (text.length * height) / 2, height },
});

/** Lines under each other. One that starts with `^` is printed large. */
function stack(...texts: string[]): TextLine[] {
  let y = 0;
  return texts.map(text => {
    const height = text.startsWith('^') ? 80 : 20;
    y += height + 6;
    return at(text.replace('^', ''), 20, y - height, height);
  });
}

const read = (lines: TextLine[], currencies = ['USD', 'GBP']) =>
  readTag(lines, { today: '2026-03-14', currencies });

const size = (value: number, unit: string) => ({ value, unit });

test('reads every field of a plain tag, and marks none', () => {
  expect(read(stack('Oat milk', '1 l', '^฿89'))).toEqual({
    name: 'Oat milk',
    amount: '89.00',
    currency: 'THB',
    size: size(1, 'l'),
    quantity: 1,
    otherAmounts: [],
    check: [],
  });
});

describe('what was not read', () => {
  test.each([[[]], [['']], [['4006381333931', '12/03/26', '|', 'SALE']]])(
    '%j is nothing',
    texts => expect(read(stack(...texts))).toBeNull(),
  );

  test.each([
    ['name', ['500 g', '^€2.10']],
    ['amount', ['Penne', '500 g', '€']],
    ['currency', ['Penne', '500 g', '^2.10']],
    ['currency', ['เส้นหมี่', '500 กรัม', '^21.-']],
    ['size', ['Penne', '^€2.10', '€0.42 per 100 g']],
  ])('the %s of %j stays empty and is marked', (field, texts) => {
    expect(read(stack(...texts))).toMatchObject({
      [field]: null,
      check: [field],
    });
  });

  test.each([
    ['Was £3.00', ['3.00']],
    ['Save 50p', ['0.50']],
    ['£0.42 per 100g', ['2.10', '0.42']],
  ])('%s is not taken for a price that was missed', (text, otherAmounts) => {
    expect(read(stack('Penne 500g', text))).toMatchObject({
      amount: null,
      otherAmounts,
    });
  });

  test.each([at('4417', 0, 90, 12), at('004417 20', 0, 90)])(
    'the item number $text is not a price',
    line => {
      expect(read([at('Penne', 0, 0), line])?.amount).toBeNull();
    },
  );
});

describe('the amount', () => {
  test.each([
    ['£1.75', '1.75', 'GBP'],
    ['1,75 €', '1.75', 'EUR'],
    ['1€75', '1.75', 'EUR'],
    ['$1 75', '1.75', 'USD'],
    ['$1⁷⁵', '1.75', 'USD'],
    ['$175', '1.75', 'USD'],
    ['1 75', '1.75', null],
    ['1750 €', '17.50', 'EUR'],
    ['17:50', '17.50', null],
    ['17,-', '17.00', null],
    ['-.75', '0.75', null],
    ['75p', '0.75', 'GBP'],
    ['75¢', '0.75', 'USD'],
    ['£2', '2.00', 'GBP'],
    ['1 750,00 zł', '1750.00', 'PLN'],
    ['฿175', '175.00', 'THB'],
    ['THB 175', '175.00', 'THB'],
    ['๑๗๕ บาท', '175.00', 'THB'],
    ['1,750.-', '1750.00', null],
    ['¥175', '175', 'JPY'],
    ['KWD 1.750', '1.750', 'KWD'],
  ])('%s is %s', (text, amount, currency) => {
    const guess = read(stack('Green tea 40 g', `^${text}`, '4006381333931'));
    expect(guess).toMatchObject({ name: 'Green tea', amount, currency });
    expect(guess?.check).not.toContain('amount');
  });

  test.each([
    ['4', '25', '4.25'],
    ['$4', '25', '4.25'],
    ['4', ',25', '4.25'],
    ['4,', '25 €', '4.25'],
    ['4', '€25', '4.25'],
    ['42', 'p', '0.42'],
    ['42', '¢', '0.42'],
    ['425', '.-', '425.00'],
    ['425', 'บาท', '425.00'],
  ])('%s with %s in a box of its own is %s', (whole, piece, amount) => {
    const guess = read([
      at(piece, 205 + whole.length * 50, 45, 40),
      at(whole, 200, 40, 100),
      at('Green tea', 0, 0),
    ]);
    expect(guess?.amount).toBe(amount);
    expect(guess?.check).not.toContain('amount');
  });

  test.each([
    [['Was $5.49', '^$3.99', 'Save $1.50'], '3.99', ['5.49', '1.50']],
    [['^Was $5.49 Now $3.99'], '3.99', ['5.49']],
    [['^$1.50 off', '$3.99'], '3.99', ['1.50']],
    [['^25% off', '$3.99', 'Reg. $5.49'], '3.99', ['5.49']],
    [['^1/2 Price', '$3.99'], '3.99', []],
    [['5.49', 'Instant savings -1.50', '^3.99'], '3.99', ['5.49', '1.50']],
    [['^€3.99', '+ 0.25 deposit', '14.03.26'], '3.99', ['0.25']],
    [
      ['ปกติ 59.-', '^ลดเหลือ 45.-', 'ประหยัด 14.-'],
      '45.00',
      ['59.00', '14.00'],
    ],
    [['จาก 159 บาท', 'พิเศษ', '^145', 'ถึง 31 มี.ค. 69'], '145.00', ['159.00']],
  ])('of %j is %s', (texts, amount, otherAmounts) => {
    const guess = read(stack('Green tea 40 g', ...texts));
    expect(guess).toMatchObject({ name: 'Green tea', amount, otherAmounts });
    expect(guess?.check).not.toContain('amount');
  });

  test.each(['$4.2', '$4.255'])('is marked when it is printed as %s', text => {
    expect(read(stack('Green tea 40 g', `^${text}`))?.check).toEqual([
      'amount',
    ]);
  });

  test('is whole on a Thai tag with no mark', () => {
    expect(read(stack('ชาเขียว 40 กรัม', '^175'))).toMatchObject({
      amount: '175.00',
      check: ['currency'],
    });
  });

  test.each([
    ['EUR', '1.75', '175.00'],
    ['THB', '175.00', '1.75'],
  ])('of a bare 175 is a guess, for a shopper in %s', (own, amount, other) => {
    expect(read(stack('Green tea 40 g', '^175'), [own])).toMatchObject({
      amount,
      otherAmounts: [other],
      check: ['amount', 'currency'],
    });
  });

  test.each([
    ['may be dear', ['Stand mixer', '^$349'], '3.49', '349.00'],
    ['may be whole', ['Green tea 40 g', '^2149'], '21.49', '2149.00'],
    ['may hold satang', ['Green tea', '^฿4250'], '4250.00', '42.50'],
    ['may have lost its p', ['Green tea', '^85', 'Was £1'], '0.85', '85.00'],
    ['has an equal', ['Green tea', '^£2.00', '^£3.00'], '2.00', '3.00'],
    [
      'needs a card',
      ['Green tea', '^£2.00 Member price', '£3.00'],
      '2.00',
      '3.00',
    ],
  ])('is marked when it %s', (_, texts, amount, other) => {
    const guess = read(stack(...texts));
    expect(guess?.amount).toBe(amount);
    expect(guess?.otherAmounts[0]).toBe(other);
    expect(guess?.check).toContain('amount');
  });

  test.each([
    ['the engine is unsure', [{ ...at('$4.25', 0, 40, 80), confidence: 0.6 }]],
    [
      'it stands out from small print alone',
      [at('40 g', 0, 24, 10), at('4.25', 0, 90, 24)],
    ],
    ['it is small and has no mark', [at('4.25', 0, 90)]],
    [
      'a larger figure is illegible',
      [at('$4.25', 0, 90), at('?/#', 200, 30, 80)],
    ],
    [
      'it is captioned as a saving',
      [at('SAVE', 0, 60), at('$4.25', 0, 84, 80)],
    ],
  ])('is marked when %s', (_, lines) => {
    const guess = read([at('Green tea', 0, 0), ...lines]);
    expect(guess?.amount).toBe('4.25');
    expect(guess?.check).toContain('amount');
  });
});

describe('a unit price', () => {
  test.each([
    '7.00/kg',
    '0.70 per 100g',
    '1 kg = 7,00',
    'Pr/kg 7.00',
    '7,00 le kg',
    '7.00',
  ])('printed as %s confirms raised cents', text => {
    expect(read(stack('Butter 250 g', '^175', text))).toMatchObject({
      amount: '1.75',
      size: size(250, 'g'),
      check: ['currency'],
    });
  });

  test('can show that a figure is whole', () => {
    expect(read(stack('Butter 250 g', '^175', '700.00/kg'))?.amount).toBe(
      '175.00',
    );
  });

  test('that disagrees marks the amount and the size', () => {
    expect(read(stack('Butter 250 g', '^£7.75', '£7.00/kg'))).toMatchObject({
      amount: '7.75',
      otherAmounts: ['1.75', '7.00'],
      check: ['amount', 'size'],
    });
  });

  test('gives back cents that were missed', () => {
    const guess = read(stack('Butter 250 g', '^£1', '£7.00/kg'));
    expect(guess?.amount).toBe('1.75');
    expect(guess?.check).toContain('amount');
  });

  test('does not vouch for a price beside a larger, illegible one', () => {
    const lines = stack('Butter 250 g', '£1.75', '£7.00/kg', '^?/#');
    expect(read(lines)).toMatchObject({ amount: '1.75', check: ['amount'] });
  });

  test('of the former price casts no doubt', () => {
    const lines = stack('Butter 250 g', '^£1.50', 'Was £1.75', '£7.00/kg');
    expect(read(lines)).toMatchObject({ amount: '1.50', check: [] });
  });

  test('as large as the price is known by its captions', () => {
    const lines = [
      at('GRAPE JELLY 32 OZ', 0, 0),
      at('UNIT PRICE', 0, 40, 14),
      at('$2.10', 0, 58, 60),
      at('PER POUND', 0, 122, 14),
      at('YOU PAY', 220, 40, 14),
      at('$4.19', 220, 58, 60),
    ];
    expect(read(lines)).toMatchObject({
      name: 'GRAPE JELLY',
      amount: '4.19',
      size: size(32, 'oz'),
      check: [],
    });
  });

  test('settles whether a weight is of each or of all', () => {
    const lines = stack('Crisps 6 pack 25g', '^£1.80', '£1.20 per 100g');
    expect(read(lines)).toMatchObject({
      quantity: 6,
      size: size(25, 'g'),
      check: [],
    });
  });
});

describe('what the price buys', () => {
  test.each([
    [['1 lbs', '^$3.00'], '3.00', 1, size(1, 'lb')],
    [['16 OZ (454 g)', '^$3.00'], '3.00', 1, size(16, 'oz')],
    [['1,5L', '^€3.00'], '3.00', 1, size(1.5, 'l')],
    [['500gr', '^€3.00'], '3.00', 1, size(500, 'g')],
    [['1 gal', '^$3.79'], '3.79', 1, size(1, 'gal_us')],
    [['4 pints', '^£1.65'], '1.65', 1, size(4, 'pt_imp')],
    [['6 x 33 cl', '^€4.50'], '4.50', 6, size(330, 'ml')],
    [['6/1L', '^€4.50'], '4.50', 6, size(1, 'l')],
    [['12 PK 12 FL OZ', '^$7.49'], '7.49', 12, size(12, 'fl_oz_us')],
    [['600 มล. แพ็ค 12', '^฿55'], '55.00', 12, size(600, 'ml')],
    [['แพ็ค 10 ฟอง', '^฿55'], '55.00', 1, size(10, 'item')],
    [['400g', '^3 for £2.00'], '2.00', 3, size(400, 'g')],
    [['8 oz', '^2/$5', 'Reg $3.29'], '5.00', 2, size(8, 'oz')],
    [['8 oz', '2 FOR', '^$5'], '5.00', 2, size(8, 'oz')],
    [['4 x 125g', '^Any 2 for £3'], '3.00', 8, size(125, 'g')],
    [['50 กรัม', '^2 ชิ้น 35 บาท'], '35.00', 2, size(50, 'g')],
    [['^$2.49/lb', '$5.49/kg'], '2.49', 1, size(1, 'lb')],
    [['^$2.49 lb'], '2.49', 1, size(1, 'lb')],
    [['^69¢', 'per pound'], '0.69', 1, size(1, 'lb')],
    [['^£1.10 per 100g'], '1.10', 1, size(100, 'g')],
    [['^85p each'], '0.85', 1, size(1, 'item')],
    [['^กก.ละ 120 บาท'], '120.00', 1, size(1, 'kg')],
    [['^ขีดละ ๓๕ บ.'], '35.00', 1, size(100, 'g')],
    [['^120', 'บาท/กก.'], '120.00', 1, size(1, 'kg')],
  ])('%j is %s for %i of %j', (texts, amount, quantity, packSize) => {
    expect(read(stack('Farm choice', ...texts))).toMatchObject({
      name: 'Farm choice',
      amount,
      quantity,
      size: packSize,
      check: [],
    });
  });

  test('a size that the engine is unsure of is marked', () => {
    const lines = [
      at('Soup', 0, 0),
      { ...at('400 g', 0, 24), confidence: 0.5 },
      at('€2.10', 0, 50, 80),
    ];
    expect(read(lines)).toMatchObject({
      size: size(400, 'g'),
      check: ['size'],
    });
  });

  test('a single price comes before a multi-buy', () => {
    expect(read(stack('Soup', '^3 for £2.00', 'or 85p each'))).toMatchObject({
      amount: '0.85',
      quantity: 1,
      otherAmounts: ['2.00'],
    });
  });

  test.each([
    [[at('2', 0, 40, 80), at('for', 45, 70), at('$5', 80, 40, 80)], '5.00'],
    [[at('2 ชิ้น', 0, 70, 30), at('35.-', 100, 40, 80)], '35.00'],
  ])('a multi-buy may be set in pieces', (pieces, amount) => {
    expect(read([at('Soup', 0, 0), ...pieces])).toMatchObject({
      amount,
      quantity: 2,
    });
  });

  test('a large figure before lb is a price, even with no mark', () => {
    expect(read(stack('Plums', '^2.49 lb'))).toMatchObject({
      amount: '2.49',
      size: size(1, 'lb'),
    });
  });

  test.each([
    ['size', ['Milk 1 gal', '^€3.79']],
    ['size', ['Tea 80 bags 250g', '^£3.79']],
    ['quantity', ['Soap 90 g', '^£3.79', 'Buy 1 get 1 free']],
    ['quantity', ['Soap 90 g', '£3.79', '^3 for 2']],
    ['quantity', ['สบู่ 90 กรัม', '฿3.79', '^ซื้อ 1 แถม 1']],
  ])('the %s of %j is marked', (field, texts) => {
    expect(read(stack(...texts))).toMatchObject({
      amount: '3.79',
      quantity: 1,
      check: [field],
    });
  });
});

describe('the name', () => {
  test.each([
    [
      ['Stone ground', 'wholemeal flour', '1.5kg'],
      'Stone ground wholemeal flour',
    ],
    [['Flour 1.5kg MILLERS'], 'Flour MILLERS'],
    [['Flour (1.5 kg)'], 'Flour'],
    [['Plain flour, 1.5kg', 'Millers of the Fens'], 'Plain flour'],
    [['Harbour Grocers Ltd', 'Plain flour'], 'Plain flour'],
    [['NEW LOW PRICE', 'Plain flour', 'Product of Canada'], 'Plain flour'],
    [['48213 Plain flour'], 'Plain flour'],
    [['Special K'], 'Special K'],
    [['7 Up Regular'], '7 Up Regular'],
    [['Milk 3.25%'], 'Milk 3.25%'],
    [['นม'], 'นม'],
    [['นม', '1-31 มี.ค. 69'], 'นม'],
    [['Plain flour', '31 Mar 2026'], 'Plain flour'],
    [
      ['น้ำมันรำข้าวบริสุทธิ์', 'Pure rice bran oil 1 L'],
      'น้ำมันรำข้าวบริสุทธิ์',
    ],
    [['นมสดลดไขมันสูตรพิเศษ ขนาด 830 มล.'], 'นมสดลดไขมันสูตรพิเศษ'],
    [['น้ำตาลละเอียด'], 'น้ำตาลละเอียด'],
    [['น้ำปลาแท้ตราเรือใบ 700 มล.', 'Fish sauce'], 'น้ำปลาแท้ตราเรือใบ'],
  ])('in %j is %s', (texts, name) => {
    expect(read(stack(...texts, '^2.10'))).toMatchObject({
      name,
      amount: '2.10',
    });
  });

  test.each([
    ['80 g Crisps Original £2.10', 'Crisps Original'],
    ['80 กรัม สาหร่ายรสดั้งเดิม ฿2.10', 'สาหร่ายรสดั้งเดิม'],
    ['Plain flour 1 kg only £2.10', 'Plain flour'],
    ['แป้งสาลี 1 กก. ราคา 2.10 บาท', 'แป้งสาลี'],
  ])('may share its line, as in %s', (text, name) => {
    expect(read(stack(text))).toMatchObject({
      name,
      amount: '2.10',
      check: [],
    });
  });

  test('is not a larger slogan above it', () => {
    const lines = [
      at('Big Value', 20, -34, 32),
      ...stack('Plain flour 1kg', '^£2.10'),
    ];
    expect(read(lines)?.name).toBe('Plain flour');
  });

  test('may stand under the price', () => {
    expect(read(stack('^£2.10', 'Plain flour'))?.name).toBe('Plain flour');
  });

  test('is not the lettering on a packet behind the tag', () => {
    const lines = [
      ...stack('Plain flour', '^£2.10'),
      at('Golden Harvest', 0, 260, 110),
    ];
    expect(read(lines)?.name).toBe('Plain flour');
  });
});

describe('in a photo', () => {
  const tag = [
    at('Wholegrain mustard', 300, 100, 24),
    at('185g', 300, 130),
    at('£1', 520, 140, 90),
    at('35', 612, 144, 40),
  ];
  const mustard = {
    name: 'Wholegrain mustard',
    amount: '1.35',
    size: size(185, 'g'),
  };

  test.each([
    ['left', [at('sauce', 0, 100, 24), at('£2.80', 0, 140, 94)]],
    ['right', [at('Horseradish sau', 760, 100, 24), at('250g', 760, 130)]],
  ])('a neighbour at the %s edge is passed over', (_, neighbour) => {
    expect(read([...neighbour, ...tag])).toMatchObject(mustard);
  });

  test.each([0.3, -0.3, Math.PI / 2, Math.PI])(
    'a tag turned by %d reads',
    angle => {
      const turned = tag.map(({ text, box }) => {
        const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
        return {
          text,
          box: {
            ...box,
            x: 900 + x * Math.cos(angle) - y * Math.sin(angle) - box.width / 2,
            y: 900 + x * Math.sin(angle) + y * Math.cos(angle) - box.height / 2,
            angle,
          },
        };
      });
      expect(read(turned)).toMatchObject({ ...mustard, check: [] });
    },
  );
});
