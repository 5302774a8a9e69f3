import { noop } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';
import type { Draft } from '../../review/draft';
import type { ConfirmedEntry } from '../../review/validation';
import type { Photo, PhotoFiles } from '../../types/photos';
import type { Observation, Source } from '../../types/records';
import { newId } from '../history/changes';
import type { History } from '../history/createHistory';
import {
  currentTask,
  IDLE,
  type CaptureState,
  type ReviewRun,
  type ReviewTask,
} from './state';

export interface Reviewing {
  begin(
    source: Source,
    prices: Omit<ReviewTask, 'id'>[],
    editing?: Observation,
  ): void;
  remember(typed: Draft): void;
  /** Saves `task` once, however often it is asked to. Rejects if the write fails. */
  save(task: ReviewTask, entry: ConfirmedEntry): Promise<void>;
  skip(): void;
  /** Ends the run. What it already saved stays. */
  stop(): void;
  /** Forgets the capture and deletes its photos. */
  reset(): void;
}

export function createReviewing(
  store: StoreApi<CaptureState>,
  history: History,
  photos: PhotoFiles,
): Reviewing {
  const NO_CROP = Promise.resolve(null);
  let crop: Promise<Photo | null> = NO_CROP;
  let saving = false;

  // A file that cannot be deleted now is swept at the next start.
  const discard = (photo: Photo | null) =>
    photo && photos.discard(photo).catch(noop);

  function replaceCrop(next: Promise<Photo | null>) {
    crop.then(discard);
    crop = next;
  }

  /** The form opens at once, and its picture follows. A price needs no picture. */
  async function show(run: ReviewRun) {
    const { photo } = store.getState();
    const { box } = currentTask(run);
    const kept = run.editing?.sourceImageUri;
    store.setState({ run, typed: null, cropUri: null });
    replaceCrop(
      photo && box ? photos.crop(photo, box).catch(() => null) : NO_CROP,
    );

    const cropUri = kept
      ? await photos.locate(kept).catch(() => null)
      : (await crop)?.uri ?? null;
    if (cropUri && store.getState().run === run) {
      store.setState({ cropUri });
    }
  }

  function advance(run: ReviewRun) {
    if (run.position + 1 < run.tasks.length) {
      show({ ...run, position: run.position + 1 });
    } else {
      store.setState({ run: { ...run, over: true } });
    }
  }

  /** The run, while it can take the shopper's next decision. */
  function waitingRun() {
    const { run } = store.getState();
    return run && !run.over && !saving ? run : null;
  }

  return {
    begin: (source, prices, editing) =>
      show({
        source,
        editing,
        tasks: prices.map(price => ({ ...price, id: editing?.id ?? newId() })),
        position: 0,
        saved: [],
        over: false,
      }),

    remember: typed => store.setState({ typed }),

    async save(task, entry) {
      const run = waitingRun();
      if (!run || currentTask(run) !== task) {
        return;
      }
      saving = true;
      try {
        const { id } = task;
        await (run.editing
          ? history.editPrice(entry, run.editing)
          : history.addPrice(entry, {
              id,
              source: run.source,
              crop: await crop,
            }));
        // The shopper may have left with the back gesture meanwhile.
        if (store.getState().run === run) {
          advance({ ...run, saved: [...run.saved, id] });
        }
      } finally {
        saving = false;
      }
    },

    skip() {
      const run = waitingRun();
      if (run) {
        advance(run);
      }
    },

    stop() {
      const run = waitingRun();
      if (run) {
        store.setState({ run: { ...run, over: true } });
      }
    },

    reset() {
      const { photo } = store.getState();
      // A crop that is still being cut needs the photo until it is done.
      crop.then(() => discard(photo));
      replaceCrop(NO_CROP);
      store.setState(IDLE);
    },
  };
}
