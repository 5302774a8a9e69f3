import { maxBy, minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { gapBetween, rightOf } from '../print/rects';
import { isByMeasure, type Price } from './prices';
import type { Tag } from './tag';
import { looksLikeMoney, type TagLine } from './tagLines';
import { countLetters, type Role } from './vocabulary';

const ROLE_WEIGHTS: Readonly<Record<Role, number>> = {
  today: 1.4,
  member: 0.9,
  regular: 0.6,
  unit: 0.5,
  former: 0.4,
  aside: 0.4,
};

/** A price with this share of another's weight could be taken for it. */
const RIVAL_SHARE = 0.8;

/** How strongly a price claims to be the one to pay: mostly, by its size. */
const weightOf = (price: Price): number =>
  price.line.height *
  (price.role ? ROLE_WEIGHTS[price.role] : 1) *
  (isByMeasure(price) ? 0.6 : 1) *
  (looksLikeMoney(price) ? 1 : 0.75);

const isNotAsked = (role?: Role) => role === 'former' || role === 'aside';

/** The prices that someone could be asked to pay. Small bare numbers are codes. */
const payable = ({ prices, textHeight }: Tag): Price[] =>
  prices.filter(
    price =>
      !isNotAsked(price.stated.role) &&
      (looksLikeMoney(price) || price.line.height >= textHeight),
  );

/** How far a price is from the tag's words. Tags seldom put it before them. */
const remoteness = ({ line }: Price, { lines }: Tag): number =>
  sumBy(
    lines,
    other =>
      other.wording.length *
      (gapBetween(line, other) + (rightOf(line) < other.x ? other.width : 0)),
  );

/** The price of one pack, where a multi-buy gives that too. */
function singleBeside(
  multiBuy: Price,
  prices: readonly Price[],
): Price | undefined {
  const { minor: total, count = 1 } = multiBuy;
  return maxBy(
    prices.filter(
      price =>
        looksLikeMoney(price) &&
        !isByMeasure(price) &&
        (price.role ?? 'today') === 'today' &&
        !price.count &&
        price.minor < total &&
        price.minor >= Math.floor(total / count),
    ),
    weightOf,
  );
}

/** The price that one pays today. */
export function chooseHeadline(tag: Tag): Price | undefined {
  const prices = payable(tag);
  const heaviest = Math.max(...prices.map(weightOf));
  // A neighbouring tag's price is as large, but further from this tag's words.
  const nearest = minBy(
    prices.filter(price => weightOf(price) >= RIVAL_SHARE * heaviest),
    price => remoteness(price, tag),
  );
  return nearest && (singleBeside(nearest, prices) ?? nearest);
}

/** Whether a loyalty card decides which of the two is paid. */
const differByCard = (a: Price, b: Price): boolean =>
  (a.role === 'member') !== (b.role === 'member') &&
  isByMeasure(a) === isByMeasure(b);

/** The other prices that could be the one to pay. */
export const rivalsOf = (headline: Price, tag: Tag): Price[] =>
  payable(tag).filter(
    price =>
      price.minor !== headline.minor &&
      (weightOf(price) >= RIVAL_SHARE * weightOf(headline) ||
        (looksLikeMoney(price) && differByCard(price, headline))),
  );

export const standsOut = ({ line }: Price, { largeTextHeight }: Tag): boolean =>
  line.height >= 1.5 * largeTextHeight;

/** A much larger figure or smudge, which may be the price, misread. */
const dwarfs = (line: TagLine, price: Price): boolean =>
  line.height > 1.4 * price.line.height &&
  line.sizes.length === 0 &&
  countLetters(line.text) < 3 &&
  !line.wording &&
  !line.text.includes('%');

/** Whether its caption, or a larger figure, suggests that another is paid. */
export const mayNotBeAsked = (price: Price, { lines }: Tag): boolean =>
  isNotAsked(price.role) || lines.some(line => dwarfs(line, price));

/** Whether it may have been chosen only because the real price was missed. */
export function mayBeSmallPrint(price: Price, tag: Tag): boolean {
  const { mark, figure, role, per } = price;
  const speaksForItself =
    (mark !== null || figure.endsWith('-') || role === 'today') &&
    role !== 'regular' &&
    !per;
  return role === 'unit' || !(speaksForItself || standsOut(price, tag));
}
