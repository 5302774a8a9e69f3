import type { Camera } from './camera';
import type { PhotoFiles } from './photos';
import type { TextRecognizer } from './recognition';
import type { CurrencyCode } from './records';
import type { PriceStore } from './storage';

/** All that the app needs from the device. An entry point hands it in. */
export interface Services {
  priceStore: PriceStore;
  recognizer: TextRecognizer;
  camera: Camera;
  photos: PhotoFiles;
  /** The currencies of the phone's regions, likeliest first. */
  regionCurrencies: readonly CurrencyCode[];
}
