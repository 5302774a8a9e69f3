import { knownLetters, respelt } from './spelling';
import { WORDS } from './words';

test.each([
  ['ผงชักฟอก', 'ผงซักฟอก'],
  ['กาแฟเข้มขัน 3 ซอง', 'กาแฟเข้มข้น 3 ซอง'],
  ['โข่โก่สด', 'ไข่ไก่สด'],
  ['นมสตด', 'นมสด'],
])('%s is %s', (read, meant) => {
  expect(respelt(read).text).toBe(meant);
});

test.each(['ข้าวขาว', 'ยาดม', 'สมชาย ใจดี', 'ขนุน', 'Oat milk 1 L', ''])(
  '%s stays',
  text => {
    expect(respelt(text).text).toBe(text);
  },
);

test('no known word is changed into another', () => {
  expect(WORDS.map(word => respelt(word).text)).toEqual(WORDS);
});

test('a stray word in nonsense is not taken for Thai', () => {
  expect(knownLetters('น้ำปลา 700 มล.', 3)).toBe(6);
  expect(knownLetters('พธฮฬ ฟหกฏ ไทย ฃฅฆฑ ษศฬฮ ฎฏฐ', 3)).toBe(0);
});
