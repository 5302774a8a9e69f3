import fc from 'fast-check';
import { UNITS } from '../constants/units';
import { price, prices } from '../test/sampleRecords';
import { unitPriceOf } from './unitPrice';
import { judge, judgeSaved } from './verdict';

const verdictOn = (offer, history) => judge(unitPriceOf(offer), history);

test.each([
  [60, 'great'],
  [60.01, 'good'],
  [66.5, 'good'],
  [66.51, 'normal'],
  [76.99, 'normal'],
  [77, 'expensive'],
])('against 60, 70 and 80, %d is %s', (major, label) => {
  expect(verdictOn(price(major), prices([60, 70, 80])).label).toBe(label);
});

test('฿50 for 500 g matches ฿100 for 1 kg', () => {
  const half = price(50, { sizeValue: 500, sizeUnit: 'g' });
  expect(verdictOn(half, prices([100, 110, 120]))).toMatchObject({
    label: 'great',
    matchesLowest: true,
  });
});

test('a Normal price never shows the percentage of another label', () => {
  const history = prices([60, 70, 80]);
  expect(verdictOn(price(66.51), history).percentOverUsual).toBe(-4);
  expect(verdictOn(price(76.99), history).percentOverUsual).toBe(9);
});

test('a saved price is not one of its own three others', () => {
  const history = prices([40, 45, 50]);
  expect(judgeSaved(history[2], history)).toMatchObject({
    label: null,
    needed: 1,
  });
});

test('other currencies and dimensions never count', () => {
  const history = [
    ...prices([1, 2, 3], { currency: 'USD' }),
    ...prices([1, 2, 3], { sizeUnit: 'l' }),
  ];
  expect(verdictOn(price(40), history)).toMatchObject({
    label: null,
    needed: 3,
    lastSeen: null,
  });
});

test('the thresholds are exact for every unit, size and quantity', () => {
  const pack = fc.record({
    sizeUnit: fc.constantFrom(...Object.keys(UNITS)),
    sizeValue: fc
      .integer({ min: 1, max: 5_000_000 })
      .map(value => value / 1000),
  });
  const whole = max => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(pack, whole(100_000), whole(24), (size, step, quantity) => {
      const history = [10, 100, 150].map(percent =>
        price(0, { ...size, priceMinor: step * percent }),
      );
      const labelAt = (percent, nudge) =>
        verdictOn(
          price(0, {
            ...size,
            quantity,
            priceMinor: step * percent * quantity + nudge,
          }),
          history,
        ).label;
      expect([
        labelAt(10, 0),
        labelAt(10, 1),
        labelAt(95, 0),
        labelAt(95, 1),
        labelAt(110, -1),
        labelAt(110, 0),
      ]).toEqual(['great', 'good', 'good', 'normal', 'normal', 'expensive']);
    }),
    { numRuns: 500 },
  );
});
