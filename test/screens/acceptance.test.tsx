import { screen } from '@testing-library/react-native';
import { prices } from '../sampleRecords';
import { tagLines, THAI_RECEIPT } from '../standIns/fixedLines';
import {
  addPrice,
  button,
  choose,
  field,
  figure,
  isShown,
  launch,
  open,
  pickCurrency,
  savedPrices,
  scan,
  sees,
  startTyping,
  tap,
  toggle,
  type,
} from './shopper';

const OAT_MILK = {
  Product: 'Oat milk',
  Price: '89',
  'Package size': '1',
  Unit: 'l',
  Merchant: 'Corner Mart',
};
const RICE = { Product: 'Rice', 'Package size': '1', Unit: 'kg' };

test('a fresh install shows the empty state and the + button, and asks for nothing', async () => {
  await launch();
  sees('No prices yet. Scan a tag or add one by hand.');
  expect(
    screen.getAllByRole('button').map(each => each.props.accessibilityLabel),
  ).toEqual(['Merchants', 'Settings', 'Add price']);
});

test('a typed price appears per litre with no label yet, and survives a restart', async () => {
  const phone = await launch();
  await addPrice(OAT_MILK);
  sees('Saved', '฿89.00/l', 'Not enough history');

  await open(phone);
  expect(button('Oat milk')).toHaveTextContent(
    /฿89\.00.*Not enough history฿89\.00\/l/,
  );
  await tap('Merchants');
  sees('Corner Mart', '1 price');
});

test('sizes in different units compare by unit price', async () => {
  await launch();
  await addPrice(OAT_MILK);
  await tap('Done');
  await addPrice({
    Product: 'oat  MILK',
    Price: '50',
    'Package size': '500',
    Unit: 'ml',
  });
  await tap('See history');
  expect(figure('Current')).toHaveTextContent(/฿100\.00\/l/);
  expect(figure('Lowest')).toHaveTextContent(/Corner Mart · 20 Nov฿89\.00\/l/);
});

test.each([
  ['38', 'Great Price'],
  ['42', 'Good Price'],
  ['46', 'Normal'],
  ['50', 'Expensive'],
])('against 40, 45 and 50 a kilo, %s is %s', async (Price, label) => {
  await launch(prices([40, 45, 50]));
  await addPrice({ ...RICE, Price });
  sees('Saved', label);
  await tap('Done');
  expect(button('Rice')).toHaveTextContent(label, { exact: false });
});

test('currencies are kept apart', async () => {
  await launch(prices([40, 45, 50, 42]));
  await startTyping({ ...RICE, Price: '3' });
  await pickCurrency('USD');
  await tap('Save', 'See history');
  expect(screen.getByRole('radio', { name: 'USD per 100 g' })).toBeChecked();
  expect(figure('Current')).toHaveTextContent(
    /\$0\.30\/100 g.*Not enough history/,
  );

  await choose('THB per 100 g');
  sees('4 comparable prices, in THB per 100 g');
  expect(figure('Current')).toHaveTextContent(/฿4\.20\/100 g.*Good Price/);
  expect(figure('Usual')).toHaveTextContent(/near Corner Mart · 3 Nov฿4\.35/);
  expect(figure('Lowest')).toHaveTextContent(/฿4\.00/);
  expect(figure('Highest')).toHaveTextContent(/฿5\.00/);
});

test('a pound for £2.00 is £0.44 per 100 g', async () => {
  await launch();
  await startTyping({ ...RICE, Price: '2.00', Unit: 'lb' });
  await pickCurrency('GBP');
  await tap('Save');
  sees('Saved', '£0.44/100 g');
});

test('cancelling a scanned tag saves nothing and deletes its picture', async () => {
  const phone = await launch();
  await scan(phone, 'tag', tagLines('Oat milk', '£1.85', '1 L'));
  expect(field('Product')).toHaveDisplayValue('Oat milk');
  expect(field('Price')).toHaveDisplayValue('1.85');
  expect(phone.photos.scratch.size).toBeGreaterThan(0);

  await type({ Merchant: 'New shop' });
  await tap('Cancel');
  sees('No prices yet. Scan a tag or add one by hand.');
  expect(await phone.priceStore.open()).toEqual({ state: 'fresh' });
  expect([...phone.photos.scratch, ...phone.photos.kept]).toEqual([]);
});

test.each([
  ['was denied before', 'denied'],
  ['is refused now, though Android would ask again', 'askable'],
])(
  'when the camera %s, settings and manual entry are offered',
  async (_, status) => {
    const phone = await launch();
    Object.assign(phone.camera, { status, answer: status });
    await tap('Add price', 'Scan tag');
    sees('Jamraka needs the camera to scan');
    await tap('Open settings');
    expect(phone.camera.openSettings).toHaveBeenCalledTimes(1);
    await tap('Enter manually');
    expect(field('Product')).toBeOnTheScreen();
  },
);

test('two ticked lines of a Thai receipt are saved with its merchant and date', async () => {
  const phone = await launch();
  await scan(phone, 'receipt', THAI_RECEIPT);
  await toggle('น้ำปลา');
  await tap('Review 2 lines', 'Save', 'Save');

  sees('2 of 2 saved from this receipt.', 'นมสด', 'ขนมปัง');
  expect(isShown('น้ำปลา')).toBe(false);
  const [merchant] = phone.priceStore.list('merchants');
  const shared = {
    merchantId: merchant.id,
    observedOn: '2026-11-18',
    currency: 'THB',
    source: 'receipt',
  };
  expect(merchant.name).toBe('ร้านบ้านสวน');
  expect(savedPrices(phone)).toMatchObject([
    { ...shared, priceMinor: 4800 },
    { ...shared, priceMinor: 4000 },
  ]);
});

test('every figure and label follows an edit, then a deletion, at once', async () => {
  await launch(prices([40, 45, 50, 44]));
  await tap('Rice');
  expect(figure('Current')).toHaveTextContent(/Normal/);

  await tap('฿40.00 for 1 kg');
  await type({ Price: '60' });
  await tap('Save');
  expect(figure('Current')).toHaveTextContent(/฿4\.40.*Great Price/);
  expect(figure('Usual')).toHaveTextContent(/฿4\.75/);
  expect(figure('Lowest')).toHaveTextContent(/฿4\.40/);
  expect(figure('Highest')).toHaveTextContent(/฿6\.00/);

  await tap('฿60.00 for 1 kg', 'Delete');
  expect(figure('Current')).toHaveTextContent(/Not enough history/);
  expect(figure('Usual')).toHaveTextContent(/฿4\.50/);
  expect(figure('Highest')).toHaveTextContent(/฿5\.00/);
  await tap('Back');
  expect(button('Rice')).toHaveTextContent(/Not enough history/);
});
