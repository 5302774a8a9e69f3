import { compact, uniq } from 'es-toolkit/array';
import { LIMITS } from '../../constants/limits';
import { amountText, readPrice } from '../../domain/money';
import type { GuessField, ReadingContext, TagGuess } from '../../types/guesses';
import type { TextLine } from '../../types/recognition';
import type { Decimal } from '../../types/records';
import { chooseHeadline } from './headline';
import { chooseName } from './name';
import { settleOffer, type Offer } from './offer';
import { printedPacks } from './packs';
import { surveyTag, type Tag } from './tag';
import { looksLikeMoney } from './tagLines';
import { offersFreeExtra } from './vocabulary';

const MOST_OTHER_AMOUNTS = 4;

/** Null for an amount that the form would refuse. */
function amountOf(minor: number, { currency }: Tag): Decimal | null {
  const code = currency?.code ?? '';
  const amount = amountText(minor, code);
  return readPrice(amount, code).ok ? amount : null;
}

function otherAmounts({ minor, alternatives }: Offer, tag: Tag): Decimal[] {
  const printed = tag.prices.filter(looksLikeMoney).map(price => price.minor);
  const others = uniq([...alternatives, ...printed]).filter(
    other => other !== minor,
  );
  return compact(others.map(other => amountOf(other, tag))).slice(
    0,
    MOST_OTHER_AMOUNTS,
  );
}

/** Guesses what a shelf tag offers. Null when it shows no name and no price. */
export function readTag(
  lines: readonly TextLine[],
  context: ReadingContext,
): TagGuess | null {
  const tag = surveyTag(lines, context);
  const headline = chooseHeadline(tag);
  const name = chooseName(tag, headline?.line);
  const anchor = name ?? headline?.line;
  if (!anchor) {
    return null;
  }

  const offer = settleOffer(tag, headline, printedPacks(tag, anchor));
  const { minor, pack } = offer;
  const amount = minor ? amountOf(minor, tag) : null;
  const quantity = (headline?.count ?? 1) * (pack?.quantity ?? 1);
  return {
    name: name?.text ?? null,
    amount,
    currency: tag.currency?.code ?? null,
    size: pack?.size ?? null,
    quantity: Math.min(quantity, LIMITS.quantity),
    otherAmounts: otherAmounts(offer, tag),
    check: compact<GuessField | false>([
      (!name || name.doubtful) && 'name',
      (!amount || offer.doubtful) && 'amount',
      (!tag.currency || tag.currency.doubtful) && 'currency',
      (!pack || pack.doubtful || pack.contested) && 'size',
      tag.lines.some(({ text }) => offersFreeExtra(text)) && 'quantity',
    ]),
  };
}
