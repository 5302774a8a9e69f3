import { createVisionRecognizer } from './createVisionRecognizer';

const PHOTO = { width: 1000, height: 500 };

/** Starts a scan that the test finishes, as the native module would. */
function startScan(options = {}) {
  const listeners = new Set();
  const scan = {};
  const native = {
    cancel: jest.fn(),
    recognize: jest.fn(
      id =>
        new Promise((finish, fail) =>
          Object.assign(scan, { id, finish, fail }),
        ),
    ),
    onProgress(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const result = createVisionRecognizer(native).recognize('file:///tag.jpg', {
    subject: 'tag',
    ...options,
  });
  const report = (scanId, share) =>
    listeners.forEach(listener => listener({ scanId, share }));
  return { ...scan, native, result, report };
}

/** Takes pixels from the photo's top left, clockwise from where the text starts. */
function visionLine(pixels) {
  const [topLeft, topRight, bottomRight, bottomLeft] = pixels
    .split(' ')
    .map(point => {
      const [x, y] = point.split(',');
      return { x: x / PHOTO.width, y: 1 - y / PHOTO.height };
    });
  return {
    text: '฿89',
    confidence: 0.5,
    topLeft,
    topRight,
    bottomRight,
    bottomLeft,
  };
}

test.each([
  ['level', '100,150 300,150 300,200 100,200', 0],
  ['sloping down', '135,95 295,215 265,255 105,135', Math.atan2(3, 4)],
  ['running down', '225,75 225,275 175,275 175,75', Math.PI / 2],
  ['running up', '175,275 175,75 225,75 225,275', -Math.PI / 2],
  ['upside down', '300,200 100,200 100,150 300,150', Math.PI],
])('a line that is %s gets its box and angle', async (_, corners, angle) => {
  const { finish, result } = startScan();
  finish({ ...PHOTO, lines: [visionLine(corners)] });
  const box = {
    x: expect.closeTo(100),
    y: expect.closeTo(150),
    width: expect.closeTo(200),
    height: expect.closeTo(50),
    angle: expect.closeTo(angle),
  };
  expect(await result).toEqual({
    lines: [{ text: '฿89', confidence: 0.5, box }],
  });
});

test('a scan hears only its own progress, and none after it fails', async () => {
  const onProgress = jest.fn();
  const { id, fail, report, result } = startScan({ onProgress });
  report('an earlier scan', 0.9);
  report(id, 0.4);
  fail(new Error('unread'));
  await expect(result).rejects.toThrow('unread');
  report(id, 1);
  expect(onProgress.mock.calls).toEqual([[0.4]]);
});

test('cancelling stops Vision and does not wait for it', async () => {
  const cancel = new AbortController();
  const { id, native, result } = startScan({ signal: cancel.signal });
  cancel.abort();
  await expect(result).rejects.toThrow('cancelled');
  expect(native.cancel).toHaveBeenCalledWith(id);
});

test('a scan that is already cancelled never starts', async () => {
  const { native, result } = startScan({ signal: AbortSignal.abort() });
  await expect(result).rejects.toThrow('cancelled');
  expect(native.recognize).not.toHaveBeenCalled();
});
