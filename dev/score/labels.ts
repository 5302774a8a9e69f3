import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { UNITS } from '../../constants/units';
import type { Unit } from '../../types/records';

const text = v.nullish(v.string(), null);

const TagLabel = v.object({
  kind: v.literal('tag'),
  name: text,
  amount: text,
  amountAlso: v.nullish(v.array(v.string()), []),
  size: v.nullish(
    v.object({
      value: v.number(),
      unit: v.picklist(Object.keys(UNITS) as Unit[]),
    }),
    null,
  ),
  quantity: v.nullish(v.number(), 1),
});
export type TagLabel = v.InferOutput<typeof TagLabel>;

const ReceiptLabel = v.object({
  kind: v.literal('receipt'),
  merchant: text,
  date: text,
  items: v.nullish(
    v.array(v.object({ name: text, amount: text, discount: text })),
    null,
  ),
});
export type ReceiptLabel = v.InferOutput<typeof ReceiptLabel>;

const Kind = v.object({ kind: v.picklist(['tag', 'receipt']) });

const PHOTO_ENDING = /\.(jpe?g|png|webp)$/i;

/** The paths of the photos in a folder and in the folders under it. */
export const photosIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => PHOTO_ENDING.test(file))
    .map(file => path.join(folder, file))
    .sort();

function readLabel<Label>(
  photo: string,
  schema: v.GenericSchema<unknown, Label>,
) {
  const file = photo.replace(PHOTO_ENDING, '.json');
  const label = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    readFileSync(file, 'utf8'),
  );
  if (!label.success) {
    throw new Error(`${file} is not a label.\n${v.summarize(label.issues)}`);
  }
  return label.output;
}

export const kindOf = (photo: string): 'tag' | 'receipt' =>
  readLabel(photo, Kind).kind;

export const tagLabelOf = (photo: string): TagLabel =>
  readLabel(photo, TagLabel);

export const receiptLabelOf = (photo: string): ReceiptLabel =>
  readLabel(photo, ReceiptLabel);
