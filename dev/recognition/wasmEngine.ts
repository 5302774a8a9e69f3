import Tesseract from 'tesseract.js';
import type {
  Patch,
  TextEngine,
} from '../../services/recognition/pipeline/engine';
import { startPaddleOcr, type PaddleHost } from './paddleOcr';
import { createPainter, type ColourImage, type GreyImage } from './patches';

/** What Node and the browser each do in their own way. */
export interface Host extends PaddleHost {
  tesseractOptions: Partial<Tesseract.WorkerOptions>;
  decode(imageUri: string): Promise<ColourImage>;
}

/** The simplest file format that Tesseract reads. */
function toPgm({ pixels, width, height }: GreyImage) {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file as Buffer;
}

async function startTesseract(host: Host) {
  const worker = await Tesseract.createWorker('tha', Tesseract.OEM.LSTM_ONLY, {
    ...host.tesseractOptions,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE });
  return worker;
}

async function loadModels(host: Host) {
  const [paddle, tesseract] = await Promise.all([
    startPaddleOcr(host),
    startTesseract(host),
  ]);
  return { paddle, tesseract };
}

/** Android's text engine, on onnxruntime-web and tesseract.js. */
export function createWasmEngine(
  host: Host,
): TextEngine & { unload(): Promise<void> } {
  let models: Awaited<ReturnType<typeof loadModels>>;
  let painter: ReturnType<typeof createPainter> | null = null;

  function paint(patch: Patch) {
    if (painter === null) {
      throw new Error('No photo is open.');
    }
    return painter(patch);
  }

  return {
    async load() {
      models = await loadModels(host);
      return models.paddle.keys;
    },
    async unload() {
      await Promise.all([
        models?.paddle.release(),
        models?.tesseract.terminate(),
      ]);
    },
    async openPhoto(imageUri) {
      const photo = await host.decode(imageUri);
      painter = createPainter(photo);
      return { width: photo.width, height: photo.height };
    },
    async closePhoto() {
      painter = null;
    },
    async sample(patch) {
      return Array.from(paint(patch).pixels);
    },
    async findText(patch, threshold) {
      return models.paddle.findText(paint(patch), threshold);
    },
    async scoreSteps(patch, threshold) {
      return models.paddle.scoreSteps(paint(patch), threshold);
    },
    async readThai(patch) {
      const { data } = await models.tesseract.recognize(toPgm(paint(patch)));
      return { text: data.text, confidence: data.confidence / 100 };
    },
  };
}
