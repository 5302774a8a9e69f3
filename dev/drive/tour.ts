import { SAMPLE_DRAWINGS } from '../samples/drawings';
import { photograph } from '../samples/photograph';
import type { Shopper } from './shopper';

type Visit = (place: string) => Promise<void>;

/** Walks an empty app through every screen, sheet and dialog. */
export async function tour(shopper: Shopper, visit: Visit): Promise<void> {
  async function reach(place: string, ...taps: (string | RegExp)[]) {
    await shopper.tap(...taps);
    await shopper.page.waitForTimeout(300);
    await visit(place);
  }

  await reach('home-empty');
  await reach('merchants-empty', 'Merchants');
  await reach('menu', 'Back', 'Add price');
  await reach('form-errors', 'Enter manually', 'Save');
  await reach('currencies', 'Currency');
  await reach('units', 'Close', 'More units');
  await reach('calendar', 'Close', 'Date');
  await shopper.tap('Close', 'Cancel');

  await shopper.useTool('Load sample history');
  await reach('home');
  await shopper.type({ Search: 'Marmalade' });
  await reach('home-no-match');
  await reach('product', 'Clear', /^Oat milk/);
  await reach('product-menu', 'Product actions');
  await reach('rename', 'Rename');
  await reach(
    'merge',
    'Cancel',
    'Product actions',
    'Merge into another product',
  );
  await reach('merge-question', /^Eggs/);
  await reach('delete-question', 'Cancel', 'Product actions', 'Delete product');
  await reach('form-edit', 'Cancel', /^฿86\.00 for/);
  await shopper.type({ Price: '8600' });
  await reach('form-warning');
  await reach('leave-question', 'Back');
  await reach('undo', 'Keep editing', 'Delete');
  await shopper.tap('Undo', 'Back');

  await shopper.scan('tag', Buffer.from('not a photo'));
  await reach('nothing-found');
  await shopper.tap('Back');
  await shopper.scan('tag', await photograph(SAMPLE_DRAWINGS.oatMilkTag.svg));
  await shopper.sees('Review price');
  await reach('form-tag');
  await reach('crop', 'Enlarge photo');
  await reach('saved', 'Close', 'Corner Mart', 'Save');
  await reach('camera', 'Add another');
  await shopper.useTool('Deny the camera');
  await reach('camera-denied');
  await shopper.tap('Open settings', 'Back');

  await shopper.scan(
    'receipt',
    await photograph(SAMPLE_DRAWINGS.thaiReceipt.svg),
  );
  await shopper.sees('Select all');
  await reach('checklist');
  await reach('form-receipt', /^Review/, 'Save');
  await reach('saved-receipt', 'Cancel');

  await reach('merchants', 'Done', 'Merchants');
  await reach('merchant-question', 'Delete Corner Mart');
  await reach('settings', 'Cancel', 'Back', 'Settings');
  await reach('erase-question', 'Delete all data');
}
