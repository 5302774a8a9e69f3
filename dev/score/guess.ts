import { currentDay } from '../../domain/days';
import { readReceipt } from '../../reading/receipt/readReceipt';
import { readTag } from '../../reading/tag/readTag';
import type {
  ReadingContext,
  ReceiptGuess,
  TagGuess,
} from '../../types/guesses';
import type { TextRecognizer } from '../../types/recognition';

/** A shopper of whom nothing is known. */
const stranger: ReadingContext = { today: currentDay(), currencies: [] };

const NOTHING_READ: TagGuess = {
  name: null,
  amount: null,
  currency: null,
  size: null,
  quantity: 1,
  otherAmounts: [],
  check: ['name', 'amount', 'currency', 'size'],
};

type Recognizer = Pick<TextRecognizer, 'recognize'>;

export async function guessTag(
  recognizer: Recognizer,
  photo: string,
): Promise<TagGuess> {
  const { lines } = await recognizer.recognize(photo, { subject: 'tag' });
  return readTag(lines, stranger) ?? NOTHING_READ;
}

export async function guessReceipt(
  recognizer: Recognizer,
  photo: string,
): Promise<ReceiptGuess> {
  const { lines } = await recognizer.recognize(photo, { subject: 'receipt' });
  return readReceipt(lines, stranger);
}
