export const merchants = {
  title: 'Merchants',
  subtitle: 'The shops where you have seen prices.',
  empty: 'No merchants yet.',
  emptyDetail: 'Name one when you save a price, and it appears here.',
  rename: 'Rename merchant',
  renameNamed: 'Rename {{name}}',
  deleteNamed: 'Delete {{name}}',
  confirmTitle: 'Delete “{{name}}”?',
  confirm_zero: 'It has no prices.',
  confirm_one: 'Its 1 price stays, with the merchant shown as “unknown”.',
  confirm_other:
    'Its {{count, number}} prices stay, with the merchant shown as “unknown”.',
} as const;
