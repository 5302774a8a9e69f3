import { splitPrice } from './splitPrice';

const shape = (left, top, height) => ({
  left,
  top,
  right: left + height / 2,
  bottom: top + height,
});
const large = shape(-60, -50, 100);

test.each([
  ['raised', -50],
  ['on the baseline', 0],
])('finds small cents %s', (_, top) => {
  const shapes = [large, shape(0, top, 50), shape(30, top, 50)];
  expect(splitPrice(shapes, 140)).toEqual({
    whole: large,
    cents: { left: 0, top, right: 55, bottom: top + 50 },
  });
});

test('takes the cents, and not a word under them', () => {
  const shapes = [
    large,
    shape(0, -50, 50),
    shape(2, 20, 30),
    shape(20, 20, 30),
    shape(30, -50, 50),
  ];
  expect(splitPrice(shapes, 140).cents).toMatchObject({ top: -50, bottom: 0 });
});

test.each([
  ['digits of one size', [large, shape(0, -50, 100), shape(60, -50, 100)]],
  ['a single small mark', [large, shape(0, -50, 50)]],
  ['small print far away', [large, shape(90, -50, 50), shape(120, -50, 50)]],
  ['blank paper', []],
])('finds none in %s', (_, shapes) => {
  expect(splitPrice(shapes, 140)).toBeNull();
});
