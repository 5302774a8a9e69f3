import { price, prices } from '../test/sampleRecords';
import { figuresOf, groupsOf } from './figures';
import { roundUnitPrice, unitPriceOf } from './unitPrice';

const figuresFor = history => figuresOf(groupsOf(history)[0]);

test('current is the latest day, and then the latest saved', () => {
  const history = [price(1), price(2), price(3, { observedOn: '2026-01-01' })];
  expect(figuresFor(history).current.observation).toBe(history[1]);
});

test('the usual of an even count lies between two, near the newer', () => {
  const history = prices([45, 10, 40, 90]);
  const { usual } = figuresFor(history);
  expect([roundUnitPrice(usual.price), usual.near, usual.observation]).toEqual([
    '4.25',
    true,
    history[2],
  ]);
});

test('ties for lowest and highest show the most recent', () => {
  const history = prices([10, 90, 10, 90, 50]);
  const { lowest, highest } = figuresFor(history);
  expect([lowest.observation, highest.observation]).toEqual([
    history[2],
    history[3],
  ]);
});

test.each([
  [3.79, 1, 1, 'gal_us', '1.00'],
  [4.5, 6, 330, 'ml', '2.27'],
  [1.11, 1, 0.186, 'kg', '0.60'],
  [10.05, 1, 1, 'kg', '1.01'],
  [0.55, 1, 1, 'kg', '0.055'],
  [3.99, 1, 1000, 'item', '0.0040'],
  [9.99, 1, 100, 'item', '0.10'],
  [0.01, 1, 100_000, 'kg', '0.000000010'],
])(
  '%d for %i × %d %s has the unit price %s',
  (major, quantity, sizeValue, sizeUnit, shown) => {
    expect(
      roundUnitPrice(
        unitPriceOf(price(major, { quantity, sizeValue, sizeUnit })),
      ),
    ).toBe(shown);
  },
);
