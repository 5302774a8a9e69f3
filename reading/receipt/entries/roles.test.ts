import { roleOf } from './roles';

const LABELS = {
  subtotal: [
    'SUBTOTAL',
    'Sub-Total',
    'SUBT0TAL',
    'ยอดรวม',
    'ยอดรวบ',
    'รวมเป็นเงิน',
  ],
  total: [
    'TOTAL',
    'TOTA1',
    'T O T A L',
    'Amount Due',
    'Total for 5 items',
    'Total after tax',
    'Total incl. VAT',
    'zu zahlen',
    'รวม',
    'ยอดสุทธิ',
    'ยอดสทธี',
    'รวมทั้งสิ้น',
  ],
  charge: [
    'TAX1',
    'Total Tax',
    'OHIO TAX',
    'Service Charge',
    'ภาษีมูลค่าเพิ่ม',
  ],
  payment: [
    'CASH',
    'Change Due',
    'DEBIT TEND',
    'Credit Card',
    'เงินสด',
    'เงินทอบ',
  ],
  discount: ['MFR COUPON', 'DISCOUMT', 'VOID', 'ส่วนลดท้ายบิล', 'สวนลต'],
  saving: ['You saved', 'ACORN SAVINGS'],
  note: ['Total Savings', 'Regular Price', 'Points earned', 'คะแนนสะสม'],
  field: [
    'Cashier Ann',
    'Table',
    'TAX INVOICE',
    'ใบกำกับภาษีอย่างย่อ',
    'เลขที่ใบเสร็จ',
  ],
  department: ['PRODUCE', 'Frozen'],
  goods: [
    'TOTAL CARE FLOSS',
    'FAGE TOTAL',
    'CASHEWS',
    'CHANG',
    'CHICKEN TENDER',
    'SHAVING FOAM',
    'PRIMO PENNE',
    'CABLE',
    'TAXI TOY',
    'รวมมิตร',
    'ผักรวม',
    'ยอดมะพร้าว',
    'ปลาท่อน',
    'บัตรอวยพร',
  ],
};

describe.each(Object.entries(LABELS))('%s', (role, labels) => {
  test.each(labels)('%s', label => {
    expect(roleOf(label)).toBe(role);
  });
});
