import fc from 'fast-check';
import sharp from 'sharp';
import { cropRegion, levelledRegion } from './cropRegion';

const PHOTO = { width: 1000, height: 800 };
const LINE = { x: 300, y: 380, width: 400, height: 40 };

test.each([
  [0, { x: 294, y: 374, width: 412, height: 52 }, 0],
  [10, { x: 293, y: 339, width: 414, height: 122 }, 0],
  [-10, { x: 293, y: 339, width: 414, height: 122 }, 0],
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

const cut = (image, { x, y, width, height }) =>
  sharp(image).extract({ left: x, top: y, width, height }).png().toBuffer();

test.each([
  [10, LINE],
  [-100, LINE],
  [12, { ...LINE, x: -30, y: 0 }],
  [-12, { ...LINE, x: 640, y: 770 }],
])(
  'a row at %d° is cut whole, without its neighbours',
  async (degrees, row) => {
    // The row is green, and what lies past its margin is red.
    const photo = Buffer.from(`<svg width="${PHOTO.width}" height="${
      PHOTO.height
    }">
    <rect width="100%" height="100%" fill="#f00" />
    <g transform="translate(${row.x + 200} ${row.y + 20}) rotate(${degrees})">
      <rect x="-210" y="-30" width="420" height="60" />
      <rect x="-200" y="-20" width="400" height="40" fill="#0f0" />
    </g>
  </svg>`);
    const box = { ...row, angle: (degrees * Math.PI) / 180 };
    const { region } = cropRegion(box, PHOTO);
    const turned = await sharp(await cut(photo, region))
      .rotate(-degrees)
      .toBuffer({ resolveWithObject: true });
    const crop = await cut(
      turned.data,
      levelledRegion(box, region, turned.info),
    );

    const [red, green] = (await sharp(crop).stats()).channels;
    const [, allGreen] = (await sharp(photo).stats()).channels;
    expect(red.max).toBe(0);
    expect(green.sum / allGreen.sum).toBeCloseTo(1, 1);
  },
);
