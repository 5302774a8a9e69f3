export const review = {
  title: {
    manual: 'New price',
    tag: 'Review price',
    receipt: 'Review price',
    edit: 'Edit price',
  },
  subtitle: 'Nothing is kept until you save.',
  subtitleEdit: 'Nothing changes until you save.',
  position: '{{position, number}} of {{total, number}}',
  field: {
    product: 'Product',
    price: 'Price',
    currency: 'Currency',
    size: 'Package size',
    quantity: 'Quantity',
    unit: 'Unit',
    merchant: 'Merchant',
    date: 'Date',
    note: 'Note',
  },
  optional: 'Optional',
  choose: 'Choose',
  mark: {
    word: 'check',
    accept: 'check: accept {{field}}',
    hint: 'Marked check. The scan was not sure of this.',
  },
  crop: {
    enlarge: 'Enlarge photo',
    shrink: 'Shrink photo',
    title: 'Scanned photo',
  },
  newProduct: 'New product',
  knownProduct_zero: 'Known product',
  knownProduct_one: 'Known product · 1 price',
  knownProduct_other: 'Known product · {{count, number}} prices',
  newMerchant: 'New merchant',
  last: 'Last: {{value}}',
  totalForAll: 'Price is the total for all {{quantity, number}} packs.',
  moreUnits: 'More units',
  chooseUnit: 'Choose a unit',
  today: 'Today',
  yesterday: 'Yesterday',
  verdict: 'Verdict',
  awaiting: {
    price: 'Type a price to see how it compares.',
    currency: 'Choose a currency to see how it compares.',
    size: 'Finish the size and its unit to see how it compares.',
    quantity: 'Enter the quantity to see how it compares.',
  },
  far: {
    over: 'This is 3 times your usual, or more.',
    under: 'This is a third of your usual, or less.',
    check: 'Check the price and the size.',
    use: 'Use {{amount}}',
    meant: 'Did you mean {{amount}}?',
  },
  alreadySaved: 'You already saved this price for this day.',
  skip: 'Skip',
  leave: {
    title: 'Discard your changes?',
    body: 'What you have not saved will be lost.',
    discard: 'Discard',
    stay: 'Keep editing',
  },
  saved: {
    title: 'Saved',
    one: 'It is in your history, on this phone only.',
    some: '{{saved, number}} of {{total, number}} saved from this receipt.',
    previous: 'Saved {{name}}',
    none: 'No lines were saved',
    edited: 'Saved: {{label}}',
    addAnother: 'Add another',
    history: 'See history',
    done: 'Done',
  },
} as const;

const number = {
  negative: 'It cannot be negative.',
  notANumber: 'This is not a number. Use digits, like 12.50.',
  badSeparators: 'The separators are unclear. Write it like 1234.50.',
  zero: 'It must be more than 0.',
  tooLarge: 'It can be at most {{most, number}}.',
} as const;

const name = {
  missing: 'Enter a name.',
  tooLong: 'Use at most {{most, number}} characters.',
} as const;

export const problems = {
  product: name,
  merchant: { ...name, taken: 'Another merchant has this name.' },
  price: {
    ...number,
    missing: 'Enter a price.',
    tooManyDecimals: '{{currency}} has {{decimals, number}} decimal places.',
    otherCurrency:
      'Its currency mark is not {{currency}}. Change the currency or remove the mark.',
  },
  currency: { missing: 'Choose a currency.' },
  size: {
    ...number,
    missing: 'Enter the size, or tap its unit again to clear it.',
    tooManyDecimals: 'Use at most {{decimals, number}} decimal places.',
    noUnit: 'Choose a unit below.',
    otherUnit: 'It is typed in another unit than the one chosen below.',
  },
  quantity: {
    ...number,
    missing: 'Enter the number of packs.',
    notANumber: 'Use a whole number, like 2.',
    badSeparators: 'Use a whole number, like 2.',
    tooManyDecimals: 'Use a whole number, like 2.',
  },
  date: {
    missing: 'Choose a date.',
    future: 'The date cannot be in the future.',
  },
  note: { tooLong: name.tooLong },
  anyCurrency: 'A price',
} as const;
