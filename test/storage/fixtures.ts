import { range } from 'es-toolkit/math';
import type {
  Merchant,
  Observation,
  Product,
  Settings,
} from '../../types/records';

const MOMENT = '2026-03-01T09:30:00.000Z';

export const SETTINGS: Settings = {
  defaultCurrency: 'THB',
  lastCurrency: 'THB',
  displayUnits: 'metric',
};

export const product = (n: number, name = `ข้าว ${n}`): Product => ({
  id: `p${n}`,
  name,
  createdAt: MOMENT,
  updatedAt: MOMENT,
});

export const merchant = (n: number, name = `ร้าน ${n}`): Merchant => ({
  id: `m${n}`,
  name,
  createdAt: MOMENT,
});

export const observation = (
  n: number,
  fields?: Partial<Observation>,
): Observation => ({
  id: `o${n}`,
  productId: `p${n % 3}`,
  merchantId: `m${n % 2}`,
  priceMinor: 4000 + n,
  currency: 'THB',
  quantity: 1,
  sizeValue: 1,
  sizeUnit: 'kg',
  dimension: 'mass',
  baseAmount: 1000,
  source: 'manual',
  observedOn: '2026-03-01',
  note: null,
  sourceImageUri: null,
  createdAt: MOMENT,
  updatedAt: MOMENT,
  ...fields,
});

/** A change that stores this many prices, of three products at two merchants. */
export const historyOf = (prices: number, fields?: Partial<Observation>) => ({
  put: {
    products: range(3).map(n => product(n)),
    merchants: range(2).map(n => merchant(n)),
    observations: range(prices).map(n => observation(n, fields)),
  },
  settings: SETTINGS,
});

export const saving = (...observations: Observation[]) => ({
  put: { observations },
});
