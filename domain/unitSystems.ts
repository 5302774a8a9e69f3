import { union } from 'es-toolkit/array';
import { UNITS } from '../constants/units';
import type {
  CurrencyCode,
  PackageSize,
  Unit,
  UnitSystem,
} from '../types/records';

type SmallAndLarge = readonly [Unit, Unit];

/** Imperial volumes are the US ones where prices are in US dollars. */
function everydayUnits(
  system: UnitSystem,
  currency: CurrencyCode,
): Record<'mass' | 'volume', SmallAndLarge> {
  if (system === 'metric') {
    return { mass: ['g', 'kg'], volume: ['ml', 'l'] };
  }
  return {
    mass: ['oz', 'lb'],
    volume:
      currency === 'USD' ? ['fl_oz_us', 'gal_us'] : ['fl_oz_imp', 'gal_imp'],
  };
}

/** Every unit, the ones that this shopper is likeliest to want first. */
export function unitsPreferring(
  system: UnitSystem,
  currency: CurrencyCode,
): Unit[] {
  const { mass, volume } = everydayUnits(system, currency);
  const all = Object.keys(UNITS) as Unit[];
  const everyday = system === 'metric' ? volume : [volume[0]];
  const own = all.filter(unit => UNITS[unit].system === system);
  return union([...mass, ...everyday, 'item', ...own], all);
}

/** The size in `system`, to three digits. Null when it needs no converting. */
export function convertSize(
  size: PackageSize,
  system: UnitSystem,
  currency: CurrencyCode,
): PackageSize | null {
  const { dimension, factor, system: own } = UNITS[size.unit];
  if (dimension === 'count' || own === system) {
    return null;
  }
  const base = size.value * factor;
  const [small, large] = everydayUnits(system, currency)[dimension];
  const unit = base >= UNITS[large].factor ? large : small;
  return { value: Number((base / UNITS[unit].factor).toPrecision(3)), unit };
}
