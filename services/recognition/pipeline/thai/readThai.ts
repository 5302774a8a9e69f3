import { confidenceOf, meanScore, textOf, type Glyph } from '../glyphs';
import type { Line } from '../lines';
import { aspectOf, grown, partOf } from '../regions';
import type { Scan } from '../scan';
import { UNCONFIRMED, withThaiDigits } from './digits';
import { latinParts, suggestsThai } from './script';
import { knownLetters } from './spelling';
import { readViews } from './views';

/** Two letters, a unit of one, or a number in Thai digits. */
const THAI_WORDING = /[ก-๎]{2}|\d ?[กลบ]\.?$|^[๐-๙.,/: ]+$/;

/** Keeps the Latin parts of a line, and reads what lies between them. */
async function readBetween(
  scan: Scan,
  { region, levels }: Line,
  parts: Glyph[][],
) {
  async function readGap(left: number, right: number) {
    const gap = partOf(region, { left, right });
    return aspectOf(gap) < 0.6
      ? ''
      : (await readViews(scan, { region: gap, levels })).text;
  }
  const pieces: string[] = [];
  let done = -region.width / 2;
  for (const part of parts) {
    const [first, last] = [part[0], part[part.length - 1]].map(
      ({ at }) => (at - 0.5) * region.width,
    );
    const halfGlyph =
      (0.6 * (last - first)) / (part.length - 1) || region.height / 4;
    pieces.push(await readGap(done, first - halfGlyph), textOf(part));
    done = last + halfGlyph;
  }
  pieces.push(await readGap(done, region.width / 2));
  return pieces.filter(Boolean).join(' ');
}

const numbersIn = (text: string): string[] =>
  text.match(/[\d๐-๙]+(?:[.,/:-][\d๐-๙]+)*/g) ?? [];

/** The line with its Thai, or as it was if it holds none. */
export async function asThai(scan: Scan, line: Line): Promise<Line> {
  const region = grown(line.region, line.region.height * 0.15, 0);
  const whole = await readViews(scan, { ...line, region });
  const parts = latinParts(line);
  const agrees = parts.every(part =>
    numbersIn(whole.text).includes(textOf(part)),
  );
  const text = agrees
    ? await withThaiDigits(scan, line, whole.text)
    : await readBetween(scan, line, parts);

  const outdoesLatin =
    suggestsThai(line) && whole.confidence > meanScore(line.glyphs) - 0.2;
  if (
    knownLetters(text, 3) === 0 &&
    !(THAI_WORDING.test(text) && outdoesLatin)
  ) {
    return line;
  }
  const isConfirmed = numbersIn(text).every(number =>
    line.text.includes(number),
  );
  const confidence =
    parts.length > 0 ? confidenceOf(parts.flat()) : whole.confidence;
  return {
    ...line,
    text,
    confidence: Math.min(confidence, isConfirmed ? 1 : UNCONFIRMED),
  };
}
