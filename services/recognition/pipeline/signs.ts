import { sortBy } from 'es-toolkit/array';
import { scoreOf, SURE, textOf, type Glyph } from './glyphs';
import { lineOf, type Line } from './lines';
import { grown } from './regions';
import type { Scan } from './scan';
import { heightOf, shapesIn } from './shapes';
import { closestStencil } from './stencils';

const SIGNS = '£€฿¢';
/** Characters that would pass for a sign if they had no stencil of their own. */
const RIVALS = '$(0124689';
/** What PP-OCR takes the signs for, at times quite surely. */
const MISREADINGS = 'BCEef';

/** The likeness that a sign needs in the place of `¤`: less where one is usual. */
function neededAt(place: string, isHinted: boolean) {
  if (/(?<![\w.,])¤\d+[.,]\d\d/.test(place)) {
    return isHinted ? 0.5 : 0.6;
  }
  return /^¤$|(?<![\w.,])¤ ?\d|\d-? ?¤(?![\w.,])/.test(place) ? 0.7 : Infinity;
}

const mayBeSign = ({ text, score }: Glyph) =>
  score < SURE || text === ' ' || MISREADINGS.includes(text);

/** Puts back the currency signs, which PP-OCR drops or takes for letters. */
export async function withSigns({ engine }: Scan, line: Line): Promise<Line> {
  const { region, levels } = line;
  const window = grown(region, region.height * 0.5, region.height * 0.1);
  let { glyphs } = line;
  for (const shape of await shapesIn(engine, { region: window, levels })) {
    const [from, to] = [shape.left, shape.right].map(
      x => x / region.width + 0.5,
    );
    const covered = glyphs.filter(({ at }) => at > from && at < to);
    if (heightOf(shape) < region.height / 5 || !covered.every(mayBeSign)) {
      continue;
    }
    const { text, score } = closestStencil(shape.runs, SIGNS + RIVALS);
    const placing = (sign: string) =>
      sortBy(
        [
          ...glyphs.filter(glyph => !covered.includes(glyph)),
          { text: sign, score, at: (from + to) / 2, candidates: [] },
        ],
        ['at'],
      );
    const isHinted = covered.some(
      ({ candidates }) => scoreOf(MISREADINGS, candidates) > 0.1,
    );
    if (
      SIGNS.includes(text) &&
      score >= neededAt(textOf(placing('¤')), isHinted)
    ) {
      glyphs = placing(text);
    }
  }
  return lineOf(line, glyphs);
}
