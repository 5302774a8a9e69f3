import { compact, uniqBy } from 'es-toolkit/array';
import { indexOf, type Index, type StoredIndex } from './indexes';
import { isPageKey, revisionOf } from './keys';
import type { CopyContents } from './recoveryCopy';
import { EMPTY_SNAPSHOT } from './snapshot';

/** An index to read the history by. */
export interface Guide {
  index: Index;
  /** One from `nowhere` names no pages: they are salvaged as they are found. */
  from: 'database' | 'copy' | 'nowhere';
  /** The damaged indexes that no other could stand in for. */
  damaged?: StoredIndex[];
}

const EMPTY_INDEX = indexOf(EMPTY_SNAPSHOT);

/** The indexes worth trying, newest first. There is always one. */
export function guidesTo(
  keys: readonly string[],
  own: StoredIndex | null,
  copy: CopyContents,
): Guide[] {
  const stored = uniqBy(compact([own, ...copy.indexes]), ({ text }) => text);
  const sound = compact(stored.map(({ index }) => index));
  const pageKeys = [...keys, ...copy.files].filter(isPageKey);
  if (stored.length === 0 && pageKeys.length === 0) {
    return [{ index: EMPTY_INDEX, from: 'database' }];
  }

  // Going by a copy that is behind the database would discard the last saves.
  const reached =
    own?.index?.revision ??
    Math.max(0, ...keys.filter(isPageKey).map(revisionOf));
  const current = sound.filter(({ revision }) => revision >= reached);
  if (current.length > 0) {
    return current
      .sort((a, b) => b.revision - a.revision)
      .map(index => ({
        index,
        from: index === own?.index ? 'database' : 'copy',
      }));
  }

  const index = {
    ...EMPTY_INDEX,
    revision: Math.max(0, ...pageKeys.map(revisionOf)),
    settings: sound.at(0)?.settings ?? null,
    salvaged: true,
  };
  return [{ index, from: 'nowhere', damaged: stored.filter(it => !it.index) }];
}
