import fc from 'fast-check';
import { cropRegion } from './cropRegion';

const PHOTO = { width: 1000, height: 800 };
const LINE = { x: 300, y: 380, width: 400, height: 40 };

test.each([
  [0, { x: 294, y: 374, width: 412, height: 52 }, 0],
  [10, { x: 294, y: 340, width: 412, height: 120 }, 0],
  [-10, { x: 294, y: 340, width: 412, height: 120 }, 0],
  [90, { x: 474, y: 194, width: 52, height: 412 }, 3],
  [-90, { x: 474, y: 194, width: 52, height: 412 }, 1],
  [270, { x: 474, y: 194, width: 52, height: 412 }, 1],
  [-180, { x: 294, y: 374, width: 412, height: 52 }, 2],
])('a line turned %d°', (degrees, region, quarterTurns) => {
  const angle = (degrees * Math.PI) / 180;
  expect(cropRegion({ ...LINE, angle }, PHOTO)).toEqual({
    region,
    quarterTurns,
  });
});

test('any box gives whole pixels inside the photo', () => {
  const place = fc.double({ min: -3000, max: 3000, noNaN: true });
  const length = fc.double({ min: 0, max: 3000, noNaN: true });
  const boxes = fc.record({
    x: place,
    y: place,
    width: length,
    height: length,
    angle: place,
  });
  fc.assert(
    fc.property(boxes, box => {
      const { x, y, width, height } = cropRegion(box, PHOTO).region;
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(PHOTO.width);
      expect(y + height).toBeLessThanOrEqual(PHOTO.height);
    }),
  );
});
