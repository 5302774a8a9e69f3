type Repair = [misreading: RegExp, meant: string];

const SPACING: Repair[] = [
  // A date and a time run together, or the rule between them is read as 1.
  [/(\b\d\d?\/\d\d?\/(?:20)?\d\d) ?1? ?(\d\d:\d\d)/, '$1 $2'],
  [/(\$\d+) (\d\d(?: ?[A-Z])?)$/, '$1.$2'],
  [/(^|\d ?)\/b\b/, '$1/lb'],
  [/(\d) ?([.,]) ?(\d\d)(?![\d.,/]|$(?<=, \d\d))/g, '$1$2$3'],
  [/^\. (?=\d\d(?!\d))/, '.'],
];

/** What PP-OCR and Tesseract make of Thai currency words and units. */
const THAI: Repair[] = [
  [/(?<![A-Za-z\d])B(?=\d[\d.,]+(?![\w.,]))|(?<=^|\d ?)B$/g, '฿'],
  [/(?<=^|\d ?)[uUJ](?:[nNia1]?[nN]|m)\b|(?<=[\d๐-๙] ?)[ก-๎]บาท/g, 'บาท'],
  [/(?<=[\d/] ?)(?:nn\b|[ภถ]ก(?=\.))/g, 'กก'],
  [/(?<=\d ?)(?:[uvw]a\b|(?:[บน]ล|มอ)(?![ก-๎]))/g, 'มล'],
  [/(?<=\d ?)(?:n[sS][uU]\b|[กค]ร[ัิ][บน])/g, 'กรัม'],
  [/(?<=\d ?)n\./g, 'ก.'],
  [/(?<=\d ?)(?:a[nc]s\b|ส[ิีู]?ตร(?![ก-๎]))/g, 'ลิตร'],
  [/(?<=\.\d\d ?)U$/g, 'V'],
  [/^\d(?=[ก-ฮเ-ไ])/g, '$& '],
  [/^\d{2,}\.$/g, '$&-'],
];

export const repaired = (text: string, isThai: boolean): string =>
  [...SPACING, ...(isThai ? THAI : [])].reduce(
    (result, [misreading, meant]) => result.replace(misreading, meant),
    text,
  );
