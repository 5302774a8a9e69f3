import { samplePhoto, servePreview } from './preview';

const { openApp, faults } = servePreview();

test('with the network cut, a drawn tag is read, saved, and there after a reload', async () => {
  const shopper = await openApp();
  const { page } = shopper;
  // A phone holds its models. The preview fetches them once the camera opens.
  await shopper.scan('tag', await samplePhoto('thaiTag'));
  await shopper.sees('Review price');
  await shopper.tap('Cancel');

  await page.context().setOffline(true);
  await shopper.scan('tag', await samplePhoto('poundTag'));
  await shopper.sees('£1.77/l');
  expect(await shopper.field('Product').inputValue()).toBe('Sparkling water');
  await shopper.tap('Save', 'Done');

  await page.context().setOffline(false);
  await page.reload();
  await shopper.tap(/^Sparkling water/, /^£3\.50 for 6 × 330 ml/);
  await shopper.button('Enlarge photo').waitFor();
});

test('the watch on requests catches planted ones', async () => {
  const { page } = await openApp();
  const otherOrigin = page.url().replace('localhost', '127.0.0.1');
  await page.evaluate(`Promise.allSettled([
    fetch('/collect'),
    fetch('/main.tsx?price=89'),
    fetch('/main.tsx', { method: 'POST', body: 'Oat milk' }),
    fetch('${otherOrigin}main.tsx'),
  ])`);
  expect(faults.splice(0)).toHaveLength(4);
});
