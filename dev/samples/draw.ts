import { escape } from 'es-toolkit/string';

export interface TagPrint {
  name: string;
  size: string;
  price: string;
  unitPrice: string;
  was?: string;
}

export interface ReceiptPrint {
  merchant: string;
  heading: readonly string[];
  items: readonly (readonly [name: string, amount: string])[];
  totals: ReceiptPrint['items'];
  farewell: string;
}

const BOLD = 'font-weight="700"';
const RIGHT = 'text-anchor="end"';
const CENTRE = 'text-anchor="middle"';

const text = (
  x: number,
  y: number,
  size: number,
  words: string,
  ...traits: string[]
) =>
  `<text x="${x}" y="${y}" font-size="${size}" ${traits.join(' ')}>${escape(
    words,
  )}</text>`;

/** Paper lying a little askew on a darker ground, as in a quick photo. */
const paper = (
  width: number,
  height: number,
  colour: string,
  print: string[],
) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${width + 60}" height="${
  height + 60
}">
    <rect width="100%" height="100%" fill="#7d7a76"/>
    <g transform="translate(30 30) rotate(-1 ${width / 2} ${
  height / 2
})" font-family="Inter, Noto Sans Thai" fill="#1b1b1b">
      <rect width="${width}" height="${height}" rx="8" fill="${colour}"/>
      ${print.join('')}
    </g>
  </svg>`;

export const drawTag = ({
  name,
  size,
  price,
  unitPrice,
  was,
}: TagPrint): string =>
  paper(760, 440, was ? '#ffe45c' : '#fbfaf6', [
    text(36, 84, 52, name, BOLD),
    text(36, 146, 38, size),
    was ? text(36, 250, 32, was) : '',
    text(724, 310, 132, price, BOLD, RIGHT),
    text(724, 396, 28, unitPrice, RIGHT),
    '<path d="M36 370h240" stroke="#1b1b1b" stroke-width="60" stroke-dasharray="3 3 7 2 2 6 4 2 9 4 2 3 5 5"/>',
  ]);

export function drawReceipt({
  merchant,
  heading,
  items,
  totals,
  farewell,
}: ReceiptPrint): string {
  let y = 96;
  const feed = (by = 54) => (y += by);
  const row = ([name, amount]: readonly [string, string]) =>
    text(40, feed(), 30, name) + text(640, y, 30, amount, RIGHT);
  const rule = () =>
    `<path d="M40 ${feed(32)}h600" stroke="#777" stroke-width="2"/>`;
  const print = [
    text(340, y, 46, merchant, BOLD, CENTRE),
    ...heading.map(line => text(340, feed(48), 27, line, CENTRE)),
    rule(),
    ...items.map(row),
    rule(),
    ...totals.map(row),
    text(340, feed(84), 27, farewell, CENTRE),
  ];
  return paper(680, feed(), '#fbfaf6', print);
}
