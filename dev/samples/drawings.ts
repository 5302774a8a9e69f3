import { drawReceipt, drawTag, type ReceiptPrint, type TagPrint } from './draw';

const tag = (title: string, print: TagPrint) => ({
  title,
  subject: 'tag',
  svg: drawTag(print),
});
const receipt = (title: string, print: ReceiptPrint) => ({
  title,
  subject: 'receipt',
  svg: drawReceipt(print),
});

/** Tags and receipts of made-up shops, for products in the sample history. */
export const SAMPLE_DRAWINGS = {
  oatMilkTag: tag('Oat milk tag', {
    name: 'Oat milk',
    size: '1 L',
    price: '฿79.00',
    was: 'Was ฿95.00',
    unitPrice: '฿7.90 per 100 ml',
  }),
  thaiTag: tag('Thai rice tag', {
    name: 'ข้าวหอมมะลิ',
    size: '5 กก.',
    price: '219.-',
    unitPrice: '43.80 บาท/กก.',
  }),
  coffeeTag: tag('Coffee tag', {
    name: 'Ground coffee',
    size: '250 g',
    price: '฿185.00',
    unitPrice: '฿74.00 per 100 g',
  }),
  poundTag: tag('UK tag', {
    name: 'Sparkling water',
    size: '6 x 330 ml',
    price: '£3.50',
    unitPrice: '£1.77 per litre',
  }),
  englishReceipt: receipt('Receipt', {
    merchant: 'CORNER MART',
    heading: ['18 Garden Road', '23/11/2026 18:42'],
    items: [
      ['OAT MILK 1L', '85.00'],
      ['OAT MILK 1L', '85.00'],
      ['GRND COFFEE', '169.00'],
      ['OLIVE OIL 500ML', '315.00'],
      ['DISH SOAP 400ML', '42.00'],
    ],
    totals: [
      ['TOTAL THB', '696.00'],
      ['CASH', '700.00'],
      ['CHANGE', '4.00'],
    ],
    farewell: 'Thank you',
  }),
  thaiReceipt: receipt('Thai receipt', {
    merchant: 'ร้านบ้านสวน',
    heading: ['ใบเสร็จรับเงิน', '24/11/2569 09:15'],
    items: [
      ['1 นมสด', '48.00'],
      ['1 น้ำปลา', '32.00'],
      ['1 ขนมปัง', '40.00'],
    ],
    totals: [
      ['ยอดสุทธิ', '120.00 บาท'],
      ['เงินสด', '200.00'],
      ['เงินทอน', '80.00'],
    ],
    farewell: 'ขอบคุณค่ะ',
  }),
};
