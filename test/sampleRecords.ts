import { uniq } from 'es-toolkit/array';
import { baseAmountOf, dimensionOf } from '../domain/sizes';
import type { Observation } from '../types/records';

let serial = 0;

/** A price in baht for 1 kg of rice, each one saved later than the last. */
export function price(
  major: number,
  fields: Partial<Observation> = {},
): Observation {
  const at = new Date(Date.UTC(2026, 10, 3, 0, 0, ++serial)).toISOString();
  const observation = {
    id: `price-${serial}`,
    productId: 'Rice',
    merchantId: 'Corner Mart',
    priceMinor: Math.round(major * 100),
    currency: 'THB',
    quantity: 1,
    sizeValue: 1,
    sizeUnit: 'kg',
    source: 'manual',
    observedOn: '2026-11-03',
    note: null,
    sourceImageUri: null,
    createdAt: at,
    updatedAt: at,
    ...fields,
  } as const;
  return {
    ...observation,
    dimension: dimensionOf(observation),
    baseAmount: baseAmountOf(observation),
  };
}

export const prices = (majors: number[], fields: Partial<Observation> = {}) =>
  majors.map(major => price(major, fields));

/** The prices with their products and merchants, which are named by their ids. */
export function recordsFor(observations: Observation[]) {
  const createdAt = '2026-01-01T00:00:00.000Z';
  const named = (ids: (string | null)[]) =>
    uniq(ids).flatMap(id => (id ? [{ id, name: id, createdAt }] : []));
  return {
    observations,
    merchants: named(observations.map(each => each.merchantId)),
    products: named(observations.map(each => each.productId)).map(product => ({
      ...product,
      updatedAt: createdAt,
    })),
  };
}
