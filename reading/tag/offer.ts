import {
  mayBeSmallPrint,
  mayNotBeAsked,
  rivalsOf,
  standsOut,
} from './headline';
import { packsBoughtBy, type Pack } from './packs';
import { isByMeasure, type Price } from './prices';
import { readingsOf } from './readings';
import type { Tag } from './tag';
import { isUnclear } from './tagLines';
import { confirms, impliedPrices } from './unitPrices';

/** What a tag asks, and for how much of the product. */
export interface Offer {
  /** In minor units. */
  minor?: number;
  /** What else the amount could be, likeliest first. */
  alternatives: number[];
  doubtful: boolean;
  pack?: Pack;
}

/** The reading of the price and the size that a unit price bears out, if any. */
function confirmedOffer(
  tag: Tag,
  headline: Price,
  packs: readonly Pack[],
): Offer | undefined {
  for (const minor of readingsOf(headline, tag).minors) {
    for (const pack of packs) {
      const isWitness = (price: Price) =>
        price !== headline &&
        confirms(price, minor / (headline.count ?? 1), pack);
      if (tag.prices.some(isWitness)) {
        return {
          minor,
          alternatives: [],
          doubtful:
            mayNotBeAsked(headline, tag) ||
            !rivalsOf(headline, tag).every(isWitness),
          pack: { ...pack, contested: false },
        };
      }
    }
  }
  return undefined;
}

function likeliestOffer(tag: Tag, headline: Price, pack?: Pack): Offer {
  const { minors, ambiguous } = readingsOf(headline, tag);
  const others = tag.prices.filter(price => price !== headline);
  const implied = pack ? impliedPrices(others, pack) : [];
  const isContradicted = implied.length > 0;
  // Where raised cents were missed altogether, the unit price gives them back.
  const withCents = implied.filter(
    minor => String(minor).slice(0, -2) === headline.figure,
  );
  const [minor, ...alternatives] = [
    ...withCents,
    minors[0],
    ...implied,
    ...minors,
  ];
  return {
    minor,
    alternatives,
    doubtful:
      ambiguous ||
      isContradicted ||
      isUnclear(headline.line) ||
      mayBeSmallPrint(headline, tag) ||
      mayNotBeAsked(headline, tag) ||
      rivalsOf(headline, tag).length > 0,
    pack: pack && { ...pack, contested: pack.contested || isContradicted },
  };
}

/** Settles the amount and the pack together, since a unit price ties them. */
export function settleOffer(
  tag: Tag,
  headline: Price | undefined,
  printed: readonly Pack[],
): Offer {
  const [pack] = printed;
  if (
    !headline ||
    (pack && isByMeasure(headline) && !standsOut(headline, tag))
  ) {
    // Only a unit price was read, if that. It tells roughly what the price was.
    const alternatives = pack ? impliedPrices(tag.prices, pack) : [];
    return { alternatives, doubtful: true, pack };
  }
  const packs = packsBoughtBy(headline, printed, tag);
  return (
    confirmedOffer(tag, headline, packs) ??
    likeliestOffer(tag, headline, packs[0])
  );
}
