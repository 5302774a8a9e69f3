import { orderBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import type { Crop } from '../engine';
import type { Line } from '../lines';
import { grown } from '../regions';
import type { Scan } from '../scan';
import { heightOf, shapesIn, type Shape } from '../shapes';
import { closestStencil } from '../stencils';

const DIGITS = '๐๑๒๓๔๕๖๗๘๙';
/** Digits that only Tesseract or the stencils saw are always to be checked. */
export const UNCONFIRMED = 0.7;
const BARE_FIGURE = /^(?=.*\d)[\w.,-]{2,9}$/;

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

async function shapesOfLine({ engine }: Scan, { region, levels }: Crop) {
  const window = grown(region, region.height * 0.2);
  return (await shapesIn(engine, { region: window, levels })).filter(
    ({ top, bottom }) => bottom > -region.height / 5 && top < region.height / 2,
  );
}

function digitsAmong(shapes: Shape[]) {
  const tallest = Math.max(...shapes.map(heightOf));
  return shapes.filter(shape => heightOf(shape) >= 0.4 * tallest);
}

function spell(shapes: Shape[]) {
  const digits = digitsAmong(shapes);
  return shapes
    .map(shape =>
      digits.includes(shape)
        ? closestStencil(shape.runs, `${DIGITS}/`).text
        : '.',
    )
    .join('')
    .replace(/\.\.$/, '.-')
    .replace('..', ':');
}

/**
 * Tesseract's model lacks ๔, ๖, ๗, ๘ and ๙. So it only shows where a number in
 * Thai digits stands, and the digits are told by their shapes.
 */
export async function withThaiDigits(
  scan: Scan,
  crop: Crop,
  text: string,
): Promise<string> {
  const words = text.split(/ +|(?<=[๐-๙])(?=[ก-๎]{2})/);
  if (!words.some(isNumber)) {
    return text;
  }
  const inked = intoWords(await shapesOfLine(scan, crop), words.length);
  return words
    .map((word, index) =>
      isNumber(word, index, words) &&
      Math.abs(inked[index]?.length - word.length) <= 2
        ? spell(inked[index])
        : word,
    )
    .join(' ');
}

export const hasThaiNumber = ({ text }: Line): boolean => /[๐-๙]{2}/.test(text);

/** PP-OCR is sure that ๖๐.๐๐ is 50.00, so a figure's shapes settle its script. */
export async function inItsOwnDigits(scan: Scan, line: Line): Promise<Line> {
  if (!BARE_FIGURE.test(line.text)) {
    return line;
  }
  const shapes = await shapesOfLine(scan, line);
  const likenessTo = (digits: string) =>
    sumBy(
      digitsAmong(shapes),
      ({ runs }) => closestStencil(runs, digits).score,
    );
  return likenessTo(DIGITS) > likenessTo('0123456789')
    ? { ...line, text: spell(shapes), confidence: UNCONFIRMED }
    : line;
}
