import { Mutex } from 'async-mutex';
import { StorageError } from '../../types/errors';
import type { Settings } from '../../types/records';
import type {
  Change,
  Collection,
  PriceStore,
  RecordOf,
} from '../../types/storage';
import type { KeyValueBackend, RecoveryFolder } from './backends';

type Lists = { [C in Collection]: RecordOf[C][] };
const EMPTY: Lists = { products: [], merchants: [], observations: [] };

export function createPriceStore(
  backend: KeyValueBackend,
  _recovery: RecoveryFolder,
): PriceStore {
  const queue = new Mutex();
  let lists = EMPTY;
  let settings: Settings | null = null;
  const run = <T>(work: () => Promise<T>) =>
    queue.runExclusive(work).catch(() => {
      throw new StorageError('The history could not be read or written.');
    });
  function changed<C extends Collection>(name: C, change: Change) {
    const puts: readonly RecordOf[C][] = change.put?.[name] ?? [];
    const gone = new Set(change.delete?.[name]);
    puts.forEach(({ id }) => gone.add(id));
    return [...lists[name].filter(({ id }) => !gone.has(id)), ...puts];
  }
  return {
    open: () =>
      run(async () => {
        const text = await backend.getItem('history');
        [lists, settings] = text ? JSON.parse(text) : [EMPTY, null];
        return { state: text ? 'whole' : 'fresh' };
      }),
    list: name => lists[name],
    get: (name, id) => lists[name].find(record => record.id === id),
    getSettings: () => settings,
    write: change =>
      run(async () => {
        const next = [
          {
            products: changed('products', change),
            merchants: changed('merchants', change),
            observations: changed('observations', change),
          },
          change.settings ?? settings,
        ] as const;
        await backend.setItem('history', JSON.stringify(next));
        [lists, settings] = next;
      }),
    deleteAll: alongside =>
      run(async () => {
        await alongside();
        await backend.removeItem('history');
        [lists, settings] = [EMPTY, null];
      }),
  };
}
