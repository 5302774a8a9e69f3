import type { Box } from './geometry';
import type { ScanSubject } from './records';

export interface TextLine {
  text: string;
  box: Box;
  /** From 0 to 1, where the engine gives one. */
  confidence?: number;
}

export interface RecognizeOptions {
  subject: ScanSubject;
  /** Aborting makes `recognize` reject. */
  signal?: AbortSignal;
  /** Receives the share that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface TextRecognizer {
  /** Loads the models ahead of time, so that a scan need not wait for them. */
  prepare(): Promise<void>;
  recognize(
    imageUri: string,
    options: RecognizeOptions,
  ): Promise<{ lines: TextLine[] }>;
}
