import { createPainter } from './patches';

const paint = createPainter({
  width: 2,
  height: 2,
  data: Uint8Array.from(
    [0, 40, 80, 200].flatMap(grey => [grey, grey, grey, 255]),
  ),
});
const whole = { centreX: 1, centreY: 1, width: 2, height: 2, angle: 0 };

test.each([
  ['as it is', {}, [0, 40, 80, 200]],
  [
    'levelled from a quarter turn',
    { region: { ...whole, angle: Math.PI / 2 } },
    [40, 200, 0, 80],
  ],
  ['past its edge', { region: { ...whole, centreX: 2 } }, [40, 40, 200, 200]],
  ['with light ink made dark', { ink: 200, paper: 0 }, [255, 204, 153, 0]],
  ['shrunk', { width: 1, height: 1 }, [80]],
])('paints a photo %s', (_, change, greys) => {
  const patch = { region: whole, width: 2, height: 2, ink: 0, paper: 255 };
  expect([...paint({ ...patch, ...change }).pixels]).toEqual(greys);
});
