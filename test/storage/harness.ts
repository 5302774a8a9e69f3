import { keyBy } from 'es-toolkit/array';
import { createPriceStore } from '../../services/storage/createPriceStore';
import { StorageError } from '../../types/errors';
import type { Change, PriceStore } from '../../types/storage';
import { createMemoryStore } from '../memoryStore';
import { createFakeDevice, type FakeDevice, type Fault } from './fakeDevice';

export const FAULTS: Fault[] = ['fail', 'failLate', 'kill', 'killLate'];

export const nothingElse = async () => {};

export const contentsOf = (store: PriceStore) => ({
  products: keyBy(store.list('products'), ({ id }) => id),
  merchants: keyBy(store.list('merchants'), ({ id }) => id),
  observations: keyBy(store.list('observations'), ({ id }) => id),
  settings: store.getSettings(),
});

/** What the in-memory store holds after these changes. */
export async function contentsAfter(...changes: Change[]) {
  const store = createMemoryStore();
  await Promise.all(changes.map(store.write));
  return contentsOf(store);
}

/** Starts the app anew, and waits for the store's background work. */
export async function launch(device: FakeDevice) {
  await device.restart();
  const store = createPriceStore(device.backend, device.recovery);
  const health = await store.open();
  await device.settle();
  return { device, store, health };
}

/** A new device on which these changes were saved and copied. */
export async function launchWith(...changes: Change[]) {
  const { device, store } = await launch(createFakeDevice());
  await Promise.all(changes.map(store.write));
  await device.settle();
  return { device, store };
}

/** Saves a change and is killed before the recovery copy hears of it. */
export async function saveUncopied(device: FakeDevice, change: Change) {
  const { store } = await launch(device);
  jest
    .spyOn(device.recovery, 'list')
    .mockReturnValueOnce(new Promise(() => {}));
  await store.write(change);
  await device.settle();
}

/** Keeps the next file from being written until the result is called. */
export function holdNextFileWrite({ recovery }: FakeDevice) {
  const { write } = recovery;
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  jest
    .spyOn(recovery, 'write')
    .mockImplementationOnce((name, text) =>
      released.then(() => write(name, text)),
    );
  return release;
}

export const succeeds = (call: Promise<unknown>) =>
  call.then(
    () => true,
    error => (error instanceof StorageError ? false : Promise.reject(error)),
  );

/** The calls that some work makes, with those in the background. */
export async function callsOf(
  device: FakeDevice,
  work: () => Promise<unknown>,
) {
  const earlier = device.calls.length;
  await work();
  await device.settle();
  return device.calls.slice(earlier);
}

/** The first document of a kind, such as `index` or `observations`. */
export const keyOf = (place: Map<string, string>, kind: string) =>
  [...place.keys()].find(key => key.startsWith(kind))!;

/** Rewrites the first document of a kind, and gives its new text. */
export function tamper(
  place: Map<string, string>,
  kind: string,
  rewrite: (text: string) => string,
) {
  const key = keyOf(place, kind);
  const text = rewrite(place.get(key)!);
  place.set(key, text);
  return text;
}

export const truncate = (text: string) => text.slice(0, -20);

/** Both places hold the index and its pages, alike, and nothing else. */
export function isTidy({ database, files }: FakeDevice) {
  const index = database.get('index');
  const { pages = [], revision = 0 } = JSON.parse(index ?? '{}');
  return revision === 0
    ? database.size <= 1 && files.size === 0
    : database.size === pages.length + 1 &&
        files.size === database.size &&
        files.get(keyOf(files, 'index')) === index &&
        pages.every((key: string) => files.get(key) === database.get(key));
}
