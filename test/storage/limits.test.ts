import { range } from 'es-toolkit/math';
import { LIMITS } from '../../constants/limits';
import { createFakeDevice } from './fakeDevice';
import { historyOf, observation, saving, SETTINGS } from './fixtures';
import { callsOf, isTidy, launch, launchWith, nothingElse } from './harness';

const strayPages = (count: number) =>
  range(count).map(n => `observations.1.stray${n}.1`);

describe('the fake device refuses', () => {
  const { backend } = createFakeDevice();

  it('a value of more than 2 MB in UTF-8', async () => {
    await backend.setItem('fits', 'ก'.repeat(666_666));
    await expect(backend.setItem('big', 'ก'.repeat(666_667))).rejects.toThrow(
      'too big',
    );
  });

  it('more than 999 keys in a call', async () => {
    await backend.removeMany(strayPages(999));
    await expect(backend.removeMany(strayPages(1000))).rejects.toThrow(
      'Too many',
    );
  });
});

describe("within Android's limits", () => {
  it('50,000 prices with Thai notes save and reopen', async () => {
    const history = historyOf(50_000, {
      note: 'ลดราคาวันสุดท้าย ซื้อสองแถมหนึ่ง',
    });
    const { device } = await launchWith(history);

    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'whole' });
    expect(store.list('observations')).toHaveLength(50_000);
    expect(
      history.put.observations.find(
        price =>
          JSON.stringify(store.get('observations', price.id)) !==
          JSON.stringify(price),
      ),
    ).toBeUndefined();
  });

  it.each([
    ['Thai letters', 'ก'],
    ['emoji', '🍚'],
    ['characters that JSON escapes', '\u0001'],
  ])('every note can be full of %s', async (_, character) => {
    const note = character.repeat(LIMITS.note);
    const longId = 'x'.repeat(64);
    const fields = {
      note,
      productId: longId,
      merchantId: longId,
      sourceImageUri: longId,
    };
    const { device } = await launchWith(historyOf(1500, fields));

    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'whole' });
    expect(store.get('observations', 'o1499')?.note).toBe(note);
  });

  it('thousands of unused pages are swept at a start', async () => {
    const { device } = await launchWith(historyOf(1));
    strayPages(2500).forEach(key => device.database.set(key, ''));

    await launch(device);

    expect(isTidy(device)).toBe(true);
  });

  it('thousands of keys are deleted with everything else', async () => {
    const { device, store } = await launchWith(historyOf(1));
    strayPages(2500).forEach(key => device.database.set(key, ''));

    await store.deleteAll(nothingElse);

    expect(device.database.size).toBe(0);
  });
});

it.each([10, 10_010])(
  'a save after %i prices writes one page and the index',
  async prices => {
    const { device, store } = await launchWith(historyOf(prices));

    const calls = await callsOf(device, () =>
      store.write({ ...saving(observation(prices)), settings: SETTINGS }),
    );

    expect(calls.filter(call => call.startsWith('setItem'))).toEqual([
      expect.stringMatching(/^setItem observations\..*\.11$/),
      'setItem index',
    ]);
  },
);
