import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getCurrencies } from 'react-native-localize';
import { NativeVisionText } from '../specs/NativeVisionTextIOS';
import type { Services } from '../types/services';
import { phoneCamera } from './camera/phoneCamera';
import { protectIosFolders } from './files/folders';
import { photoFiles } from './photos/photoFiles';
import { createAndroidRecognizer } from './recognition/android/createAndroidRecognizer';
import { createVisionRecognizer } from './recognition/vision/createVisionRecognizer';
import { createPriceStore } from './storage/createPriceStore';
import { recoveryFolder } from './storage/recoveryFolder';

/** Call once, at launch. */
export function createPhoneServices(): Services {
  if (Platform.OS === 'ios') {
    protectIosFolders();
  }
  return {
    priceStore: createPriceStore(createAsyncStorage('jamraka'), recoveryFolder),
    recognizer: NativeVisionText
      ? createVisionRecognizer(NativeVisionText)
      : createAndroidRecognizer(),
    camera: phoneCamera,
    photos: photoFiles,
    regionCurrencies: getCurrencies(),
  };
}
