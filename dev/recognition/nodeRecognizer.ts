import { createPipelineRecognizer } from '../../services/recognition/pipeline/createPipelineRecognizer';
import type { TextRecognizer } from '../../types/recognition';
import { nodeHost } from './nodeHost';
import { createWasmEngine } from './wasmEngine';

/** Reads photos by their file paths. Node cannot exit until it is closed. */
export function createNodeRecognizer(): TextRecognizer & {
  close(): Promise<void>;
} {
  const engine = createWasmEngine(nodeHost);
  return { ...createPipelineRecognizer(engine), close: engine.unload };
}
