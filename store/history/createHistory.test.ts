import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { blankDraft } from '../../review/draft';
import { confirm } from '../../review/validation';
import { createPriceStore } from '../../services/storage/createPriceStore';
import { createFakePhotos } from '../../test/standIns/fakePhotos';
import { createFakeDevice } from '../../test/storage/fakeDevice';
import { createHistory } from './createHistory';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const entryFor = n =>
  confirm(
    {
      ...blankDraft('THB', `2026-11-1${n % 7}`),
      product: ['Rice', 'RICE', 'Tea', 'นม', 'Jam'][n % 5],
      merchant: ['', 'Stall', 'stall', 'Mart'][n % 4],
      price: String(n + 1),
    },
    { today: '2026-11-20' },
  ).value;

async function start(device, photos) {
  const priceStore = createPriceStore(device.backend, device.recovery);
  const history = createHistory(
    { priceStore, photos, regionCurrencies: ['THB'] },
    () => 'lost',
  );
  await history.open();
  await device.settle();
  return history;
}

function shown(history) {
  const { products, merchants, settings } = history.store.getState();
  const summaries = products.ordered.map(product => ({
    ...product,
    observations: sortBy(product.observations, ['id']),
  }));
  return {
    settings,
    priced: summaries.filter(product => product.latest),
    products: sortBy(summaries, ['id']),
    prices: summaries.flatMap(product => product.observations),
    merchants: sortBy(merchants.ordered, ['id']).map(
      ({ id, name, priceCount }) => ({ id, name, priceCount }),
    ),
  };
}

function actionsOn(history, photos, n, step) {
  const { products, merchants, prices } = shown(history);
  const pick = (list, skip = 0) => list[(n + skip) % list.length];
  const [product, merchant, price] = [products, merchants, prices].map(list =>
    pick(list),
  );
  const add = async () =>
    history.addPrice(entryFor(n), {
      id: `o${step}`,
      source: 'tag',
      crop: await photos.shoot(),
    });
  return [
    add,
    add,
    add,
    () => price && history.editPrice(entryFor(n + 1), price),
    () => price && history.deletePrice(price),
    () => history.undoDelete(),
    () => product && history.renameProduct(product.id, `Product ${step}`),
    () =>
      products.length > 1 &&
      history.mergeProduct(product.id, pick(products, 1).id),
    () => product && history.deleteProduct(product.id),
    () => merchant && history.renameMerchant(merchant.id, `Shop ${step}`),
    () => merchant && history.deleteMerchant(merchant.id),
  ];
}

test('after any actions and failures, the screens show what a restart would', async () => {
  const step = fc.record({
    kind: fc.nat(10),
    n: fc.nat(139),
    failAt: fc.nat(8),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async steps => {
        const [device, photos] = [createFakeDevice(), createFakePhotos()];
        const history = await start(device, photos);
        for (const [index, { kind, n, failAt }] of steps.entries()) {
          jest.advanceTimersByTime(1000);
          device.plan('fail', failAt);
          await Promise.allSettled([
            actionsOn(history, photos, n, index)[kind](),
          ]);
          await device.restart();
        }

        const reopened = shown(await start(device, photos));
        expect(shown(history)).toEqual(reopened);
        expect(reopened.products.map(product => product.name)).not.toContain(
          'lost',
        );
        expect([...photos.kept.keys()].sort()).toEqual(
          reopened.prices.map(price => price.sourceImageUri).sort(),
        );
      },
    ),
    { numRuns: 200 },
  );
});

test('two saves at once of the same new product create it once', async () => {
  const history = await start(createFakeDevice(), createFakePhotos());
  await Promise.all(
    [0, 1].map(n =>
      history.addPrice(entryFor(n), {
        id: `o${n}`,
        source: 'manual',
        crop: null,
      }),
    ),
  );
  expect(shown(history).products).toMatchObject([
    { name: 'Rice', observations: { length: 2 } },
  ]);
});
