import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isCurrency } from '../../domain/currencies';
import type { Id, Observation, Settings } from '../../types/records';
import type { Services } from '../../types/services';
import type { Change, StoreHealth } from '../../types/storage';
import { followChange } from './followChange';
import { sweepPhotos } from './keptPhotos';
import { ledgerOf, type Ledger } from './ledger';
import { readLedger } from './readLedger';

export type HistoryServices = Pick<
  Services,
  'priceStore' | 'photos' | 'regionCurrencies'
>;

export interface HistoryState extends Ledger {
  health: StoreHealth | { state: 'opening' } | { state: 'unopened' };
  settings: Settings;
  /** The price just deleted, for as long as it can be brought back. */
  undoable: Observation | null;
  priceWithId(id: Id): Observation | undefined;
}

/** The saved history in memory. It only ever shows what the store has taken. */
export interface Mirror {
  store: StoreApi<HistoryState>;
  open(): Promise<void>;
  deleteAll(): Promise<void>;
  /** Runs actions one at a time, so that each plans from the last one's result. */
  inTurn<T>(action: (state: HistoryState) => Promise<T>): Promise<T>;
  commit(change: Change): Promise<void>;
}

export function createMirror(
  { priceStore, photos, regionCurrencies }: HistoryServices,
  nameLost: (id: Id) => string,
): Mirror {
  const currency = regionCurrencies.find(isCurrency) ?? 'USD';
  const firstSettings: Settings = {
    defaultCurrency: currency,
    lastCurrency: currency,
    displayUnits: 'metric',
  };
  const priceWithId = (id: Id) => priceStore.get('observations', id);
  const store = createStore<HistoryState>(() => ({
    ...ledgerOf(),
    health: { state: 'opening' },
    settings: firstSettings,
    undoable: null,
    priceWithId,
  }));
  const turns = new Mutex();

  const erase = () =>
    priceStore.deleteAll(async () => {
      await photos.clearScratch();
      await sweepPhotos([], photos);
    });

  async function load() {
    try {
      let health = await priceStore.open();
      if (health.state === 'erasing') {
        await erase();
        health = { state: 'fresh' };
      }
      store.setState({
        ...readLedger(priceStore, nameLost),
        health,
        settings: priceStore.getSettings() ?? firstSettings,
        undoable: null,
      });
    } catch {
      store.setState({ health: { state: 'unopened' }, undoable: null });
    }
  }

  async function sweepLeftovers() {
    await photos.clearScratch();
    // An empty or damaged store is no proof that a photo has no owner.
    if (store.getState().health.state === 'whole') {
      await sweepPhotos(priceStore.list('observations'), photos);
    }
  }

  return {
    store,
    open: () =>
      turns.runExclusive(() => load().then(sweepLeftovers).catch(noop)),
    deleteAll: () => turns.runExclusive(() => erase().finally(load)),
    inTurn: action => turns.runExclusive(() => action(store.getState())),
    async commit(change) {
      const replaced = [
        ...(change.put?.observations ?? []).map(({ id }) => id),
        ...(change.delete?.observations ?? []),
      ].flatMap(id => priceWithId(id) ?? []);
      await priceStore.write(change);
      followChange(store.getState(), change, replaced);
      store.setState(({ settings }) => ({
        settings: change.settings ?? settings,
      }));
    },
  };
}
