import { sumBy } from 'es-toolkit/math';
import type { ReceiptGrade, TagGrade } from './grade';

const percent = (part: number, whole: number) =>
  whole === 0 ? 'none' : `${((100 * part) / whole).toFixed(1)}%`;

function share(marks: (boolean | null)[]) {
  const graded = marks.filter(mark => mark !== null).length;
  const met = marks.filter(Boolean).length;
  return `${percent(met, graded)} (${met} of ${graded})`;
}

export const tagFigures = (grades: TagGrade[]): Record<string, string> => ({
  price: share(grades.map(grade => grade.price)),
  name: share(grades.map(grade => grade.name)),
  size: share(grades.map(grade => grade.size)),
  'wrong and unmarked': share(grades.map(grade => grade.wrongAndUnmarked)),
  'right and unmarked': share(grades.map(grade => grade.rightAndUnmarked)),
});

export function receiptFigures(grades: ReceiptGrade[]): Record<string, string> {
  const right = sumBy(grades, ({ items }) => items.right);
  const read = sumBy(grades, ({ items }) => items.read);
  const labelled = sumBy(grades, ({ items }) => items.labelled);
  const f1 = percent(2 * right, read + labelled);
  return {
    items: `${f1} (F1: ${right} right of ${read} read and ${labelled} labelled)`,
    date: share(grades.map(grade => grade.date)),
    merchant: share(grades.map(grade => grade.merchant)),
  };
}
