import { Buffer } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';
import type {
  KeyValueBackend,
  RecoveryFolder,
} from '../../services/storage/backends';

/** What Android's SQLite cursor can read. */
const MOST_BYTES = 2_000_000;

/**
 * `fail` rejects one call, which has no effect. `failLate` rejects it after it
 * took effect. `kill` rejects it and every later one, until `restart`. A file
 * whose write fails or is killed is left truncated.
 */
export type Fault = 'fail' | 'failLate' | 'kill';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone's database and recovery folder in memory, with its limits. */
export function createFakeDevice() {
  const database = new Map<string, string>();
  const files = new Map<string, string>();
  const calls: string[] = [];
  const planned = new Map<number, Fault>();
  let isDead = false;

  async function call<T>(name: string, work: () => T, interrupt = () => {}) {
    if (isDead) {
      throw new Error('The app was killed.');
    }
    const fault = planned.get(calls.length);
    calls.push(name);
    if (!fault) {
      return work();
    }
    isDead = fault === 'kill';
    (fault === 'failLate' ? work : interrupt)();
    throw new Error(`${name} failed.`);
  }

  const backend: KeyValueBackend = {
    getAllKeys: () => call('getAllKeys', () => [...database.keys()]),
    getItem: key => call(`getItem ${key}`, () => database.get(key) ?? null),
    setItem: (key, value) =>
      call(`setItem ${key}`, () => {
        if (Buffer.byteLength(value) > MOST_BYTES) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        database.set(key, value);
      }),
    removeItem: key =>
      call(`removeItem ${key}`, () => {
        database.delete(key);
      }),
  };

  function readFile(name: string) {
    const text = files.get(name);
    if (text === undefined) {
      throw new Error(`ENOENT: ${name}`);
    }
    return text;
  }

  const recovery: RecoveryFolder = {
    list: () => call('list', () => [...files.keys()]),
    read: name => call(`read ${name}`, () => readFile(name)),
    write: (name, text) =>
      call(
        `write ${name}`,
        () => {
          files.set(name, text);
        },
        () => files.set(name, text.slice(0, text.length / 2)),
      ),
    remove: name =>
      call(`remove ${name}`, () => {
        readFile(name);
        files.delete(name);
      }),
  };

  return {
    backend,
    recovery,
    /** The contents, to look at and to tamper with. */
    database,
    files,
    /** Every call so far, as `setItem index`. */
    calls,
    /** Strikes once `after` more calls have gone through. */
    plan(fault: Fault, after = 0) {
      planned.set(calls.length + after, fault);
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
