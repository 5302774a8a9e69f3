import { Mutex } from 'async-mutex';
import { StorageError } from '../types/errors';
import type { Id, Settings } from '../types/records';
import type {
  Change,
  Collection,
  PriceStore,
  RecordOf,
  StoreHealth,
} from '../types/storage';

export interface MemoryStore extends PriceStore {
  failNextWrite(): void;
}

/** A `PriceStore` on Maps. Opening it again stands for restarting the app. */
export function createMemoryStore(initial?: Change): MemoryStore {
  const queue = new Mutex();
  const records: { [C in Collection]: Map<Id, RecordOf[C]> } = {
    products: new Map(),
    merchants: new Map(),
    observations: new Map(),
  };
  let settings: Settings | null = null;
  let isErasing = false;
  let failsNextWrite = false;

  function applyTo<C extends Collection>(collection: C, change: Change) {
    const stored = records[collection];
    change.delete?.[collection]?.forEach(id => stored.delete(id));
    change.put?.[collection]?.forEach(record => stored.set(record.id, record));
  }

  function apply(change: Change) {
    applyTo('products', change);
    applyTo('merchants', change);
    applyTo('observations', change);
    settings = change.settings ?? settings;
  }

  function health(): StoreHealth {
    if (isErasing) {
      return { state: 'erasing' };
    }
    const hasRecords = Object.values(records).some(({ size }) => size > 0);
    return { state: hasRecords || settings ? 'whole' : 'fresh' };
  }

  if (initial) {
    apply(initial);
  }

  return {
    open: () => queue.runExclusive(health),
    list: collection => [...records[collection].values()],
    get: (collection, id) => records[collection].get(id),
    getSettings: () => settings,

    write: change =>
      queue.runExclusive(() => {
        if (failsNextWrite || isErasing) {
          failsNextWrite = false;
          throw new StorageError('The write failed.');
        }
        apply(change);
      }),

    deleteAll: alongside =>
      queue.runExclusive(async () => {
        isErasing = true;
        settings = null;
        Object.values(records).forEach(stored => stored.clear());
        await alongside().catch(() => {
          throw new StorageError('Not everything was deleted.');
        });
        isErasing = false;
      }),

    failNextWrite() {
      failsNextWrite = true;
    },
  };
}
