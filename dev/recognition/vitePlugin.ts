import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';
import { MODEL_FILES } from './modelFiles';

/** Serves the recognizer's models under /models, and readies its libraries. */
export function recognitionAssets(): Plugin {
  return {
    name: 'recognition-assets',
    config: () => ({
      optimizeDeps: {
        // Vite does not scan workers, and reloads the page on a late discovery.
        include: ['comlink', 'tesseract.js'],
        // It looks for its wasm file beside itself.
        exclude: ['onnxruntime-web'],
      },
    }),
    configureServer({ middlewares }) {
      for (const file of Object.values(MODEL_FILES)) {
        middlewares.use(`/models/${path.basename(file)}`, (_, response, fail) =>
          createReadStream(file).on('error', fail).pipe(response),
        );
      }
    },
  };
}
