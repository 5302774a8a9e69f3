import { screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';
import { price, prices } from '../sampleRecords';
import {
  addPrice,
  button,
  field,
  figure,
  isShown,
  launch,
  savedPrices,
  sees,
  tap,
  type,
} from './shopper';

const one = (productId, observedOn = '2026-11-03') =>
  price(10, { productId, observedOn });
// A list reuses its rows, so their order on screen is not their order in the tree.
const topOf = node => node.props.style?.top ?? topOf(node.parent);
const rows = () =>
  sortBy(screen.queryAllByRole('button', { name: /^฿/ }), [topOf]);

describe('Home', () => {
  test('lists the most recently priced first, also after a save', async () => {
    await launch([
      one('Salt', '2026-11-10'),
      one('Tea', '2026-01-05'),
      one('Jam', '2026-11-12'),
    ]);
    ['Jam', 'Salt', 'Tea'].forEach((name, place) =>
      expect(rows()[place]).toHaveTextContent(name, { exact: false }),
    );
    await tap('Tea', 'Same price again', 'Save', 'Done', 'Back');
    expect(rows()[0]).toHaveTextContent(/^Tea/);
  });

  test('search ignores case and accents, and finds Thai inside a word', async () => {
    await launch([one('Crème brûlée'), one('ข้าวหอมมะลิ'), one('Tea (green)')]);
    for (const [Search, name] of [
      ['BRULEE', /^Crème/],
      ['หอม', /^ข้าว/],
      ['(gr', /^Tea/],
    ]) {
      await type({ Search });
      expect(rows()).toHaveLength(1);
      expect(rows()[0]).toHaveTextContent(name);
    }
  });

  test('a search with no match offers to add that name, taken as plain text', async () => {
    const name = '.* <b>$t(common.save) {{query}} $&';
    await launch([one('Tea')]);
    await type({ Search: name });
    await tap(`Add “${name}”`);
    expect(field('Product')).toHaveDisplayValue(name);
  });
});

describe('a product', () => {
  test('has a chart with a text alternative, and its history newest first', async () => {
    await launch([
      price(50, {
        observedOn: '2026-11-01',
        quantity: 2,
        sizeValue: 500,
        sizeUnit: 'g',
        note: 'Twin pack',
      }),
      price(40, { observedOn: '2025-12-24', merchantId: null }),
      price(44, { observedOn: '2026-11-09' }),
    ]);
    await tap('Rice');
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Unit price from 24 Dec 2025 to 9 Nov: between ฿4.00/100 g and ฿5.00/100 g, usually ฿4.40/100 g, now ฿4.40/100 g.',
    );
    expect(rows()[0]).toHaveTextContent(
      '฿44.00 for 1 kg฿4.40/100 gCorner Mart · 9 Nov',
    );
    expect(rows()[1]).toHaveTextContent(
      '฿50.00 for 2 × 500 g฿5.00/100 gCorner Mart · 1 NovTwin pack',
    );
    expect(rows()[2]).toHaveTextContent(
      '฿40.00 for 1 kg฿4.00/100 gunknown · 24 Dec 2025',
    );
  });

  test('can be renamed, but not to nothing', async () => {
    const phone = await launch(prices([40]));
    await tap('Rice', 'Product actions', 'Rename');
    await type({ Name: '  ' });
    sees('Enter a name.');
    expect(button('Save')).toBeDisabled();
    await type({ Name: ' Jasmine  rice ' });
    await tap('Save', 'Back');
    sees('Jasmine rice');
    expect(phone.priceStore.list('products')).toEqual([
      {
        id: 'Rice',
        name: 'Jasmine rice',
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
      },
    ]);
  });

  test('renamed to another’s name, offers to merge', async () => {
    const phone = await launch([...prices([40, 45]), one('Jasmine rice')]);
    await tap('Rice', 'Product actions', 'Rename');
    await type({ Name: 'JASMINE RICE' });
    await tap('Save');
    sees('Merge into “Jasmine rice”?');
    await tap('Cancel');
    expect(phone.priceStore.list('products')).toHaveLength(2);
  });

  test('merges into another, whole or not at all', async () => {
    const phone = await launch([...prices([40, 45]), one('Jasmine rice')]);
    await tap(
      'Rice',
      'Product actions',
      'Merge into another product',
      'Jasmine rice',
    );
    sees(/^2 prices move there/);
    phone.priceStore.failNextWrite();
    await tap('Merge');
    sees('Could not save. Free some space and try again', /^2 comparable/);

    await tap('Merge');
    sees('Jasmine rice', /^3 comparable/);
    expect(figure('Highest')).toHaveTextContent(/฿4\.50/);
    await tap('Back');
    sees('1 product');
  });

  test('is deleted with its prices, after saying how many', async () => {
    const phone = await launch([...prices([40, 45]), one('Tea')]);
    await tap('Rice', 'Product actions', 'Delete product');
    sees(/^Its 2 prices are deleted too/);
    await tap('Delete');
    sees('1 product');
    expect(isShown('Rice')).toBe(false);
    expect(savedPrices(phone)).toMatchObject([{ productId: 'Tea' }]);
    await tap('Merchants');
    sees('1 price');
  });
});

describe('recording from a product', () => {
  test('takes the day of the tap, however long the page was open', async () => {
    await launch(prices([40]));
    await tap('Rice');
    jest.setSystemTime(new Date(2026, 10, 23));
    await tap('Same price again');
    sees('23 Nov 2026');
  });

  test('keeps a multipack whole', async () => {
    await launch([price(90, { quantity: 6, sizeValue: 330, sizeUnit: 'ml' })]);
    await tap('Rice', 'New price');
    await type({ Price: '85' });
    sees('฿42.93/l');
    await type({ 'Package size': '', Quantity: '1' });
    await tap('Last: 6 × 330 ml');
    sees('฿42.93/l');
  });

  test('See history opens the group of the price just saved', async () => {
    await launch([price(40, { observedOn: '2026-11-20' })]);
    await tap('Rice', 'New price', 'Yesterday');
    await type({ Price: '30', Unit: 'l' });
    await tap('Save', 'See history');
    sees('1 comparable price, in THB per litre');
  });
});

test('a search is forgotten along with the last product', async () => {
  await launch(prices([40]));
  await type({ Search: 'ric' });
  await tap('Rice', 'Product actions', 'Delete product', 'Delete');
  await addPrice({ Product: 'Milk', Price: '20' });
  await tap('Done');
  sees('Milk');
});
