import fc from 'fast-check';
import { cropRegion } from './cropRegion';

const PHOTO = { width: 1000, height: 800 };
const LINE = { x: 300, y: 380, width: 400, height: 40 };
const WITH_MARGIN = { x: 294, y: 374, width: 412, height: 52 };
const WHOLE = { x: 0, y: 0, ...PHOTO };

test.each([
  ['a line gets a margin', LINE, WITH_MARGIN],
  ['a tilt is kept', { ...LINE, angle: 0.2 }, { ...WITH_MARGIN, angle: 0.2 }],
  ['the whole photo stays as it is', WHOLE, WHOLE],
])('%s', (_, box, region) => {
  expect(cropRegion(box, PHOTO)).toEqual(region);
});

test('any level box gives whole pixels inside the photo', () => {
  const place = fc.double({ min: -3000, max: 3000, noNaN: true });
  const length = fc.double({ min: 0, max: 3000, noNaN: true });
  const boxes = fc.record({
    x: place,
    y: place,
    width: length,
    height: length,
  });
  fc.assert(
    fc.property(boxes, box => {
      const { x, y, width, height } = cropRegion(box, PHOTO);
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(PHOTO.width);
      expect(y + height).toBeLessThanOrEqual(PHOTO.height);
    }),
  );
});
