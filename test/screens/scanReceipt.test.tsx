import { fireEvent, screen } from '@testing-library/react-native';
import { prices } from '../sampleRecords';
import { receiptLines, THAI_RECEIPT } from '../standIns/fixedLines';
import {
  button,
  field,
  launch,
  marks,
  savedPrices,
  scan,
  sees,
  tap,
  toggle,
  type,
  wait,
} from './shopper';

const groceries = (total = '9.70') =>
  receiptLines(
    'HILLSIDE GROCER',
    ['OAT MLK', '1.85'],
    ['BROWN RICE', '6.00'],
    ['OAT MLK', '1.85'],
    ['TOTAL', total],
  );

test('identical lines become one with a quantity', async () => {
  await scan(await launch(), 'receipt', groceries());
  expect(screen.getByRole('checkbox', { name: 'OAT MLK' })).toHaveTextContent(
    /OAT MLK2 items3\.70/,
  );
  sees('Review 2 lines');
});

test.each([
  ['9.70', 'The lines add up to the printed total, 9.70.'],
  ['14.20', /^The lines add up to 9\.70, but the printed total is 14\.20/],
])(
  'a printed total of %s is held against the lines',
  async (total, message) => {
    await scan(await launch(), 'receipt', groceries(total));
    sees(message);
  },
);

test('Select all unticks and ticks every line', async () => {
  await scan(await launch(), 'receipt', THAI_RECEIPT);
  await toggle('Select all');
  expect(button('Tick a line to review')).toBeDisabled();
  await toggle('Select all');
  expect(button('Review 3 lines')).toBeEnabled();
});

test('the merchant, date and currency are settled once, for every line', async () => {
  const phone = await launch();
  await scan(phone, 'receipt', groceries());
  expect(marks()).toEqual(expect.arrayContaining(['Date', 'Currency']));
  await tap('Review 2 lines');
  sees('Choose a date.', 'Choose a currency.');

  await type({ Merchant: 'Hillside' });
  await tap('Yesterday', 'THB', 'Review 2 lines');
  sees('1 of 2');
  await tap('Save');
  sees('2 of 2', 'Saved OAT MLK');
  expect(field('Merchant')).toHaveDisplayValue('Hillside');
  await tap('Save');
  const shared = { observedOn: '2026-11-19', currency: 'THB' };
  expect(savedPrices(phone)).toMatchObject([
    { ...shared, priceMinor: 370, quantity: 2 },
    { ...shared, priceMinor: 600, quantity: 1 },
  ]);
  expect(phone.priceStore.list('merchants')).toMatchObject([
    { name: 'Hillside' },
  ]);
});

test('a line of a known product takes two taps, size and all', async () => {
  const phone = await launch([
    ...prices([2, 2, 2], { productId: 'Oat milk', sizeUnit: 'l' }),
    ...prices([5, 5, 5], { productId: 'Brown rice' }),
  ]);
  await scan(phone, 'receipt', groceries());
  await tap('Today', 'THB', 'Review 2 lines');
  await tap('Oat milk · 1 l', 'Save');
  await tap('Last: 1 kg', 'Save');
  expect(button('Oat milk')).toHaveTextContent(/Great Price฿1\.85\/l/);
  expect(button('Brown rice')).toHaveTextContent(/Expensive/);
});

test('Skip passes a line, and Cancel ends the run with what was saved', async () => {
  const phone = await launch();
  await scan(phone, 'receipt', THAI_RECEIPT);
  await tap('Review 3 lines', 'Skip', 'Save', 'Cancel');
  sees('1 of 3 saved from this receipt.');
  expect(savedPrices(phone)).toMatchObject([{ priceMinor: 3200 }]);
});

test('a double tap on Save does not save the next line unseen', async () => {
  const phone = await launch();
  await scan(phone, 'receipt', THAI_RECEIPT);
  await tap('Review 3 lines');
  for (let taps = 0; taps < 2; taps++) {
    fireEvent.press(button('Save'));
    await wait(120);
  }
  sees('2 of 3');
  expect(savedPrices(phone)).toHaveLength(1);
});

test('going back in the middle of a receipt asks first', async () => {
  const phone = await launch();
  await scan(phone, 'receipt', THAI_RECEIPT);
  await tap('Review 3 lines', 'Back');
  sees('Discard your changes?');
  await tap('Discard');
  sees('No lines were saved');
  expect(await phone.priceStore.open()).toEqual({ state: 'fresh' });
});
