import { LATIN, THAI } from '../../print/text';
import { PIECE, THAI_PACK, THAI_PIECE, UNIT } from '../../print/units';

/**
 * The source of a pattern for what a till counts or weighs in. It leaves out
 * the pieces that are goods themselves, as in `2 Eggs`.
 */
export const SOLD_BY =
  `(?:(?!${PIECE})${UNIT}|${THAI_PIECE}|${THAI_PACK}` +
  `|(?:each|ea|units?|pcs?|pack|pkt?|btl|box|set|nos|stk?)(?![${LATIN}]))`;

const NAME = new RegExp(
  `[${LATIN}][${LATIN}&][${LATIN}]|[${LATIN}]{2}\\W+[${LATIN}]{2}|[${THAI}]{2}`,
);

/** What a till prints around a name, in the order in which it comes off. */
const CLUTTER = [
  // A barcode with the flags that follow it, and any other long code.
  /(?<!\S)[^\s\d]?\d{5,}\S{0,2}(?: +[A-Z]{1,2})* *$/,
  /(?<![^\s)])[#A-Z]{0,3}(?:\d{5,}|\d[\d-]{5,}\d)(?:-|[A-Z]?(?!\S))/g,
  // Figures that come to no rate, with no word but their unit.
  new RegExp(`^[\\d., ]*\\d *${SOLD_BY}[\\d.,*x@ ]*$`, 'i'),
  // A short article number, or the number of a department or a line.
  /^[ *]*(?:[A-Z] +)?(?:\d{3,4} (?!g\b|ml\b)|\d{1,3} ?- (?=\D)|\d\d?\. )/i,
  // Tax flags, at either end.
  /^ *(?:[A-Z] {2,}|[A-Z] (?=\d )|WT |[SZ]R[ :]|[x×] )/,
  /(?: {2,}(?:[^\s\dก-๛]{1,2}(?: \W)?|[B-DF-HJ-NP-TV-XZ]{3,4})| <[A-Z]>)+ *$/,
  // A list price or a tax rate.
  /(?: +[^\s\d]?\d+[.,]\d\d| {2,}\d[\d.,]*%)+ *$/,
  // Bullets, rules and leader dots.
  /^[\s*^#%&>~|:;.,_=+·•-]+|[\s*^#<~|:;,_=@$£€฿("·•-]+$|\.{2,} *$/g,
];

/** The words in a row's text. Two spaces still part its columns. */
export const labelIn = (text: string): string =>
  CLUTTER.reduce((rest, clutter) => rest.replace(clutter, '  '), text).trim();

/** Whether a label has letters enough to be more than a code or a flag. */
export const isName = (label: string): boolean => NAME.test(label);

/** Tells a name from a shelf code such as `KBX12/13 - 24`. */
export const isMostlyLetters = (label: string): boolean =>
  label.replace(/[ -@]/g, '').length > label.replace(/\D/g, '').length;
