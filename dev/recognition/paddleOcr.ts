import type * as Runtime from 'onnxruntime-web';
import type { GreyImage } from './patches';

export interface PaddleHost {
  runtime: typeof Runtime;
  readModel(name: 'detector' | 'reader' | 'keys'): Promise<Uint8Array>;
}

interface PaddleOcr {
  keys: string;
  findText(image: GreyImage, threshold: number): Promise<number[]>;
  scoreSteps(image: GreyImage, threshold: number): Promise<number[]>;
  release(): Promise<unknown>;
}

const CHANNELS = {
  detector: [
    { mean: 0.485, deviation: 0.229 },
    { mean: 0.456, deviation: 0.224 },
    { mean: 0.406, deviation: 0.225 },
  ],
  reader: Array.from({ length: 3 }, () => ({ mean: 0.5, deviation: 0.5 })),
};

async function startModel(name: keyof typeof CHANNELS, host: PaddleHost) {
  const { InferenceSession, Tensor } = host.runtime;
  const session = await InferenceSession.create(await host.readModel(name));

  async function infer({ pixels, width, height }: GreyImage) {
    const planes = new Float32Array(3 * pixels.length);
    CHANNELS[name].forEach(({ mean, deviation }, channel) => {
      const plane = planes.subarray(channel * pixels.length);
      for (let index = 0; index < pixels.length; index++) {
        plane[index] = (pixels[index] / 255 - mean) / deviation;
      }
    });
    const outputs = await session.run({
      [session.inputNames[0]]: new Tensor(planes, [1, 3, height, width]),
    });
    const { data, dims } = outputs[session.outputNames[0]];
    return { scores: data as Float32Array, columns: dims[dims.length - 1] };
  }

  return { infer, release: () => session.release() };
}

/** PP-OCR's detector and reader, as `PaddleOcr.kt` runs them on Android. */
export async function startPaddleOcr(host: PaddleHost): Promise<PaddleOcr> {
  const detector = await startModel('detector', host);
  const reader = await startModel('reader', host);
  return {
    keys: new TextDecoder().decode(await host.readModel('keys')),
    async findText(image, threshold) {
      const { scores, columns } = await detector.infer(image);
      const runs: number[] = [];
      for (let index = 0; index < scores.length; index++) {
        if (scores[index] > threshold) {
          if (index % columns === 0 || scores[index - 1] <= threshold) {
            runs.push(Math.floor(index / columns), index % columns, 0, 0);
          }
          runs[runs.length - 2] += 1;
          runs[runs.length - 1] += scores[index];
        }
      }
      return runs;
    },
    async scoreSteps(image, threshold) {
      const { scores, columns } = await reader.infer(image);
      const found: number[] = [];
      for (let index = 0; index < scores.length; index++) {
        if (scores[index] > threshold) {
          const step = Math.floor(index / columns);
          found.push(step, index % columns, scores[index]);
        }
      }
      return found;
    },
    release: () => Promise.all([detector.release(), reader.release()]),
  };
}
