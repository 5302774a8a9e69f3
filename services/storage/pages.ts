import * as v from 'valibot';
import type { Id } from '../../types/records';
import type { Change, Collection, RecordOf } from '../../types/storage';
import { decodeDocument, encodeDocument } from './documents';
import { countOf, freshPageKey } from './keys';
import { IS_RECORD } from './recordChecks';

/** This many of the largest records stay under Android's 2 MB a value. */
const PAGE_SIZE = 500;

const PageDocument = v.object({ records: v.custom<unknown[]>(Array.isArray) });

/** Part of a collection. It is never changed, only replaced under a fresh key. */
export interface Page<C extends Collection = Collection> {
  readonly key: string;
  readonly records: ReadonlyMap<Id, RecordOf[C]>;
  /** Entries that failed their check. They pass to the page's replacement. */
  readonly rejects: readonly unknown[];
  /** How many records are rejected or gone. */
  readonly lost: number;
}

const NEW_PAGE = { key: '', records: new Map(), rejects: [], lost: 0 };

/** Nothing of it could be read, so there is nothing to write in its place. */
export const isUnreadable = ({ records, rejects }: Page): boolean =>
  records.size + rejects.length === 0;

export const encodePage = ({ records, rejects }: Page): string =>
  encodeDocument({ records: [...records.values(), ...rejects] });

/** What can be read of a page. `text` is null when it is missing. */
export function decodePage<C extends Collection>(
  collection: C,
  key: string,
  text: string | null,
): Page<C> {
  const isRecord = IS_RECORD[collection];
  const records = new Map<Id, RecordOf[C]>();
  const rejects: unknown[] = [];
  decodeDocument(PageDocument, text)?.records.forEach(entry => {
    if (isRecord(entry)) {
      records.set(entry.id, entry);
    } else {
      rejects.push(entry);
    }
  });
  const lost = Math.max(countOf(key) - records.size, rejects.length);
  return { key, records, rejects, lost };
}

const sizeOf = ({ records, lost }: Page) => records.size + lost;

const hasRoom = ({ records, lost }: Page) =>
  records.size < PAGE_SIZE && lost === 0;

/** A collection's pages after a change. Those it does not touch are reused. */
export function changePages<C extends Collection>(
  collection: C,
  before: readonly Page<C>[],
  change: Change,
  revision: number,
): Page<C>[] {
  const pages = [...before];
  /** The records of each page that is being replaced, by its place. */
  const drafts = new Map<number, Map<Id, RecordOf[C]>>();

  function draftAt(place: number) {
    const page = pages[place] ?? NEW_PAGE;
    const records = drafts.get(place) ?? new Map(page.records);
    drafts.set(place, records);
    pages[place] = { ...page, records };
    return records;
  }

  function draftWhere(matches: (page: Page<C>) => boolean) {
    const place = pages.findIndex(matches);
    return place === -1 ? null : draftAt(place);
  }

  const draftHolding = (id: Id) => draftWhere(page => page.records.has(id));

  change.delete?.[collection]?.forEach(id => draftHolding(id)?.delete(id));
  change.put?.[collection]?.forEach(record => {
    const draft =
      draftHolding(record.id) ?? draftWhere(hasRoom) ?? draftAt(pages.length);
    draft.set(record.id, record);
  });

  drafts.forEach((_, place) => {
    const key = freshPageKey(collection, revision, sizeOf(pages[place]));
    pages[place] = { ...pages[place], key };
  });
  return pages.filter(page => sizeOf(page) > 0);
}
