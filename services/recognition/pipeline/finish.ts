import type { TextLine } from '../../../types/recognition';
import { meanScore } from './glyphs';
import type { Line } from './lines';
import { grown, holds, toBox } from './regions';
import { repaired } from './repairs';
import type { Scan } from './scan';
import { hasThaiNumber, inItsOwnDigits } from './thai/digits';
import { asThai } from './thai/readThai';
import { mayBeThai } from './thai/script';

/** Under this mean score, a line is a picture or another script. */
const LEGIBLE = 0.55;
/** What Tesseract makes of a barcode. */
const BARS = /^[เแพ ]+$/;

const isThai = ({ text }: Line) => /[ก-ฮ๐-๙]/.test(text);

/** The detector often takes the marks over Thai letters for lines. */
const isMarkOf = (line: Line, { region }: Line) =>
  isThai(line) &&
  region.width < line.region.width / 2 &&
  region.height < line.region.height * 0.8 &&
  holds(
    grown(line.region, -line.region.height / 4, line.region.height / 5),
    region,
  );

/** Reads the Thai in PP-OCR's lines, and gives those worth keeping, repaired. */
export async function finish(
  scan: Scan,
  latin: Line[],
  hasThai: boolean,
): Promise<TextLine[]> {
  const lines: Line[] = [];
  for (const line of latin) {
    lines.push(hasThai && mayBeThai(line) ? await asThai(scan, line) : line);
    scan.report(lines.length / latin.length);
  }
  if (lines.some(hasThaiNumber)) {
    for (const [index, line] of lines.entries()) {
      lines[index] = await inItsOwnDigits(scan, line);
    }
  }
  return lines
    .filter(line =>
      isThai(line) ? !BARS.test(line.text) : meanScore(line.glyphs) > LEGIBLE,
    )
    .filter(line => !lines.some(other => isMarkOf(other, line)))
    .map(({ text, confidence, region }) => ({
      text: repaired(text, hasThai),
      confidence,
      box: toBox(region),
    }));
}
