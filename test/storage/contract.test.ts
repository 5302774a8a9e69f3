import { createPriceStore } from '../../services/storage/createPriceStore';
import { StorageError } from '../../types/errors';
import { createMemoryStore, type MemoryStore } from '../memoryStore';
import { createFakeDevice } from './fakeDevice';
import {
  historyOf,
  merchant,
  observation,
  product,
  saving,
  SETTINGS,
} from './fixtures';
import { contentsOf, nothingElse } from './harness';

const NOTHING = {
  products: {},
  merchants: {},
  observations: {},
  settings: null,
};

function createProductionStore(): MemoryStore {
  const { backend, recovery } = createFakeDevice();
  return {
    ...createPriceStore(backend, recovery),
    failNextWrite() {
      jest.spyOn(backend, 'setItem').mockRejectedValueOnce(new Error('Full'));
    },
  };
}

describe.each([
  ['the production store', createProductionStore],
  ['the in-memory store', createMemoryStore],
])('%s', (_, createStore) => {
  let store: MemoryStore;

  beforeEach(async () => {
    store = createStore();
    await store.open();
  });

  it('starts fresh and empty', async () => {
    expect(await store.open()).toEqual({ state: 'fresh' });
    expect(contentsOf(store)).toEqual(NOTHING);
    expect(store.get('products', 'p0')).toBeUndefined();
  });

  it('keeps what was written when it is opened again', async () => {
    await store.write(historyOf(1));

    expect(await store.open()).toEqual({ state: 'whole' });
    expect(contentsOf(store)).toEqual({
      products: { p0: product(0), p1: product(1), p2: product(2) },
      merchants: { m0: merchant(0), m1: merchant(1) },
      observations: { o0: observation(0) },
      settings: SETTINGS,
    });
  });

  it('hands out the records it was given, not copies', async () => {
    const price = observation(0);
    await store.write(saving(price));
    await store.write(saving(observation(1)));

    expect(store.get('observations', 'o0')).toBe(price);
    expect(store.list('observations')).toContain(price);
  });

  it('replaces a record that has the same id', async () => {
    await store.write(historyOf(1));
    await store.write(saving(observation(0, { priceMinor: 1 })));

    expect(store.list('observations')).toEqual([
      observation(0, { priceMinor: 1 }),
    ]);
  });

  it('deletes before it puts, and ignores an unknown id', async () => {
    await store.write(historyOf(2));
    await store.write({
      ...saving(observation(1)),
      delete: { observations: ['o0', 'o1', 'unknown'] },
    });

    expect(store.list('observations')).toEqual([observation(1)]);
  });

  it('keeps the settings through a change that has none', async () => {
    await store.write({ settings: SETTINGS });
    await store.write({});

    expect(await store.open()).toEqual({ state: 'whole' });
    expect(store.getSettings()).toEqual(SETTINGS);
  });

  it('is fresh again once nothing is left in it', async () => {
    await store.write(saving(observation(0)));
    await store.write({ delete: { observations: ['o0'] } });

    expect(await store.open()).toEqual({ state: 'fresh' });
  });

  it('shows a change only once it is saved', async () => {
    const written = store.write(historyOf(1));
    expect(contentsOf(store)).toEqual(NOTHING);

    await written;
    expect(store.list('observations')).toHaveLength(1);
  });

  it('keeps nothing of a failed write, and takes the next', async () => {
    store.failNextWrite();
    await expect(store.write(historyOf(2))).rejects.toThrow(StorageError);
    expect(contentsOf(store)).toEqual(NOTHING);
    expect(await store.open()).toEqual({ state: 'fresh' });

    await store.write(historyOf(2));
    expect(store.list('observations')).toHaveLength(2);
  });

  it('carries out calls in the order made', async () => {
    await Promise.all([
      store.write(historyOf(5)),
      store.deleteAll(nothingElse),
      store.write(saving(observation(7, { note: 'first' }))),
      store.open(),
      store.write(saving(observation(7, { note: 'last' }))),
    ]);

    await store.open();
    expect(contentsOf(store)).toEqual({
      ...NOTHING,
      observations: { o7: observation(7, { note: 'last' }) },
    });
  });

  it('deletes everything, with what is kept alongside', async () => {
    const alongside = jest.fn(nothingElse);
    await store.write(historyOf(2));
    await store.deleteAll(alongside);

    expect(alongside).toHaveBeenCalledTimes(1);
    expect(contentsOf(store)).toEqual(NOTHING);
    expect(await store.open()).toEqual({ state: 'fresh' });
  });

  it('stays erasing until what is kept alongside is gone too', async () => {
    await store.write(historyOf(2));
    await expect(
      store.deleteAll(() => Promise.reject(new Error('Busy'))),
    ).rejects.toThrow(StorageError);

    expect(await store.open()).toEqual({ state: 'erasing' });
    expect(contentsOf(store)).toEqual(NOTHING);
    await expect(store.write(historyOf(1))).rejects.toThrow(StorageError);

    await store.deleteAll(nothingElse);
    expect(await store.open()).toEqual({ state: 'fresh' });
  });
});
