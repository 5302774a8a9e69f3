import { chunk } from 'es-toolkit/array';
import type { KeyValueBackend } from './backends';
import { encodeIndex } from './indexes';
import { INDEX_KEY } from './keys';
import { encodePage } from './pages';
import { compareWithStored, type Snapshot } from './snapshot';

/** Older Androids take no more variables in one SQLite statement. */
const KEYS_PER_CALL = 999;

async function swapIndex(backend: KeyValueBackend, snapshot: Snapshot) {
  const { key, text } = encodeIndex(INDEX_KEY, snapshot);
  try {
    await backend.setItem(key, text);
  } catch (error) {
    // A write can report failure although it landed. What is stored decides.
    if ((await backend.getItem(key)) !== text) {
      throw error;
    }
  }
}

/**
 * Writes the pages that the database lacks, then the index that makes them
 * live. Resolves to the keys of the pages that this leaves unused.
 */
export async function commit(
  backend: KeyValueBackend,
  snapshot: Snapshot,
  previous?: Snapshot,
): Promise<string[]> {
  const keys = await backend.getAllKeys();
  if (previous && !keys.includes(INDEX_KEY)) {
    // The database is new or was wiped. Without an index to fall back on, the
    // pages of an interrupted change would pass for a damaged history.
    await commit(backend, previous);
    return commit(backend, snapshot);
  }

  const { missing, orphans } = compareWithStored(snapshot, keys);
  for (const page of missing) {
    await backend.setItem(page.key, encodePage(page));
  }
  for (const { key, text } of snapshot.setAside) {
    if (!keys.includes(key)) {
      await backend.setItem(key, text);
    }
  }
  await swapIndex(backend, snapshot);
  return orphans;
}

export async function removeKeys(
  backend: KeyValueBackend,
  keys: readonly string[],
): Promise<void> {
  for (const batch of chunk(keys, KEYS_PER_CALL)) {
    await backend.removeMany(batch);
  }
}
