import type { Extent } from '../../../types/geometry';

/** A rectangle of the photo, turned clockwise about its centre by `angle`. */
export interface Region extends Extent {
  centreX: number;
  centreY: number;
  angle: number;
}

/** The greys of the photo, from 0 to 255, that become black and white. */
export interface Levels {
  ink: number;
  paper: number;
}

/** A region with the greys of its print. */
export interface Crop {
  region: Region;
  levels: Levels;
}

/** A region, drawn level and in grey on a picture of this many pixels. */
export interface Patch extends Extent, Levels {
  region: Region;
}

export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/**
 * The work on pixels that a platform does for the pipeline. An engine decides
 * nothing, holds one photo, and is given one call at a time.
 */
export interface TextEngine {
  /** Loads the models, and gives PP-OCR's keys: one character a line. */
  load(): Promise<string>;
  openPhoto(imageUri: string): Promise<Extent>;
  /** Lets go of the photo. */
  closePhoto(): Promise<void>;
  /** The patch's pixels, row by row. For small patches only. */
  sample(patch: Patch): Promise<number[]>;
  /**
   * The runs of pixels that PP-OCR's detector scores over `threshold`, row by
   * row, four numbers each: row, first column, length and summed score.
   */
  findText(patch: Patch, threshold: number): Promise<number[]>;
  /**
   * What PP-OCR's reader scores over `threshold` at each step from left to
   * right, three numbers each: step, class and score.
   */
  scoreSteps(patch: Patch, threshold: number): Promise<number[]>;
  /** What Tesseract's Thai model reads in a patch of one line. */
  readThai(patch: Patch): Promise<Reading>;
}
