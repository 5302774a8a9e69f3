import { testReceipts } from '../../test/tillRoll';

testReceipts([
  [
    'tax, payment, change and points',
    `
    TWINE                             4.00
    SEEDS                             2.50
    SUBTOTAL                          6.50
    CITY LEVY 1%                      0.07
    TAX 8%                            0.52
    TOTAL                             7.09
    CASH                             10.00
    CHANGE                            2.91
    POINTS EARNED                     7.00`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    '6.50',
  ],
  [
    'tax on top, with no subtotal',
    `
    TWINE                             4.00
    SEEDS                             2.50
    STATE TAX                         0.52
    TOTAL                             7.02`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    '6.50',
  ],
  [
    'tax and balance on one row',
    `
    TWINE                             4.00
    SEEDS                             2.50
    **** TAX  .52  BAL                7.02`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    '6.50',
  ],
  [
    'tax that is included',
    `
    TWINE                             4.00
    SEEDS                             2.00
    VAT 20%                           1.00
    TO PAY                            6.00`,
    ['TWINE 4.00', 'SEEDS 2.00'],
    '6.00',
  ],
  [
    'running subtotals',
    `
    TWINE                             4.00
    SUBTOTAL                          4.00
    SEEDS                             2.50
    SUBTOTAL                          6.50
    VISA TEND                         6.50`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    '6.50',
  ],
  [
    'a total under its label',
    `
    TWINE                             4.00
    SEEDS                             2.50
    T O T A L
                                      6.50`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    '6.50',
  ],
  [
    'a total in unknown words',
    `
    SMØR                             24.00
    MELK                             18.50
    BRØD                             31.00
    Å BETALE                         73.50
    KONTANT                         100.00`,
    ['SMØR 24.00', 'MELK 18.50', 'BRØD 31.00'],
    '73.50',
  ],
  [
    'a payment where the total was not read',
    `
    TWINE                             4.00
    SEEDS                             2.50
    VISA ************4417             6.50`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    null,
  ],
  [
    "products named like the till's words",
    `
    TOTAL CARE FLOSS                  3.00
    BIRTHDAY CARD                     2.00
    VISA GIFT CARD                   25.00
    CASHEWS                           4.00
    TOTAL                            34.00`,
    [
      'TOTAL CARE FLOSS 3.00',
      'BIRTHDAY CARD 2.00',
      'VISA GIFT CARD 25.00',
      'CASHEWS 4.00',
    ],
    '34.00',
  ],
  [
    'an item that costs as much as those above it',
    `
    ROLL                              1.00
    BUN                               1.00
    LOAF                              2.00`,
    ['ROLL 1.00', 'BUN 1.00', 'LOAF 2.00'],
    null,
  ],
  [
    'figures in the header',
    `
    Open 8.00 - 22.00
    03.02.26                    Time 12.30
    TWINE                             4.00
    TOTAL                             4.00`,
    ['TWINE 4.00'],
    '4.00',
  ],
  [
    'amounts that do not add up, unless a rate vouches for them',
    `
    TWINE                             4.80
    SEEDS  2 @ 1.25                   2.50
    TOTAL                             6.50`,
    ['TWINE 4.80 check amount', '2 × SEEDS 2.50'],
    '6.50',
  ],
  [
    'a misread amount that its rate and the total put right',
    `
    TWINE                             4.00
    SEEDS  2 @ 1.25                   2.60
    TOTAL                             6.50`,
    ['TWINE 4.00', '2 × SEEDS 2.50 check amount'],
    '6.50',
  ],
  [
    'a misread weight under an amount that adds up',
    `
    PLUMS
    0.800 kg @ 4.00/kg                2.40
    TOTAL                             2.40`,
    ['PLUMS [0.8 kg] 2.40 check size'],
    '2.40',
  ],
  [
    'a lost amount that its rate gives',
    `
    TWINE                             4.00
    PLUMS
    0.600 kg @ 4.00/kg`,
    ['TWINE 4.00', 'PLUMS [0.6 kg] 2.40 check amount'],
    null,
  ],
  [
    'a lost name, past which the amounts may have slipped',
    `
    TWINE                             4.00
                                      2.50
    TOTAL                             6.50`,
    ['TWINE 4.00 check amount', '2.50 check amount name'],
    '6.50',
  ],
  [
    'a card slip',
    `
    MASTERCARD ************4417
    AMOUNT                            6.50
    TOTAL                             6.50`,
    [],
    null,
  ],
  [
    'a page with no prices',
    `
    Chapter 12
    It was a bright day.
    Page                               148`,
    [],
    null,
  ],
  [
    'more goods after a first balance',
    `
    LEEKS                             2.00
    TAX                               0.00
    BALANCE                           2.00
    BRIE                              3.50
    TAX                               0.00
    BALANCE                           5.50`,
    ['LEEKS 2.00', 'BRIE 3.50'],
    '5.50',
  ],
  [
    'a total of one item, among unknown words',
    `
    Toastie                           4.50
    Eat In Total                      4.50
    Cash                              5.00`,
    ['Toastie 4.50'],
    '4.50',
  ],
  [
    'a running total in unknown words',
    `
    TWINE                             4.00
    DELSUM                            4.00
    SEEDS                             2.50
    TOTAL                             6.50`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    '6.50',
  ],
  [
    'a lost weight that the price gives',
    `
    PLUMS  @ 4.00/kg                  2.40`,
    ['PLUMS [0.6 kg] 2.40 check size'],
    null,
  ],
  [
    'stray numbers that add up to the scrap of a total',
    `
    Till                                 5
    TWINE                             4.00
    SEEDS                             2.50
    TOTAL                                5`,
    ['TWINE 4.00', 'SEEDS 2.50'],
    null,
  ],
  [
    'a payment that differs, where the total was not read',
    `
    TWINE                             4.80
    SEEDS                             2.50
    VISA ************4417             6.50`,
    ['TWINE 4.80 check amount', 'SEEDS 2.50 check amount'],
    null,
  ],
]);
