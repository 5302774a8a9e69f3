import { maxBy } from 'es-toolkit/array';
import { textOf, type Glyph } from './glyphs';

/** Where a glyph's neighbours show it to be its twin, each with that twin. */
const TWINS: [place: RegExp, twin: string][] = [
  // 50O g, 1O.50, 70o, 0.0ON, O.30, SOOG, 1.SL, 2.B5, IL
  [/(?<=(?<!H)\d[Oo]*)[Oo](?=[Oo]*(?:\d\d|(?:[GgL]|ML|ml)?\b))/g, '0'],
  [/(?<=\d0)o(?![fnrz])/g, '0'],
  [/(?<=\d[.,])[Oo](?=[\dOo])|(?<=\d[.,]\d)[Oo](?![Zz])/g, '0'],
  [/(?<![A-Za-z]{2})[Oo](?=\.\d\d)|(?<=\bSO?)O(?=O?(?:G|ML)\b)/g, '0'],
  [/\bS(?=\d*0 ?(?:[Gg]|ML|ml)\b)|(?<=\d\.)S(?=\d\b|L\b)/g, '5'],
  [/(?<=\d\.)B(?=\d\b)/g, '8'],
  [/(?<=^| )[Il](?= ?(?:L|kg)$)/g, '1'],
  // 160Z, but not an amount with the tax flag Z
  [/(?<=\d ?)(?<!^\D{0,3}\d+\.\d)0(?=[Zz]\b)/g, 'O'],
  // 0il, N00DLE, TOMAT0
  [/(?<![\w.,])0(?=[Ii][Ll])|(?<=[A-Z]0?)0(?=0?[A-Z]{2})/g, 'O'],
  [/(?<=\b[A-Z]{3,})0\b(?![.,]\d)/g, 'O'],
  // Tota1, 330m1, 1.5 I, 2 Ib, /k9
  [/(?<=[A-Za-z]{2}a)1\b|(?<=\d ?m)[1Ii]\b/g, 'l'],
  [/(?<=\b\d[.,]\d )[1I]$|(?<=\b\d )I$/g, 'l'],
  [/(?<=^|[\d/] ?|per )I(?=bs?\b)|(?<=^|\d |\/ ?|per )1(?=bs?\b)/g, 'l'],
  [/(?<=[\d/] ?k)9\b/g, 'g'],
  // RS 9,99, RH2.45
  [/(?<=^R)S(?= ?\d+,\d\d\b|$)/g, '$'],
  [/(?<=\bR)[HN](?= ?\d+\.\d\d)/g, 'M'],
];

/** Where a twin is taken only if the reader considered it too: 40 9, 2a5g. */
const RUNNERS_UP: [place: RegExp, twin: RegExp][] = [
  [/(?<=(?<![\d.,])\d{2,3} )9$/g, /g/],
  [/(?<=\b\d+)[a-wyz](?=\d+ ?(?:g|ml)\b)/gi, /\d/],
];

/** Tells O from 0, l from 1 and the like, by what stands around them. */
export function settleTwins(glyphs: Glyph[]): Glyph[] {
  let text = textOf(glyphs);
  for (const [place, twin] of TWINS) {
    text = text.replace(place, twin);
  }
  for (const [place, twin] of RUNNERS_UP) {
    text = text.replace(place, (read, index) => {
      const twins = glyphs[index].candidates.filter(candidate =>
        twin.test(candidate.text),
      );
      return maxBy(twins, ({ score }) => score)?.text ?? read;
    });
  }
  return glyphs.map((glyph, index) => ({ ...glyph, text: text[index] }));
}
