import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { createPriceStore } from '../../services/storage/createPriceStore';
import { prices } from '../sampleRecords';
import { tagLines } from '../standIns/fixedLines';
import { createFakeDevice } from '../storage/fakeDevice';
import {
  addPrice,
  button,
  choose,
  field,
  launch,
  open,
  pickCurrency,
  scan,
  sees,
  tap,
  type,
} from './shopper';

test.each([
  [['GBP', 'EUR'], 'GBP'],
  [['???', 'EUR'], 'EUR'],
  [[], 'USD'],
])(
  'a phone in the regions %j starts with %s',
  async (regionCurrencies, text) => {
    await launch([], { regionCurrencies });
    await tap('Add price', 'Enter manually');
    expect(field('Currency')).toHaveAccessibilityValue({ text });
  },
);

test('a new default currency is what the next form starts with', async () => {
  const phone = await launch();
  await addPrice({ Product: 'Tea', Price: '25' });
  await tap('Done', 'Settings');
  await pickCurrency('EUR', 'Default currency');
  await open(phone);
  await tap('Add price', 'Enter manually');
  expect(field('Currency')).toHaveAccessibilityValue({ text: 'EUR' });
});

test('imperial reorders the units and converts sizes, but not unit prices', async () => {
  await launch(prices([40]));
  await tap('Settings');
  await choose('Imperial');
  await tap('Back', 'Rice');
  sees('฿40.00 for 1 kg ≈ 2.2 lb', '฿4.00/100 g');
  await tap('New price');
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent('oz');
  expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
});

test('a setting that cannot be stored says so, and does not show as changed', async () => {
  const phone = await launch();
  await tap('Settings');
  phone.priceStore.failNextWrite();
  await choose('Imperial');
  sees('Could not save. Free some space and try again');
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('it states privacy, where labels come from, the licences and the version', async () => {
  await launch();
  await tap('Settings');
  sees(
    /^All data stays on this device/,
    /losing the phone/,
    /own prices, not the market’s/,
  );
  sees('Noto Sans Thai', /^PP-OCRv4/, `Jamraka ${version}`);
});

describe('Delete all data', () => {
  async function reachConfirmation() {
    const device = createFakeDevice();
    const newStore = () => createPriceStore(device.backend, device.recovery);
    const phone = await launch([], { priceStore: newStore() });
    await scan(phone, 'tag', tagLines('Oat milk', '€1.85', '1 L'));
    await tap('Save', 'Done', 'Settings', 'Delete all data');
    const holdings = () => [
      device.database.size,
      device.files.size,
      phone.photos.kept.size,
    ];
    expect(holdings()).not.toContain(0);
    return { device, phone, newStore, holdings };
  }

  test('takes the typed word, then removes every key, copy, photo and setting', async () => {
    const { holdings } = await reachConfirmation();
    await type({ 'Type DELETE to confirm': 'delet' });
    expect(button('Delete everything')).toBeDisabled();
    await type({ 'Type DELETE to confirm': 'Delete ' });
    await tap('Delete everything');
    sees('All data deleted', /^No prices yet/);
    expect(holdings()).toEqual([0, 0, 0]);
    await tap('Add price', 'Enter manually');
    expect(field('Currency')).toHaveAccessibilityValue({ text: 'THB' });
  });

  test('is finished at the next start when the app dies in the middle', async () => {
    const { device, phone, newStore, holdings } = await reachConfirmation();
    jest.spyOn(phone.photos, 'remove').mockImplementationOnce(async () => {
      device.plan('kill');
      throw new Error('killed');
    });
    await type({ 'Type DELETE to confirm': 'DELETE' });
    await tap('Delete everything');
    expect(phone.photos.kept.size).toBe(1);

    await device.restart();
    await open({ ...phone, priceStore: newStore() });
    sees(/^No prices yet/);
    expect(holdings()).toEqual([0, 0, 0]);
  });
});
