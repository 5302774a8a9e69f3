import type { TextEngine } from './engine';
import type { Alphabet } from './glyphs';

/** One recognition, on an engine that has the photo open. */
export interface Scan {
  engine: TextEngine;
  alphabet: Alphabet;
  /** Takes the share of the work that is done. */
  report(share: number): void;
}

/** The scan for a stage that takes its progress from one share to another. */
export const stageOf = (scan: Scan, from: number, to: number): Scan => ({
  ...scan,
  report: share => scan.report(from + (to - from) * share),
});
