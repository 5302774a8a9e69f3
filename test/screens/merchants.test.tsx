import { screen } from '@testing-library/react-native';
import { price, prices } from '../sampleRecords';
import { button, launch, savedPrices, sees, tap, type } from './shopper';

const twoShops = () => [
  ...prices([40, 45]),
  price(50, { merchantId: 'Stall' }),
];

test('with no merchants, the list says how they get there', async () => {
  await launch();
  await tap('Merchants');
  sees('No merchants yet.');
});

test('a merchant can be renamed, but not to another’s name', async () => {
  await launch(twoShops());
  await tap('Merchants', 'Rename Corner Mart');
  await type({ Name: ' STALL' });
  sees('Another merchant has this name.');
  expect(button('Save')).toBeDisabled();
  await type({ Name: 'CORNER MART' });
  await tap('Save');
  expect(screen.getByRole('group', { name: 'CORNER MART' })).toHaveTextContent(
    /2 prices/,
  );
});

test('a deleted merchant’s prices stay, and show "unknown"', async () => {
  const phone = await launch(twoShops());
  await tap('Merchants', 'Delete Corner Mart');
  sees(/^Its 2 prices stay/);
  await tap('Delete', 'Back', 'Rice');
  expect(button('฿45.00 for 1 kg')).toHaveTextContent(/unknown · 3 Nov/);
  expect(savedPrices(phone).map(each => each.merchantId)).toEqual([
    null,
    null,
    'Stall',
  ]);
});
