import { testReceipts } from '../../test/tillRoll';

testReceipts([
  [
    'a weight under the name',
    `
    BANANAS
    2.31 lb @ 0.58/lb                 1.34`,
    ['BANANAS [2.31 lb] 1.34'],
    null,
  ],
  [
    'barcodes and flags after the name',
    `
    RYE LOAF  004411002233 F          2.48 N
    LEEKS  000000004629KF
      1.50 lb @ 1 lb /2.00            3.00 N
    SPONGE  007700112244
      3 AT 1 FOR 0.50                 1.50 X
    SUBTOTAL                          6.98`,
    ['RYE LOAF 2.48', 'LEEKS [1.5 lb] 3.00', '3 × SPONGE 1.50'],
    '6.98',
  ],
  [
    'article numbers and flags before the name',
    `
    E  771204 WALNUTS                11.99 A
    640 *PITTA 6PK                    3.49
    12 - MUGS  550917                $4.00 T
    ^ CUSTARD 1L                      2.52
    TOTAL                            22.00`,
    [
      'WALNUTS 11.99',
      'PITTA 6PK [6 item] 3.49',
      'MUGS 4.00',
      'CUSTARD 1L [1 l] 2.52',
    ],
    '22.00',
  ],
  [
    'rates above their items',
    `
    LENTILS                           1.25
    2 @ 1.25
    BARLEY                            2.50
    1.20 lb @ 0.60 /lb
    WT  TURNIPS                       0.72 F
    **** BALANCE                      4.47`,
    ['LENTILS 1.25', '2 × BARLEY 2.50', 'TURNIPS [1.2 lb] 0.72'],
    '4.47',
  ],
  [
    'rates under their items',
    `
    LIMES                             0.95
      5EA @ 0.19/EA
    SELTZER                           5.00
      4 @ 4/5.00
    2 Crumpets                       £3.00
      £1.50 each
    Balance to pay                    8.95`,
    ['5 × LIMES 0.95', '4 × SELTZER 5.00', '2 × Crumpets 3.00'],
    '8.95',
  ],
  [
    "a rate that repeats its item's amount",
    `
    TEA TOWEL                         6.00
      2 @ 3.00                        6.00
    PEGS                              1.50
      3 x 1.50                        4.50
    TOTAL                            10.50`,
    ['2 × TEA TOWEL 6.00', '3 × PEGS 4.50'],
    '10.50',
  ],
  [
    'department headings, tare and deals',
    `
    21-GROCERY
    06100233445  PENNE                2.00
    (2)06100998877  PESTO
      2 @ 2/$7.00                     7.00
    27-PRODUCE
    4062  FENNEL
      0.505 kg Gross
      -0.005 kg Tare =
      0.500 kg Net @ $4.40/kg         2.20
    SUBTOTAL                         11.20`,
    ['PENNE 2.00', '2 × PESTO 7.00', 'FENNEL [0.5 kg] 2.20'],
    '11.20',
  ],
  [
    "goods sold by their department's name",
    `
    GROCERY                           2.99
    DAIRY                             1.50
    ITEM 3                            1.00
    TOTAL                             5.49`,
    ['GROCERY 2.99', 'DAIRY 1.50', 'ITEM 3 1.00'],
    '5.49',
  ],
  [
    'a spelt-out quantity, under a size that looks like a price',
    `
    Lemonade 1.25L
    Qty 2 @ $3.00 each                6.00
    Pumpkin Kent
    0.512 kg NET @ $3.90/kg           2.00
    3 SUBTOTAL                       $8.00`,
    ['2 × Lemonade 1.25L [1.25 l] 6.00', 'Pumpkin Kent [0.512 kg] 2.00'],
    '8.00',
  ],
  [
    'decimal commas',
    `
                                       EUR
    QUARK 250G                        1,98 B
      2 Stk x 0,99
    BIRNEN                            0,91 B
      0,456 kg x 1,99 EUR/kg
    Brezel  0,39 x 3                  1,17 A
    PFAND 0,25 EURO                   0,25 A *
    Caffè                             1,00 1
    SUMME EUR                         5,31`,
    [
      '2 × QUARK 250G [250 g] 1.98',
      'BIRNEN [0.456 kg] 0.91',
      '3 × Brezel 1.17',
      'PFAND 0.25',
      'Caffè 1.00',
    ],
    '5.31',
  ],
  [
    'bare columns, in any order',
    `
    Item  Qty  Price                Amount
    Satay  2  4.50                    9.00 SR
    Barley Ice  1.80  3               5.40 SR
    Rojak  1  6.00  0.00              6.00 SR
    Total (RM):                      20.40`,
    ['2 × Satay 9.00', '3 × Barley Ice 5.40', 'Rojak 6.00'],
    '20.40',
  ],
  [
    'figures under the name and its shelf code',
    `
    WALL HOOK
    KB12/13 - 24/240
    9001234  2 X  3.50                7.00
    GLUE STICK
    9550001112223  1 UNIT  2.90       2.90 S
    FUSE WIRE
    9550001112224  1.10*3             3.30 S
    Total Incl. GST@6%            RM 13.20`,
    ['2 × WALL HOOK 7.00', 'GLUE STICK 2.90', '3 × FUSE WIRE 3.30'],
    '13.20',
  ],
  [
    'figures above the name',
    `
    Code  Qty  Price                 Total
    9551110002  1 PC * 9.000  0.00    9.00
    SR: RING FILE
    2x 000004455667                   5.80SR
    ENVELOPE
    1203  3  1.00                     3.00
    ERASER
    Total Qty: 6                     17.80`,
    ['RING FILE 9.00', '2 × ENVELOPE 5.80', '3 × ERASER 3.00'],
    '17.80',
  ],
  [
    'counts before the name',
    `
    Table 4                       Guests 2
    1 Fish Pie                       12.50
    2 Ginger Beer                     7.00
      No ice
    3 Espresso  @ 2.00                6.00
    Sub Total                        25.50`,
    ['Fish Pie 12.50', '2 × Ginger Beer 7.00', '3 × Espresso 6.00'],
    '25.50',
  ],
  [
    'counts after the name',
    `
    Fish Pie  1                      12.50
    Ginger Beer  2                    7.00
    Total                            19.50`,
    ['Fish Pie 12.50', '2 × Ginger Beer 7.00'],
    '19.50',
  ],
  [
    'counts with a sign',
    `
    2 x Flat White                    7.00
    Scone x3                          6.00
    2 QTY Flapjack                    3.00
    Toastie  2 x                      9.00
    Bagel  2 x £0.99                  1.98 A
    Total                            26.98`,
    [
      '2 × Flat White 7.00',
      '3 × Scone 6.00',
      '2 × Flapjack 3.00',
      '2 × Toastie 9.00',
      '2 × Bagel 1.98',
    ],
    '26.98',
  ],
  [
    'numbers that belong to the name',
    `
    7 GRAIN BREAD                     3.50
    1% MILK                           2.00
    BIN LINERS 40                     4.00
    500 G OATS                        1.00
    TONIC 6X200ML  *                  4.50
    TOTAL                            15.00`,
    [
      '7 GRAIN BREAD 3.50 check quantity',
      '1% MILK 2.00',
      'BIN LINERS 40 4.00',
      '500 G OATS [500 g] 1.00',
      '6 × TONIC 6X200ML [200 ml] 4.50',
    ],
    '15.00',
  ],
  [
    'a count beside a size',
    `
    LAGER 330ML 4PK                   5.00
    TEA 80 BAGS 250G                  3.00
    CIDER 1 GAL                       6.00`,
    [
      '4 × LAGER 330ML 4PK [330 ml] 5.00',
      'TEA 80 BAGS 250G [250 g] 3.00 check size',
      'CIDER 1 GAL [1 gal_us] 6.00 check size',
    ],
    null,
  ],
  [
    'remarks between the items',
    `
    PLASTERS
      03100045511  A                  3.29 SALE
      REGULAR PRICE 3.99
    COMB
      03100045512                     1.10
      RETURN VALUE 1.10
    TOTAL                             4.39`,
    ['PLASTERS 3.29', 'COMB 1.10'],
    '4.39',
  ],
  [
    'whole yen',
    `
    Onigiri                           ¥150
    Bento                           ¥1,280
    TOTAL                           ¥1,430`,
    ['Onigiri 150', 'Bento 1280'],
    '1430',
  ],
  [
    'three decimals',
    `
    Dates                            1.250
    Laban  2 x 0.300                 0.600
    TOTAL                        KWD 1.850`,
    ['Dates 1.250', '2 × Laban 0.600'],
    '1.850',
  ],
  [
    'short names between a count and a price',
    `
    2 Tea  1.50                       3.00
    3 Eggs @ 1.00                     3.00
    2xLatte  à  4.50                  9.00`,
    ['2 × Tea 3.00', '3 × Eggs 3.00', '2 × Latte 9.00'],
    null,
  ],
  [
    'an offer and a tare, which are no amounts',
    `
    RICE CAKES                        5.00
    (2 for $5.00)
    1.00 LB @ 2.50 /lb TARE = .01
    QUINCE                            2.50`,
    ['RICE CAKES 5.00', 'QUINCE [1 lb] 2.50'],
    null,
  ],
]);
