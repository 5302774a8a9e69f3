import { findAmounts } from './amounts';

test.each([
  ['$3.49', { minor: 349, mark: '$', pointed: true, negative: false }],
  ['3,49 €', { minor: 349, mark: '€', pointed: true }],
  ['R$ 3,49', { minor: 349, mark: 'R$' }],
  ['3. 49', { minor: 349, pointed: true }],
  ['MILK .99', { minor: 99, start: 5, end: 8 }],
  ['1,837.00V', { minor: 183700, mark: null, pointed: true }],
  ['1,837', { minor: 183700, pointed: false }],
  ['39.-', { minor: 3900, pointed: true, negative: false }],
  ['ลด59บ', { minor: 5900, mark: 'บ' }],
  ['99p', { minor: 99, mark: 'p' }],
  ['12.6¢', { minor: 13, mark: '¢' }],
  ['ROLLS 12P', { mark: null }],
  ['3.49C', { minor: 349, mark: null }],
  ['SHOWER GEL 3.49', { mark: null }],
  ['265', { minor: 26500, figure: '265', mark: null, pointed: false }],
  ['4.00-', { minor: 400, negative: true }],
  ['-฿4', { minor: 400, negative: true }],
  ['£-4.00', { minor: 400, negative: true }],
  ['COLA-4.00', { minor: 400, negative: false }],
])('%s holds %j', (text, amount) => {
  expect(findAmounts(text, null)).toMatchObject([amount]);
});

test.each([
  ['2 $3.99', [null, '$']],
  ['2 € 3.99', [null, '€']],
  ['$ 1.50 $ 3.00', ['$', '$']],
  ['1,50 € 3,00 €', ['€', '€']],
])('the marks in %s go to the right numbers', (text, marks) => {
  expect(findAmounts(text, null).map(({ mark }) => mark)).toEqual(marks);
});

test.each([
  ['1,280', 'JPY', 1280],
  ['1.250', 'KWD', 1250],
])('%s in %s is %i minor units', (text, currency, minor) => {
  expect(findAmounts(text, currency)).toMatchObject([{ minor }]);
});

test.each(['0.00', '14.03.26', '4006381333931'])('%s is no amount', text => {
  expect(findAmounts(text, null)).toEqual([]);
});
