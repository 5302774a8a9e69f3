import { omit } from 'es-toolkit/object';
import {
  merchant,
  observation,
  product,
  SETTINGS,
} from '../../test/storage/fixtures';
import { IS_RECORD, isSettings } from './recordChecks';

describe.each<[string, (value: unknown) => boolean, Record<string, unknown>]>([
  ['a product', IS_RECORD.products, { ...product(0) }],
  ['a merchant', IS_RECORD.merchants, { ...merchant(0) }],
  ['an observation', IS_RECORD.observations, { ...observation(0) }],
  ['the settings', isSettings, { ...SETTINGS }],
])('the check of %s', (_, isValid, sound) => {
  const fields = Object.keys(sound);

  it('passes a sound one', () => {
    expect(isValid(sound)).toBe(true);
  });

  it('refuses what is no record', () => {
    expect([null, undefined, 7, 'text', [], {}].filter(isValid)).toEqual([]);
  });

  it('misses no missing field', () => {
    expect(fields.filter(field => isValid(omit(sound, [field])))).toEqual([]);
  });

  it.each([[true], [{}], [['THB']]])('takes %j for no field', value => {
    expect(
      fields.filter(field => isValid({ ...sound, [field]: value })),
    ).toEqual([]);
  });
});

it.each([
  { priceMinor: 0 },
  { priceMinor: -5 },
  { priceMinor: 89.5 },
  { priceMinor: '8900' },
  { priceMinor: 1e21 },
  { quantity: 0 },
  { quantity: 1.5 },
  { quantity: 10_000 },
  { currency: 'thb' },
  { currency: '' },
  { sizeValue: 0 },
  { sizeValue: 0.00001 },
  { sizeValue: 100_001 },
  { sizeValue: NaN },
  { sizeValue: null },
  { sizeUnit: null },
  { sizeUnit: 'stone' },
  { sizeUnit: 'constructor', dimension: undefined },
  { sizeValue: null, sizeUnit: null, dimension: 'mass' },
  { dimension: 'volume' },
  { baseAmount: 0 },
  { baseAmount: Infinity },
  { source: 'web' },
  { observedOn: '2026-02-30' },
  { observedOn: '2026-13-01' },
  { observedOn: '2026-3-1' },
  { observedOn: '2026-03-01T00:00:00.000Z' },
  { createdAt: 'yesterday' },
])('an observation cannot have %p', fields => {
  expect(IS_RECORD.observations({ ...observation(0), ...fields })).toBe(false);
});
