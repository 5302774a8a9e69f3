import dayjs from 'dayjs';
import { currentDay, dayOf } from '../../domain/days';
import { blankDraft } from '../../review/draft';
import { confirm } from '../../review/validation';
import { newId } from '../../store/history/changes';
import { createHistory } from '../../store/history/createHistory';
import type { Unit } from '../../types/records';
import type { Services } from '../../types/services';

const SHOPS = ['Corner Mart', 'Fresh Fields', 'ร้านบ้านสวน'];

const PRICES: [
  name: string,
  size: string,
  unit: Unit,
  bahtOldestFirst: number[],
][] = [
  ['Oat milk', '1', 'l', [89, 95, 82, 92, 99, 95, 86]],
  ['ข้าวหอมมะลิ', '5', 'kg', [189, 195, 199, 192, 179]],
  ['Ground coffee', '250', 'g', [179, 185, 165, 189, 185, 215]],
  ['Eggs', '10', 'item', [55, 58, 52, 59, 56]],
  ['Olive oil', '500', 'ml', [329, 345, 319, 339, 289]],
  ['นมสด', '830', 'ml', [47, 49, 45, 48]],
  ['Bananas', '1', 'kg', [39, 45, 35, 42, 38]],
  ['น้ำปลา', '700', 'ml', [34, 36, 35]],
  ['Laundry powder', '2.4', 'kg', [169]],
];

/** Adds a few months of prices the way the form would, skipping known products. */
export async function addSampleHistory(services: Services): Promise<void> {
  const history = createHistory(services, String);
  await history.open();
  const { products } = history.store.getState();
  const unknown = PRICES.filter(([name]) => !products.named(name));

  for (const [row, [product, size, unit, prices]] of unknown.entries()) {
    for (const [turn, price] of prices.entries()) {
      const daysAgo = 1 + row + 13 * (prices.length - 1 - turn);
      const draft = {
        ...blankDraft('THB', dayOf(dayjs().subtract(daysAgo, 'day'))),
        product,
        size,
        unit,
        price: String(price),
        merchant: SHOPS[(row + turn) % SHOPS.length],
      };
      const entry = confirm(draft, { today: currentDay() });
      if (entry.ok) {
        await history.addPrice(entry.value, {
          id: newId(),
          source: 'manual',
          crop: null,
        });
      }
    }
  }
}
