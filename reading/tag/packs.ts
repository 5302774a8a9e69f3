import { partition } from 'es-toolkit/array';
import { UNITS } from '../../constants/units';
import { readQuantity } from '../../domain/sizes';
import type { Rect } from '../../types/geometry';
import type { PackageSize } from '../../types/records';
import { gapBetween } from '../print/rects';
import { isByMeasure, type Price } from './prices';
import type { Tag } from './tag';
import { isUnclear } from './tagLines';

/** What is in the pack that a tag prices. */
export interface Pack {
  size: PackageSize;
  quantity: number;
  /** A US or a UK volume, with no currency to say which. */
  doubtful: boolean;
  /** It may not be this product's size, unless a unit price shows that it is. */
  contested: boolean;
}

const MOST_SIZES = 8;
/** Further from the name than this, in its own heights, it may be a packet's. */
const SIZE_REACH = 8;

/** In grams, millilitres or items. */
export const contentOf = ({ value, unit }: PackageSize, quantity = 1): number =>
  value * UNITS[unit].factor * quantity;

/** `16 oz` and `454 g` are one size, printed twice. */
const sameContent = (a: Pack, b: Pack): boolean =>
  Math.abs(contentOf(a.size, a.quantity) / contentOf(b.size, b.quantity) - 1) <
  0.03;

/** Every way to read the sizes on a tag, likeliest first. */
export function printedPacks(tag: Tag, name: Rect): Pack[] {
  const printed = [...tag.lines]
    .sort((a, b) => gapBetween(a, name) - gapBetween(b, name))
    .flatMap(line => {
      const contested =
        isUnclear(line) || gapBetween(line, name) > SIZE_REACH * line.height;
      return line.sizes.map(size => ({ ...size, line, contested }));
    })
    .slice(0, MOST_SIZES);
  const [counts, [measure, ...otherMeasures]] = partition(
    printed,
    ({ size }) => size.unit === 'item',
  );
  if (!measure) {
    return counts;
  }

  const others = [...otherMeasures, ...counts];
  const differing = others.filter(
    other =>
      !sameContent(other, measure) &&
      (tag.isThai ||
        gapBetween(other.line, measure.line) < measure.line.height),
  );
  const alone =
    differing.length > 0 ? { ...measure, contested: true } : measure;
  const count = differing.find(({ size }) => size.unit === 'item');
  const quantity = readQuantity(String(count?.size.value ?? ''));
  if (!quantity.ok || measure.quantity > 1) {
    return [alone, ...others];
  }
  // Beside a count, a volume is each bottle's. A weight is mostly the total,
  // except in Thailand.
  const isVolume = UNITS[measure.size.unit].dimension === 'volume';
  const multipack = {
    ...measure,
    quantity: quantity.value,
    contested: !isVolume,
  };
  return isVolume || tag.isThai
    ? [multipack, alone, ...others]
    : [alone, multipack, ...others];
}

/** The measure that loose goods are sold by, which stands in for a pack. */
function loosePacks(headline: Price, { lines, prices }: Tag): Pack[] {
  const unclaimed = lines
    .filter(({ text }) => !/\d/.test(text))
    .flatMap(({ labels }) => labels.flatMap(({ terms }) => terms.per ?? []))
    .find(measure => prices.every(({ per }) => per !== measure));
  const size = headline.per ?? unclaimed;
  // Packets say `each` too, and their size may have been missed.
  const contested = !isByMeasure(headline) && !headline.stated.per;
  return size ? [{ size, quantity: 1, doubtful: false, contested }] : [];
}

/** What the price can be for: one of the `printed` packs, or a loose measure. */
export function packsBoughtBy(
  headline: Price,
  printed: readonly Pack[],
  tag: Tag,
): readonly Pack[] {
  if (printed.length === 0 || isByMeasure(headline.stated)) {
    return loosePacks(headline, tag);
  }
  // A `per kg` that only stands near it may belong to a figure that was missed.
  return isByMeasure(headline)
    ? printed.map(pack => ({ ...pack, contested: true }))
    : printed;
}
