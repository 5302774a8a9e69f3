import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function';
import { StorageError } from '../../types/errors';
import type {
  Change,
  Collection,
  PriceStore,
  RecordOf,
  StoreHealth,
} from '../../types/storage';
import type { KeyValueBackend, RecoveryFolder } from './backends';
import { commit, removeKeys } from './database';
import { erase } from './erase';
import { load } from './load';
import type { Page } from './pages';
import { createCopier } from './recoveryCopy';
import {
  applyChange,
  compareWithStored,
  EMPTY_SNAPSHOT,
  healthOf,
  type Snapshot,
} from './snapshot';

/** The history as paged JSON documents. See docs/storage.md. */
export function createPriceStore(
  backend: KeyValueBackend,
  recovery: RecoveryFolder,
): PriceStore {
  const calls = new Mutex();
  const upkeep = new Mutex();
  const updateCopy = createCopier(recovery);
  /** Null while there is no history that may be listed or changed. */
  let current: Snapshot | null = null;

  const inTurn = <T>(failure: string, work: () => Promise<T>) =>
    calls.runExclusive(work).catch(cause => {
      throw Object.assign(new StorageError(failure), { cause });
    });

  /** No save waits for this. What fails is made up at the next save or start. */
  function startUpkeep(committed: Snapshot, orphans: string[]) {
    upkeep.runExclusive(() => removeKeys(backend, orphans)).catch(noop);
    upkeep
      .runExclusive(async () => {
        // A later commit brings its own update, and revision 0 holds nothing.
        if (committed === current && committed.revision > 0) {
          await updateCopy(committed);
        }
      })
      .catch(noop);
  }

  async function save(snapshot: Snapshot, previous?: Snapshot) {
    const orphans = await commit(backend, snapshot, previous);
    current = snapshot;
    startUpkeep(snapshot, orphans);
  }

  async function open(): Promise<StoreHealth> {
    await upkeep.waitForUnlock();
    const loaded = await load(backend, recovery);
    if (typeof loaded === 'string') {
      current = null;
      return { state: loaded };
    }
    const { snapshot, repaired, keys } = loaded;
    current = snapshot;
    if (repaired) {
      // On a full disk the history still shows, and the next save stores it.
      await save(snapshot).catch(noop);
    } else {
      startUpkeep(snapshot, compareWithStored(snapshot, keys).orphans);
    }
    return healthOf(snapshot, repaired);
  }

  async function write(change: Change) {
    const before = current;
    if (!before) {
      throw new Error('The store is not open for writing.');
    }
    const after = applyChange(before, change);
    try {
      await save(after, before);
    } catch (error) {
      // Takes back whatever landed, so that a restart agrees with the failure.
      await save(before).catch(noop);
      throw error;
    }
  }

  async function deleteAll(alongside: () => Promise<void>) {
    current = null;
    await upkeep.runExclusive(() => erase(backend, recovery, alongside));
    current = EMPTY_SNAPSHOT;
  }

  const pagesOf = <C extends Collection>(collection: C): readonly Page<C>[] =>
    current?.pages[collection] ?? [];

  return {
    open: () => inTurn('The history could not be read.', open),
    list: <C extends Collection>(collection: C) =>
      ([] as RecordOf[C][]).concat(
        ...pagesOf(collection).map(page => [...page.records.values()]),
      ),
    get: (collection, id) =>
      pagesOf(collection)
        .find(page => page.records.has(id))
        ?.records.get(id),
    getSettings: () => current?.settings ?? null,
    write: change => inTurn('The change was not saved.', () => write(change)),
    deleteAll: alongside =>
      inTurn('Not everything was deleted.', () => deleteAll(alongside)),
  };
}
