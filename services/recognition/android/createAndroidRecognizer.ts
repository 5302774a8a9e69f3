import { NativeTextEngine } from '../../../specs/NativeTextEngineAndroid';
import type { TextRecognizer } from '../../../types/recognition';
import { createPipelineRecognizer } from '../pipeline/createPipelineRecognizer';

/** Text recognition on Android, by PP-OCR and Tesseract. */
export function createAndroidRecognizer(): TextRecognizer {
  if (!NativeTextEngine) {
    throw new Error('This build has no TextEngine module.');
  }
  return createPipelineRecognizer(NativeTextEngine);
}
