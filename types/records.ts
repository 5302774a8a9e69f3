export type Id = string;
/** An ISO 4217 code, such as `THB`. */
export type CurrencyCode = string;
/** A calendar day with no time zone, as `YYYY-MM-DD`. */
export type Day = string;
/** A moment, as `Date.toISOString` writes it. */
export type Instant = string;
/** An exact positive number: Arabic digits and at most one `.`, as `1234.50`. */
export type Decimal = string;

export type Dimension = 'mass' | 'volume' | 'count';
export type UnitSystem = 'metric' | 'imperial';
export type Unit =
  | 'g'
  | 'kg'
  | 'oz'
  | 'lb'
  | 'ml'
  | 'l'
  | 'fl_oz_imp'
  | 'pt_imp'
  | 'gal_imp'
  | 'fl_oz_us'
  | 'pt_us'
  | 'qt_us'
  | 'gal_us'
  | 'item';

export interface PackageSize {
  value: number;
  unit: Unit;
}

/** Prices are comparable only when they share both of these. */
export interface Basis {
  currency: CurrencyCode;
  dimension: Dimension;
}

export type ScanSubject = 'tag' | 'receipt';
export type Source = ScanSubject | 'manual';

export interface Product {
  readonly id: Id;
  readonly name: string;
  readonly createdAt: Instant;
  readonly updatedAt: Instant;
}

export interface Merchant {
  readonly id: Id;
  readonly name: string;
  readonly createdAt: Instant;
}

export interface Observation {
  readonly id: Id;
  readonly productId: Id;
  readonly merchantId: Id | null;
  /** The total for all `quantity` packs, in the currency's minor units. */
  readonly priceMinor: number;
  readonly currency: CurrencyCode;
  readonly quantity: number;
  readonly sizeValue: number | null;
  readonly sizeUnit: Unit | null;
  readonly dimension: Dimension;
  /** Grams, millilitres or items in all the packs together. */
  readonly baseAmount: number;
  readonly source: Source;
  readonly observedOn: Day;
  readonly note: string | null;
  /** A bare file name, because iOS moves the app's folder on update. */
  readonly sourceImageUri: string | null;
  readonly createdAt: Instant;
  readonly updatedAt: Instant;
}

export interface Settings {
  readonly defaultCurrency: CurrencyCode;
  readonly lastCurrency: CurrencyCode;
  readonly displayUnits: UnitSystem;
}
