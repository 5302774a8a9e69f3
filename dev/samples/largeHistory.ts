import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { baseAmountOf, dimensionOf } from '../../domain/sizes';
import type { Merchant, Observation, Product, Unit } from '../../types/records';

const ENGLISH = [
  'Alder Birchwood Clover Dalesman Elmhurst Fairway Goldcrest Harbour Ivybridge Juniper Kestrel Larkspur Meadow Northgate Orchard',
  'organic fresh smoked frozen light classic salted sweet roasted wholegrain spicy crème plain dried young',
  'milk rice coffee chicken yoghurt noodles butter bananas tomatoes biscuits sardines cheese almonds lentils shampoo crackers honey tofu',
];
const THAI = [
  'นมสด ข้าวหอม กาแฟ ไก่ย่าง โยเกิร์ต บะหมี่ น้ำปลา กล้วย ขนมปัง ปลากระป๋อง น้ำมันพืช ผงซักฟอก เต้าหู้ น้ำผึ้ง ซีอิ๊ว',
  'รสจืด รสหวาน สูตรเข้มข้น ออร์แกนิก แช่แข็ง อบแห้ง รสเผ็ด สูตรดั้งเดิม คัดพิเศษ ไขมันต่ำ ถุงใหญ่ ขวดเล็ก',
  'ตราดาว ตราช้างน้อย ตราใบบัว ตรานกยูง ตราสายรุ้ง ตราภูเขา ตราเรือใบ ตราพระจันทร์ ตรากระต่าย ตราดอกแก้ว ตราแม่น้ำ ตราต้นสน',
];
const SIZES: [number, Unit][] = [
  [500, 'g'],
  [1, 'kg'],
  [330, 'ml'],
  [1.5, 'l'],
  [12, 'item'],
  [16, 'oz'],
];
const MERCHANTS = 60;
const FIRST_MOMENT = Date.UTC(2016, 0, 1);
const TEN_YEARS = 3652 * 24 * 60 * 60 * 1000;

interface LargeHistory {
  products: Product[];
  merchants: Merchant[];
  observations: Observation[];
}

/** Every third name is Thai. The first 6,000 are all different. */
function productName(index: number): string {
  const isThai = index % 3 === 2;
  let rest = isThai ? Math.floor(index / 3) : index - Math.floor(index / 3);
  const parts = (isThai ? THAI : ENGLISH).map(list => {
    const words = list.split(' ');
    const word = words[rest % words.length];
    rest = Math.floor(rest / words.length);
    return word;
  });
  return parts.join(isThai ? '' : ' ');
}

/** Ten years of prices: ten a product, but the first product has one in 25. */
export function largeHistory(prices: number, seed = 1): LargeHistory {
  const generator = xoroshiro128plus(seed);
  const between = (least: number, most: number) =>
    uniformInt(generator, least, most);
  const idOf = (kind: string, index: number) =>
    kind + String(index).padStart(11, '0');
  const createdAt = new Date(FIRST_MOMENT).toISOString();

  const products = Array.from({ length: prices / 10 }, (_, index) => ({
    id: idOf('p', index),
    name: productName(index),
    createdAt,
    updatedAt: createdAt,
  }));
  const merchants = Array.from({ length: MERCHANTS }, (_, index) => ({
    id: idOf('m', index),
    name: `${index % 2 ? 'ตลาดสด' : 'Market'} ${index + 1}`,
    createdAt,
  }));
  const observations = Array.from(
    { length: prices },
    (_, index): Observation => {
      const product = index % 25 === 24 ? 0 : between(1, products.length - 1);
      const [sizeValue, sizeUnit] = SIZES[product % SIZES.length];
      const contents = { quantity: 1, sizeValue, sizeUnit };
      const at = new Date(
        FIRST_MOMENT + (TEN_YEARS * index) / prices,
      ).toISOString();
      return {
        id: idOf('o', index),
        productId: products[product].id,
        merchantId: merchants[between(0, MERCHANTS - 1)].id,
        priceMinor: (40 + (product % 200)) * between(85, 120),
        currency: 'THB',
        ...contents,
        dimension: dimensionOf(contents),
        baseAmount: baseAmountOf(contents),
        source: 'manual',
        observedOn: at.slice(0, 10),
        note: between(0, 9) === 0 ? 'ลดราคาเฉพาะสมาชิก' : null,
        sourceImageUri: null,
        createdAt: at,
        updatedAt: at,
      };
    },
  );
  return { products, merchants, observations };
}
