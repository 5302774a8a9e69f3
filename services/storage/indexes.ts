import * as v from 'valibot';
import type { Settings } from '../../types/records';
import { decodeDocument, encodeDocument } from './documents';
import { isPageKey } from './keys';
import { isSettings } from './recordChecks';
import { allPages, type Snapshot } from './snapshot';

const IndexDocument = v.pipe(
  v.object({
    revision: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
    settings: v.nullable(v.custom<Settings>(isSettings)),
    salvaged: v.boolean(),
    pageCount: v.number(),
    pages: v.array(v.pipe(v.string(), v.check(isPageKey))),
  }),
  // A page that dropped out of the list unnoticed would be swept away.
  v.check(({ pages, pageCount }) => new Set(pages).size === pageCount),
);

/** Names the pages of one snapshot. */
export type Index = v.InferOutput<typeof IndexDocument>;

/** An index as it is stored. `index` is null when `text` is damaged. */
export interface StoredIndex {
  key: string;
  text: string;
  index: Index | null;
}

export function indexOf(snapshot: Snapshot): Index {
  const { revision, settings, salvaged } = snapshot;
  const pages = allPages(snapshot).map(page => page.key);
  return { revision, settings, salvaged, pageCount: pages.length, pages };
}

export function encodeIndex(key: string, snapshot: Snapshot): StoredIndex {
  const index = indexOf(snapshot);
  return { key, text: encodeDocument(index), index };
}

export const decodeIndex = (key: string, text: string): StoredIndex => ({
  key,
  text,
  index: decodeDocument(IndexDocument, text),
});
