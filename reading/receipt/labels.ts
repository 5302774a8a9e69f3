import { LATIN, THAI } from '../print/text';

const NAME = new RegExp(
  `[${LATIN}]{3}|[${LATIN}]{2}\\W+[${LATIN}]{2}|[${THAI}]{2}`,
);

/** What a till prints around a name, in the order in which it is taken off. */
const CLUTTER = [
  // A barcode or article number, with the flags that follow it.
  /(?<!\S)[^\s\d]?\d{5,}\S{0,2}(?: +[A-Z]{1,2})* *$/,
  /(?<![^\s)])#?\d{5,}[A-Z]?(?!\S)/g,
  // A short article number or a department's number.
  /^ *(?:[A-Z] +)?(?:\d{3,4} +(?!g\b|ml\b)|\d{1,3} ?- (?=\D))/i,
  // A flag in a column of its own, at either end.
  /^ *(?:[A-Z] {2,}|WT |[SZ]R ?:|[x×] )/,
  /(?: {2,}(?:[^\s\dก-๛]{1,2}|[B-DF-HJ-NP-TV-XZ]{3,4}))+ *$/,
  // A list price or a tax rate.
  /(?: +\S?\d+[.,]\d\d| {2,}\d[\d.,]*%)+ *$/,
  /^[\s*^#%>~|:;.,_=+·•-]+|[\s*^#<~|:;,_=@$£€฿("·•-]+$|\.{2,}$/g,
];

/** The words in a row's text. Two spaces still part its columns. */
export const labelIn = (text: string): string =>
  CLUTTER.reduce((rest, clutter) => rest.replace(clutter, '  '), text).trim();

/** Whether a label has letters enough to be more than a code or a flag. */
export const isName = (label: string): boolean => NAME.test(label);

/** Tells a name from a shelf code such as `KBX12/13 - 24`. */
export const isMostlyLetters = (label: string): boolean =>
  label.replace(/[ -@]/g, '').length > label.replace(/\D/g, '').length;
