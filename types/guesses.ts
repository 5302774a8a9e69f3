import type { Box } from './geometry';
import type { CurrencyCode, Day, Decimal, PackageSize } from './records';

export type GuessField =
  | 'name'
  | 'amount'
  | 'currency'
  | 'size'
  | 'quantity'
  | 'merchant'
  | 'date';

/** What the readers know about the shopper. */
export interface ReadingContext {
  today: Day;
  /** The last and the default currency, which settle a shared mark like `$`. */
  currencies: readonly CurrencyCode[];
}

/** A field that was not read is null. `check` names it, and the doubtful ones. */
export interface PriceGuess {
  name: string | null;
  /** What one pays for all `quantity` packs, after any discount. */
  amount: Decimal | null;
  quantity: number;
  size: PackageSize | null;
  check: GuessField[];
}

export interface TagGuess extends PriceGuess {
  currency: CurrencyCode | null;
  /** The tag's other amounts, likeliest first. */
  otherAmounts: Decimal[];
}

export interface ReceiptItem extends PriceGuess {
  amount: Decimal;
  /** The item's own rows and no others: this is the crop that is kept. */
  box: Box;
}

export interface ReceiptGuess {
  merchant: string | null;
  date: Day | null;
  currency: CurrencyCode | null;
  /** The printed figure that the items should add up to. */
  total: Decimal | null;
  items: ReceiptItem[];
  check: GuessField[];
}
