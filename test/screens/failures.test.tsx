import { screen } from '@testing-library/react-native';
import * as assessment from '../../review/assessment';
import { createPriceStore } from '../../services/storage/createPriceStore';
import { prices } from '../sampleRecords';
import { createFakeDevice } from '../storage/fakeDevice';
import {
  addPrice,
  createPhone,
  field,
  isShown,
  launch,
  open,
  sees,
  startTyping,
  tap,
  type,
  wait,
} from './shopper';

async function launchInto(health, observations = []) {
  const phone = createPhone(observations);
  jest.spyOn(phone.priceStore, 'open').mockResolvedValue(health);
  await open(phone);
}

test('a store that does not open shows an error with Retry, never an empty list', async () => {
  const phone = createPhone(prices([40]));
  jest
    .spyOn(phone.priceStore, 'open')
    .mockRejectedValueOnce(new Error('locked'));
  await open(phone);
  sees('Could not open your prices');
  expect(isShown(/No prices yet/)).toBe(false);
  await tap('Retry');
  sees('Rice');
});

test('data from a newer version is named, and nothing can be written over it', async () => {
  await launchInto({ state: 'newer' });
  sees('Update Jamraka to see your prices');
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('damage is counted beside what can still be read', async () => {
  await launchInto(
    {
      state: 'damaged',
      lost: { observations: 500, products: 0, merchants: 0 },
    },
    prices([40]),
  );
  sees(/Part of your history is damaged.*Unreadable prices: 500/, 'Rice');
});

test('a wholly damaged history is not shown as an empty one', async () => {
  await launchInto({ state: 'damaged', lost: null });
  sees(/damaged and cannot be read/);
  expect(isShown(/No prices yet/)).toBe(false);
});

test('prices whose product record is lost still show, and can be named again', async () => {
  const phone = createPhone(prices([40], { productId: 'x1' }));
  await phone.priceStore.write({ delete: { products: ['x1'] } });
  await open(phone);
  await tap('Unreadable name x1', 'Product actions', 'Rename');
  await type({ Name: 'Rice' });
  await tap('Save');
  await open(phone);
  sees('Rice', '฿40.00');
});

test('a database that the phone wiped comes back from the recovery copy', async () => {
  const device = createFakeDevice();
  const services = () => ({
    priceStore: createPriceStore(device.backend, device.recovery),
  });
  await launch([], services());
  await addPrice({ Product: 'Tea', Price: '25' });
  device.database.clear();
  await launch([], services());
  sees('Tea', /brought back from the recovery copy/);
});

describe('a crash in a screen', () => {
  async function crashWhileTyping() {
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    await launch(prices([40]));
    await startTyping({ Product: 'Tea' });
    const fault = jest.spyOn(assessment, 'assess').mockImplementation(() => {
      throw new Error('planted');
    });
    await type({ Price: '25' });
    await wait();
    sees('This screen stopped working');
    [fault, quiet].forEach(spy => spy.mockRestore());
  }

  test('loses nothing that was typed', async () => {
    await crashWhileTyping();
    await tap('Retry');
    expect(field('Product')).toHaveDisplayValue('Tea');
    expect(field('Price')).toHaveDisplayValue('25');
  });

  test('shows a way back', async () => {
    await crashWhileTyping();
    await tap('Back to products');
    sees('Rice');
  });
});
