import { scoreOf, textOf, type Glyph } from './glyphs';

/** Where a glyph's neighbours show it to be its twin, each with that twin. */
const CERTAIN: [place: RegExp, twin: string][] = [
  [/(?<=\d[Oo]*)[Oo](?=[Oo]*(?:[.,]\d\d|\d\d| ?(?:[GgL]|ML|ml)\b|\b))/g, '0'],
  [/(?<=\d0)o(?![fnrz])/g, '0'],
  [/(?<=\d[.,])[Oo](?=[\dOo])|(?<=\d[.,]\d)[Oo](?![Zz])/g, '0'],
  [/(?<![A-Za-z]{2})[Oo](?=\.\d\d)|(?<=\bSO?)O(?=O? ?(?:G|ML)\b)/g, '0'],
  [/\bS(?=\d*0 ?(?:[Gg]|ML|ml)\b)|(?<=\d\.)S(?=\d\b|L\b)/g, '5'],
  [/(?<=\d\.)B(?=\d\b)/g, '8'],
  [/(?<=\d ?)0(?=[Zz]\b)|(?<![\w.,])0(?=[Ii][Ll])/g, 'O'],
  [/(?<=[A-Z]0?)0(?=0?[A-Z]{2})|(?<=\b[A-Z]{3,})0\b/g, 'O'],
  [
    /(?<=[A-Za-z]{2}a)1\b|(?<=\d ?m)[1Ii]\b|(?<=\b\d[.,]\d )[1I]$|(?<=\b\d )I$/g,
    'l',
  ],
  [/(?<=^|[\d/] ?|per )I(?=bs?\b)|(?<=^|\d |\/ ?|per )1(?=bs?\b)/g, 'l'],
  [/(?<=[\d/] ?k)9\b/g, 'g'],
  [/(?<=^| )[Il](?= ?(?:L|kg)$)/g, '1'],
  [/(?<=^R)S(?= ?\d|$)/g, '$'],
  [/(?<=\bR)[HN](?= ?\d+\.\d\d)/g, 'M'],
];

/** Where the twin is taken only if the reader considered it too. */
const LIKELY: [place: RegExp, twins: string][] = [
  [/(?<=(?<![\d.,])[1-9]\d{1,2} ?)9$/g, 'g'],
  [/(?<=\b\d[.,]\d)1$/g, 'l'],
  [/(?<=\b\d+)[a-wyzA-WYZ](?=\d+ ?(?:[Gg]|ML|ml)\b)/g, '0123456789'],
];

/** Tells O from 0, l from 1 and the like, by what stands around them. */
export function settleTwins(glyphs: Glyph[]): Glyph[] {
  let text = textOf(glyphs);
  for (const [place, twin] of CERTAIN) {
    text = text.replace(place, twin);
  }
  for (const [place, twins] of LIKELY) {
    text = text.replace(
      place,
      (read, index) =>
        [...twins].find(twin => scoreOf(twin, glyphs[index].candidates) > 0) ??
        read,
    );
  }
  return glyphs.map((glyph, index) => ({ ...glyph, text: text[index] }));
}
