const OFL = 'SIL Open Font License 1.1';
const APACHE = 'Apache License 2.0';

/** The fonts, models and engines that ship inside the app. */
export const LICENCES = [
  { work: 'Inter', by: 'The Inter Project Authors', licence: OFL },
  { work: 'Manrope', by: 'The Manrope Project Authors', licence: OFL },
  { work: 'Noto Sans Thai', by: 'The Noto Project Authors', licence: OFL },
  { work: 'Material Design Icons', by: 'Pictogrammers', licence: APACHE },
  {
    work: 'PP-OCRv4 models (Android)',
    by: 'PaddlePaddle Authors',
    licence: APACHE,
  },
  {
    work: 'Tesseract and its models (Android)',
    by: 'The Tesseract OCR project',
    licence: APACHE,
  },
  { work: 'Tesseract4Android (Android)', by: 'Adaptech', licence: APACHE },
  {
    work: 'Digit and sign shapes from Oswald and Sarabun',
    by: 'Their project authors',
    licence: OFL,
  },
  { work: 'ONNX Runtime (Android)', by: 'Microsoft', licence: 'MIT License' },
] as const;
