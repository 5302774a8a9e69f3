import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';
import { installed, MODEL_FILES } from './modelFiles';

const SERVED = [
  ...Object.values(MODEL_FILES),
  installed('tesseract.js/dist/worker.min.js'),
  // The smaller LSTM-only core logs errors about the Thai model's settings.
  installed('tesseract.js-core/tesseract-core-simd.wasm.js'),
];

/** Serves the recognizer's files under /engine, and readies its libraries. */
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
    configureServer({ middlewares, config }) {
      for (const file of SERVED) {
        const url = `/engine/${path.basename(file)}`;
        const type = file.endsWith('.js')
          ? 'text/javascript'
          : 'application/octet-stream';
        middlewares.use(url, (_, response, fail) => {
          response.writeHead(200, {
            ...config.server.headers,
            'Content-Type': type,
          });
          createReadStream(file).on('error', fail).pipe(response);
        });
      }
    },
  };
}
