import { chunk } from 'es-toolkit/array';
import type { Levels, Region, TextEngine } from './engine';

const SAMPLE = { width: 48, height: 20 };
/** Stretching less contrast than this would only bring out noise. */
const LEAST_CONTRAST = 12;

export const AS_TAKEN: Levels = { ink: 0, paper: 255 };

function quantilesOf(rows: number[][]) {
  const sorted = Uint8Array.from(rows.flat()).sort();
  return (share: number) => sorted[Math.floor(sorted.length * share)];
}

/** The greys of a line's print and of its ground, whichever is the darker. */
export async function levelsOf(
  engine: TextEngine,
  region: Region,
): Promise<Levels> {
  const greys = await engine.sample({ region, ...SAMPLE, ...AS_TAKEN });
  const rows = chunk(greys, SAMPLE.width);
  const margin = quantilesOf([...rows.slice(0, 3), ...rows.slice(-3)])(0.5);
  const middle = quantilesOf(rows.slice(4, -4));
  if (margin - middle(0.15) >= middle(0.85) - margin) {
    const paper = Math.max(margin, middle(0.75));
    return { ink: Math.min(middle(0.03), paper - LEAST_CONTRAST), paper };
  }
  const paper = Math.min(margin, middle(0.25));
  return { ink: Math.max(middle(0.97), paper + LEAST_CONTRAST), paper };
}

/** Moves levels apart, which keeps the soft edges that the models know. */
export function softened({ ink, paper }: Levels, share: number): Levels {
  const room = (paper - ink) * share;
  return { ink: ink - room, paper: paper + room };
}
