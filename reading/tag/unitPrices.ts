import { UNITS } from '../../constants/units';
import type { PackageSize } from '../../types/records';
import { contentOf, type Pack } from './packs';
import { isByMeasure, type Price } from './prices';
import { looksLikeMoney } from './tagLines';

/** What a unit price is likely to be for, when its label was not read. */
const USUAL_MEASURES: readonly PackageSize[] = [
  { value: 1, unit: 'kg' },
  { value: 100, unit: 'g' },
  { value: 1, unit: 'lb' },
  { value: 1, unit: 'oz' },
  { value: 1, unit: 'l' },
  { value: 100, unit: 'ml' },
  { value: 1, unit: 'qt_us' },
  { value: 1, unit: 'fl_oz_us' },
  { value: 1, unit: 'item' },
];

/** How many of `measure` a pack holds. NaN when they measure different things. */
const measuresIn = ({ size, quantity }: Pack, measure: PackageSize): number =>
  UNITS[size.unit].dimension === UNITS[measure.unit].dimension
    ? contentOf(size, quantity) / contentOf(measure)
    : NaN;

/** Shops round unit prices either way, and convert sizes loosely. */
const roundsTo = (exact: number, printed: number): boolean =>
  Math.abs(exact - printed) < 1 + 0.002 * printed;

/** Whether `unitPrice` is what paying `minor` for `pack` comes to. */
export function confirms(unitPrice: Price, minor: number, pack: Pack): boolean {
  const hasRaisedCents = /^\d{3,}$/.test(unitPrice.figure);
  const printed = [
    ...(looksLikeMoney(unitPrice) ? [unitPrice.minor] : []),
    ...(hasRaisedCents ? [Number(unitPrice.figure)] : []),
  ];
  return (unitPrice.per ? [unitPrice.per] : USUAL_MEASURES).some(measure =>
    printed.some(value => roundsTo(minor / measuresIn(pack, measure), value)),
  );
}

/**
 * What a pack costs at each labelled unit price. One that goes with another of
 * the prices, such as the former one, is left out.
 */
export const impliedPrices = (prices: readonly Price[], pack: Pack): number[] =>
  prices
    .filter(price => looksLikeMoney(price) && isByMeasure(price))
    .filter(
      price =>
        !prices.some(
          other => !isByMeasure(other) && confirms(price, other.minor, pack),
        ),
    )
    .flatMap(({ minor, per }) =>
      per ? Math.round(minor * measuresIn(pack, per)) : [],
    )
    .filter(minor => minor > 0);
