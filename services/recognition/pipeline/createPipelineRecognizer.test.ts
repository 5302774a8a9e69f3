import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { createPipelineRecognizer } from './createPipelineRecognizer';
import { grown, holds, inPhoto, offsetOf, partOf, wholePhoto } from './regions';

const KEYS = range(33, 127).map(code => String.fromCharCode(code));
const PHOTO = { width: 800, height: 800 };

/** A line `y` below the middle of a page that is turned by `angle`. */
const printed = (latin, { y, height = 30, angle = 0, ...rest }) => ({
  latin,
  region: partOf(
    { ...wholePhoto(PHOTO), angle },
    {
      left: -250,
      right: -250 + 0.6 * height * latin.length,
      top: y,
      bottom: y + height,
    },
  ),
  ...rest,
});

/** The run where a row of a patch crosses a region, as `findText` gives it. */
function runIn(patch, row, region) {
  const [from, to] = [0, patch.width].map(column => {
    const { x, y } = inPhoto(patch, { x: column, y: row + 0.5 });
    return offsetOf({ centreX: x, centreY: y }, region);
  });
  const within = (axis, size) =>
    [-size / 2, size / 2]
      .map(
        edge => (patch.width * (edge - from[axis])) / (to[axis] - from[axis]),
      )
      .sort((a, b) => a - b);
  const [along, across] = [
    within('x', region.width),
    within('y', region.height),
  ];
  const start = Math.round(Math.max(0, along[0], across[0]));
  const length = Math.round(Math.min(patch.width, along[1], across[1])) - start;
  return length > 0 ? [row, start, length, length] : [];
}

/** Finds the printed lines, and reads them only the right way up. */
function fakeEngine(print) {
  const lineIn = ({ region }) =>
    print.find(
      line =>
        holds(line.region, region) &&
        Math.cos(line.region.angle - region.angle) > 0.9,
    );
  const cores = print.map(({ region }) => grown(region, -0.3 * region.height));
  return {
    load: jest.fn(async () => KEYS.join('\n')),
    openPhoto: jest.fn(async () => PHOTO),
    closePhoto: jest.fn(async () => {}),
    sample: async ({ width, height }) => Array(width * height).fill(255),
    findText: async patch =>
      range(patch.height).flatMap(row =>
        sortBy(
          cores
            .map(core => runIn(patch, row, core))
            .filter(run => run.length > 0),
          [run => run[1]],
        ).flat(),
      ),
    scoreSteps: jest.fn(async patch => {
      const { latin = '', score = 0.99 } = lineIn(patch) ?? {};
      return [...latin].flatMap((character, index) => {
        const step = Math.floor(
          ((index + 0.3) / latin.length) * (patch.width / 8),
        );
        return [
          step,
          [...KEYS, ' '].indexOf(character) + 1,
          score,
          step + 1,
          0,
          0.5,
        ];
      });
    }),
    readThai: jest.fn(async patch => ({
      text: lineIn(patch)?.thai ?? 'พธฮ๒ฬ',
      confidence: 0.8,
    })),
  };
}

const recognize = async (engine, subject, options = {}) =>
  (
    await createPipelineRecognizer(engine).recognize('photo', {
      subject,
      ...options,
    })
  ).lines;
const textsOf = lines => lines.map(line => line.text);

const TAG = [
  printed('Peanut butter', { y: -300, height: 50 }),
  printed('340 g', { y: -230, height: 40 }),
  printed('4.25', { y: -150, height: 140 }),
  printed('Shelf 12 facing 3 case of 24', { y: 300, height: 28 }),
];
const ROWS = ['CORNER MART', 'Brown rice 4.30', 'TOTAL 4.30'];
const receipt = angle =>
  ROWS.map((text, index) => printed(text, { y: 60 * index, angle }));

