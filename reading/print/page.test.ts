import fc from 'fast-check';
import { levelPage, toPhotoBox } from './page';

const line = (text: string, x: number, y: number, angle = 0) => ({
  text,
  box: { x, y, width: 200, height: 20, angle },
});

const textsOf = (...lines: ReturnType<typeof line>[]) =>
  levelPage(lines).lines.map(({ text }) => text);

test.each([
  ['  ๘๙ \t บาท ', '89 บาท'],
  ['น\u0e4d\u0e49\u0e32', 'น้ำ'],
  ['39.–', '39.-'],
  ['x'.repeat(1000), 'x'.repeat(160)],
])('a line is cleaned (%#)', (text, clean) => {
  expect(textsOf(line(text, 0, 0))).toEqual([clean]);
});

test.each([
  ['level', 0, [0, 50]],
  ['on its right side', Math.PI / 2, [-50, 0]],
  ['on its left side', -Math.PI / 2, [50, 0]],
  ['upside down', Math.PI, [0, -50]],
])('print that is %s reads from its own top', (_, angle, [x, y]) => {
  expect(
    textsOf(
      line('second', 300 + x, 300 + y, angle),
      line('first', 300, 300, angle),
    ),
  ).toEqual(['first', 'second']);
});

test('empty lines and lines across the rest are left out', () => {
  expect(
    textsOf(
      line('a long level line', 0, 0),
      line(' ', 0, 30),
      line('edge', 0, 60, Math.PI / 2),
    ),
  ).toEqual(['a long level line']);
});

test('a levelled line maps back to its box in the photo', () => {
  const angles = fc.double({ min: -3, max: 3, noNaN: true });
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(4000), angles, (x, y, angle) => {
      const page = levelPage([line('text', x, y, angle)]);
      const box = toPhotoBox(page.lines[0], page);
      expect(box.x).toBeCloseTo(x);
      expect(box.y).toBeCloseTo(y);
      expect(box.angle ?? 0).toBeCloseTo(angle);
    }),
  );
});
