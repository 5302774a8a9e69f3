import { StorageError } from '../../types/errors';
import { createPriceStore } from '../../services/storage/createPriceStore';
import { createFakeDevice } from './fakeDevice';
import { historyOf } from './fixtures';
import {
  callsOf,
  FAULTS,
  holdNextFileWrite,
  launch,
  launchWith,
  nothingElse,
  succeeds,
} from './harness';

describe.each([
  ['and the database intact', false],
  ['and the database then wiped', true],
])('deleting everything, interrupted at any call %s', (_, isWiped) => {
  it.each(FAULTS)(
    'is not begun, or is finished later, after a %s',
    async fault => {
      const rehearsal = await launchWith(historyOf(510));
      const start = createFakeDevice(rehearsal.device);
      const calls = await callsOf(rehearsal.device, () =>
        rehearsal.store.deleteAll(nothingElse),
      );
      const firstRemoval = calls.indexOf('removeMany');

      for (const at of calls.keys()) {
        let hasPhotos = true;
        const removePhotos = async () => {
          hasPhotos = false;
        };
        const { device, store } = await launch(createFakeDevice(start));
        device.plan(fault, at);
        expect(await succeeds(store.deleteAll(removePhotos))).toBe(false);
        if (isWiped) {
          device.database.clear();
        }

        const next = await launch(device);
        const prices = next.store.list('observations').length;
        const notBegun = [isWiped ? 'restored' : 'whole', 510];
        expect([
          ['erasing', 0],
          at < firstRemoval && notBegun,
          !hasPhotos && ['fresh', 0],
        ]).toContainEqual([next.health.state, prices]);

        await next.store.deleteAll(removePhotos);
        expect([...device.database, ...device.files]).toEqual([]);
      }
    },
  );
});

it('refuses a save after a failed deletion, which the next start would erase', async () => {
  const { device, store } = await launchWith(historyOf(1));
  device.plan('failLate');

  await expect(store.deleteAll(nothingElse)).rejects.toThrow(StorageError);
  await expect(store.write(historyOf(2))).rejects.toThrow(StorageError);
});

it('reopens as erasing when the recovery folder is broken', async () => {
  const { device, store } = await launchWith(historyOf(1));
  jest.spyOn(device.recovery, 'list').mockRejectedValue(new Error('EIO'));

  await expect(store.deleteAll(nothingElse)).rejects.toThrow(StorageError);

  expect((await launch(device)).health).toEqual({ state: 'erasing' });
});

it('waits for a slow recovery copy, so that no file lands afterwards', async () => {
  const { device, store } = await launchWith();
  const finishWrite = holdNextFileWrite(device);
  await store.write(historyOf(1));
  await device.settle();

  const deleted = store.deleteAll(nothingElse);
  await device.settle();
  finishWrite();
  await deleted;
  await device.settle();

  expect([...device.database, ...device.files]).toEqual([]);
});

it('removes what it cannot read, without being opened', async () => {
  const { backend, recovery, database, files } = createFakeDevice({
    database: [
      ['index', '{"version":2}'],
      ['lists', '[]'],
    ],
    files: [['products.1.abc.1', '{"vers']],
  });

  await createPriceStore(backend, recovery).deleteAll(nothingElse);

  expect([...database, ...files]).toEqual([]);
});
