import { textOf } from './glyphs';
import { settleTwins } from './twins';

const settle = (read, candidates = []) =>
  textOf(
    settleTwins([...read].map(text => ({ text, score: 1, at: 0, candidates }))),
  );

test.each([
  ['25O g', '250 g'],
  ['1O.5ON', '10.50N'],
  ['O.35', '0.35'],
  ['SOOML', '500ML'],
  ['COLA 2.SL', 'COLA 2.5L'],
  ['PRETZELS 160Z', 'PRETZELS 16OZ'],
  ['TOMAT0 N00DLES', 'TOMATO NOODLES'],
  ['Olive 0il 750m1', 'Olive Oil 750ml'],
  ['2 Ib', '2 lb'],
  ['1.2 k9 @ 3.10/k9', '1.2 kg @ 3.10/kg'],
  ['RS 4,50', 'R$ 4,50'],
  ['RH7.20', 'RM7.20'],
])('%s is %s', (read, meant) => {
  expect(settle(read)).toBe(meant);
});

test.each([
  'H2O',
  '20oz',
  '10OZ',
  '50off',
  'EUR0.50',
  'RM4.50Z',
  'RS 120',
  '2.41',
  '199',
])('%s stays', text => {
  const rivals = [...'gl'].map(rival => ({ text: rival, score: 0.05 }));
  expect(settle(text, rivals)).toBe(text);
});

test('takes 9 for g only if the reader considered that', () => {
  expect(settle('40 9')).toBe('40 9');
  expect(settle('40 9', [{ text: 'g', score: 0.2 }])).toBe('40 g');
});
