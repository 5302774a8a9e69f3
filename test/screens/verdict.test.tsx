import { AccessibilityInfo } from 'react-native';
import { price, prices } from '../sampleRecords';
import {
  field,
  isShown,
  launch,
  pickCurrency,
  savedPrices,
  sees,
  startTyping,
  tap,
  type,
  wait,
} from './shopper';

const RICE = { Product: 'Rice', 'Package size': '1 kg' };
const JUICE = { Product: 'Juice', 'Package size': '1 l' };
const juice = majors => prices(majors, { productId: 'Juice', sizeUnit: 'l' });

test('the label and its reason follow the typing, and Cancel keeps nothing', async () => {
  const phone = await launch(juice([38, 45, 50]));
  await startTyping({ ...JUICE, Price: '39.60' });
  sees(
    '฿39.60/l',
    'Good Price',
    '12% under your usual ฿45.00/l. Lowest: ฿38.00/l at Corner Mart, 3 Nov.',
  );
  await type({ Price: '38' });
  sees('Great Price', /Matches your lowest/);
  await type({ Price: '45' });
  sees('Normal', /^Right around your usual/);
  await tap('Cancel');
  expect(savedPrices(phone)).toHaveLength(3);
});

test('a screen reader hears the verdict once the typing pauses', async () => {
  const announce = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  );
  await launch(juice([38, 45, 50]));
  await startTyping({ ...JUICE, Price: '55' });
  announce.mockClear();
  await type({ Price: '54' });
  await wait(1000);
  expect(announce.mock.calls.map(([text]) => text)).toEqual([
    expect.stringMatching(/^฿54.00\/l\. Expensive\. 20% over your usual/),
  ]);
});

test('with too little history it says how much more, and what was last seen', async () => {
  await launch(juice([38, 45]));
  await startTyping({ ...JUICE, Price: '40' });
  sees(
    'Not enough history',
    '1 more price needed for a label. Last seen: ฿45.00/l at Corner Mart, 3 Nov.',
  );
});

test('it says why other prices cannot be compared, and offers the last size', async () => {
  await launch(prices([40, 45, 50]));
  await startTyping({ Product: 'Rice', Price: '42' });
  sees(
    '฿42.00/item',
    /With no size by weight or volume, it cannot be compared with your prices per 100 g/,
  );
  await tap('Last: 1 kg');
  sees('Good Price');
  await pickCurrency('EUR');
  sees('Not enough history', /Your prices in THB cannot be compared/);
});

test('a price far from the usual gets a warning with the likely one', async () => {
  await launch(prices([2.5, 2.6, 2.7]));
  await startTyping({ ...RICE, Price: '265' });
  sees(/Did you mean 2\.65\?/);
  await tap('Use 2.65');
  expect(field('Price')).toHaveDisplayValue('2.65');
  expect(isShown(/your usual, or/)).toBe(false);

  await type({ Price: '0.71' });
  sees('This is a third of your usual, or less. Check the price and the size.');
  await type({ Price: '0.27' });
  sees(/Did you mean 2\.70\?/);
  await tap('Save');
  sees('Saved');
});

test('a repeat of the same day’s price is pointed out, and the shopper decides', async () => {
  const phone = await launch([price(40, { observedOn: '2026-11-20' })]);
  await startTyping({ ...RICE, Price: '40', Merchant: 'Another shop' });
  expect(isShown(/already saved/)).toBe(false);
  await type({ Merchant: 'corner mart' });
  sees(/^You already saved this price/);
  await tap('Save');
  expect(savedPrices(phone)).toHaveLength(2);
});

test('an edit is judged against the other prices only', async () => {
  await launch(prices([40, 45, 50, 30]));
  await tap('Rice', '฿30.00 for 1 kg');
  await type({ Price: '39' });
  sees('Great Price', /Beats your lowest: ฿4\.00/);
  expect(isShown(/already saved/)).toBe(false);
  await tap('Save');
  sees('Saved: Great Price');
});

test.each([
  ['EUR', { Price: '1,99' }, '€1.99/item', { priceMinor: 199 }],
  [
    'THB',
    { Price: '33', 'Package size': '.33', Unit: 'l' },
    '฿100.00/l',
    { baseAmount: 330 },
  ],
  [
    'USD',
    { Price: '3.99', 'Package size': '1,000', Unit: 'item' },
    '$0.0040/item',
    { baseAmount: 1000 },
  ],
  ['JPY', { Price: '1,280' }, '¥1,280/item', { priceMinor: 1280 }],
  ['KWD', { Price: '1.250' }, 'KWD 1.250/item', { priceMinor: 1250 }],
  [
    'THB',
    { Price: '๙๐.-', Quantity: '๒', 'Package size': '500ML' },
    '฿90.00/l',
    { baseAmount: 1000 },
  ],
])('%s %j reads as %s', async (currency, fields, unitPrice, stored) => {
  const phone = await launch([], { regionCurrencies: [currency] });
  await startTyping({ Product: 'Thing', ...fields });
  sees(unitPrice);
  await tap('Save');
  expect(savedPrices(phone)).toMatchObject([{ currency, ...stored }]);
});
