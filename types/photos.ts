import type { Box, Extent } from './geometry';

/** An upright picture with no metadata, in a scratch file of the app's own. */
export interface Photo extends Extent {
  uri: string;
}

/**
 * Scratch photos last for one scan. Kept photos belong to an observation and go
 * by file name. Removing what is already gone succeeds.
 */
export interface PhotoFiles {
  /** A new scratch photo of `box`, turned level. */
  crop(photo: Photo, box: Box): Promise<Photo>;
  discard(photo: Photo): Promise<void>;
  clearScratch(): Promise<void>;
  /** Copies a scratch photo among the kept ones, and gives its file name. */
  keep(photo: Photo): Promise<string>;
  /** Where a kept photo is now, or null when it is missing. */
  locate(name: string): Promise<string | null>;
  listKept(): Promise<string[]>;
  remove(name: string): Promise<void>;
}
