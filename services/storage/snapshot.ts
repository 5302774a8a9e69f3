import { sumBy } from 'es-toolkit/math';
import type { Settings } from '../../types/records';
import type { Change, Collection, StoreHealth } from '../../types/storage';
import { isPageKey } from './keys';
import { changePages, isUnreadable, type Page } from './pages';
import { IS_RECORD, isSettings } from './recordChecks';

/** The whole history at one moment. */
export interface Snapshot {
  /** Grows with every commit. */
  readonly revision: number;
  readonly settings: Settings | null;
  readonly pages: { readonly [C in Collection]: readonly Page<C>[] };
  /** It was once pieced together from loose pages, so its loss is unknown. */
  readonly salvaged: boolean;
  /** Damaged indexes, to be stored under these keys before one replaces them. */
  readonly setAside: readonly { key: string; text: string }[];
}

export const EMPTY_SNAPSHOT: Snapshot = {
  revision: 0,
  settings: null,
  pages: { products: [], merchants: [], observations: [] },
  salvaged: false,
  setAside: [],
};

export const allPages = ({ pages }: Snapshot): Page[] => [
  ...pages.products,
  ...pages.merchants,
  ...pages.observations,
];

/** The pages still to be written, and the stored ones that are not in use. */
export function compareWithStored(
  snapshot: Snapshot,
  storedKeys: readonly string[],
): { missing: Page[]; orphans: string[] } {
  const unclaimed = new Set(storedKeys);
  const missing = allPages(snapshot).filter(
    page => !unclaimed.delete(page.key) && !isUnreadable(page),
  );
  return { missing, orphans: [...unclaimed].filter(isPageKey) };
}

/** Throws on anything that the next start would take for damage. */
export function applyChange(before: Snapshot, change: Change): Snapshot {
  const revision = before.revision + 1;

  function changed<C extends Collection>(collection: C) {
    if (change.put?.[collection]?.some(put => !IS_RECORD[collection](put))) {
      throw new TypeError(`One of the ${collection} is not valid.`);
    }
    return changePages(collection, before.pages[collection], change, revision);
  }

  if (change.settings && !isSettings(change.settings)) {
    throw new TypeError('The settings are not valid.');
  }
  return {
    ...before,
    revision,
    settings: change.settings ?? before.settings,
    pages: {
      products: changed('products'),
      merchants: changed('merchants'),
      observations: changed('observations'),
    },
  };
}

export const hasLoss = (snapshot: Snapshot): boolean =>
  allPages(snapshot).some(page => page.lost > 0);

export function healthOf(snapshot: Snapshot, repaired: boolean): StoreHealth {
  const lostOf = (collection: Collection) =>
    sumBy<Page>(snapshot.pages[collection], page => page.lost);

  if (snapshot.salvaged) {
    return { state: 'damaged', lost: null };
  }
  if (hasLoss(snapshot)) {
    const lost = {
      products: lostOf('products'),
      merchants: lostOf('merchants'),
      observations: lostOf('observations'),
    };
    return { state: 'damaged', lost };
  }
  if (repaired) {
    return { state: 'restored' };
  }
  const isEmpty = allPages(snapshot).length === 0 && !snapshot.settings;
  return { state: isEmpty ? 'fresh' : 'whole' };
}
