import fc from 'fast-check';
import { UNITS } from '../constants/units';
import { baseAmountOf, readSize, sizeText } from './sizes';
import { convertSize, unitsPreferring } from './unitSystems';

test.each([
  ['1,500', 'g', 1500],
  ['1.500', 'item', 1500],
  ['1,500', 'kg', 1.5],
  ['0.750', 'ml', 0.75],
  ['.33', 'l', 0.33],
  ['1.234,56', 'g', 1234.56],
  ['๕๐๐', 'g', 500],
])('%s %s is %d', (text, unit, value) => {
  expect(readSize(text, unit)).toEqual({ ok: true, value });
});

test.each([
  ['0', 'zero'],
  ['100000.5', 'tooLarge'],
  ['0.00001', 'tooManyDecimals'],
  ['1.2.3', 'badSeparators'],
  ['-5', 'negative'],
])('%s is refused as %s', (text, problem) => {
  expect(readSize(text, 'kg')).toEqual({ ok: false, problem });
});

test.each([
  [1, 0.186, 'kg', 186],
  [6, 330, 'ml', 1980],
  [1, 16, 'oz', 453.592],
  [2, 1, 'gal_us', 7570.82],
  [1, 4, 'pt_imp', 2273.044],
  [3, null, null, 3],
])('%i packs of %s %s hold %d', (quantity, sizeValue, sizeUnit, base) => {
  expect(baseAmountOf({ quantity, sizeValue, sizeUnit })).toBe(base);
});

test('any size reads back from its field unchanged', () => {
  const size = fc.record({
    value: fc
      .tuple(fc.integer({ min: 1, max: 99_999 }), fc.nat(4))
      .map(([digits, places]) => digits / 10 ** places),
    unit: fc.constantFrom(...Object.keys(UNITS)),
  });
  fc.assert(
    fc.property(size, ({ value, unit }) => {
      expect(readSize(sizeText({ value, unit }), unit)).toEqual({
        ok: true,
        value,
      });
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [{ value: 1, unit: 'lb' }, 'metric', 'GBP', { value: 454, unit: 'g' }],
  [{ value: 1, unit: 'gal_us' }, 'metric', 'USD', { value: 3.79, unit: 'l' }],
  [
    { value: 1, unit: 'l' },
    'imperial',
    'USD',
    { value: 33.8, unit: 'fl_oz_us' },
  ],
  [
    { value: 1, unit: 'l' },
    'imperial',
    'GBP',
    { value: 35.2, unit: 'fl_oz_imp' },
  ],
  [{ value: 1, unit: 'l' }, 'metric', 'GBP', null],
  [{ value: 6, unit: 'item' }, 'imperial', 'GBP', null],
])('%j in %s, for %s', (size, system, currency, converted) => {
  expect(convertSize(size, system, currency)).toEqual(converted);
});

test.each(['metric', 'imperial'])(
  'preferring %s still offers every unit once',
  system => {
    expect(unitsPreferring(system, 'USD').sort()).toEqual(
      Object.keys(UNITS).sort(),
    );
  },
);
