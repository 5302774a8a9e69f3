import type { KeyValueBackend, RecoveryFolder } from './backends';
import { NewerFormatError } from './documents';
import { guidesTo } from './guides';
import { decodeIndex } from './indexes';
import { ERASING_KEY, INDEX_KEY } from './keys';
import { readSnapshot, type Found } from './readSnapshot';
import { inspectCopy, type CopyContents } from './recoveryCopy';
import { hasLoss } from './snapshot';

/** The history with the database's keys, or the reason why there is none. */
type Loaded = (Found & { keys: string[] }) | 'erasing' | 'newer';

const NO_COPY: CopyContents = { files: [], indexes: [] };

async function read(
  backend: KeyValueBackend,
  folder: RecoveryFolder,
): Promise<Loaded> {
  const keys = await backend.getAllKeys();
  if (keys.includes(ERASING_KEY)) {
    return 'erasing';
  }
  const text = await backend.getItem(INDEX_KEY);
  const own = text === null ? null : decodeIndex(INDEX_KEY, text);
  const copy = await inspectCopy(folder).catch(error => {
    // A database with a sound index opens even when the folder does not.
    if (own?.index && !(error instanceof NewerFormatError)) {
      return NO_COPY;
    }
    throw error;
  });
  if (copy.files.includes(ERASING_KEY)) {
    return 'erasing';
  }

  const device = { backend, keys, folder, files: copy.files };
  const attempts = await Promise.all(
    guidesTo(keys, own, copy).map(guide => readSnapshot(device, guide)),
  );
  const best = attempts.find(({ snapshot }) => !hasLoss(snapshot));
  return { ...(best ?? attempts[0]), keys };
}

/** Writes nothing. A failed read rejects, unless the copy can stand in. */
export const load = (
  backend: KeyValueBackend,
  folder: RecoveryFolder,
): Promise<Loaded> =>
  read(backend, folder).catch(error =>
    error instanceof NewerFormatError ? 'newer' : Promise.reject(error),
  );
