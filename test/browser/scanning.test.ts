import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { drawReceipt } from '../../dev/samples/draw';
import { photograph } from '../../dev/samples/photograph';
import { samplePhoto, servePreview } from './preview';

const { openApp } = servePreview();

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#ddd' } })
    .jpeg()
    .toBuffer();

test('a cleanly read tag of a known product takes at most 3 taps after the shutter', async () => {
  const shopper = await openApp();
  await shopper.useTool('Load sample history');
  await shopper.scan('tag', await samplePhoto('oatMilkTag'));
  await shopper.sees('Known product');

  shopper.taps = 0;
  await shopper.tap('Corner Mart', 'Save');
  await shopper.sees('฿79.00 for 1 l · Corner Mart');
  await shopper.sees('Great Price');
  expect(shopper.taps).toBeLessThanOrEqual(3);
});

test('a drawn Thai tag fills the form', async () => {
  const shopper = await openApp();
  await shopper.scan('tag', await samplePhoto('thaiTag'));
  await shopper.sees('฿4.38/100');
  expect(await shopper.field('Product').inputValue()).toBe('ข้าวหอมมะลิ');
});

test.each([0, 90])(
  'two lines of a drawn Thai receipt, turned by %i°, are saved',
  async degrees => {
    const shopper = await openApp();
    await shopper.scan(
      'receipt',
      await sharp(await samplePhoto('thaiReceipt'))
        .rotate(degrees)
        .toBuffer(),
    );
    await shopper.sees('The lines add up to the printed total, ฿120.00.');
    await shopper.page.getByRole('checkbox', { name: 'น้ำปลา' }).click();
    await shopper.tap('Review 2 lines', 'Save');
    await shopper.sees('2 of 2');
    await shopper.tap('Save', 'Done');

    await shopper.sees('2 products');
    for (const [name, price] of [
      [/นมสด/, /^฿48\.00 for/],
      [/ขนม/, /^฿40\.00 for/],
    ]) {
      await shopper.tap(name);
      expect(await shopper.button(price).textContent()).toContain(
        'ร้านบ้านสวน · 24 Nov',
      );
      await shopper.tap('Back');
    }
  },
);

test.each([
  [
    'a photo with no text',
    () => blank(800, 600),
    'No prices found. Retake or enter manually.',
  ],
  [
    'a file that is no image',
    () => Buffer.from('rice, eggs'),
    'No prices found. Retake or enter manually.',
  ],
  [
    'a photo of 64 megapixels',
    () => blank(8000, 8000),
    'This photo is over 60 megapixels.',
  ],
])('%s is turned away and leaves nothing behind', async (_, file, message) => {
  const shopper = await openApp();
  // In the preview, a scratch photo is a blob that is not a chosen file.
  await shopper.page.evaluate(`{
    const { createObjectURL, revokeObjectURL } = URL;
    window.scratch = new Set();
    URL.createObjectURL = blob => {
      const address = createObjectURL(blob);
      if (!(blob instanceof File)) scratch.add(address);
      return address;
    };
    URL.revokeObjectURL = address => (scratch.delete(address), revokeObjectURL(address));
    null;
  }`);
  await shopper.scan('tag', await file());
  await shopper.sees(message);
  expect(await shopper.page.evaluate('scratch.size')).toBe(0);
  await shopper.tap('Back');
  await shopper.sees('No prices yet.');
});

test('amounts in Thai digits are not taken for the Arabic ones they resemble', async () => {
  const drawing = drawReceipt({
    merchant: 'ร้านบ้านสวน',
    heading: ['๒๔/๑๑/๒๕๖๙'],
    items: [
      ['นมสด', '๖๐.๐๐'],
      ['น้ำปลา', '๑๕.๐๐'],
      ['ไข่ไก่', '50.00'],
    ],
    totals: [],
    farewell: 'ขอบคุณค่ะ',
  });
  const shopper = await openApp();
  await shopper.scan('receipt', await photograph(drawing));
  await shopper.sees('Select all');
  const rows = await shopper.page.getByRole('checkbox').allTextContents();
  expect(rows.join(' ').match(/\d+\.\d\d/g)).toEqual([
    '60.00',
    '15.00',
    '50.00',
  ]);
});

test('the webcam can be the camera', async () => {
  const shopper = await openApp({ permissions: ['camera'] });
  await shopper.tap('Add price', 'Scan receipt');
  expect(await shopper.button('Take photo').isDisabled()).toBe(true);
  await shopper.tap('Webcam', 'Take photo');
  await shopper.sees('No prices found.');
});
