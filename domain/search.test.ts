import { largeHistory } from '../dev/samples/largeHistory';
import { search, suggest } from './search';

const named = (...names) => names.map(name => ({ name }));
const namesOf = items => items.map(item => item.name);
const PANTRY = named(
  'Rice noodles',
  'Rice',
  'Oat milk',
  'Chicken breast',
  'Organic bananas',
  'Ground coffee',
  'Phở bò',
  'Ben’s ketchup',
  'ข้าวหอมมะลิ',
  'น้ำปลาแท้',
  'นมสด',
  'Eggs',
  'ΓΆΛΑ',
);

test.each([
  ['MILK oat', ['Oat milk']],
  ['oatmilk', ['Oat milk']],
  ['pho bo', ['Phở bò']],
  ["ben's", ['Ben’s ketchup']],
  ['ข้าว มะลิ', ['ข้าวหอมมะลิ']],
  ['rice', ['Rice noodles', 'Rice']],
  ['γαλα', ['ΓΆΛΑ']],
  ['.*', []],
])('searching for %s finds %j', (query, found) => {
  expect(namesOf(search(PANTRY, query))).toEqual(found);
});

describe.each([
  ['a few', PANTRY],
  ['a thousand', [...PANTRY, ...largeHistory(10_000).products]],
])('among %s products', (_, products) => {
  test.each([
    ['rice', 'Rice'],
    ['0at milk', 'Oat milk'],
    ['oat mlik', 'Oat milk'],
    ['OAT MLK', 'Oat milk'],
    ['CHKN BRST', 'Chicken breast'],
    ['ORG BANANA', 'Organic bananas'],
    ['GRND COFFEE 250G', 'Ground coffee'],
    ['Barista oat milk unsweetened', 'Oat milk'],
    ['FREE RANGE EGGS', 'Eggs'],
    ['ข้าวหอมมะสิ', 'ข้าวหอมมะลิ'],
    ['นำปลาแห้', 'น้ำปลาแท้'],
    ['นมสดพาสเจอร์ไรส์', 'นมสด'],
  ])('%s suggests %s first', (query, name) => {
    expect(suggest(products, query, 5)[0]?.name).toBe(name);
  });
});

test('a short name survives one misread letter', () => {
  expect(namesOf(suggest(PANTRY, 'Rlce', 5))).toContain('Rice');
});

test.each(['Toothpaste', 'DISH SOAP', 'ยาสีฟัน'])(
  '%s suggests nothing',
  query => {
    expect(suggest(PANTRY, query, 5)).toEqual([]);
  },
);

test('nothing typed suggests the first few', () => {
  expect(namesOf(suggest(PANTRY, ' ', 2))).toEqual(['Rice noodles', 'Rice']);
});
