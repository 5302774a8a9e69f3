import { TIMING } from '../../constants/timing';
import type { ConfirmedEntry } from '../../review/validation';
import type { Photo } from '../../types/photos';
import type { Id, Observation, Settings, Source } from '../../types/records';
import type { Change } from '../../types/storage';
import * as changes from './changes';
import {
  createMirror,
  type HistoryServices,
  type HistoryState,
  type Mirror,
} from './createMirror';
import { removePhotosOf } from './keptPhotos';

/** Each action is all or nothing, and rejects when it could not be stored. */
export interface History extends Pick<Mirror, 'store' | 'open' | 'deleteAll'> {
  addPrice(
    entry: ConfirmedEntry,
    from: { id: Id; source: Source; crop: Photo | null },
  ): Promise<void>;
  editPrice(entry: ConfirmedEntry, original: Observation): Promise<void>;
  deletePrice(observation: Observation): Promise<void>;
  undoDelete(): Promise<void>;
  renameProduct(id: Id, name: string): Promise<void>;
  mergeProduct(id: Id, intoId: Id): Promise<void>;
  deleteProduct(id: Id): Promise<void>;
  renameMerchant(id: Id, name: string): Promise<void>;
  deleteMerchant(id: Id): Promise<void>;
  changeSettings(wanted: Partial<Settings>): Promise<void>;
}

export function createHistory(
  services: HistoryServices,
  nameLost: (id: Id) => string,
): History {
  const { photos } = services;
  const { store, open, deleteAll, inTurn, ...mirror } = createMirror(
    services,
    nameLost,
  );
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  /** A deleted price's photo is spared only while Undo is on offer. */
  async function closeUndo() {
    const { undoable } = store.getState();
    clearTimeout(undoTimer);
    if (undoable) {
      store.setState({ undoable: null });
      await removePhotosOf([undoable], photos);
    }
  }

  // A later action may remove the product or merchant that Undo would need.
  const commit = (change: Change) => mirror.commit(change).then(closeUndo);

  /** `plan` gives nothing when its record is already gone, as on a second tap. */
  const perform = (plan: (state: HistoryState) => Change | undefined) =>
    inTurn(async state => {
      const change = plan(state);
      if (change) {
        await commit(change);
      }
    });

  return {
    store,
    open,
    deleteAll,

    addPrice: (entry, { id, source, crop }) =>
      inTurn(async state => {
        const sourceImageUri = crop && (await photos.keep(crop));
        const origin = { id, source, sourceImageUri };
        try {
          await commit({
            ...changes.recording(entry, origin, state),
            ...changes.adjusting(state.settings, {
              lastCurrency: entry.offer.currency,
            }),
          });
        } catch (error) {
          await removePhotosOf([origin], photos);
          throw error;
        }
      }),

    editPrice: (entry, original) =>
      perform(state => changes.recording(entry, original, state)),

    deletePrice: observation =>
      inTurn(async ({ undoable }) => {
        if (undoable?.id !== observation.id) {
          await commit({ delete: { observations: [observation.id] } });
          store.setState({ undoable: observation });
          undoTimer = setTimeout(() => inTurn(closeUndo), TIMING.undo);
        }
      }),

    undoDelete: () =>
      inTurn(async ({ undoable }) => {
        if (undoable) {
          // If this write fails, the offer stands until the next action.
          clearTimeout(undoTimer);
          await mirror.commit({ put: { observations: [undoable] } });
          store.setState({ undoable: null });
        }
      }),

    renameProduct: (id, name) =>
      perform(({ products }) => {
        const product = products.get(id);
        return product && changes.renamingProduct(product, name);
      }),

    mergeProduct: (id, intoId) =>
      perform(({ products }) => {
        const [source, target] = [products.get(id), products.get(intoId)];
        return source && target && changes.merging(source, target);
      }),

    deleteProduct: id =>
      inTurn(async ({ products }) => {
        const product = products.get(id);
        if (product) {
          await commit(changes.deletingProduct(product));
          await removePhotosOf(product.observations, photos);
        }
      }),

    renameMerchant: (id, name) =>
      perform(({ merchants }) => {
        const merchant = merchants.get(id);
        return merchant && changes.renamingMerchant(merchant, name);
      }),

    deleteMerchant: id => perform(state => changes.deletingMerchant(id, state)),

    changeSettings: wanted =>
      perform(({ settings }) => changes.adjusting(settings, wanted)),
  };
}
