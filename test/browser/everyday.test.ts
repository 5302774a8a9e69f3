import { servePreview } from './preview';

const { openApp } = servePreview();

test('an unchanged price is recorded from Home in 3 taps and no typing', async () => {
  const shopper = await openApp();
  await shopper.useTool('Load sample history');
  await shopper.tap(/^Eggs/, 'Same price again', 'Save');
  expect(shopper.taps).toBe(3);
  await shopper.tap('See history');
  await shopper.sees('6 comparable prices');
});

test('a row swiped away leaves the others in place, and Undo brings it back', async () => {
  const shopper = await openApp({ viewport: { width: 390, height: 1200 } });
  const { mouse } = shopper.page;
  await shopper.useTool('Load sample history');
  await shopper.tap(/^Eggs/);
  await shopper.button(/^฿56\.00 for/).hover();
  const { y } = await shopper.button(/^฿56\.00 for/).boundingBox();
  await mouse.down();
  await mouse.move(20, y + 30, { steps: 10 });
  await mouse.up();

  await shopper.sees('4 comparable prices');
  await shopper.tap('Undo');
  await shopper.sees('5 comparable prices');
  const rows = await shopper.page
    .getByRole('button', { name: /for 10 items/ })
    .all();
  const boxes = await Promise.all(rows.map(row => row.boundingBox()));
  expect(boxes.map(box => box.x)).toEqual([0, 0, 0, 0, 0]);
});

test('a price saved at 00:30 in Bangkok keeps its day in Los Angeles, and can be edited', async () => {
  const shopper = await openApp();
  const { page } = shopper;
  const devTools = await page.context().newCDPSession(page);
  async function travelTo(timezoneId) {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.reload();
  }
  await page.clock.setSystemTime('2026-11-20T00:30:00+07:00');

  await travelTo('Asia/Bangkok');
  await shopper.tap('Add price', 'Enter manually');
  await shopper.type({ Product: 'Tea', Price: '25' });
  await shopper.tap('Save', 'Done');

  await travelTo('America/Los_Angeles');
  expect(await page.evaluate('new Date().getDate()')).toBe(19);
  await shopper.tap(/^Tea/, /^฿25\.00 for.*20 Nov/);
  await shopper.type({ Price: '26' });
  await shopper.tap('Save');
  expect(await shopper.button(/^฿26\.00 for/).textContent()).toContain(
    '20 Nov',
  );
});

test('with 50,000 prices, lists mount only the rows in sight', async () => {
  const shopper = await openApp();
  await shopper.useTool('Load ten years');
  await shopper.sees('5,000 products');
  await shopper.tap(/^Alder organic milk/);
  await shopper.sees('2,000 comparable prices');
  expect(await shopper.page.locator('#root button').count()).toBeLessThan(80);
});

test('the second half of a double tap never lands on what the first one revealed', async () => {
  const shopper = await openApp();
  const { page } = shopper;
  // Finds where `hidden` will lie, then taps `first` and that spot in quick turn.
  async function tapThrough(first, hidden, wayBack) {
    await shopper.tap(first);
    await shopper.button(hidden).hover();
    const { x, y } = await shopper.button(hidden).boundingBox();
    await shopper.tap(...wayBack);
    await shopper.button(first).hover();
    await page.clock.pauseAt((await page.evaluate('Date.now()')) + 5000);
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
    await page.mouse.click(x + 20, y + 20);
    await page.clock.resume();
    await shopper.button(hidden).hover();
  }
  await shopper.useTool('Load sample history');
  await page.clock.install();
  await shopper.tap(/^Eggs/);

  await tapThrough('Same price again', 'Save', ['Cancel']);
  await shopper.tap('Cancel', 'Product actions');
  await tapThrough('Delete product', 'Delete', ['Cancel', 'Product actions']);
  await shopper.tap('Cancel');
  await shopper.sees('5 comparable prices');
});
