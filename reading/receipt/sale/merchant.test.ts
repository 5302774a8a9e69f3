import { levelPage } from '../../print/page';
import { findRows } from '../rows/rows';
import { findMerchant } from './merchant';

/** A row that starts with `# ` is in large print. The header ends at `---`. */
function merchantOf(texts: string[]) {
  let y = 0;
  const lines = texts.map(text => {
    const height = text.startsWith('# ') ? 44 : 20;
    y += height + 4;
    return {
      text: text.replace(/^# /, ''),
      box: { x: 0, y: y - height, width: (text.length * height) / 2, height },
    };
  });
  const rows = findRows(levelPage(lines).lines);
  return findMerchant(rows.slice(0, texts.indexOf('---')), rows);
}

const GOODS = ['---', 'TWINE 4.00', 'SEEDS 2.50', 'TOTAL 6.50'];

test.each([
  [['Corner Mart'], 'Corner Mart'],
  [['Hobbs & Daughter', '4 Mill Lane', 'Tel 0100 200300'], 'Hobbs & Daughter'],
  [['TAX INVOICE', '*** Juniper ***'], 'Juniper'],
  [['Welcome to Juniper!', 'Dayton'], 'Juniper'],
  [['JUNIPER #0412', 'Dayton'], 'JUNIPER'],
  [['Tell us how we did', 'Big prizes monthly', '# Juniper'], 'Juniper'],
  [['# JUNIPER', '# HARDWARE', 'Dayton'], 'JUNIPER HARDWARE'],
  [['# Juniper', 'Good things for less'], 'Juniper'],
  [['# Juniper', 'Dayton'], 'Juniper'],
  [['paid by lim', 'KEDAI SERI SDN BHD (104477-K)'], 'KEDAI SERI SDN BHD'],
  [['24 Seven Mart', '18 High Street'], '24 Seven Mart'],
  [['ใบเสร็จรับเงิน', 'ร้านป้าน้อย'], 'ร้านป้าน้อย'],
  [['ร้านปากซอย'], 'ร้านปากซอย'],
  [['ถูกใจมาร์ท สาขาบางนา'], 'ถูกใจมาร์ท'],
  [['สาขา Quick Stop บางนา'], 'Quick Stop'],
])('the header %j names %s', (header, name) => {
  expect(merchantOf([...header, ...GOODS])?.name).toBe(name);
});

test('the small print stands in for a logo that was not read', () => {
  const footer = 'Thank you for shopping at Juniper.';
  expect(merchantOf(['4 Mill Lane', ...GOODS, footer])?.name).toBe('Juniper');
});

test('an address and a date are no merchant', () => {
  expect(merchantOf(['4 Mill Lane', '21/03/26 09:14', ...GOODS])).toBeNull();
});

test('a name is doubtful until something besides its place speaks for it', () => {
  expect(merchantOf(['Juniper', ...GOODS])?.doubtful).toBe(true);
  expect(merchantOf(['# Juniper', ...GOODS])?.doubtful).toBe(false);
  expect(merchantOf(['Juniper', ...GOODS, 'juniper.example'])?.doubtful).toBe(
    false,
  );
});
