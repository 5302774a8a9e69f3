import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** In shares of the photo, from its bottom left corner. */
export type VisionCorner = { x: number; y: number };

/** The corners are named as the text reads, whichever way it lies. */
export type VisionLine = {
  text: string;
  confidence: number;
  topLeft: VisionCorner;
  topRight: VisionCorner;
  bottomLeft: VisionCorner;
  bottomRight: VisionCorner;
};

type VisionPage = { width: number; height: number; lines: VisionLine[] };
type VisionProgress = { scanId: string; share: number };

export interface Spec extends TurboModule {
  prepare(): Promise<void>;
  /** `imageUri` is a `file:` URI. The caller makes up `scanId`. */
  recognize(scanId: string, imageUri: string): Promise<VisionPage>;
  cancel(scanId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<VisionProgress>;
}

/** Null on Android. */
export const NativeVisionText = TurboModuleRegistry.get<Spec>('VisionText');
