import { minBy } from 'es-toolkit/array';
import type { Rect } from '../../types/geometry';
import type { PrintedAmount } from '../print/amounts';
import { centreX, centreY, gapBetween, shareRow } from '../print/rects';
import { blankOut } from '../print/text';
import type { Label, Terms } from './labels';
import { looksLikeMoney, type TagLine } from './tagLines';

/** An amount, with what the labels on and around its line say of it. */
export interface Price extends PrintedAmount, Terms {
  line: TagLine;
  /** The terms on its own line, which cannot be meant for another amount. */
  stated: Terms;
}

/** Prices are checked against each other, and no tag has more than this. */
const MOST_PRICES = 24;
/** How far a label can stand from its amount, in its own heights. */
const LABEL_REACH = 1.5;
/** In a table, it can stand further off along its row. */
const ROW_REACH = 4;

/** Of two labels that say the same kind of thing, the first one holds. */
const termsOf = (labels: readonly Label[]): Terms =>
  labels.reduce((terms, label) => ({ ...label.terms, ...terms }), {});

function amountMeant(
  label: Label,
  { amounts }: TagLine,
): PrintedAmount | undefined {
  const before = amounts.filter(({ start }) => start < label.start).pop();
  const after = amounts.find(({ start }) => start > label.start);
  return label.trails ? before ?? after : after ?? before;
}

const pricesOn = (line: TagLine): Price[] =>
  line.amounts.map(amount => {
    const stated: Terms = {
      ...termsOf(
        line.labels.filter(label => amountMeant(label, line) === amount),
      ),
      ...(amount.negative && { role: 'aside' }),
    };
    return { ...amount, ...stated, line, stated };
  });

/** Whether a line holds labels alone, as `UNIT PRICE` above a figure does. */
const isCaption = ({ text, labels, wording }: TagLine): boolean =>
  labels.length > 0 && !wording && !/\d/.test(blankOut(text, labels));

function reaches(caption: TagLine, price: Price): boolean {
  const { line, stated } = price;
  const addsSomething = Object.keys(termsOf(caption.labels)).some(
    term => !(term in stated),
  );
  const isTableRow =
    shareRow(caption, line) && line.height < 2 * caption.height;
  const reach = caption.height * (isTableRow ? ROW_REACH : LABEL_REACH);
  return (
    addsSomething &&
    (looksLikeMoney(price) || line.height > caption.height) &&
    gapBetween(caption, line) <= reach
  );
}

/** A large figure's box touches much that is not about it, so centres count. */
const distance = (a: Rect, b: Rect): number =>
  gapBetween(a, b) +
  Math.hypot(centreX(a) - centreX(b), centreY(a) - centreY(b)) / 4;

/** The amounts on a tag, largest print first, each with its labels. */
export function findPrices(lines: readonly TagLine[]): Price[] {
  const prices = lines
    .flatMap(pricesOn)
    .sort((a, b) => b.line.height - a.line.height)
    .slice(0, MOST_PRICES);
  const captions = lines.filter(isCaption).map(caption => ({
    labels: caption.labels,
    owner: minBy(
      prices.filter(price => reaches(caption, price)),
      price => distance(caption, price.line),
    ),
  }));
  return prices.map(price => {
    const own = captions.filter(({ owner }) => owner === price);
    return { ...termsOf(own.flatMap(({ labels }) => labels)), ...price };
  });
}

/** Whether it is the price of a weight or a volume, and not of a pack. */
export const isByMeasure = ({ per }: Terms): boolean =>
  per !== undefined && (per.unit !== 'item' || per.value > 1);
