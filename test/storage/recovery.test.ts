import { createPriceStore } from '../../services/storage/createPriceStore';
import { StorageError } from '../../types/errors';
import { createFakeDevice } from './fakeDevice';
import { historyOf, observation, saving } from './fixtures';
import {
  callsOf,
  contentsAfter,
  contentsOf,
  holdNextFileWrite,
  isTidy,
  launch,
  launchWith,
  saveUncopied,
  tamper,
} from './harness';

const HISTORY = historyOf(5);
const NEW_PRICE = saving(observation(9999));

describe('the recovery copy', () => {
  it('takes only the pages that changed', async () => {
    const { device, store } = await launchWith(historyOf(1200));

    const calls = await callsOf(device, () => store.write(NEW_PRICE));

    expect(calls.filter(call => call.startsWith('write'))).toEqual([
      expect.stringMatching(/^write observations\..*\.201$/),
      expect.stringMatching(/^write index/),
    ]);
  });

  it('is not written again at a start that finds it current', async () => {
    const { device } = await launchWith(HISTORY);

    const calls = await callsOf(device, () => launch(device));

    expect(calls.filter(call => !/^(get|list|read index)/.test(call))).toEqual(
      [],
    );
  });

  it('holds up no save while it is slow, and then catches up', async () => {
    const { device, store } = await launchWith();
    const finishWrite = holdNextFileWrite(device);

    await store.write(HISTORY);
    await device.settle();
    await store.write(NEW_PRICE);
    expect(device.files.size).toBe(0);

    finishWrite();
    await device.settle();
    expect(isTidy(device)).toBe(true);
  });

  it('is not read while it is being written', async () => {
    const { device, store } = await launchWith();
    const finishWrite = holdNextFileWrite(device);
    await store.write(HISTORY);
    await device.settle();

    const opened = store.open();
    expect(await callsOf(device, device.settle)).toEqual([]);

    finishWrite();
    expect(await opened).toEqual({ state: 'whole' });
  });

  it('stops neither a start nor a save when its folder is broken', async () => {
    const { device } = await launchWith(HISTORY);
    jest.spyOn(device.recovery, 'list').mockRejectedValue(new Error('EIO'));

    await (await launch(device)).store.write(NEW_PRICE);
    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'whole' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY, NEW_PRICE));
  });

  describe('forgets a deleted price', () => {
    const SECRET = saving(observation(2, { note: 'ยาแก้แพ้' }));
    const DELETION = { delete: { observations: ['o2'] } };

    it('straight after the save', async () => {
      const { device, store } = await launchWith(HISTORY, SECRET);
      expect([...device.files].join()).toContain('ยาแก้แพ้');

      await store.write(DELETION);
      await device.settle();
      expect([...device.files, ...device.database].join()).not.toContain(
        'ยาแก้แพ้',
      );
    });

    it('at the next start, when the app was killed first', async () => {
      const { device } = await launchWith(HISTORY, SECRET);
      await saveUncopied(device, DELETION);
      expect([...device.files].join()).toContain('ยาแก้แพ้');

      await launch(device);
      expect([...device.files].join()).not.toContain('ยาแก้แพ้');
    });
  });
});

describe('a wiped database', () => {
  it('is restored once, and is whole from then on', async () => {
    const { device } = await launchWith(HISTORY);
    device.database.clear();
    expect((await launch(device)).health).toEqual({ state: 'restored' });

    device.files.clear();
    const { store, health } = await launch(device);
    expect(health).toEqual({ state: 'whole' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));
  });

  it('is refilled by the next save while the app runs', async () => {
    const { device, store } = await launchWith(HISTORY);
    device.database.clear();
    await store.write(NEW_PRICE);

    const next = await launch(createFakeDevice({ database: device.database }));
    expect(next.health).toEqual({ state: 'whole' });
    expect(contentsOf(next.store)).toEqual(
      await contentsAfter(HISTORY, NEW_PRICE),
    );
  });

  it('shows its history on a full disk, and stores it with the next save', async () => {
    const { device } = await launchWith(HISTORY);
    device.database.clear();
    device.setDiskFull(true);
    const { store } = await launch(device);
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));

    device.setDiskFull(false);
    await store.write(NEW_PRICE);
    expect(await store.open()).toEqual({ state: 'whole' });
    expect(store.list('observations')).toHaveLength(6);
  });

  it('is not taken for a fresh one when the copy cannot be listed', async () => {
    const { backend, recovery } = createFakeDevice();
    jest.spyOn(recovery, 'list').mockRejectedValue(new Error('EIO'));

    await expect(createPriceStore(backend, recovery).open()).rejects.toThrow(
      StorageError,
    );
  });
});

describe('when a power cut takes the last save from the database', () => {
  async function afterPowerCut() {
    const { device, store } = await launchWith(HISTORY);
    const database = [...device.database];
    await store.write(NEW_PRICE);
    await device.settle();
    return createFakeDevice({ database, files: device.files });
  }

  it('the recovery copy restores it', async () => {
    const { device, store, health } = await launch(await afterPowerCut());

    expect(health).toEqual({ state: 'restored' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY, NEW_PRICE));
    expect(isTidy(device)).toBe(true);
  });

  it('and tears its copy, the history before it is whole', async () => {
    const device = await afterPowerCut();
    tamper(device.files, 'observations', () => '');

    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'whole' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));
    expect(isTidy(device)).toBe(true);
  });
});
