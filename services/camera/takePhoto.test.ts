import { wholePicture } from '../../test/phone/fakeImage';
import { createFakePhone } from '../../test/phone/fakePhone';

const VIEW = { width: 400, height: 800 };
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

function photograph(guide, sensor = { width: 3000, height: 4000 }) {
  const phone = createFakePhone();
  const shot = {
    ...sensor,
    toImageAsync: jest.fn(async () =>
      phone.imageOf(wholePicture(sensor), { upright: false }),
    ),
    dispose: jest.fn(),
  };
  const output = { capturePhoto: async () => shot };
  return { phone, shot, taken: phone.launch().takePhoto(output, guide, VIEW) };
}

test('only what lay under the guide is written, at full sharpness', async () => {
  const { phone, taken } = photograph({
    x: 0.1,
    y: 0.25,
    width: 0.8,
    height: 0.25,
  });
  const photo = await taken;
  expect(photo).toMatchObject({ width: 1600, height: 1000 });
  expect((await phone.pictureAt(photo.uri)).shows).toEqual({
    x: 700,
    y: 1000,
    width: 1600,
    height: 1000,
  });
  expect(phone.files.size).toBe(1);
});

test('a large view is scaled down, and all its memory is freed', async () => {
  const { phone, shot, taken } = photograph(WHOLE);
  expect(await taken).toMatchObject({ width: 1837, height: 3674 });
  expect(shot.dispose).toHaveBeenCalled();
  expect(phone.undisposed.size).toBe(0);
});

test('an oversized photo is refused before it is decoded', async () => {
  const { phone, shot, taken } = photograph(WHOLE, {
    width: 9000,
    height: 12_000,
  });
  await expect(taken).rejects.toHaveProperty('name', 'PhotoTooLargeError');
  expect(shot.toImageAsync).not.toHaveBeenCalled();
  expect(shot.dispose).toHaveBeenCalled();
  expect(phone.files.size).toBe(0);
});
