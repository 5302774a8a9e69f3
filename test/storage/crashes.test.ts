import { isDeepStrictEqual } from 'node:util';
import { findKey } from 'es-toolkit/object';
import { createPriceStore } from '../../services/storage/createPriceStore';
import type { Change, PriceStore } from '../../types/storage';
import { createFakeDevice, type FakeDevice, type Fault } from './fakeDevice';
import {
  historyOf,
  merchant,
  observation,
  product,
  saving,
  SETTINGS,
} from './fixtures';
import {
  callsOf,
  contentsAfter,
  contentsOf,
  FAULTS,
  isTidy,
  launch,
  launchWith,
  succeeds,
  tamper,
  truncate,
} from './harness';

/** Two pages, each with prices of every product and merchant. */
const HISTORY = historyOf(510);
const PRICES = HISTORY.put.observations;
const OF_PRODUCT = PRICES.filter(({ productId }) => productId === 'p0');
const AT_MERCHANT = PRICES.filter(({ merchantId }) => merchantId === 'm0');

const NEW_PRICE: Change = {
  put: {
    products: [product(9)],
    merchants: [merchant(9)],
    observations: [observation(999, { productId: 'p9', merchantId: 'm9' })],
  },
  settings: { ...SETTINGS, lastCurrency: 'USD' },
};

type Action = [name: string, earlier: Change[], change: Change];

const FIRST_SAVE: Action = ['the first save', [], NEW_PRICE];

const ACTIONS: Action[] = [
  ['a save with a new product and merchant', [HISTORY], NEW_PRICE],
  ['a save that starts a page', [historyOf(500)], NEW_PRICE],
  ['an edit', [HISTORY], saving(observation(3, { priceMinor: 1 }))],
  [
    'a deletion that empties a page',
    [historyOf(1)],
    { delete: { observations: ['o0'] } },
  ],
  [
    'a merge',
    [HISTORY],
    {
      ...saving(...OF_PRODUCT.map(price => ({ ...price, productId: 'p1' }))),
      delete: { products: ['p0'] },
    },
  ],
  [
    "a product's deletion",
    [HISTORY],
    {
      delete: {
        products: ['p0'],
        observations: OF_PRODUCT.map(({ id }) => id),
      },
    },
  ],
  [
    "a merchant's deletion",
    [HISTORY],
    {
      ...saving(...AT_MERCHANT.map(price => ({ ...price, merchantId: null }))),
      delete: { merchants: ['m0'] },
    },
  ],
  ['a change of settings', [HISTORY], { settings: NEW_PRICE.settings }],
];

/** Makes the change once for each of its calls, with the fault at that call. */
async function interruptEachCall(
  earlier: Change[],
  change: Change,
  fault: Fault,
) {
  const states = {
    before: await contentsAfter(...earlier),
    after: await contentsAfter(...earlier, change),
  };
  const stateOf = (store: PriceStore) =>
    findKey(states, state => isDeepStrictEqual(state, contentsOf(store)));

  const rehearsal = await launchWith(...earlier);
  const start = createFakeDevice(rehearsal.device);
  const calls = await callsOf(rehearsal.device, () =>
    rehearsal.store.write(change),
  );
  const runs = [];
  for (const at of calls.keys()) {
    const { device, store } = await launch(createFakeDevice(start));
    device.plan(fault, at);
    const told = (await succeeds(store.write(change))) ? 'after' : 'before';
    await device.settle();
    runs.push({ at, device, told, shown: stateOf(store) });
  }
  return { runs, stateOf, swap: calls.lastIndexOf('setItem index') };
}

describe.each(FAULTS)('with a %s at any call', fault => {
  it.each([FIRST_SAVE, ...ACTIONS])(
    '%s is all or nothing',
    async (_, earlier, change) => {
      const { runs, stateOf, swap } = await interruptEachCall(
        earlier,
        change,
        fault,
      );
      expect([runs[0].told, runs[swap + 1].told]).toEqual(['before', 'after']);

      for (const { at, device, told, shown } of runs) {
        const diedUntold = fault === 'killLate' && at === swap;
        const outcome = diedUntold ? 'after' : told;
        const isEmpty = earlier.length === 0 && outcome === 'before';
        const { store, health } = await launch(device);

        expect([at, stateOf(store)]).toEqual([at, outcome]);
        expect([at, shown]).toEqual([at, told]);
        expect([at, health.state]).toEqual([at, isEmpty ? 'fresh' : 'whole']);
        expect([at, isTidy(device)]).toEqual([at, true]);
      }
    },
  );

  it.each(ACTIONS)(
    '%s leaves a whole recovery copy',
    async (_, earlier, change) => {
      const { runs, stateOf } = await interruptEachCall(earlier, change, fault);

      for (const { at, device, told } of runs) {
        device.database.clear();
        const { store, health } = await launch(device);

        expect([at, health.state]).toEqual([at, 'restored']);
        expect(['before', told]).toContain(stateOf(store));
      }
    },
  );

  it.each<[string, (device: FakeDevice) => unknown]>([
    ['a wiped database', ({ database }) => database.clear()],
    ['a damaged index', ({ database }) => tamper(database, 'index', truncate)],
    [
      'a damaged page',
      ({ database }) => tamper(database, 'products', truncate),
    ],
    ['a lost recovery copy', ({ files }) => files.clear()],
  ])('repairing %s can be tried again', async (_, harm) => {
    const { device: start, store: original } = await launchWith(historyOf(5));
    harm(start);
    const rehearsal = await launch(createFakeDevice(start));

    for (const at of rehearsal.device.calls.keys()) {
      const device = createFakeDevice(start);
      device.plan(fault, at);
      await succeeds(createPriceStore(device.backend, device.recovery).open());
      const { store, health } = await launch(device);

      expect(contentsOf(store)).toEqual(contentsOf(original));
      expect(['whole', 'restored']).toContain(health.state);
      expect([at, isTidy(device)]).toEqual([at, true]);
    }
  });
});

describe('with the database wiped at any call', () => {
  it.each(ACTIONS)('%s is all or nothing', async (_, earlier, change) => {
    const { runs, stateOf } = await interruptEachCall(earlier, change, 'wipe');

    for (const { device, told } of runs) {
      const { store, health } = await launch(device);

      expect([
        ['whole', told],
        ['restored', told],
        ['restored', 'before'],
      ]).toContainEqual([health.state, stateOf(store)]);
    }
  });
});

it('takes back a swap that landed but could not be confirmed', async () => {
  const { device, store } = await launchWith(historyOf(1));
  device.plan('failLate', 2);
  device.plan('fail', 3);

  const calls = await callsOf(device, () =>
    expect(store.write(saving(observation(1)))).rejects.toThrow(),
  );

  expect(calls.slice(2, 4)).toEqual(['setItem index', 'getItem index']);
  expect(isTidy(device)).toBe(true);
  expect((await launch(device)).store.list('observations')).toHaveLength(1);
});
