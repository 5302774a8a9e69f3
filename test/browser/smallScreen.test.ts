import { servePreview } from './preview';

const { openApp } = servePreview();
const SMALL = { width: 320, height: 568 };
const KEYBOARD_UP = { width: 320, height: 568 - 260 };

/** Text that sticks out of the screen, or out of its own box. Chips and fields scroll. */
const overflowing = page =>
  page.locator('#root [dir=auto]:not(input):visible').evaluateAll(texts =>
    texts
      .filter(
        text =>
          text.computedStyleMap().get('text-overflow').value !== 'ellipsis',
      )
      .filter(
        text =>
          text.getBoundingClientRect().right > 320 ||
          text.scrollWidth > text.clientWidth + 1,
      )
      .map(text => text.textContent),
  );

/** A browser has no text size setting, so this doubles each text's own size. */
const doubleTextSize = page =>
  page
    .locator('#root [dir=auto]:not([aria-hidden]), #root span')
    .evaluateAll(texts =>
      texts
        .map(text => [text, text.computedStyleMap().get('font-size').value])
        .forEach(([text, size]) =>
          Object.assign(text.style, {
            fontSize: `${size * 2}px`,
            lineHeight: 1.35,
          }),
        ),
    );

async function expectInSight(locator, { height }) {
  const box = await locator.boundingBox();
  expect(box.y).toBeGreaterThanOrEqual(0);
  expect(box.y + box.height).toBeLessThanOrEqual(height);
}

test.each([
  ['ordinary', async () => {}],
  ['200%', doubleTextSize],
])(
  'with the keyboard up and %s text, every field, the verdict and Save can be reached',
  async (_, resize) => {
    const shopper = await openApp({ viewport: SMALL });
    const { page } = shopper;
    await shopper.useTool('Load sample history');
    await shopper.tap(/^Oat milk/, 'New price');
    await shopper.type({ Price: '110' });
    await page.setViewportSize(KEYBOARD_UP);
    await resize(page);

    for (const name of [
      'Product',
      'Price',
      'Package size',
      'Quantity',
      'Merchant',
      'Note',
    ]) {
      await shopper.field(name).click();
      await expectInSight(shopper.button('Save'), KEYBOARD_UP);
      await expectInSight(
        page.getByText('Expensive').filter({ visible: true }),
        KEYBOARD_UP,
      );
    }
    expect(await overflowing(page)).toEqual([]);
    await page.keyboard.type('Bottom shelf');
    await shopper.tap('Save', 'See history');
    await shopper.sees('8 comparable prices');
  },
);

test('the Note field stays in sight when the keyboard comes up under it', async () => {
  const shopper = await openApp({ viewport: SMALL });
  await shopper.tap('Add price', 'Enter manually');
  await shopper.field('Note').click();
  await shopper.page.setViewportSize(KEYBOARD_UP);
  await shopper.page.waitForFunction(`(() => {
    const { x, bottom } = document.activeElement.getBoundingClientRect();
    return document.elementFromPoint(x + 20, bottom - 4) === document.activeElement;
  })()`);
  await expectInSight(shopper.field('Note'), KEYBOARD_UP);
  await expectInSight(shopper.button('Save'), KEYBOARD_UP);
});

test.each([
  ['an 80-character', 'W'.repeat(80)],
  [
    'a Thai',
    'น้ำมันรำข้าวออร์แกนิกสกัดเย็นตรากิ่งแก้วขวดใหญ่พิเศษสำหรับครอบครัว',
  ],
])('%s name and a price of 10,000,000 fit at 320 px', async (_, Product) => {
  const shopper = await openApp({ viewport: SMALL, locale: 'ar-KW' });
  await shopper.tap('Add price', 'Enter manually');
  await shopper.type({
    Product,
    Price: '10,000,000',
    'Package size': '1 g',
    Merchant: Product.slice(0, 60),
  });
  for (const next of ['Save', 'See history', 'Back', 'Merchants', 'Back']) {
    await shopper.button(next).waitFor();
    expect(await overflowing(shopper.page)).toEqual([]);
    await shopper.tap(next);
  }
});
