import { act, screen } from '@testing-library/react-native';
import { PhotoTooLargeError } from '../../types/errors';
import { tagLines } from '../standIns/fixedLines';
import {
  button,
  field,
  launch,
  marks,
  press,
  savedPrices,
  scan,
  sees,
  tap,
  type,
} from './shopper';

test('a Thai tag fills the form, and Add another returns to the camera', async () => {
  const phone = await launch();
  await scan(phone, 'tag', tagLines('นมสดรสจืด', '๔๙.๕๐ บาท', '๘๓๐ มล.'));
  expect(marks()).toEqual([]);
  await type({ Merchant: 'ตลาดเช้า' });
  await tap('Save');
  expect(savedPrices(phone)).toMatchObject([
    {
      priceMinor: 4950,
      currency: 'THB',
      sizeValue: 830,
      sizeUnit: 'ml',
      source: 'tag',
    },
  ]);

  await tap('Add another', 'Take photo');
  expect(field('Merchant')).toHaveDisplayValue('ตลาดเช้า');
  sees('Known product · 1 price');
});

test('unread fields are empty and marked, until edited or accepted', async () => {
  const phone = await launch();
  await scan(phone, 'tag', tagLines('', '45.50'));
  expect(field('Product')).toHaveDisplayValue('');
  expect(field('Product')).toHaveProp(
    'accessibilityHint',
    expect.stringContaining('check'),
  );
  expect(marks()).toEqual(['Product', 'Currency', 'Package size']);
  await type({ Product: 'Soap' });
  await tap('check: accept Package size');
  expect(marks()).toEqual(['Currency']);
});

test('with no currency read, Save waits for a choice that takes one tap', async () => {
  const phone = await launch();
  await scan(phone, 'tag', tagLines('สบู่ก้อน', '45.50'));
  await tap('Save');
  sees('Choose a currency.');
  expect(savedPrices(phone)).toEqual([]);
  await tap('THB', 'Save');
  expect(savedPrices(phone)).toMatchObject([{ currency: 'THB' }]);
});

test('the tag’s other amounts are one tap away, and so is the way back', async () => {
  const phone = await launch();
  await scan(phone, 'tag', tagLines('Oat milk', '£1.50', '1 L', 'Was £1.95'));
  await tap('£1.95');
  expect(field('Price')).toHaveDisplayValue('1.95');
  await tap('£1.50');
  expect(field('Price')).toHaveDisplayValue('1.50');
});

test('the crop enlarges when tapped', async () => {
  const phone = await launch();
  await scan(phone, 'tag', tagLines('Oat milk', '£1.50'));
  await tap('Enlarge photo');
  const { source } = button('Shrink photo').findByProps({
    resizeMode: 'contain',
  }).props;
  expect(phone.photos.scratch.has(source.uri)).toBe(true);
});

test('the models load while the camera opens, with a guide and a torch', async () => {
  const phone = await launch();
  await tap('Add price', 'Scan tag');
  expect(phone.recognizer.prepare).toHaveBeenCalledTimes(1);
  expect(phone.camera.viewfinder).toMatchObject({
    torch: false,
    guide: { width: 0.92 },
  });
  await press(screen.getByRole('switch', { name: 'Torch' }));
  expect(phone.camera.viewfinder.torch).toBe(true);
});

test('progress shows while the photo is read', async () => {
  const phone = await launch();
  phone.recognizer.recognize.mockImplementation(
    (_, { onProgress }) => new Promise(() => onProgress(0.4)),
  );
  await scan(phone, 'tag', []);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('an oversized photo is refused by name, and Retake works after it', async () => {
  const phone = await launch();
  phone.camera.takePhoto.mockRejectedValueOnce(new PhotoTooLargeError());
  await scan(phone, 'tag', tagLines('Oat milk', '£1.50'));
  sees(/over 60 megapixels/);
  await tap('Retake', 'Take photo');
  expect(field('Price')).toHaveDisplayValue('1.50');
});

test('a camera that does not start leaves manual entry', async () => {
  const phone = await launch();
  await tap('Add price', 'Scan tag');
  act(() => phone.camera.viewfinder.onUnavailable());
  sees(/^The camera did not start/);
  await tap('Enter manually');
  expect(field('Product')).toBeOnTheScreen();
});
