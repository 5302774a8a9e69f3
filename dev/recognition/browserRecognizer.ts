import { wrap } from 'comlink';
import { createPipelineRecognizer } from '../../services/recognition/pipeline/createPipelineRecognizer';
import type { TextEngine } from '../../services/recognition/pipeline/engine';
import type { TextRecognizer } from '../../types/recognition';

/** Reads `blob:` and `data:` URIs. A worker stands where Android has Kotlin. */
export function createBrowserRecognizer(): TextRecognizer {
  const worker = new Worker(new URL('./engineWorker.ts', import.meta.url), {
    type: 'module',
  });
  return createPipelineRecognizer(wrap<TextEngine>(worker));
}
