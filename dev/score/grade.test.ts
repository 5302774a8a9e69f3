import { receiptFigures, tagFigures } from './figures';
import { gradeReceipt, gradeTag } from './grade';

const tag = {
  name: 'Oat milk',
  amount: '2.50',
  size: { value: 1, unit: 'l' },
  quantity: 1,
};
const grade = (guess, label = {}) =>
  gradeTag(
    { ...tag, check: [], ...guess },
    { ...tag, kind: 'tag', amountAlso: ['1.99'], ...label },
  );

describe('a tag', () => {
  test.each([
    [{ amount: '2.5' }, { price: true, rightAndUnmarked: true }],
    [{ amount: '1.99' }, { price: true }],
    [{ check: ['amount'] }, { price: true, rightAndUnmarked: false }],
    [{ amount: '250' }, { price: false, wrongAndUnmarked: true }],
    [{ amount: '250', check: ['amount'] }, { wrongAndUnmarked: false }],
    [{ amount: null }, { price: false, wrongAndUnmarked: false }],
    [{ name: 'ＯＡＴ-MILK' }, { name: true }],
    [{ name: 'Oat mild' }, { name: true }],
    [{ name: 'Soy milk' }, { name: false }],
    [{ name: null }, { name: false }],
    [{ size: { value: 250, unit: 'ml' }, quantity: 4 }, { size: true }],
    [{ size: { value: 1, unit: 'kg' } }, { size: false }],
    [{ size: null }, { size: false }],
  ])('read as %j is graded %j', (guess, marks) => {
    expect(grade(guess)).toMatchObject(marks);
  });

  test('is left out of a figure for which it has no label', () => {
    const grades = [
      grade({}),
      grade({ name: null }),
      grade({}, { name: null }),
    ];
    expect(tagFigures(grades).name).toBe('50.0% (1 of 2)');
  });
});

describe('a receipt', () => {
  const label = {
    kind: 'receipt',
    merchant: 'Corner Mart',
    date: null,
    items: [
      { name: 'Rice', amount: '4.30', discount: '1.10' },
      { name: 'Rice', amount: '4.30', discount: null },
    ],
  };
  const gradeRice = amounts =>
    gradeReceipt(
      {
        merchant: 'CORNER MART 12',
        date: null,
        items: amounts.map(amount => ({ name: 'RICE', amount })),
      },
      label,
    );

  test.each([
    [['4.30', '4.30'], 2],
    [['4.30', '3.20'], 2],
    [['3.20', '3.20'], 1],
    [['4.31'], 0],
  ])('with items at %j has %i right', (amounts, right) => {
    expect(gradeRice(amounts).items.right).toBe(right);
  });

  test('counts both missed and surplus items against it', () => {
    const grades = [gradeRice(['4.30']), gradeRice(['4.30', '4.30', '4.30'])];
    expect(receiptFigures(grades)).toEqual({
      items: '75.0% (F1: 3 right of 4 read and 4 labelled)',
      date: 'none (0 of 0)',
      merchant: '100.0% (2 of 2)',
    });
  });
});
