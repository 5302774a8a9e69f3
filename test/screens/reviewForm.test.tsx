import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { price, prices } from '../sampleRecords';
import {
  addPrice,
  button,
  choose,
  field,
  isShown,
  launch,
  open,
  pickCurrency,
  savedPrices,
  sees,
  startTyping,
  tap,
  type,
  wait,
} from './shopper';

const TEA = { Product: 'Tea', Price: '25' };
const focusedField = () =>
  TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

describe('mistakes', () => {
  test('each gets its message beside its field, and takes the focus', async () => {
    const phone = await launch();
    const sound = {
      ...TEA,
      'Package size': '',
      Quantity: '1',
      Merchant: '',
      Note: '',
    };
    await startTyping(sound);
    for (const [name, text, message] of [
      ['Product', ' ', 'Enter a name.'],
      ['Product', 'ก'.repeat(81), 'Use at most 80 characters.'],
      ['Price', '', 'Enter a price.'],
      ['Price', '0', 'It must be more than 0.'],
      ['Price', '-5', 'It cannot be negative.'],
      ['Price', '1e3', 'This is not a number. Use digits, like 12.50.'],
      ['Price', '1.2.3', 'The separators are unclear. Write it like 1234.50.'],
      ['Price', '0.750', 'THB has 2 decimal places.'],
      ['Price', '10000000.01', 'It can be at most 10,000,000.'],
      [
        'Price',
        '$5',
        'Its currency mark is not THB. Change the currency or remove the mark.',
      ],
      ['Package size', '500', 'Choose a unit below.'],
      ['Package size', '100001', 'It can be at most 100,000.'],
      ['Quantity', '1.5', 'Use a whole number, like 2.'],
      ['Merchant', 'm'.repeat(61), 'Use at most 60 characters.'],
      ['Note', 'n'.repeat(501), 'Use at most 500 characters.'],
    ]) {
      await type({ [name]: text });
      await tap('Save');
      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(field(name)).toHaveProp('accessibilityHint', message);
      expect(focusedField()).toBe(name);
      await type({ [name]: sound[name] });
      expect(screen.queryByRole('alert')).toBeNull();
    }
    expect(savedPrices(phone)).toEqual([]);
  });

  test('a unit with no size is not taken for a price per item', async () => {
    await launch();
    await startTyping({ ...TEA, Unit: 'kg' });
    await tap('Save');
    sees('Enter the size, or tap its unit again to clear it.');
    await choose('kg');
    sees('฿25.00/item');
  });

  test('the first of several takes the focus', async () => {
    await launch();
    await startTyping({ Product: 'Tea', Price: 'x', Quantity: '0' });
    await tap('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(focusedField()).toBe('Price');
  });
});

describe('saving', () => {
  test('two quick taps make one observation', async () => {
    const phone = await launch();
    await startTyping(TEA);
    const save = button('Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await wait();
    expect(savedPrices(phone)).toHaveLength(1);
    expect(phone.priceStore.list('products')).toHaveLength(1);
  });

  test('a failed write keeps the form, and can be retried', async () => {
    const phone = await launch();
    phone.priceStore.failNextWrite();
    await addPrice({ ...TEA, Merchant: 'Stall', Note: 'ลดราคา' });
    sees('Could not save. Free some space and try again');
    expect(field('Note')).toHaveDisplayValue('ลดราคา');
    sees('New product', 'New merchant');

    await tap('Save');
    expect(savedPrices(phone)).toMatchObject([
      { priceMinor: 2500, note: 'ลดราคา' },
    ]);
  });

  test('a price and size come back exactly as they were typed', async () => {
    const phone = await launch([], { regionCurrencies: ['EUR'] });
    await addPrice({
      Product: 'Ham',
      Price: '1,11',
      'Package size': '0,186',
      Unit: 'kg',
    });
    await open(phone);
    await tap('Ham', '€1.11 for 0.186 kg');
    expect(field('Price')).toHaveDisplayValue('1.11');
    expect(field('Package size')).toHaveDisplayValue('0.186');
    sees('€0.60/100 g');
  });

  test('Add another keeps the merchant and the currency', async () => {
    await launch();
    await startTyping({ ...TEA, Merchant: 'Stall' });
    await pickCurrency('EUR');
    await tap('Save', 'Add another');
    expect(field('Product')).toHaveDisplayValue('');
    expect(field('Merchant')).toHaveDisplayValue('Stall');
    expect(field('Currency')).toHaveAccessibilityValue({ text: 'EUR' });
  });

  test('an edit can move a price to another product', async () => {
    const phone = await launch([price(40), price(99, { productId: 'Flour' })]);
    await tap('Rice', '฿40.00 for 1 kg');
    await type({ Product: 'flour' });
    await tap('Save');
    sees('No prices yet');
    expect(savedPrices(phone).map(each => each.productId)).toEqual([
      'Flour',
      'Flour',
    ]);
  });

  test('a price from a time zone that is a day ahead can still be edited', async () => {
    const phone = await launch([price(40, { observedOn: '2026-11-21' })]);
    await tap('Rice', '฿40.00 for 1 kg');
    await type({ Price: '41' });
    await tap('Save');
    expect(savedPrices(phone)).toMatchObject([
      { priceMinor: 4100, observedOn: '2026-11-21' },
    ]);
  });
});

describe('going back', () => {
  test('asks first when something was typed', async () => {
    await launch();
    await startTyping(TEA);
    await tap('Back', 'Keep editing');
    expect(field('Price')).toHaveDisplayValue('25');
    await tap('Back', 'Discard');
    sees(/^No prices yet/);
  });

  test('does not ask when nothing was', async () => {
    await launch();
    await tap('Add price', 'Enter manually', 'Back');
    sees(/^No prices yet/);
  });
});

describe('typing less', () => {
  test('Next moves through the fields, each with its own keyboard', async () => {
    await launch();
    await tap('Add price', 'Enter manually');
    const visited = [];
    while (focusedField() !== 'Note' && visited.length < 9) {
      visited.push([focusedField(), field(focusedField()).props.inputMode]);
      fireEvent(field(focusedField()), 'submitEditing');
      await wait(1);
    }
    expect(visited).toEqual([
      ['Product', undefined],
      ['Price', 'decimal'],
      ['Package size', 'decimal'],
      ['Quantity', 'numeric'],
      ['Merchant', undefined],
    ]);
  });

  test('a close name is offered but never picked, then its last price is', async () => {
    await launch([
      price(65, { productId: 'Crème fraîche', sizeValue: 200, sizeUnit: 'g' }),
    ]);
    await startTyping({ Product: 'creme fraicke' });
    sees('New product');
    await tap('Crème fraîche');
    sees('Known product · 1 price');
    await tap('Last: ฿65.00 for 200 g');
    sees('฿32.50/100 g');
  });

  test('the merchant of the last hour is offered before the product’s own', async () => {
    const offered = () =>
      screen.getAllByRole('button', { name: /^(Stall|Corner Mart)$/ });
    await launch(prices([40]));
    await addPrice({ ...TEA, Merchant: 'Stall' });
    await tap('Done', 'Rice', 'New price');
    expect(offered()[0]).toHaveTextContent('Stall');

    await tap('Cancel');
    await wait(61 * 60 * 1000);
    await tap('New price');
    expect(offered()[0]).toHaveTextContent('Corner Mart');
  });

  test('the currency picker lists the used ones first, and finds by country', async () => {
    await launch([price(3, { currency: 'USD' })]);
    await tap('Add price', 'Enter manually', 'Currency');
    const rows = screen.getAllByRole('button', { name: /Baht|Dollar|Dirham/ });
    expect(rows[0]).toHaveTextContent(/^THB/);
    expect(rows[1]).toHaveTextContent(/^USD/);
    await type({ 'Search currencies': 'japan' });
    await tap('Yen');
    expect(field('Currency')).toHaveAccessibilityValue({ text: 'JPY' });
  });

  test('the date offers Yesterday, and a calendar with no future days', async () => {
    const phone = await launch();
    await startTyping(TEA);
    await tap('Yesterday');
    sees('19 Nov 2026');
    await tap('Date');
    expect(button('20 November 2026')).toBeEnabled();
    expect(button('21 November 2026')).toBeDisabled();
    expect(button('Next month')).toBeDisabled();
    await tap('Previous month', '31 October 2026', 'Save');
    expect(savedPrices(phone)).toMatchObject([{ observedOn: '2026-10-31' }]);
  });

  test('with several packs, the form says that the price is their total', async () => {
    await launch();
    await startTyping(TEA);
    expect(isShown(/total for all/)).toBe(false);
    await type({ Quantity: '5' });
    sees('Price is the total for all 5 packs.', '฿5.00/item');
  });
});
