import { windowed } from 'es-toolkit/array';
import { dimensionOf, exactBaseAmount } from '../../domain/sizes';
import type { PriceGuess, ReceiptGuess } from '../../types/guesses';
import type { ReceiptLabel, TagLabel } from './labels';

/** Null where the label gives nothing to compare with. */
type Mark = boolean | null;

export interface TagGrade {
  price: Mark;
  name: Mark;
  size: Mark;
  wrongAndUnmarked: Mark;
  /** Null unless the price is right. */
  rightAndUnmarked: Mark;
}

export interface ReceiptGrade {
  items: { right: number; read: number; labelled: number };
  date: Mark;
  merchant: Mark;
}

/** The most pairs that can be made with each member used once. */
function countPairs<A, B>(
  these: A[],
  those: B[],
  fit: (a: A, b: B) => boolean,
) {
  const partners = new Map<number, A>();
  const place = (member: A, tried: Set<number>): boolean =>
    those.some((other, index) => {
      if (tried.has(index) || !fit(member, other)) {
        return false;
      }
      const partner = partners.get(index);
      const isFree = partner === undefined || place(partner, tried.add(index));
      if (isFree) {
        partners.set(index, member);
      }
      return isFree;
    });
  return these.filter(member => place(member, new Set())).length;
}

function characterPairs(name: string) {
  const characters =
    name
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]/gu) ?? [];
  return characters.length === 1
    ? characters
    : windowed(characters, 2).map(pair => pair.join(''));
}

/** Whether two names share 60% of their character pairs (Dice). */
function isSameName(read: string | null, labelled: string) {
  const [these, those] = [read ?? '', labelled].map(characterPairs);
  const shared = countPairs(these, those, Object.is);
  return (2 * shared) / (these.length + those.length) >= 0.6;
}

const thousandths = (amount: string | null) =>
  Math.round(Number(amount) * 1000);

function contentOf({ size, quantity }: Pick<PriceGuess, 'size' | 'quantity'>) {
  if (size === null) {
    return null;
  }
  const contents = { quantity, sizeValue: size.value, sizeUnit: size.unit };
  return `${exactBaseAmount(contents)} ${dimensionOf(contents)}`;
}

export function gradeTag(guess: PriceGuess, label: TagLabel): TagGrade {
  const isRight =
    guess.amount !== null &&
    [label.amount, ...label.amountAlso]
      .map(thousandths)
      .includes(thousandths(guess.amount));
  const isUnmarked = guess.amount !== null && !guess.check.includes('amount');
  const price = label.amount === null ? null : isRight;
  return {
    price,
    name: label.name === null ? null : isSameName(guess.name, label.name),
    size: label.size && contentOf(guess) === contentOf(label),
    wrongAndUnmarked: price === null ? null : !price && isUnmarked,
    rightAndUnmarked: price ? isUnmarked : null,
  };
}

function gradeItems(read: PriceGuess[], labelled: ReceiptLabel['items']) {
  if (labelled === null) {
    return { right: 0, read: 0, labelled: 0 };
  }
  const right = countPairs(read, labelled, (item, label) => {
    const taken = thousandths(label.amount) - thousandths(item.amount);
    return (
      (label.name === null || isSameName(item.name, label.name)) &&
      (label.amount === null ||
        [0, thousandths(label.discount)].includes(taken))
    );
  });
  return { right, read: read.length, labelled: labelled.length };
}

export function gradeReceipt(
  guess: Pick<ReceiptGuess, 'merchant' | 'date'> & { items: PriceGuess[] },
  label: ReceiptLabel,
): ReceiptGrade {
  return {
    items: gradeItems(guess.items, label.items),
    date: label.date === null ? null : guess.date === label.date,
    merchant:
      label.merchant === null
        ? null
        : isSameName(guess.merchant, label.merchant),
  };
}
