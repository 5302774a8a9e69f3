import { source as axeSource } from 'axe-core';
import { tour } from '../../dev/drive/tour';
import { servePreview } from './preview';

const { openApp } = servePreview();

async function seriousFaults(page) {
  const { violations } = await page.evaluate(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test.each(['light', 'dark'])(
  'axe finds nothing serious on any %s screen',
  async colorScheme => {
    const shopper = await openApp({ colorScheme });
    await shopper.page.evaluate(axeSource);
    const found = [];
    await tour(shopper, async place => {
      found.push(
        ...(await seriousFaults(shopper.page)).map(
          fault => `${place}: ${fault}`,
        ),
      );
    });
    expect(found).toEqual([]);
  },
  300_000,
);
