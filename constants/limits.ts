export const LIMITS = {
  productName: 80,
  merchantName: 60,
  note: 500,
  /** In major units, such as baht or dollars. */
  price: 10_000_000,
  quantity: 9_999,
  size: 100_000,
  sizeDecimals: 4,
  /** Characters in a typed or printed number. */
  numberText: 40,
  photoMegapixels: 60,
} as const;