describe('a tag', () => {
  test('is read without its small print, and without Tesseract', async () => {
    const engine = fakeEngine(TAG);
    expect(textsOf(await recognize(engine, 'tag'))).toEqual([
      '4.25',
      'Peanut butter',
      '340 g',
    ]);
    expect(engine.readThai).not.toHaveBeenCalled();
  });

  test('takes Thai from Tesseract, and its price from PP-OCR', async () => {
    const engine = fakeEngine([
      printed('unUanun', {
        y: -200,
        height: 60,
        score: 0.7,
        thai: 'น้าปลาแท้',
      }),
      printed('B89', { y: 0, height: 140, thai: '889' }),
    ]);
    expect(textsOf(await recognize(engine, 'tag'))).toEqual([
      '฿89',
      'น้ำปลาแท้',
    ]);
  });

  test('doubts digits that only Tesseract saw', async () => {
    const engine = fakeEngine([
      printed('sIn unn', { y: 0, height: 60, score: 0.7, thai: 'ราคา 55 บาท' }),
    ]);
    expect(await recognize(engine, 'tag')).toMatchObject([
      { text: 'ราคา 55 บาท', confidence: 0.7 },
    ]);
  });

  test('keeps unclear Latin that Tesseract makes nonsense of', async () => {
    const engine = fakeEngine([
      printed('Rye crackers', { y: 0, height: 50, score: 0.7 }),
    ]);
    expect(textsOf(await recognize(engine, 'tag'))).toEqual(['Rye crackers']);
  });
});

test.each([0, 0.2, Math.PI / 2, -Math.PI / 2, 3])(
  'a receipt turned by %f is read, with boxes where its lines lie',
  async angle => {
    const print = receipt(angle);
    const lines = await recognize(fakeEngine(print), 'receipt');

    expect(textsOf(lines)).toEqual(ROWS);
    lines.forEach(({ box }, index) => {
      const { centreX, centreY } = print[index].region;
      expect(box.angle).toBeCloseTo(angle, 1);
      expect(box.x + box.width / 2).toBeCloseTo(centreX, -1);
      expect(box.y + box.height / 2).toBeCloseTo(centreY, -1);
    });
  },
);

describe.each(['tag', 'receipt'])('scanning a %s', subject => {
  test('gives no lines for a blank photo', async () => {
    expect(await recognize(fakeEngine([]), subject)).toEqual([]);
  });

  test('reports progress that rises to 1', async () => {
    const shares = [];
    await recognize(fakeEngine(TAG), subject, {
      onProgress: share => shares.push(share),
    });
    expect(shares.length).toBeGreaterThan(3);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  test('stops at the next line when cancelled, and lets the photo go', async () => {
    const engine = fakeEngine(TAG);
    const cancelling = new AbortController();
    engine.scoreSteps.mockImplementationOnce(async () => {
      cancelling.abort();
      return [];
    });

    await expect(
      recognize(engine, subject, { signal: cancelling.signal }),
    ).rejects.toThrow('cancelled');
    expect(engine.scoreSteps).toHaveBeenCalledTimes(1);
    expect(engine.closePhoto).toHaveBeenCalledTimes(1);
  });
});

test('loads the models once, and again only after a failure', async () => {
  const engine = fakeEngine([]);
  engine.load.mockRejectedValueOnce(new Error('Out of memory.'));
  const recognizer = createPipelineRecognizer(engine);

  await expect(recognizer.prepare()).rejects.toThrow('Out of memory.');
  await Promise.all([
    recognizer.prepare(),
    recognizer.recognize('photo', { subject: 'tag' }),
  ]);
  expect(engine.load).toHaveBeenCalledTimes(2);
});

test('opens a second photo only after closing the first', async () => {
  const { openPhoto, closePhoto, ...rest } = fakeEngine([]);
  const recognizer = createPipelineRecognizer({
    openPhoto,
    closePhoto,
    ...rest,
  });

  await Promise.all(
    ['one', 'two'].map(uri => recognizer.recognize(uri, { subject: 'tag' })),
  );
  expect(openPhoto.mock.invocationCallOrder[1]).toBeGreaterThan(
    closePhoto.mock.invocationCallOrder[0],
  );
});
