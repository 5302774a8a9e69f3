import { customAlphabet } from 'nanoid/non-secure';
import type { Collection } from '../../types/storage';

export const INDEX_KEY = 'index';
export const ERASING_KEY = 'erasing';

const INDEX_FILE = /^index\.\d+\.\w+$/;
const PAGE_KEY = /^(products|merchants|observations)\.\d+\.\w+\.[1-9]\d*$/;

// Keys are file names too, and some file systems ignore case.
const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

/** A key that was never used, such as `index.17.x4k09qzm2b`. */
export const freshKey = (kind: string, revision: number): string =>
  `${kind}.${revision}.${randomPart()}`;

/** It ends in the number of records: `observations.17.x4k09qzm2b.500`. */
export const freshPageKey = (
  collection: Collection,
  revision: number,
  count: number,
): string => `${freshKey(collection, revision)}.${count}`;

export const revisionOf = (key: string): number => Number(key.split('.')[1]);

export const countOf = (key: string): number => Number(key.split('.')[3]);

export const isPageKey = (key: string): boolean => PAGE_KEY.test(key);

export const isIndexFile = (name: string): boolean => INDEX_FILE.test(name);

export const newestFirst = (a: string, b: string): number =>
  revisionOf(b) - revisionOf(a);
