export const settings = {
  title: 'Settings',
  subtitle: 'Your defaults and your data.',
  defaultCurrency: 'Default currency',
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    detail:
      'For package sizes. Unit prices are always per 100\u00a0g, litre or item.',
  },
  labels: {
    title: 'About labels',
    body: 'Labels come from your own prices, not the market’s. Great Price matches or beats your lowest. Good Price is 5% or more under your usual, and Expensive is 10% or more over it.',
  },
  privacy: {
    title: 'Privacy',
    body: 'All data stays on this device. Jamraka stores your products, merchants, prices, notes, settings and a small picture of each scanned tag or receipt line. Whole photos are deleted after each scan.\n\nThere is no account, and the app sends nothing anywhere. It tells the phone to leave its data out of backups, so losing the phone or removing the app loses your history.',
  },
  erase: {
    action: 'Delete all data',
    title: 'Delete all data?',
    body: 'Every product, price, merchant, photo and setting is removed from this phone. There is no other copy.',
    word: 'DELETE',
    prompt: 'Type {{word}} to confirm',
    confirm: 'Delete everything',
    failed: 'Could not delete everything. Try again.',
    done: 'All data deleted',
  },
  licences: 'Licences',
  version: 'Jamraka {{version}}',
} as const;
