import fc from 'fast-check';
import { CURRENCIES, currencyForMark } from './currencies';
import { amountText, readPrice, showMoney } from './money';
import { sumDecimals } from './numbers';

test.each([
  ['89', 'THB', 8900],
  ['1,99', 'EUR', 199],
  ['1.234,56', 'EUR', 123456],
  ['1,234.56', 'USD', 123456],
  ['1,234,56', 'USD', 123456],
  ['1\u202f234,56 €', 'EUR', 123456],
  ['CHF 1’234.50', 'CHF', 123450],
  ['Rs. 1,23,456', 'INR', 12345600],
  ['1,5', 'THB', 150],
  ['.33', 'USD', 33],
  ['$.50', 'CAD', 50],
  ['Rs.50', 'INR', 5000],
  ['12.', 'THB', 1200],
  ['007', 'THB', 700],
  ['1,500', 'THB', 150000],
  ['1.500', 'THB', 150000],
  ['1.250', 'KWD', 1250],
  ['1,000.250', 'KWD', 1000250],
  ['¥1,280', 'JPY', 1280],
  ['1280.00', 'JPY', 1280],
  ['฿ ๑,๒๓๔.๕๐', 'THB', 123450],
  ['39.- บาท', 'THB', 3900],
  ['59บ.', 'THB', 5900],
  ['kr 39,–', 'NOK', 3900],
  ['１２．５０', 'THB', 1250],
  ['١٫٢٥٠', 'KWD', 1250],
  [' thb 89 ', 'THB', 8900],
  ['10,000,000', 'THB', 1_000_000_000],
])('%s in %s is %i minor units', (text, currency, value) => {
  expect(readPrice(text, currency)).toEqual({ ok: true, value });
});

test.each([
  ['', 'THB', 'missing'],
  ['฿', 'THB', 'missing'],
  ['0.00', 'THB', 'zero'],
  ['0.750', 'THB', 'tooManyDecimals'],
  ['1234.567', 'THB', 'tooManyDecimals'],
  ['12.5', 'JPY', 'tooManyDecimals'],
  ['1.2.3', 'THB', 'badSeparators'],
  ['2 65', 'THB', 'badSeparators'],
  ['1,,5', 'THB', 'badSeparators'],
  ['-5', 'THB', 'negative'],
  ['4.00-', 'THB', 'negative'],
  ['1e3', 'THB', 'notANumber'],
  ['abc', 'THB', 'notANumber'],
  ['2⁶⁵', 'THB', 'notANumber'],
  ['€5', 'THB', 'otherCurrency'],
  ['10000000.01', 'THB', 'tooLarge'],
  ['9'.repeat(41), 'THB', 'tooLarge'],
])('"%s" in %s is refused as %s', (text, currency, problem) => {
  expect(readPrice(text, currency)).toEqual({ ok: false, problem });
});

test.each([
  [123450, 'THB', '฿1,234.50'],
  [5, 'USD', '$0.05'],
  [500, 'CAD', 'CAD\u00a05.00'],
  [1280, 'JPY', '¥1,280'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('%i in %s shows as %s', (minor, currency, shown) => {
  expect(showMoney(minor, currency)).toBe(shown);
});

test.each([
  ['$', ['THB', 'CAD'], { code: 'CAD', doubtful: false }],
  ['$', ['THB'], { code: 'USD', doubtful: true }],
  ['£', ['THB'], { code: 'GBP', doubtful: false }],
  ['บาท', ['USD'], { code: 'THB', doubtful: false }],
  ['constructor', [], null],
])('the mark %s, for a shopper who uses %j', (mark, own, meaning) => {
  expect(currencyForMark(mark, own)).toEqual(meaning);
});

test('decimals add up exactly', () => {
  expect(sumDecimals(['0.1', '0.20', '3'])).toBe('3.30');
});

test('any amount reads back from a field, from the screen and in the other style', () => {
  const swapSeparators = text =>
    text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
  const inThai = text => text.replace(/\d/g, digit => '๐๑๒๓๔๕๖๗๘๙'[digit]);
  fc.assert(
    fc.property(
      fc.constantFrom(...CURRENCIES),
      fc.integer({ min: 1, max: 10_000_000 }),
      ({ code }, value) => {
        const shown = showMoney(value, code);
        for (const text of [
          amountText(value, code),
          shown,
          swapSeparators(shown),
          inThai(shown),
        ]) {
          expect(readPrice(text, code)).toEqual({ ok: true, value });
        }
      },
    ),
    { numRuns: 1000 },
  );
});

test('whatever is accepted is a whole number of minor units within the limit', () => {
  const keys = fc.constantFrom(..."0123456789.,-' $฿๕e");
  fc.assert(
    fc.property(fc.string({ unit: keys }), text => {
      const result = readPrice(text, 'THB');
      fc.pre(result.ok);
      expect(
        Number.isInteger(result.value) &&
          result.value > 0 &&
          result.value <= 1e9,
      ).toBe(true);
    }),
    { numRuns: 500 },
  );
});
