import { percentile } from 'es-toolkit/math';
import type { ReadingContext } from '../../types/guesses';
import type { TextLine } from '../../types/recognition';
import type { CurrencyCode } from '../../types/records';
import { findCurrency, type PrintedCurrency } from '../print/currency';
import { levelPage } from '../print/page';
import { centreY } from '../print/rects';
import { hasThai } from '../print/text';
import { joinPieces } from './pieces';
import { findPrices, type Price } from './prices';
import { respellPrices } from './spellings';
import { takeApart, type TagLine } from './tagLines';

/** All that is printed on a tag, before any choice is made among it. */
export interface Tag {
  /** From top to bottom. */
  lines: TagLine[];
  /** From the largest print to the smallest. */
  prices: Price[];
  currency: PrintedCurrency | null;
  /** The shopper's, which hints at where a tag with no mark hangs. */
  lastCurrency: CurrencyCode;
  isThai: boolean;
  /** The heights of its ordinary and its larger words, or 0 if it has none. */
  textHeight: number;
  largeTextHeight: number;
}

/** Lines are compared in pairs, so only this many of the tallest are read. */
const MOST_LINES = 60;

export function surveyTag(
  recognised: readonly TextLine[],
  { currencies }: ReadingContext,
): Tag {
  const tallest = [...recognised]
    .sort((a, b) => b.box.height - a.box.height)
    .slice(0, MOST_LINES);
  const printed = respellPrices(joinPieces(levelPage(tallest).lines));
  const texts = printed.map(({ text }) => text);
  const currency = findCurrency(texts, currencies);
  const lines = printed
    .map(line => takeApart(line, currency?.code ?? null))
    .sort((a, b) => centreY(a) - centreY(b));
  const heights = lines
    .filter(({ wording, sizes }) => wording || sizes.length > 0)
    .map(({ height }) => height);
  return {
    lines,
    prices: findPrices(lines),
    currency,
    lastCurrency: currencies[0] ?? '',
    isThai: texts.some(hasThai),
    textHeight: percentile(heights, 50) || 0,
    largeTextHeight: percentile(heights, 75) || 0,
  };
}
