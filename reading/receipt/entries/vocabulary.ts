/** What a till's own word says about the row that it stands on. */
export type Sense =
  | 'subtotal'
  | 'total'
  /** Tax, service or rounding, which may come on top of the goods. */
  | 'charge'
  | 'payment'
  /** Money taken off. */
  | 'discount'
  /** Money that may have been taken off already. */
  | 'saving'
  /** A remark, such as the regular price or the points earned. */
  | 'note'
  /** A fact about the sale, such as its table or cashier. */
  | 'field'
  | 'department'
  /** Makes "total with tax" a total, where "total tax" is none. */
  | 'qualifier'
  | 'filler';

/** Words that no product's name holds. In Thai, they open the row. */
export const SURE_WORDS: Partial<Record<Sense, string>> = {
  subtotal: `subtotal subtot subttl subtotaal subtotale zwischensumme vatable
    ยอดรวม รวมเงิน รวมเป็นเงิน`,
  total: 'ยอดสุทธิ ยอดชำระ รวมทั้งสิ้น รวมสุทธิ',
  charge: `tax taxes vat gst hst pst qst sst tps tvq mwst tva iva btw gratuity
    rounding surcharge ภาษี ภาษีมูลค่าเพิ่ม ค่าบริการ ปัดเศษ`,
  payment: `mastercard amex interac eftpos contactless promptpay tend tendered
    เงินสด เงินทอน บัตรเครดิต พร้อมเพย์ ทรูวอลเล็ท ทรูมันนี่`,
  discount: `discount discounts coupon coupons cpn promotion promotions markdown
    multibuy rebate void voided cancelled rabatt remise sconto descuento korting
    diskaun ส่วนลด โปรโมชั่น คูปอง ยกเลิก`,
  saving: 'saving savings saved',
  note: 'tare คะแนน',
  field: `tel fax cashier invoice receipt
    ใบเสร็จ ใบเสร็จรับเงิน ใบกำกับภาษี เลขที่ วันที่ พนักงาน แคชเชียร์ สาขา`,
};

/** Words that count only among their own kind: `COLGATE TOTAL` is a product. */
export const COMMON_WORDS: Partial<Record<Sense, string>> = {
  subtotal: 'มูลค่า',
  total: `total totl ttl tot balance bal due amount amt payable pay items net nett summe
    gesamt zahlen totaal totale importe montant jumlah รวม สุทธิ ทั้งหมด`,
  charge: `service svc charge chg tip round adj adjustment
    เซอร์วิส ชาร์จ`,
  payment: `cash change card visa master debit credit discover maestro cheque
    payment paid tender voucher vouchers eft qr rückgeld gegeben tunai baki
    ทอน รับ ชำระ โอน บัตร`,
  discount: 'disc promo offer off less reduced ลด',
  saving: 'save ประหยัด',
  note: `regular reg original orig was return points pts gross earned
    ปกติ แต้ม สะสม`,
  field: `date time table order check bill guests pax server till register store
    phone trans queue โทร โต๊ะ เวลา บิล คิว ลูกค้า`,
  department: `grocery groceries produce deli dairy bakery baked meat seafood
    frozen chilled household beverages liquor apparel general merchandise
    item สินค้า รายการ`,
  qualifier: `incl inc including included includes inclusive excl excluding
    exclusive with before after ก่อน หลัง`,
  filler: `qty quantity price unit each description desc code number count
    sale sales sold grand final purchase goods value weight the for and
    you your today member club instant redeemed rate eur usd gbp cad aud thb baht
    ยอด เงิน จำนวน ราคา ชิ้น หน่วย บาท สมาชิก พิเศษ`,
};
