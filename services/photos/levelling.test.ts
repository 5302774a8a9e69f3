import sharp from 'sharp';
import { cropRegion } from './cropRegion';
import { levelledRegion, uprightRegion } from './levelling';

const PHOTO = { width: 1000, height: 800 };
const LINE = { x: 300, y: 380, width: 400, height: 40 };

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
    const box = cropRegion({ ...row, angle: (degrees * Math.PI) / 180 }, PHOTO);
    const region = uprightRegion(box, PHOTO);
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
