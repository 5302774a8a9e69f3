import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { keyBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { drawReceipt, drawTag } from '../samples/draw';
import { SAMPLE_DRAWINGS } from '../samples/drawings';
import { photograph } from '../samples/photograph';

const RAISED = '<tspan font-size="66" dy="-48">$1</tspan>';
const tag = (price, name = 'Peanut butter', size = '340 g') =>
  drawTag({ name, size, price, unitPrice: '' }).replace(/\^(\d\d)/, RAISED);

const TAGS = [
  ['raised-cents', tag('$12^65'), { amount: '12.65', currency: 'USD' }],
  ['pound', tag('£1.80'), { amount: '1.80', currency: 'GBP', check: [] }],
  ['euro', tag('3,49 €'), { amount: '3.49', currency: 'EUR' }],
  ['baht-among-eights', tag('฿88'), { amount: '88.00', currency: 'THB' }],
  [
    'thai',
    tag('42 บาท', 'น้ำปลาแท้', '700 มล.'),
    {
      name: 'น้ำปลาแท้',
      amount: '42.00',
      currency: 'THB',
      size: { value: 700, unit: 'ml' },
    },
  ],
  [
    'thai-digits',
    tag('๘๙ บาท', 'น้ำตาลทราย', '๒ กก.'),
    {
      amount: '89.00',
      size: { value: 2, unit: 'kg' },
      check: expect.arrayContaining(['amount']),
    },
  ],
];
const MANY_ITEMS = range(60).map(index => [
  ['RICE', 'GREEN TEA', 'BUTTER'][index % 3],
  `${index + 1}.25`,
]);

const folder = mkdtempSync(path.join(tmpdir(), 'score-'));

function addPhoto(id, photo, label) {
  const file = path.join(folder, label.kind, id);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.jpg`, photo);
  writeFileSync(`${file}.json`, JSON.stringify(label));
}

const score = (...words) =>
  execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts'), ...words],
    { encoding: 'utf8', stdio: 'pipe' },
  );

let guesses;

beforeAll(async () => {
  for (const [id, svg, { amount }] of TAGS) {
    addPhoto(id, await photograph(svg), { kind: 'tag', amount });
  }
  addPhoto('no-picture', 'Only text', { kind: 'tag', amount: '1.00' });

  const thai = sharp(await photograph(SAMPLE_DRAWINGS.thaiReceipt.svg));
  addPhoto('sideways', await thai.rotate(270).toBuffer(), { kind: 'receipt' });
  const long = drawReceipt({
    merchant: 'CORNER MART',
    heading: [],
    items: MANY_ITEMS,
    totals: [['TOTAL', '1845.00']],
    farewell: '',
  });
  addPhoto('long', await photograph(long), { kind: 'receipt' });

  const lines = score('--json', folder).trimEnd().split('\n');
  guesses = keyBy(
    lines.map(line => JSON.parse(line)),
    guess => guess.id,
  );
});

afterAll(() => rmSync(folder, { recursive: true }));

test.each(TAGS)('reads the %s tag', (id, _, guess) => {
  expect(guesses[id]).toMatchObject(guess);
});

test('reads nothing from a file that is no picture', () => {
  expect(guesses['no-picture']).toMatchObject({ name: null, amount: null });
});

test('reads a Thai receipt that lies sideways', () => {
  expect(guesses.sideways).toMatchObject({
    merchant: 'ร้านบ้านสวน',
    items: [
      { name: 'นมสด', amount: '48.00' },
      { name: 'น้ำปลา', amount: '32.00' },
      { name: 'ขนมปัง', amount: '40.00' },
    ],
  });
});

test('reads each line of a long receipt once', () => {
  expect(guesses.long.items).toEqual(
    MANY_ITEMS.map(([name, amount]) => ({ name, amount })),
  );
});

test('prints the figures of a set', () => {
  expect(score(path.join(folder, 'tag'))).toMatch(/price +85\.7% \(6 of 7\)/);
});

test('says how it is used when given no photos', () => {
  expect(() => score()).toThrow('Usage: npm run -s score -- FOLDER');
});
