import { difference, intersection } from 'es-toolkit/array';
import type { RecoveryFolder } from './backends';
import { decodeIndex, encodeIndex, type StoredIndex } from './indexes';
import { freshKey, isIndexFile, newestFirst } from './keys';
import { encodePage } from './pages';
import { compareWithStored, type Snapshot } from './snapshot';

export interface CopyContents {
  files: string[];
  /** Newest first. An interrupted update leaves more than one. */
  indexes: StoredIndex[];
}

/** `known` saves reading that index again: no index file is ever rewritten. */
export async function inspectCopy(
  folder: RecoveryFolder,
  known?: StoredIndex,
): Promise<CopyContents> {
  const files = await folder.list();
  const indexes = await Promise.all(
    files
      .filter(isIndexFile)
      .sort(newestFirst)
      .map(async key =>
        key === known?.key ? known : decodeIndex(key, await folder.read(key)),
      ),
  );
  return { files, indexes };
}

/** Gives a function that brings the copy up to a snapshot, one call at a time. */
export function createCopier(
  folder: RecoveryFolder,
): (snapshot: Snapshot) => Promise<void> {
  let live: StoredIndex | undefined;

  return async snapshot => {
    const { files, indexes } = await inspectCopy(folder, live);
    live = indexes.find(({ index }) => index);

    // A page's file may be truncated, unless an index was written after it.
    const whole = intersection(files, live?.index?.pages ?? []);
    for (const page of compareWithStored(snapshot, whole).missing) {
      await folder.write(page.key, encodePage(page));
    }

    const next = encodeIndex(freshKey('index', snapshot.revision), snapshot);
    if (next.text !== live?.text) {
      await folder.write(next.key, next.text);
      live = next;
    }

    const oldIndexes = difference(indexes, [live]).map(({ key }) => key);
    const { orphans } = compareWithStored(snapshot, files);
    for (const name of [...oldIndexes, ...orphans]) {
      await folder.remove(name);
    }
  };
}
