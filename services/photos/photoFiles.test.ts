import { wholePicture } from '../../test/phone/fakeImage';
import { createFakePhone } from '../../test/phone/fakePhone';

const RECEIPT = 'Documents/scratch/receipt.jpg';
const LINE = { x: 100, y: 1000, width: 800, height: 40 };

function phoneWithScan() {
  const phone = createFakePhone();
  const photo = {
    uri: `file:///apps/first/${RECEIPT}`,
    width: 2000,
    height: 3000,
  };
  phone.files.set(RECEIPT, JSON.stringify(wholePicture(photo)));
  return { phone, photo, photos: phone.launch().photoFiles };
}

test('a crop shows its line with a margin', async () => {
  const { phone, photo, photos } = phoneWithScan();
  const crop = await photos.crop(photo, LINE);
  expect(crop).toMatchObject({ width: 812, height: 52 });
  expect((await phone.pictureAt(crop.uri)).shows).toMatchObject({
    x: 94,
    y: 994,
  });
  expect(phone.undisposed.size).toBe(0);
});

test.each([90, -10])('a line at %d° is cropped level', async degrees => {
  const { phone, photo, photos } = phoneWithScan();
  const crop = await photos.crop(photo, {
    ...LINE,
    angle: (degrees * Math.PI) / 180,
  });
  expect(await phone.pictureAt(crop.uri)).toMatchObject({
    width: 812,
    height: 52,
    degrees: -degrees,
  });
});

test('a kept photo is a smaller copy that outlives the scan', async () => {
  const { phone, photo, photos } = phoneWithScan();
  await photos.crop(photo, LINE);
  const name = await photos.keep(photo);
  await photos.clearScratch();
  expect([...phone.files.keys()]).toEqual([`Documents/photos/${name}`]);
  expect(await photos.listKept()).toEqual([name]);
  expect(await phone.pictureAt(await photos.locate(name))).toMatchObject({
    width: 600,
    height: 900,
  });
});

test("photos still show after an update moves the app's folder", async () => {
  const { phone, photo, photos } = phoneWithScan();
  const name = await photos.keep(photo);
  const before = await phone.pictureAt(await photos.locate(name));

  phone.moveAppFolder();
  const uri = await phone.launch().photoFiles.locate(name);

  expect(uri).toBe(`file:///apps/after%20update/Documents/photos/${name}`);
  expect(await phone.pictureAt(uri)).toEqual(before);
});

test('a fresh install has no photos to list or clear', async () => {
  const { photoFiles } = createFakePhone().launch();
  await photoFiles.clearScratch();
  expect(await photoFiles.listKept()).toEqual([]);
});

test('removing a photo twice at once succeeds', async () => {
  const { phone, photo, photos } = phoneWithScan();
  const name = await photos.keep(photo);
  await Promise.all([photos.remove(name), photos.remove(name)]);
  await Promise.all([photos.discard(photo), photos.discard(photo)]);
  expect(phone.files.size).toBe(0);
  expect(await photos.locate(name)).toBeNull();
});

test('a photo that cannot be removed is reported', async () => {
  const { phone, photo, photos } = phoneWithScan();
  phone.faults.cannotDelete = true;
  await expect(photos.discard(photo)).rejects.toThrow('EPERM');
});

test('discarding never touches a kept photo', async () => {
  const { photo, photos } = phoneWithScan();
  const name = await photos.keep(photo);
  await photos.discard({ ...photo, uri: await photos.locate(name) });
  expect(await photos.listKept()).toEqual([name]);
});

test('a full disk leaves no part of a photo', async () => {
  const { phone, photo, photos } = phoneWithScan();
  phone.faults.full = true;
  await expect(photos.keep(photo)).rejects.toThrow('ENOSPC');
  expect([...phone.files.keys()]).toEqual([RECEIPT]);
  expect(phone.undisposed.size).toBe(0);
});

test.each(['../scratch/receipt.jpg', '..', '.', ''])(
  'the name "%s" leads nowhere',
  async name => {
    const { phone, photo, photos } = phoneWithScan();
    await photos.keep(photo);
    expect(await photos.locate(name)).toBeNull();
    await photos.remove(name);
    expect(phone.files.size).toBe(2);
  },
);
