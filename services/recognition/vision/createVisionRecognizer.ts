import { nanoid } from 'nanoid/non-secure';
import type { Spec } from '../../../specs/NativeVisionTextIOS';
import type { TextRecognizer } from '../../../types/recognition';
import { boxFromCorners } from './boxFromCorners';

const cancelled = () => new Error('Recognition was cancelled.');

/** Text recognition on iOS, by Apple's Vision. */
export function createVisionRecognizer(native: Spec): TextRecognizer {
  /** Rejects as soon as `signal` aborts, since Vision may be slow to stop. */
  const readPage = (
    scanId: string,
    imageUri: string,
    signal?: AbortSignal,
  ): ReturnType<Spec['recognize']> =>
    new Promise((resolve, reject) => {
      const stop = () => {
        native.cancel(scanId);
        reject(cancelled());
      };
      signal?.addEventListener('abort', stop);
      native
        .recognize(scanId, imageUri)
        .finally(() => signal?.removeEventListener('abort', stop))
        .then(resolve, reject);
    });

  return {
    prepare: () => native.prepare(),

    async recognize(imageUri, { signal, onProgress }) {
      if (signal?.aborted) {
        throw cancelled();
      }
      const scanId = nanoid();
      const progress = native.onProgress(event => {
        if (event.scanId === scanId) {
          onProgress?.(event.share);
        }
      });
      try {
        const page = await readPage(scanId, imageUri, signal);
        return {
          lines: page.lines.map(line => ({
            text: line.text,
            confidence: line.confidence,
            box: boxFromCorners(line, page),
          })),
        };
      } finally {
        progress.remove();
      }
    },
  };
}
