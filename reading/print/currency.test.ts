import { findCurrency } from './currency';

test.each([
  [['฿89'], [], 'THB', false],
  [['ราคา 89 บาท'], [], 'THB', false],
  [['89 บ.'], [], 'THB', false],
  [['Total (THB)'], [], 'THB', false],
  [['85p'], ['GBP'], 'GBP', false],
  [['$3'], ['THB'], 'USD', true],
  [['$3'], ['THB', 'AUD'], 'AUD', false],
  [['85¢'], ['CAD'], 'CAD', false],
  [['$3', '$4', 'CAD 7.00'], ['USD'], 'CAD', false],
  [['kr/kg'], ['DKK'], 'DKK', false],
  [['€3', '€4', '$1'], [], 'EUR', false],
  [['€3', 'CHF 3'], [], 'EUR', true],
])('%j for a shopper of %j is %s', (texts, own, code, doubtful) => {
  expect(findCurrency(texts, own)).toEqual({ code, doubtful });
});

test.each([
  'นมสด 89',
  'บ.สยามค้าส่ง',
  '2 บะหมี่',
  'TOP 4.99',
  'Euro Shopper',
  'CRACKERS 2.00',
])('%s has no currency', text =>
  expect(findCurrency([text], ['THB'])).toBeNull(),
);
