import { screen } from '@testing-library/react-native';
import { TIMING } from '../../constants/timing';
import { price } from '../sampleRecords';
import { tagLines, THAI_RECEIPT } from '../standIns/fixedLines';
import {
  button,
  createPhone,
  isShown,
  launch,
  open,
  savedPrices,
  scan,
  sees,
  swipeAway,
  tap,
  type,
  wait,
} from './shopper';

const TAG = tagLines('Oat milk', '฿89.00', '1 L');
const pictured = (major = 40) =>
  price(major, { sourceImageUri: `${major}.jpg`, source: 'tag' });
const filesOn = ({ photos }) => [
  ...photos.scratch.keys(),
  ...photos.kept.keys(),
];

function later() {
  let resolve;
  const promise = new Promise(settle => (resolve = settle));
  return { promise, resolve };
}

describe('a scan leaves no file', () => {
  test.each(['tag', 'receipt'])('when a %s shows no text', async subject => {
    const phone = await launch();
    await scan(phone, subject, []);
    sees('No prices found. Retake or enter manually.');
    expect(filesOn(phone)).toEqual([]);
  });

  test('when recognition fails, also after a Retake', async () => {
    const phone = await launch();
    phone.recognizer.recognize.mockRejectedValue(new Error('out of memory'));
    await scan(phone, 'tag', TAG);
    await tap('Retake', 'Take photo');
    sees('No prices found. Retake or enter manually.');
    expect(phone.camera.takePhoto).toHaveBeenCalledTimes(2);
    expect(filesOn(phone)).toEqual([]);
  });

  test.each(['Cancel', 'Back'])(
    'on %s during recognition, whose late result is ignored',
    async exit => {
      const phone = await launch();
      const reading = later();
      phone.recognizer.recognize.mockReturnValue(reading.promise);
      await scan(phone, 'tag', TAG);
      expect(filesOn(phone)).toHaveLength(1);
      await tap(exit);
      expect(phone.recognizer.recognize.mock.calls[0][1].signal.aborted).toBe(
        true,
      );
      expect(filesOn(phone)).toEqual([]);

      reading.resolve({ lines: TAG });
      await wait();
      expect(isShown('Review price')).toBe(false);
    },
  );

  test('on Cancel while the camera is still writing the photo', async () => {
    const phone = await launch();
    const shot = later();
    phone.camera.takePhoto.mockReturnValue(shot.promise);
    await scan(phone, 'tag', TAG);
    await tap('Cancel');
    shot.resolve(phone.photos.shoot());
    await wait();
    expect(filesOn(phone)).toEqual([]);
  });

  test.each([
    ['tag', TAG, 'Back'],
    ['receipt', THAI_RECEIPT, 'Back'],
    ['receipt', THAI_RECEIPT, 'Cancel'],
  ])('when a read %s is left (%#)', async (subject, lines, exit) => {
    const phone = await launch();
    await scan(phone, subject, lines);
    expect(filesOn(phone)).not.toEqual([]);
    await tap(exit);
    expect(filesOn(phone)).toEqual([]);
  });

  test('when its save fails and is then cancelled', async () => {
    const phone = await launch();
    await scan(phone, 'tag', TAG);
    phone.priceStore.failNextWrite();
    await tap('Save', 'Cancel');
    expect(filesOn(phone)).toEqual([]);
  });
});

test('a full disk that refuses the picture fails the save, which can be retried', async () => {
  const phone = await launch();
  jest.spyOn(phone.photos, 'keep').mockRejectedValueOnce(new Error('ENOSPC'));
  await scan(phone, 'tag', TAG);
  await tap('Save');
  sees('Could not save. Free some space and try again');
  await tap('Save');
  expect(filesOn(phone)).toEqual([savedPrices(phone)[0].sourceImageUri]);
});

test('of a receipt, only each saved line’s own strip is kept', async () => {
  const phone = await launch();
  await scan(phone, 'receipt', THAI_RECEIPT);
  await tap('Review 3 lines', 'Save', 'Skip', 'Save');
  expect(filesOn(phone)).toEqual(
    savedPrices(phone).map(each => each.sourceImageUri),
  );
  expect([...phone.photos.kept.values()]).toMatchObject([
    { y: 140, height: 30 },
    { y: 240, height: 30 },
  ]);
});

describe('deleting', () => {
  test('Undo brings a swiped price back, with its photo', async () => {
    const swiped = pictured();
    const phone = await launch([swiped]);
    await tap('Rice');
    await swipeAway(swiped);
    sees('Price deleted', 'No prices yet');
    expect(savedPrices(phone)).toEqual([]);

    await tap('New price', 'Cancel', 'Undo');
    await wait(TIMING.undo);
    expect(savedPrices(phone)).toEqual([swiped]);
    await tap('฿40.00 for 1 kg');
    expect(button('Enlarge photo')).toBeOnTheScreen();
  });

  test('the photo goes when Undo does', async () => {
    const phone = await launch([pictured(40), pictured(45)]);
    await tap('Rice', '฿40.00 for 1 kg', 'Delete', '฿45.00 for 1 kg', 'Delete');
    expect(filesOn(phone)).toEqual(['45.jpg']);
    sees('Undo');
    await wait(TIMING.undo);
    expect(filesOn(phone)).toEqual([]);
    expect(isShown('Undo')).toBe(false);
  });

  test('a product takes its photos with it', async () => {
    const phone = await launch([pictured(40), pictured(45)]);
    await tap('Rice', 'Product actions', 'Delete product', 'Delete');
    expect(filesOn(phone)).toEqual([]);
  });

  test('a swipe that cannot be stored says so, and keeps the price and photo', async () => {
    const swiped = pictured();
    const phone = await launch([swiped]);
    await tap('Rice');
    phone.priceStore.failNextWrite();
    await swipeAway(swiped);
    sees('Could not save. Free some space and try again', '฿40.00 for 1 kg');
    await wait(TIMING.undo);
    expect(filesOn(phone)).toEqual(['40.jpg']);
  });
});

describe('what a killed app left behind', () => {
  async function litteredPhone() {
    const phone = createPhone([pictured()]);
    await phone.photos.shoot();
    phone.photos.kept.set('orphan.jpg', 'whole');
    return phone;
  }

  test('is swept at the next start', async () => {
    expect(filesOn(await open(await litteredPhone()))).toEqual(['40.jpg']);
  });

  test.each([
    ['does not open', () => Promise.reject(new Error('locked'))],
    ['is empty', async () => ({ state: 'fresh' })],
    ['is damaged', async () => ({ state: 'damaged', lost: null })],
    ['is from a newer version', async () => ({ state: 'newer' })],
  ])('keeps its saved photos when the store %s', async (_, opening) => {
    const phone = await litteredPhone();
    Object.assign(phone.priceStore, { open: opening, list: () => [] });
    expect(filesOn(await open(phone))).toEqual(['40.jpg', 'orphan.jpg']);
  });
});

test('a price whose photo is missing still opens and saves', async () => {
  const phone = await launch([pictured()]);
  phone.photos.kept.clear();
  await tap('Rice', '฿40.00 for 1 kg');
  expect(screen.queryByLabelText('Enlarge photo')).toBeNull();
  await type({ Price: '41' });
  await tap('Save');
  sees('฿41.00 for 1 kg');
});
