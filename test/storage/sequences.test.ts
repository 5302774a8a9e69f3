import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import type { Change, PriceStore } from '../../types/storage';
import { createMemoryStore } from '../memoryStore';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import {
  historyOf,
  merchant,
  observation,
  product,
  SETTINGS,
} from './fixtures';
import {
  contentsOf,
  FAULTS,
  isTidy,
  launch,
  launchWith,
  nothingElse,
  succeeds,
} from './harness';

/** Two more prices fill its page. */
const ALMOST_A_PAGE = historyOf(498);

const numbers = fc.array(fc.constantFrom(0, 1, 2, 497, 498, 499, 500, 501), {
  maxLength: 4,
});
const ids = (prefix: string) => numbers.map(all => all.map(n => prefix + n));
const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 5 });
const records = <T>(make: (n: number, text: string) => T) =>
  fc.tuple(numbers, text).map(([all, words]) => all.map(n => make(n, words)));

const anyChange: fc.Arbitrary<Change> = fc.record(
  {
    put: fc.record({
      products: records(product),
      merchants: records(merchant),
      observations: records((n, note) => observation(n, { note })),
    }),
    delete: fc.record({
      products: ids('p'),
      merchants: ids('m'),
      observations: ids('o'),
    }),
    settings: fc
      .constantFrom('USD', 'EUR')
      .map(lastCurrency => ({ ...SETTINGS, lastCurrency })),
  },
  { requiredKeys: [] },
);

const anyStep = fc.record({
  /** Null deletes everything. */
  change: fc.option(anyChange, { freq: 10 }),
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 4 }),
  faultAt: fc.noBias(fc.nat(14)),
  afterwards: fc.constantFrom(
    'carry on',
    'carry on',
    'restart',
    'lose the database',
  ),
});
type Step = typeof anyStep extends fc.Arbitrary<infer T> ? T : never;

const agree = (a: PriceStore, b: PriceStore) =>
  isDeepStrictEqual(contentsOf(a), contentsOf(b));

/** Starts as the app does, finishing a deletion that was interrupted. */
async function restart(device: FakeDevice) {
  const { store, health } = await launch(device);
  expect(health.state).not.toBe('damaged');
  if (health.state === 'erasing') {
    await store.deleteAll(nothingElse);
  }
  expect(isTidy(device)).toBe(true);
  return store;
}

async function play(device: FakeDevice, model: PriceStore, steps: Step[]) {
  let store = await restart(device);

  for (const { change, fault, faultAt, afterwards } of steps) {
    const act = (on: PriceStore) =>
      change ? on.write(change) : on.deleteAll(nothingElse);
    if (fault) {
      device.plan(fault, faultAt);
    }
    const succeeded = await succeeds(act(store));
    await device.restart();

    // Only then may an action have taken effect without saying so.
    const wasCutOff = fault?.startsWith('kill') || (!change && !succeeded);
    if (wasCutOff || afterwards !== 'carry on') {
      store = await restart(device);
    }
    if (succeeded || (wasCutOff && !agree(store, model))) {
      await act(model);
    }
    expect(agree(store, model)).toBe(true);

    if (afterwards === 'lose the database') {
      device.database.clear();
    }
  }
  return restart(device);
}

it.each([
  [1000, 'nothing', []],
  [100, 'almost a full page', [ALMOST_A_PAGE]],
])(
  '%i faulty sequences that start from %s match the in-memory store',
  async (numRuns, _, earlier) => {
    const { device: start } = await launchWith(...earlier);

    await fc.assert(
      fc.asyncProperty(
        fc.array(anyStep, { minLength: 3, maxLength: 10 }),
        async steps => {
          const model = createMemoryStore(earlier[0]);
          const store = await play(createFakeDevice(start), model, steps);

          expect(agree(store, model)).toBe(true);
        },
      ),
      { numRuns },
    );
  },
);
