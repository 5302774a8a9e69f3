import { blankDraft } from './draft';
import { confirm } from './validation';

const today = '2026-11-20';
const draft = fields => ({
  ...blankDraft('THB', today),
  product: 'Tea',
  price: '25',
  ...fields,
});

test('a confirmed entry is tidy, with blanks as null', () => {
  expect(
    confirm(draft({ product: ' Green  tea ', merchant: ' ', note: '\n' }), {
      today,
    }).value,
  ).toEqual({
    productName: 'Green tea',
    merchantName: null,
    offer: {
      priceMinor: 2500,
      currency: 'THB',
      quantity: 1,
      sizeValue: null,
      sizeUnit: null,
    },
    observedOn: today,
    note: null,
  });
});

test.each([
  [{ date: '2026-11-21' }, { date: 'future' }],
  [{ date: '2026-02-30' }, { date: 'missing' }],
  [{ unit: 'kg' }, { size: 'missing' }],
  [{ currency: 'XXX' }, { currency: 'missing' }],
  [{ size: '500 g', unit: 'kg' }, { size: 'otherUnit' }],
  [{ size: '8 fl oz', unit: 'oz' }, { size: 'notANumber' }],
  [
    { product: '', quantity: '10000' },
    { product: 'missing', quantity: 'tooLarge' },
  ],
])('%j has the problems %j', (fields, problem) => {
  expect(confirm(draft(fields), { today })).toEqual({ ok: false, problem });
});

test('an edit may keep its own future day, but not move to another', () => {
  const calendar = { today, savedOn: '2026-11-21' };
  expect(confirm(draft({ date: '2026-11-21' }), calendar).ok).toBe(true);
  expect(confirm(draft({ date: '2026-11-22' }), calendar).ok).toBe(false);
});
