import { sumBy } from 'es-toolkit/math';
import { WORD_EDGE } from '../print/text';

/**
 * What a tag says an amount is. A `member` price needs a card, a coupon or
 * another purchase. An `aside` is a saving, a deposit or a fee.
 */
export type Role = 'today' | 'member' | 'regular' | 'unit' | 'former' | 'aside';

/** A pattern's source for whole Latin words, and for Thai ones anywhere. */
export const words = (...sources: string[]): string =>
  `${WORD_EDGE}(?:${sources.join('|')})${WORD_EDGE}`;

/** An earlier role takes its words from the later: `non-member`, `ลดเหลือ`. */
export const ROLE_WORDS: Readonly<Record<Role, string>> = {
  unit: words(
    'unit ?price|grundpreis|j[äa]mf[öo]rpris|j[fm][rf].?pris',
    'enhetspris|soit|(?:ราคา)?(?:ต่อ|/)หน่วย|เฉลี่ย',
  ),
  former: words(
    'was|before|previously|orig(?:inally|inal price)?|rrp|msrp|compare at',
    'elsewhere|statt|uvp|avant|antes|før|(?:ลด)?จาก|(?:ราคา)?(?<!ดั้ง)เดิม',
  ),
  regular: words(
    'reg(?:ular(?:ly)?)?|normal(?:ly)?|usually|non.?members?|without \\w*card',
    'ord\\.? ?pris|(?:ราคา)?ปกติ',
  ),
  member: words(
    'members?|\\w*card|club|loyalty|rewards?|coupon|when you buy \\d+',
    '(?:ราคา)?สมาชิก',
  ),
  today: words(
    'now|only|sale|special|you ?pay|(?:retail|sell|item|total|your|our) ?price',
    '(?:ลด)?เหลือ|(?:ราคา)?พิเศษ|เพียง',
  ),
  aside: words(
    'save|savings?|off|discount|rebate|deposit|crv|fee|pfand|pant',
    'ประหยัด|(?:ส่วน)?ลด(?!ราคา)',
  ),
};

/** An offer that gives more for the price, and whose numbers are not money. */
export const FREE_EXTRA = words(
  'buy ?(?:\\d|one),? ?get ?(?:\\d|one)(?: free)?',
  '(?:2 for 1|3 for 2|4 for 3)(?![.,]?\\d| ?[€k])',
  '(?:ซื้อ ?)?\\d ?(?:แถม|ฟรี) ?\\d|ชิ้นที่ ?2.*',
);

const HAS_FREE_EXTRA = new RegExp(FREE_EXTRA, 'i');

export const offersFreeExtra = (text: string): boolean =>
  HAS_FREE_EXTRA.test(text);

/** One of these shows that a line does not name a product. */
const NEVER_IN_A_NAME = new RegExp(
  words(
    'prices?|\\w*pris|\\w*preis|prix|prijs|precio|prezzo|preço',
    'valid|until|thru|expires?|exp|offer|best before|limit \\d|upc|sku|plu',
    'produc[et] of|made in|(?:ltd|inc|llc|plc|gmbh|a/?s|ab)\\.?$',
    // A day of a month: 31 Mar, 31 มี.ค.
    '\\d ?(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)',
    '\\d ?(?:[กตธพมส]|มี|มิ|เม)\\.[คพย]\\.',
    'ราคา|วันที่|วันนี้|ตั้งแต่|ถึง ?\\d|หมดเขต|รหัส|บริษัท|จำกัด|สาขา|โปรโมชั่?น',
  ),
  'i',
);

/** These can also be part of a name, as in `Special K` or `Club Soda`. */
const SALES_WORD = new RegExp(
  [
    ...Object.values(ROLE_WORDS),
    words(
      'new|low(?:er)?|every ?day|clearance|reduced|rollback|deal|bargain',
      'buy|get|any|mix|match|you|when|with|for|or|and|per|plus|tax|vat|incl?',
      'net|wt|weight|size|item|unit|retail|instant|ends|promo(?:tion)?',
      'aktion|angebot|oferta|offerta|tilbud',
      'สินค้า|ขนาด|น้ำหนัก|ปริมาณ|สุทธิ|ซื้อ|ใหม่|สุดคุ้ม|บาท',
    ),
  ].join('|'),
  'gi',
);

const NOT_A_LETTER = /[^\p{L}\p{M}]/gu;

export const countLetters = (text: string): number =>
  text.replace(NOT_A_LETTER, '').length;

/** Whether a text speaks of the shop or the offer, and not of the product. */
export const isShopTalk = (text: string): boolean =>
  NEVER_IN_A_NAME.test(text) ||
  sumBy(text.match(SALES_WORD) ?? [], countLetters) === countLetters(text);
