import { difference, uniq } from 'es-toolkit/array';
import type { Collection } from '../../types/storage';
import type { KeyValueBackend, RecoveryFolder } from './backends';
import type { Guide } from './guides';
import {
  countOf,
  freshKey,
  freshPageKey,
  isPageKey,
  newestFirst,
  revisionOf,
} from './keys';
import { decodePage, isUnreadable, type Page } from './pages';
import type { Snapshot } from './snapshot';

/** The two places, and what each of them holds. */
interface Device {
  backend: KeyValueBackend;
  keys: readonly string[];
  folder: RecoveryFolder;
  files: readonly string[];
}

export interface Found {
  snapshot: Snapshot;
  /** It is better than what the database holds, and is still to be stored. */
  repaired: boolean;
}

/** Records never move, so pages that share one are editions of the same page. */
const shareRecords = (a: Page, b: Page) =>
  [...a.records.keys()].some(id => b.records.has(id));

/** Reads all that can be read of the pages, from either place. */
export async function readSnapshot(
  { backend, keys, folder, files }: Device,
  { index, from, damaged = [] }: Guide,
): Promise<Found> {
  const looseKeys = difference([...keys, ...files], index.pages)
    .filter(isPageKey)
    .sort(newestFirst);
  let repaired = from !== 'database';
  let { salvaged } = index;

  async function readPage<C extends Collection>(collection: C, key: string) {
    const isCopied = files.includes(key);
    // A corrupt row can make its read fail every time. It counts as blank.
    const text = await backend
      .getItem(key)
      .catch(error => (isCopied ? '' : Promise.reject(error)));
    const own = decodePage(collection, key, text);
    if (own.lost === 0 || !isCopied) {
      return own;
    }
    const copy = decodePage(collection, key, await folder.read(key));
    if (copy.lost > 0) {
      return copy.records.size > own.records.size ? copy : own;
    }
    repaired = true;
    // A commit writes only the keys that the database lacks.
    const unusedKey = freshPageKey(collection, revisionOf(key), countOf(key));
    return text === null ? copy : { ...copy, key: unusedKey };
  }

  async function readCollection<C extends Collection>(collection: C) {
    const read = (among: string[]) =>
      Promise.all(
        uniq(among)
          .filter(key => key.startsWith(collection))
          .map(key => readPage(collection, key)),
      );
    const pages = await read(index.pages);

    // An earlier edition of an unreadable page may not have been swept yet.
    const gaps = pages.filter(isUnreadable).map(({ key }) => revisionOf(key));
    const mayFillGap = (key: string) =>
      from === 'nowhere' || gaps.some(gap => revisionOf(key) <= gap);
    for (const loose of await read(looseKeys.filter(mayFillGap))) {
      if (!pages.some(page => shareRecords(loose, page))) {
        pages.push(loose);
        repaired = salvaged = true;
      }
    }
    return pages;
  }

  const pages = {
    products: await readCollection('products'),
    merchants: await readCollection('merchants'),
    observations: await readCollection('observations'),
  };
  const { settings } = index;
  const revision = index.revision + (repaired ? 1 : 0);
  const setAside = damaged.map(({ text }) => ({
    key: freshKey('damaged', revision),
    text,
  }));
  return {
    snapshot: { revision, settings, pages, salvaged, setAside },
    repaired,
  };
}
