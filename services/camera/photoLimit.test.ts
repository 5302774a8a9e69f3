import { PhotoTooLargeError } from '../../types/errors';
import { fitForReading, refuseOversized } from './photoLimit';

test('60 megapixels is the most that is decoded', () => {
  expect(() => refuseOversized({ width: 10_000, height: 6000 })).not.toThrow();
  expect(() => refuseOversized({ width: 10_000, height: 6001 })).toThrow(
    PhotoTooLargeError,
  );
});

test.each([
  ["a camera's photo shrinks", [4032, 3024], [3000, 2250]],
  ['a small photo stays', [640, 480], [640, 480]],
  ['a long receipt keeps its width', [800, 8000], [800, 8000]],
  ['a sliver keeps a pixel', [1, 60_000_000], [1, 20_124_612]],
])('%s', (_, [width, height], fitted) => {
  expect(fitForReading({ width, height })).toEqual({
    width: fitted[0],
    height: fitted[1],
  });
});
