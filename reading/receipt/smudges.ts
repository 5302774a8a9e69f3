import { sumBy } from 'es-toolkit/math';
import type { PrintedLine } from '../print/page';
import { gapAcross } from '../print/rects';
import type { Entry } from './entries';
import { isName, labelIn } from './labels';
import type { Purchase } from './purchases';

/** What is left of an amount under a fold or a pen stroke: `$294`, `2.B5`. */
const SMUDGE = /^(?=.{3,10}$)\D*(?:\d[^\d:/]*){2,5}$/;

const lastCell = ({ cells }: Entry): PrintedLine => cells[cells.length - 1];

/**
 * The purchases that would fill the `gap` to the total: named rows with an
 * illegible scrap where their neighbours have amounts. Their digits have to
 * come to the gap, unless there is only one.
 */
export function findSmudged(
  list: readonly Entry[],
  purchases: readonly Purchase[],
  gap: number,
): Purchase[] {
  const used = new Set(
    purchases.flatMap(one => [one.named, one.priced, one.rated]),
  );
  const [first] = purchases;
  const smudged = list
    .slice(Math.max(0, list.indexOf(first.named) - 1))
    .filter(
      entry =>
        entry.role === 'goods' && entry.amount === null && !used.has(entry),
    )
    .flatMap(priced => {
      const scrap = lastCell(priced);
      const label = labelIn(priced.text.slice(0, -scrap.text.length));
      const amount = Number(scrap.text.replace(/\D/g, ''));
      const isInColumn = gapAcross(scrap, lastCell(first.priced)) < 0;
      return isName(label) &&
        isInColumn &&
        SMUDGE.test(scrap.text) &&
        amount > 0
        ? { amount, named: { ...priced, label }, priced, rated: priced }
        : [];
    });
  if (smudged.length === 1 && gap > 0) {
    return [{ ...smudged[0], amount: gap }];
  }
  return sumBy(smudged, one => one.amount) === gap ? smudged : [];
}
