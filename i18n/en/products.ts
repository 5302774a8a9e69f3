export const products = {
  tagline: 'Remember the price',
  count_one: '1 product',
  count_other: '{{count, number}} products',
  addPrice: 'Add price',
  loading: 'Opening your prices',
  empty: 'No prices yet. Scan a tag or add one by hand.',
  emptyDetail:
    'After three prices for a product, Jamraka tells you whether the next one is good.',
  noMatch: 'No product matches “{{query}}”.',
  addNamed: 'Add “{{query}}”',
  health: {
    unopened: {
      title: 'Could not open your prices',
      body: 'The phone’s storage did not answer. Free some space and try again.',
    },
    newer: {
      title: 'Update Jamraka to see your prices',
      body: 'They were saved by a newer version of the app. This version cannot read them, and leaves them untouched.',
    },
    restored:
      'Your prices were brought back from the recovery copy on this phone. Check that the latest ones are here.',
    damaged:
      'Part of your history is damaged and cannot be read. It is left untouched, and the rest is shown here.',
    lost: 'Unreadable prices: {{observations, number}}, product names: {{products, number}}, merchant names: {{merchants, number}}.',
    nameLost: 'Unreadable name {{id}}',
  },
  detail: {
    groups: 'Currency and unit',
    comparable_one: '1 comparable price, in {{group}}',
    comparable_other: '{{count, number}} comparable prices, in {{group}}',
    current: 'Current',
    usual: 'Usual',
    lowest: 'Lowest',
    highest: 'Highest',
    againstOthers: 'Against your other prices: ',
    near: 'near {{place}}',
    history: 'History',
    historyHint: 'Tap to edit, swipe to delete',
    emptyDetail: 'Add one to start its history again.',
    samePrice: 'Same price again',
    newPrice: 'New price',
    chart:
      'Unit price from {{from}} to {{to}}: between {{lowest}} and {{highest}}, usually {{usual}}, now {{current}}.',
    chartUsual: 'Dashed line: usual',
  },
  actions: 'Product actions',
  rename: 'Rename product',
  merge: {
    action: 'Merge',
    title: 'Merge into another product',
    search: 'Search products',
    none: 'No other product to merge into.',
    confirmTitle: 'Merge into “{{target}}”?',
    confirm_one:
      '1 price moves there, and “{{source}}” is deleted. This cannot be undone.',
    confirm_other:
      '{{count, number}} prices move there, and “{{source}}” is deleted. This cannot be undone.',
  },
  delete: {
    action: 'Delete product',
    confirmTitle: 'Delete “{{name}}”?',
    confirm_zero: 'It has no prices.',
    confirm_one: 'Its 1 price is deleted too. This cannot be undone.',
    confirm_other:
      'Its {{count, number}} prices are deleted too. This cannot be undone.',
  },
} as const;
