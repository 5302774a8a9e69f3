import { orderBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Crop } from '../engine';
import { grown } from '../regions';
import type { Scan } from '../scan';
import { heightOf, shapesIn, type Shape } from '../shapes';
import { closestStencil } from '../stencils';

const DIGITS = '๐๑๒๓๔๕๖๗๘๙';

/** Half of it is Thai digits, or it is a scrap where only a price could stand. */
const isNumber = (word: string, index: number, words: string[]) =>
  (word.match(/[๐-๙]/g) ?? []).length >= Math.max(1, word.length / 2) ||
  (words[index + 1] === 'บาท' && word.length < 4 && /[^\d.-]/.test(word));

/** Parts shapes at their widest gaps. */
function intoWords(shapes: Shape[], count: number) {
  const gapBefore = (index: number) =>
    shapes[index].left -
    Math.max(...shapes.slice(0, index).map(shape => shape.right));
  const widest = orderBy(
    range(1, shapes.length).map(index => ({ index, gap: gapBefore(index) })),
    ['gap'],
    ['desc'],
  ).slice(0, count - 1);
  const starts = [0, ...widest.map(({ index }) => index).sort((a, b) => a - b)];
  return starts.map((start, index) => shapes.slice(start, starts[index + 1]));
}

function spell(shapes: Shape[]) {
  const tallest = Math.max(...shapes.map(heightOf));
  return shapes
    .map(shape =>
      heightOf(shape) < 0.4 * tallest
        ? '.'
        : closestStencil(shape.runs, `${DIGITS}/`).text,
    )
    .join('')
    .replace('..', ':');
}

/**
 * Tesseract's model lacks ๔, ๖, ๗, ๘ and ๙. So it only shows where a number in
 * Thai digits stands, and the digits are told by their shapes.
 */
export async function withThaiDigits(
  { engine }: Scan,
  { region, levels }: Crop,
  text: string,
): Promise<string> {
  const words = text.split(/ +|(?<=[๐-๙])(?=[ก-๎]{2})/);
  if (!words.some(isNumber)) {
    return text;
  }
  const window = grown(region, region.height * 0.2);
  const shapes = (await shapesIn(engine, { region: window, levels })).filter(
    ({ top, bottom }) => bottom > -region.height / 5 && top < region.height / 2,
  );
  const inked = intoWords(shapes, words.length);
  return words
    .map((word, index) =>
      isNumber(word, index, words) &&
      Math.abs(inked[index]?.length - word.length) <= 2
        ? spell(inked[index])
        : word,
    )
    .join(' ');
}
