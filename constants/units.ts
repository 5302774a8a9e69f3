import type { Dimension, Unit, UnitSystem } from '../types/records';

interface UnitFacts {
  dimension: Dimension;
  /** Grams, millilitres or items in one of it. */
  factor: number;
  system: UnitSystem | null;
}

export const UNITS: Readonly<Record<Unit, UnitFacts>> = {
  g: { dimension: 'mass', factor: 1, system: 'metric' },
  kg: { dimension: 'mass', factor: 1000, system: 'metric' },
  ml: { dimension: 'volume', factor: 1, system: 'metric' },
  l: { dimension: 'volume', factor: 1000, system: 'metric' },
  oz: { dimension: 'mass', factor: 28.3495, system: 'imperial' },
  lb: { dimension: 'mass', factor: 453.592, system: 'imperial' },
  fl_oz_us: { dimension: 'volume', factor: 29.5735, system: 'imperial' },
  fl_oz_imp: { dimension: 'volume', factor: 28.4131, system: 'imperial' },
  item: { dimension: 'count', factor: 1, system: null },
  pt_us: { dimension: 'volume', factor: 473.176, system: 'imperial' },
  pt_imp: { dimension: 'volume', factor: 568.261, system: 'imperial' },
  qt_us: { dimension: 'volume', factor: 946.353, system: 'imperial' },
  gal_us: { dimension: 'volume', factor: 3785.41, system: 'imperial' },
  gal_imp: { dimension: 'volume', factor: 4546.09, system: 'imperial' },
};
