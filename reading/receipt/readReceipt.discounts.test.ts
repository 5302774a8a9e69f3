import { testReceipts } from '../../test/tillRoll';

testReceipts([
  [
    'a coupon under its item',
    `
    OLIVE OIL                        18.99
    COUPON                            4.00-`,
    ['OLIVE OIL 14.99 check amount'],
    null,
  ],
  [
    'a bare figure under its item',
    `
    OLIVE OIL                        18.99
                                      4.00-`,
    ['OLIVE OIL 14.99 check amount'],
    null,
  ],
  [
    'each way to print a minus',
    `
    TAHINI                            5.00
      Club price                    -$1.00
    HONEY                             6.00
      Member deal                  ($0.50)
    FIGS                              3.00
      DISCOUNT 10%                    0.30
    SUBTOTAL                         12.20`,
    [
      'TAHINI 4.00 check amount',
      'HONEY 5.50 check amount',
      'FIGS 2.70 check amount',
    ],
    '12.20',
  ],
  [
    'a discount that names an earlier item',
    `
    551234 KETTLE                    20.00
    PRAWN CRACKERS                    2.00
    SOAP                              4.00
    9900112 /551234                   3.00-
    PRAWN CRACKERS OFFER             -0.50
    TOTAL                            22.50`,
    [
      'KETTLE 17.00 check amount',
      'PRAWN CRACKERS 1.50 check amount',
      'SOAP 4.00',
    ],
    '22.50',
  ],
  [
    'savings that the amount already reflects',
    `
    GRANOLA                           3.49 F
    SC  ACORN SAVINGS                 0.50
    KEFIR                             2.00F SAVED .40
    RELISH  3.99                      2.99 S
      Member Savings                 -1.00
    BALANCE                           8.48`,
    ['GRANOLA 3.49', 'KEFIR 2.00', 'RELISH 2.99'],
    '8.48',
  ],
  [
    'a regular price that shows the saving to be off already',
    `
    GRANOLA                           4.99
      Regular Price                   5.99
      Card Savings                    1.00-`,
    ['GRANOLA 4.99'],
    null,
  ],
  [
    'unsigned savings that the total takes off',
    `
    GRANOLA                           4.99
      INSTANT SAVINGS                 1.00
    KEFIR                             2.00
    TOTAL SAVINGS                     1.00
    TOTAL                             5.99`,
    ['GRANOLA 3.99 check amount', 'KEFIR 2.00'],
    '5.99',
  ],
  [
    'a subtotal before discounts and a net total after them',
    `
    FLOSS                            $4.00
      *Sale*  $3.25                 -$0.75
    SOUP                             $6.00
    Subtotal:                       $10.00
    Total Savings:                  -$0.75
    Net Sales:                       $9.25
    Tax:                             $0.50
    Total:                           $9.75`,
    ['FLOSS 3.25 check amount', 'SOUP 6.00'],
    '9.25',
  ],
  [
    'a voided item',
    `
    CAPERS                            2.20
    CAPERS                            2.20
    YEAST                             0.90
    ** VOIDED ENTRY **
    CAPERS                            2.20-
    TOTAL                             3.10`,
    ['CAPERS 2.20', 'YEAST 0.90'],
    '3.10',
  ],
  [
    'a discount on the whole bill',
    `
    STEAK                            20.00
    SALAD                            10.00
    SUBTOTAL                         30.00
    DISCOUNT 10%                     -3.00
    TOTAL                            27.00`,
    ['STEAK 20.00', 'SALAD 10.00'],
    '30.00',
  ],
  [
    'a discount under the subtotal of one item',
    `
    STEAK                            20.00
    SUBTOTAL                         20.00
    DISCOUNT 10%                     -2.00
    TOTAL                            18.00`,
    ['STEAK 18.00 check amount'],
    '18.00',
  ],
  [
    'a discount too large for the item above',
    `
    STEAK                            20.00
    MINTS                             1.00
    STORE COUPON                     -5.00
    TOTAL                            16.00`,
    ['STEAK 20.00', 'MINTS 1.00'],
    '16.00',
  ],
  [
    'a product named like a discount',
    `
    SOUP                              6.00
    LUNCH PROMOTION                   4.00
    TOTAL                            10.00`,
    ['SOUP 6.00', 'LUNCH PROMOTION 4.00'],
    '10.00',
  ],
]);
