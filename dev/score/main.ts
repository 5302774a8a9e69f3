import path from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { TextRecognizer } from '../../types/recognition';
import { createNodeRecognizer } from '../recognition/nodeRecognizer';
import { receiptFigures, tagFigures } from './figures';
import { gradeReceipt, gradeTag } from './grade';
import { guessReceipt, guessTag } from './guess';
import { kindOf, photosIn, receiptLabelOf, tagLabelOf } from './labels';

/** As in the app, a photo that cannot be read is one with no text. */
const forgiving = (recognizer: TextRecognizer): TextRecognizer => ({
  ...recognizer,
  recognize: (photo, options) =>
    recognizer.recognize(photo, options).catch(error => {
      console.error(`${photo}: ${error.message}`);
      return { lines: [] };
    }),
});

async function fieldsOf(recognizer: TextRecognizer, photo: string) {
  if (kindOf(photo) === 'tag') {
    const guess = await guessTag(recognizer, photo);
    return pick(guess, [
      'name',
      'amount',
      'currency',
      'size',
      'quantity',
      'check',
    ]);
  }
  const { merchant, date, items } = await guessReceipt(recognizer, photo);
  return {
    merchant,
    date,
    items: items.map(item => pick(item, ['name', 'amount'])),
  };
}

async function printGuesses(recognizer: TextRecognizer, photos: string[]) {
  for (const photo of photos) {
    const fields = await fieldsOf(recognizer, photo);
    console.log(JSON.stringify({ id: path.parse(photo).name, ...fields }));
  }
}

async function figuresOf(recognizer: TextRecognizer, set: string[]) {
  const tagGrade = async (photo: string) =>
    gradeTag(await guessTag(recognizer, photo), tagLabelOf(photo));
  const receiptGrade = async (photo: string) =>
    gradeReceipt(await guessReceipt(recognizer, photo), receiptLabelOf(photo));
  return kindOf(set[0]) === 'tag'
    ? tagFigures(await Promise.all(set.map(tagGrade)))
    : receiptFigures(await Promise.all(set.map(receiptGrade)));
}

async function printFigures(recognizer: TextRecognizer, photos: string[]) {
  const sets = groupBy(
    photos,
    photo => `${kindOf(photo)}s in ${path.dirname(photo)}`,
  );
  for (const [title, set] of Object.entries(sets)) {
    console.log(`${set.length} ${title}`);
    const figures = await figuresOf(recognizer, set);
    for (const [name, figure] of Object.entries(figures)) {
      console.log(`  ${name.padEnd(20)}${figure}`);
    }
  }
}

async function main() {
  const { values, positionals: folders } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const photos = folders.flatMap(photosIn);
  if (photos.length === 0) {
    throw new Error('No photos. Usage: npm run -s score -- FOLDER [--json]');
  }
  const print = values.json ? printGuesses : printFigures;
  const recognizer = createNodeRecognizer();
  try {
    await recognizer.prepare();
    await print(forgiving(recognizer), photos);
  } finally {
    await recognizer.close();
  }
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
