import type { Id, Merchant, Observation, Product, Settings } from './records';

export interface RecordOf {
  products: Product;
  merchants: Merchant;
  observations: Observation;
}
export type Collection = keyof RecordOf;

/** One action's puts and deletes. They are stored together or not at all. */
export interface Change {
  put?: { [C in Collection]?: readonly RecordOf[C][] };
  delete?: { [C in Collection]?: readonly Id[] };
  settings?: Settings;
}

/** What opening the store found. */
export type StoreHealth =
  /** Nothing is stored. */
  | { state: 'fresh' }
  | { state: 'whole' }
  /** Brought back from the recovery copy, which can lack the last changes. */
  | { state: 'restored' }
  /** Part cannot be read and is left untouched. `lost` counts it, if known. */
  | { state: 'damaged'; lost: Record<Collection, number> | null }
  /** Written by a later release. Nothing is listed, and writes are refused. */
  | { state: 'newer' }
  /** `deleteAll` was interrupted. Nothing is listed; call it again. */
  | { state: 'erasing' };

/** Failures reject with `StorageError`. Calls take effect in the order made. */
export interface PriceStore {
  /** Reads what is stored. The other methods need it to have resolved. */
  open(): Promise<StoreHealth>;
  /** In no particular order. */
  list<C extends Collection>(collection: C): readonly RecordOf[C][];
  get<C extends Collection>(collection: C, id: Id): RecordOf[C] | undefined;
  getSettings(): Settings | null;
  write(change: Change): Promise<void>;
  /**
   * Removes everything. `alongside` removes what is kept elsewhere, and runs
   * while an interruption would still reopen as `erasing`.
   */
  deleteAll(alongside: () => Promise<void>): Promise<void>;
}
