import { nameKey, readName } from './names';

test.each([
  ['Oat milk', '  OAT \u00a0MILK\n'],
  ['Café', 'CAFE\u0301'],
  ['Weißbier', 'WEISSBIER'],
  ["Lay's", 'Lay’s'],
  ['Tea', 'Ｔｅａ'],
  ['น้ำปลา', 'น\u0e4d\u0e49\u0e32\u200bปลา'],
  ['แป้ง', 'เเป้ง'],
])('%s is the same name as %j', (a, b) => {
  expect(nameKey(a)).toBe(nameKey(b));
});

test.each([
  ['Rosé', 'Rose'],
  ['ข้าว', 'ขาว'],
])('%s is another name than %s', (a, b) => {
  expect(nameKey(a)).not.toBe(nameKey(b));
});

test('a name’s length counts an emoji once, and unseen characters not at all', () => {
  expect(readName('🍚'.repeat(80), 80).ok).toBe(true);
  expect(readName('🍚'.repeat(81), 80).problem).toBe('tooLong');
  expect(readName('\u200b', 80).problem).toBe('missing');
});
