import { StorageError } from '../../types/errors';
import { createFakeDevice } from './fakeDevice';
import { historyOf } from './fixtures';
import { launch, launchWith, tamper } from './harness';
import { VERSION_1 } from './version1Contents';
import sample from './version1.json';

it.each([
  ['database', 'whole'],
  ['files', 'restored'],
] as const)("version 1's %s opens as %s", async (place, state) => {
  const { store, health } = await launch(
    createFakeDevice({ [place]: Object.entries(sample[place]) }),
  );

  expect(health).toEqual({ state });
  expect({
    settings: store.getSettings(),
    products: new Set(store.list('products')),
    merchants: new Set(store.list('merchants')),
    observations: new Set(store.list('observations')),
  }).toEqual({
    settings: VERSION_1.settings,
    products: new Set(VERSION_1.products),
    merchants: new Set(VERSION_1.merchants),
    observations: new Set(VERSION_1.observations),
  });
});

it.each([
  { place: 'database', kind: 'index', isWiped: false },
  { place: 'database', kind: 'observations', isWiped: false },
  { place: 'files', kind: 'index', isWiped: false },
  { place: 'files', kind: 'index', isWiped: true },
  { place: 'files', kind: 'observations', isWiped: true },
] as const)(
  'a newer version is left as it is: %j',
  async ({ place, kind, isWiped }) => {
    const { device } = await launchWith(historyOf(2));
    tamper(device[place], kind, () => '{"version":2,"shape":"unknown"}');
    if (isWiped) {
      device.database.clear();
    }
    const stored = [...device.database, ...device.files];

    const { store, health } = await launch(device);
    await expect(store.write(historyOf(1))).rejects.toThrow(StorageError);
    await device.settle();

    expect(health).toEqual({ state: 'newer' });
    expect(store.list('products')).toEqual([]);
    expect([...device.database, ...device.files]).toEqual(stored);
  },
);
