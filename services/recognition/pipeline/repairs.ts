type Repair = [misreading: RegExp, meant: string];

const LATIN: Repair[] = [
  // A date and a time run together, or the rule between them is read as 1.
  [/(\b\d\d?\/\d\d?\/(?:20)?\d\d) ?1? ?(\d\d:\d\d)/, '$1 $2'],
  // Thin strokes go missing: a decimal point, and the l of lb.
  [/^(\$\d+) (\d\d(?: ?[A-Z])?)$/, '$1.$2'],
  [/(^|\d ?)\/b\b/, '$1/lb'],
  [/(?<=^|\d) ?\. ?(?=\d\d(?![\d.,/]))/g, '.'],
];

/** What PP-OCR and Tesseract make of Thai currency words and units. */
const THAI: Repair[] = [
  [/\bB(?=[\d,]+\.(?:\d\d|-))|^B(?=\d{2,}$)|(?<=^|\d ?)B$/g, '฿'],
  [/(?<=^|\d ?)[uUJ](?:[nNia1]?[nN]|m)\b|(?<=[\d๐-๙] ?)[ก-๎]บาท/g, 'บาท'],
  [/(?<=[\d/] ?)(?:nn\b|[ภถ]ก(?=\.))/g, 'กก'],
  [/(?<=\d ?)(?:[uvw]a\b|(?:[บน]ล|มอ)(?![ก-๎]))/g, 'มล'],
  [/(?<=\d ?)(?:n[sS][uU]\b|[กค]ร[ัิ][บน])/g, 'กรัม'],
  [/(?<=\d ?)n\./g, 'ก.'],
  [/(?<=\d ?)(?:a[nc]s\b|ส[ิีู]?ตร(?![ก-๎]))/g, 'ลิตร'],
  // A tax flag, the space after a quantity, and the dash of a whole price.
  [/(?<=\.\d\d ?)U$/g, 'V'],
  [/^\d(?=[ก-ฮเ-ไ])/g, '$& '],
  [/^\d{2,}\.$/g, '$&-'],
];

/** Undoes the misreadings that the engines are known for. */
export const repaired = (text: string, isThai: boolean): string =>
  [...LATIN, ...(isThai ? THAI : [])].reduce(
    (result, [misreading, meant]) => result.replace(misreading, meant),
    text,
  );
