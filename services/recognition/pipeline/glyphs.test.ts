import { alphabetOf, confidenceOf, decodeSteps, textOf } from './glyphs';

const KEYS = [...'0123O.AB￡金'];
const alphabet = alphabetOf(KEYS.join('\n'));

/** Each step gives its characters' scores, with `_` for the blank. */
const decode = steps =>
  decodeSteps(
    steps.flatMap((scores, step) =>
      Object.entries(scores).flatMap(([key, score]) => [
        step,
        ['_', ...KEYS, ' '].indexOf(key),
        score,
      ]),
    ),
    steps.length,
    alphabet,
  );

test.each([
  ['a glyph over two steps', [{ 1: 1 }, { 1: 1 }], '1'],
  ['a doubled glyph', [{ 1: 1 }, { _: 1 }, { 1: 1 }], '11'],
  ['a faint space', [{ A: 1 }, { _: 0.9, ' ': 0.1 }, { B: 1 }], 'A B'],
  ['spaces at the ends', [{ ' ': 1 }, { A: 1 }, { ' ': 1 }], 'A'],
  ['a Chinese rival', [{ 金: 0.7, A: 0.3 }], 'A'],
  ['a full-width sign', [{ '￡': 1 }, { 2: 1 }], '£2'],
])('decodes %s', (_, steps, text) => {
  expect(textOf(decode(steps))).toBe(text);
});

test.each([
  ['its weakest digit', [{ A: 0.2 }, { 1: 1 }, { 2: 0.6, 3: 0.4 }], 0.6],
  [
    'its amount, not a code',
    [{ 3: 0.5 }, { ' ': 1 }, { 1: 0.9 }, { '.': 1 }, { 2: 1 }],
    0.9,
  ],
  ['a zero together with O', [{ 1: 1 }, { 0: 0.6, O: 0.35 }], 0.95],
  ['the mean of its letters', [{ A: 1 }, { B: 0.6 }], 0.8],
])("a line's confidence is that of %s", (_, steps, confidence) => {
  expect(confidenceOf(decode(steps))).toBeCloseTo(confidence);
});
