import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as runtime from 'onnxruntime-web';
import sharp from 'sharp';
import { refuseOversized } from '../../services/camera/photoLimit';
import { MODEL_FILES } from './modelFiles';
import type { Host } from './wasmEngine';

// One thread keeps timings comparable between machines.
runtime.env.wasm.numThreads = 1;

export const nodeHost: Host = {
  runtime,
  readModel: name => readFile(MODEL_FILES[name]),
  tesseractOptions: { langPath: path.dirname(MODEL_FILES.thai) },
  async decode(file) {
    const image = sharp(file, { autoOrient: true, limitInputPixels: false });
    refuseOversized(await image.metadata());
    const { data, info } = await image
      .flatten({ background: 'white' })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  },
};
