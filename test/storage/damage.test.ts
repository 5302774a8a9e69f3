import { StorageError } from '../../types/errors';
import { historyOf, observation, saving, SETTINGS } from './fixtures';
import {
  contentsAfter,
  contentsOf,
  isTidy,
  keyOf,
  launch,
  launchWith,
  saveUncopied,
  tamper,
  truncate,
} from './harness';

type Damage = [name: string, rewrite: (text: string) => string];

const HISTORY = historyOf(5);
const NEW_PRICE = saving(observation(9999));

const UNREADABLE: Damage[] = [
  ['is cut short', truncate],
  ['is empty', () => ''],
  ['is null', () => 'null'],
  ['is a list', () => '[]'],
  ['has only a version', () => '{"version":1}'],
  ['has no version', text => text.replace('"version":1,', '')],
];
const ONE_BAD_PRICE: Damage[] = [
  ['has a zero quantity', text => text.replace('"quantity":1', '"quantity":0')],
  ['has an unknown unit', text => text.replace('"kg"', '"stone"')],
  ['has null for a price', text => text.replace(/\{"id":"o0".*?\}/, 'null')],
  ['lacks a price', text => text.replace(/\{"id":"o0".*?\},/, '')],
  ['repeats an id', text => text.replace('"o0"', '"o1"')],
];
const BAD_INDEX: Damage[] = [
  ...UNREADABLE,
  ['has bad settings', text => text.replace('metric', 'cubits')],
  ['leaves out a page', text => text.replace(/"products.*?",/, '')],
  ['names a path', text => text.replace('"products', '"../products')],
];

const lostPrices = (observations: number) => ({
  state: 'damaged',
  lost: { products: 0, merchants: 0, observations },
});

describe.each<[string, Damage[]]>([
  ['observations', [...UNREADABLE, ...ONE_BAD_PRICE]],
  [
    'index',
    [
      ...BAD_INDEX,
      ['misnames a page', text => text.replace('products.1', 'products.0')],
    ],
  ],
])('the recovery copy heals the %s document', (kind, damages) => {
  it.each(damages)('that %s', async (_, rewrite) => {
    const { device } = await launchWith(HISTORY);
    tamper(device.database, kind, rewrite);

    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'restored' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));
    expect(isTidy(device)).toBe(true);
  });

  it('that is missing', async () => {
    const { device } = await launchWith(HISTORY);
    device.database.delete(keyOf(device.database, kind));

    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'restored' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));
  });
});

describe.each([
  ['the database', 'database', 'files'],
  ['the recovery copy', 'files', 'database'],
] as const)('when only %s is left', (_place, left, gone) => {
  /** Damages the history, saves one more price, and starts again. */
  async function saveOverDamage(
    kind: string,
    rewrite: Damage[1],
    history = HISTORY,
  ) {
    const { device } = await launchWith(history);
    device[gone].clear();
    const damagedText = tamper(device[left], kind, rewrite);
    const first = await launch(device);
    await first.store.write(NEW_PRICE);
    const { store, health } = await launch(device);

    expect(health).toEqual(first.health);
    expect([...device.database.values(), ...device.files.values()]).toContain(
      damagedText,
    );
    return { store, health };
  }

  it.each(UNREADABLE)(
    'a page that %s costs only its own prices',
    async (_, rewrite) => {
      const { store, health } = await saveOverDamage(
        'observations',
        rewrite,
        historyOf(501),
      );

      expect(health).toEqual(lostPrices(500));
      expect(store.list('observations')).toEqual([
        observation(500),
        observation(9999),
      ]);
    },
  );

  it.each(ONE_BAD_PRICE)(
    'a page that %s costs one price',
    async (_, rewrite) => {
      const { store, health } = await saveOverDamage('observations', rewrite);

      expect(health).toEqual(lostPrices(1));
      expect(contentsOf(store)).toEqual(
        await contentsAfter(HISTORY, NEW_PRICE, {
          delete: { observations: ['o0'] },
        }),
      );
    },
  );

  it.each(BAD_INDEX)(
    'an index that %s costs only the settings',
    async (_, rewrite) => {
      const { store, health } = await saveOverDamage('index', rewrite);

      expect(health).toEqual({ state: 'damaged', lost: null });
      expect(contentsOf(store)).toEqual(
        await contentsAfter({ put: HISTORY.put }, NEW_PRICE),
      );
    },
  );
});

describe('a page that the database fails to read', () => {
  async function deviceWithBadRow() {
    const { device } = await launchWith(HISTORY);
    const { getItem } = device.backend;
    const badKey = keyOf(device.database, 'observations');
    jest
      .spyOn(device.backend, 'getItem')
      .mockImplementation(key =>
        key === badKey ? Promise.reject(new Error('Corrupt')) : getItem(key),
      );
    return device;
  }

  it('is healed from the recovery copy', async () => {
    const { store, health } = await launch(await deviceWithBadRow());

    expect(health).toEqual({ state: 'restored' });
    expect(await store.open()).toEqual({ state: 'whole' });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));
  });

  it('is an error, not a loss, when there is no copy', async () => {
    const device = await deviceWithBadRow();
    device.files.clear();

    await expect(launch(device)).rejects.toThrow(StorageError);
  });
});

it('copies nothing over the file of a page that it cannot read', async () => {
  const { device } = await launchWith(HISTORY);
  device.database.clear();
  device.files.delete(keyOf(device.files, 'index'));
  const damagedText = tamper(device.files, 'observations', truncate);

  await (await launch(device)).store.write(NEW_PRICE);
  await device.settle();

  expect([...device.files.values()]).toContain(damagedText);
});

it('keeps a rejected entry when the prices around it are deleted', async () => {
  const { device } = await launchWith(historyOf(2));
  device.files.clear();
  tamper(device.database, 'observations', text =>
    text.replace('"kg"', '"stone"'),
  );

  await (
    await launch(device)
  ).store.write({ delete: { observations: ['o1'] } });

  expect((await launch(device)).health).toEqual(lostPrices(1));
  expect([...device.database].join()).toContain('"stone"');
  expect([...device.database, ...device.files].join()).not.toContain('"o1"');
});

describe('when the recovery copy lacks the last save', () => {
  it('a damaged page falls back on its earlier edition', async () => {
    const { device } = await launchWith(HISTORY);
    await saveUncopied(device, NEW_PRICE);
    const damagedText = tamper(device.database, 'observations', truncate);

    await launch(device);
    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'damaged', lost: null });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY));
    expect([...device.database.values()]).toContain(damagedText);
  });

  it('a damaged index loses neither that save nor its deletions', async () => {
    const change = { ...NEW_PRICE, delete: { observations: ['o0'] } };
    const { device } = await launchWith(HISTORY);
    await saveUncopied(device, change);
    tamper(device.database, 'index', truncate);

    const { store, health } = await launch(device);

    expect(health).toEqual({ state: 'damaged', lost: null });
    expect(contentsOf(store)).toEqual(await contentsAfter(HISTORY, change));
  });
});

it.each([
  ['record', saving(observation(1), observation(2, { quantity: 0 }))],
  ['setting', { settings: { ...SETTINGS, lastCurrency: '' } }],
])('refuses to write a %s that would be read as damage', async (_, change) => {
  const { device, store } = await launchWith();

  await expect(store.write(change)).rejects.toThrow(StorageError);

  expect((await launch(device)).health).toEqual({ state: 'fresh' });
});
