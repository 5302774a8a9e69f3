import { findSizes } from './sizes';

test.each([
  ['1 lbs', 1, 1, 'lb'],
  ['16 OZ', 1, 16, 'oz'],
  ['1,5L', 1, 1.5, 'l'],
  ['1,500 ml', 1, 1500, 'ml'],
  ['.33 l', 1, 0.33, 'l'],
  ['500gr', 1, 500, 'g'],
  ['500-g-Packung', 1, 500, 'g'],
  ['1/2 gal', 1, 0.5, 'gal_us'],
  ['HALF GALLON', 1, 0.5, 'gal_us'],
  ['Eggs, dozen', 1, 12, 'item'],
  ['½ lb', 1, 0.5, 'lb'],
  ['6 x 33 cl', 6, 330, 'ml'],
  ['6/330ml', 6, 330, 'ml'],
  ['330mlx6', 6, 330, 'ml'],
  ['12 eggs', 1, 12, 'item'],
  ['2 dozen', 1, 24, 'item'],
  ['pack of 4', 1, 4, 'item'],
  ['แพ็ค 6', 1, 6, 'item'],
  ['แพ็ค 6 ขวด', 1, 6, 'item'],
  ['ขนม50ก', 1, 50, 'g'],
  ['ข้าว 5 กก.', 1, 5, 'kg'],
  ['3 ขีด', 1, 300, 'g'],
  ['2 กล่อง', 1, 2, 'item'],
  ['นม 180มล.x4', 4, 180, 'ml'],
])('%s is %i of %d %s', (text, quantity, value, unit) => {
  expect(findSizes(text, 'USD')).toMatchObject([
    { quantity, size: { value, unit }, doubtful: false },
  ]);
});

test.each([
  ['USD', 'pt_us', false],
  ['GBP', 'pt_imp', false],
  ['CAD', 'pt_us', true],
  [null, 'pt_us', true],
])('a pint priced in %s is %s', (currency, unit, doubtful) => {
  expect(findSizes('1 pt', currency)).toMatchObject([
    { size: { unit }, doubtful },
  ]);
});

test.each([
  '2 large',
  '$2.49 lb',
  '3A7G',
  '0 g',
  '999999 kg',
  '5 ก.พ. 69',
  '2 กาแฟ',
])('%s holds no size', text => expect(findSizes(text, null)).toEqual([]));
