import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { ensurePrivate, privateFolder } from './privateFolder';

export const FOLDERS = {
  // Not in the cache, which the system may empty in the middle of a review.
  scratch: privateFolder('scratch', 'whileUnlocked'),
  photos: privateFolder('photos', 'whileUnlocked'),
  // A save must be able to finish after the phone has been locked.
  recovery: privateFolder('recovery', 'afterFirstUnlock'),
};

/**
 * Keeps every folder with the shopper's data out of iOS backups. File operations
 * can reset that mark, so each launch sets it again.
 */
export async function protectIosFolders(): Promise<void> {
  const aroundDatabase = `${LibraryDirectoryPath}/Application Support`;
  await Promise.allSettled([
    ensurePrivate(aroundDatabase, 'afterFirstUnlock'),
    ...Object.values(FOLDERS).map(folder => folder.ensure()),
  ]);
}
