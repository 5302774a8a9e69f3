import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getCurrencies } from 'react-native-localize';
import type { RecoveryFolder } from '../../services/storage/backends';
import { createPriceStore } from '../../services/storage/createPriceStore';
import type { Services } from '../../types/services';
import { createBrowserRecognizer } from '../recognition/browserRecognizer';
import { browserCamera } from './browserCamera';
import { browserPhotos } from './browserPhotos';

/** A second IndexedDB database stands in for the phone's folder. */
function recoveryFolder(): RecoveryFolder {
  const files = createAsyncStorage('jamraka-recovery');
  return {
    list: () => files.getAllKeys(),
    read: async name => (await files.getItem(name)) ?? '',
    write: (name, text) => files.setItem(name, text),
    remove: name => files.removeItem(name),
  };
}

export const createPreviewServices = (): Services => ({
  priceStore: createPriceStore(createAsyncStorage('jamraka'), recoveryFolder()),
  recognizer: createBrowserRecognizer(),
  camera: browserCamera,
  photos: browserPhotos,
  regionCurrencies: getCurrencies(),
});
