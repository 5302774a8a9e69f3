import { Buffer } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';
import type {
  KeyValueBackend,
  RecoveryFolder,
} from '../../services/storage/backends';

// Android's limits.
const BYTES_PER_VALUE = 2_000_000;
const KEYS_PER_CALL = 999;

/**
 * Each rejects one call. A `Late` one lets it take effect first; the others
 * leave a file half written. After a kill, all calls reject until `restart`.
 * `wipe` empties the database, as Android does on finding it corrupt.
 */
export type Fault = 'fail' | 'failLate' | 'kill' | 'killLate' | 'wipe';

interface Contents {
  database: Iterable<[string, string]>;
  files: Iterable<[string, string]>;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

function refuseIf(isRefused: boolean, reason: string) {
  if (isRefused) {
    throw new Error(reason);
  }
}

/** A phone's database and recovery folder in memory, empty or copied. */
export function createFakeDevice(original: Partial<Contents> = {}) {
  const database = new Map(original.database);
  const files = new Map(original.files);
  const calls: string[] = [];
  const planned = new Map<number, Fault>();
  let isDead = false;
  let isFull = false;

  async function call<T>(name: string, work: () => T, halfway = () => {}) {
    refuseIf(isDead, 'The app was killed.');
    const fault = planned.get(calls.length);
    calls.push(name);
    if (!fault) {
      return work();
    }
    isDead = fault.startsWith('kill');
    if (fault === 'wipe') {
      database.clear();
    }
    (fault.endsWith('Late') ? work : halfway)();
    throw new Error(`${name} failed.`);
  }

  function put(place: Map<string, string>, key: string, text: string) {
    refuseIf(isFull, 'The disk is full.');
    place.set(key, text);
  }

  function readFile(name: string) {
    refuseIf(!files.has(name), `There is no file ${name}.`);
    return files.get(name)!;
  }

  const backend: KeyValueBackend = {
    getAllKeys: () => call('getAllKeys', () => [...database.keys()]),
    getItem: key => call(`getItem ${key}`, () => database.get(key) ?? null),
    setItem: (key, value) =>
      call(`setItem ${key}`, () => {
        refuseIf(Buffer.byteLength(value) > BYTES_PER_VALUE, 'Row too big.');
        put(database, key, value);
      }),
    removeMany: keys =>
      call('removeMany', () => {
        refuseIf(keys.length > KEYS_PER_CALL, 'Too many SQL variables.');
        keys.forEach(key => database.delete(key));
      }),
  };

  const recovery: RecoveryFolder = {
    list: () => call('list', () => [...files.keys()]),
    read: name => call(`read ${name}`, () => readFile(name)),
    write: (name, text) =>
      call(
        `write ${name}`,
        () => put(files, name, text),
        () => put(files, name, text.slice(0, text.length / 2)),
      ),
    remove: name =>
      call(`remove ${name}`, () => {
        refuseIf(!files.delete(name), `There is no file ${name}.`);
      }),
  };

  return {
    backend,
    recovery,
    /** The contents, to look at and to tamper with. */
    database,
    files,
    /** Every call so far, such as `setItem index`. */
    calls,
    /** Strikes once `after` more calls have gone through. */
    plan(fault: Fault, after = 0) {
      planned.set(calls.length + after, fault);
    },
    /** While the disk is full, every write fails. */
    setDiskFull(full: boolean) {
      isFull = full;
    },
    /** Resolves when the work that a store does in the background is over. */
    settle: () => setImmediate(),
    /** Ends a kill, and forgets the faults that have not struck. */
    async restart() {
      await setImmediate();
      planned.clear();
      isDead = false;
    },
  };
}
