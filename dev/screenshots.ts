import { copyFile } from 'node:fs/promises';
import { newPhone, Shopper } from './drive/shopper';
import { startPreview } from './drive/startPreview';
import { tour } from './drive/tour';

const ALL = 'build/screenshots';
const IN_README = ['home', 'form-tag', 'product', 'checklist'];

startPreview().then(async preview => {
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      const page = await newPhone(preview, {
        colorScheme,
        deviceScaleFactor: 1.5,
      });
      const shopper = new Shopper(page);
      await shopper.open(preview.address);
      await tour(shopper, async place => {
        await page.screenshot({ path: `${ALL}/${colorScheme}/${place}.png` });
      });
    }
    for (const place of IN_README) {
      await copyFile(`${ALL}/light/${place}.png`, `docs/images/${place}.png`);
    }
    console.log(`Remade docs/images. Every screen is in ${ALL}.`);
  } finally {
    await preview.stop();
  }
});
