import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

// Codegen follows no imports, so `TextEngine` and its types are spelt out here.
type Patch = {
  region: {
    centreX: number;
    centreY: number;
    width: number;
    height: number;
    angle: number;
  };
  width: number;
  height: number;
  ink: number;
  paper: number;
};

export interface Spec extends TurboModule {
  load(): Promise<string>;
  /** `imageUri` is a `file:` URI. */
  openPhoto(imageUri: string): Promise<{ width: number; height: number }>;
  closePhoto(): Promise<void>;
  sample(patch: Patch): Promise<number[]>;
  findText(patch: Patch, threshold: number): Promise<number[]>;
  scoreSteps(patch: Patch, threshold: number): Promise<number[]>;
  readThai(patch: Patch): Promise<{ text: string; confidence: number }>;
}

/** Null on iOS. */
export const NativeTextEngine = TurboModuleRegistry.get<Spec>('TextEngine');
