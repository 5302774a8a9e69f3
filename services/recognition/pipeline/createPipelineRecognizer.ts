import { Mutex } from 'async-mutex';
import type {
  RecognizeOptions,
  TextRecognizer,
} from '../../../types/recognition';
import type { TextEngine } from './engine';
import { alphabetOf, type Alphabet } from './glyphs';
import { scanReceipt } from './receipt/scanReceipt';
import { wholePhoto } from './regions';
import { scanTag } from './tag/scanTag';

const SCANNERS = { tag: scanTag, receipt: scanReceipt };

function stopIfAborted(signal?: AbortSignal) {
  if (signal?.aborted) {
    throw new Error('Recognition was cancelled.');
  }
}

/** An engine that refuses further work once `signal` aborts. */
function heeding(engine: TextEngine, signal?: AbortSignal): TextEngine {
  const unlessAborted = () => {
    stopIfAborted(signal);
    return engine;
  };
  return {
    load: () => unlessAborted().load(),
    openPhoto: imageUri => unlessAborted().openPhoto(imageUri),
    closePhoto: () => engine.closePhoto(),
    sample: patch => unlessAborted().sample(patch),
    findText: (...request) => unlessAborted().findText(...request),
    scoreSteps: (...request) => unlessAborted().scoreSteps(...request),
    readThai: patch => unlessAborted().readThai(patch),
  };
}

/** Reads tags and receipts with PP-OCR and Tesseract, as `engine` runs them. */
export function createPipelineRecognizer(engine: TextEngine): TextRecognizer {
  // The engine holds one photo, so scans take turns.
  const turns = new Mutex();
  let loaded: Alphabet | undefined;
  const load = async () => (loaded ??= alphabetOf(await engine.load()));

  async function recognize(
    imageUri: string,
    { subject, signal, onProgress }: RecognizeOptions,
  ) {
    const scan = {
      engine: heeding(engine, signal),
      alphabet: await load(),
      report(share: number) {
        stopIfAborted(signal);
        onProgress?.(share);
      },
    };
    const photo = wholePhoto(await scan.engine.openPhoto(imageUri));
    const lines = await SCANNERS[subject](scan, photo).finally(
      scan.engine.closePhoto,
    );
    scan.report(1);
    return { lines };
  }

  return {
    async prepare() {
      await turns.runExclusive(load);
    },
    recognize: (...request) => turns.runExclusive(() => recognize(...request)),
  };
}
