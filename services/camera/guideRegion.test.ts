import { guideRegion } from './guideRegion';

const PHOTO = { width: 3000, height: 4000 };
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
const BAND = { x: 0.1, y: 0.25, width: 0.8, height: 0.25 };

test.each([
  ["the photo's shape", WHOLE, [300, 400], [0, 0, 3000, 4000]],
  [
    'a tall view, which hides the sides',
    WHOLE,
    [400, 800],
    [500, 0, 2000, 4000],
  ],
  [
    'a square view, which hides the ends',
    WHOLE,
    [400, 400],
    [0, 500, 3000, 3000],
  ],
  ['a band across a tall view', BAND, [400, 800], [700, 1000, 1600, 1000]],
  [
    'a guide that overhangs',
    { ...BAND, x: 0.5 },
    [300, 400],
    [1500, 1000, 1500, 1000],
  ],
])('%s', (_, guide, view, [x, y, width, height]) => {
  const region = guideRegion(guide, { width: view[0], height: view[1] }, PHOTO);
  expect(region).toEqual({ x, y, width, height });
});
