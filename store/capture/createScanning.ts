import type { StoreApi } from 'zustand/vanilla';
import { currentDay } from '../../domain/days';
import { readReceipt } from '../../reading/receipt/readReceipt';
import { readTag } from '../../reading/tag/readTag';
import { checklistFor } from '../../review/checklist';
import { blankDraft, withGuess } from '../../review/draft';
import type { Shutter } from '../../types/camera';
import { PhotoTooLargeError } from '../../types/errors';
import type { ReadingContext } from '../../types/guesses';
import type { Photo } from '../../types/photos';
import type { RecognizeOptions, TextLine } from '../../types/recognition';
import type { Services } from '../../types/services';
import type { History } from '../history/createHistory';
import { ownCurrencies } from '../history/selectors';
import type { Reviewing } from './createReviewing';
import type { CaptureState } from './state';

export type ScanOutcome = 'read' | 'nothingFound' | 'tooLarge' | 'cancelled';

export interface ScanRequest extends Required<RecognizeOptions> {
  /** The merchant to start with, unless a receipt names its own. */
  merchant: string;
}

/** Takes and reads a photo. Only the outcome `read` leaves a photo behind. */
export type Scan = (
  shutter: Shutter,
  request: ScanRequest,
) => Promise<ScanOutcome>;

export function createScanning(
  store: StoreApi<CaptureState>,
  history: History,
  reviewing: Reviewing,
  { recognizer, photos }: Pick<Services, 'recognizer' | 'photos'>,
): Scan {
  function context(): ReadingContext {
    const { settings } = history.store.getState();
    return { today: currentDay(), currencies: ownCurrencies(settings) };
  }

  function reviewTag(
    lines: TextLine[],
    { width, height }: Photo,
    merchant: string,
  ) {
    const tag = readTag(lines, context());
    if (tag) {
      const blank = blankDraft(tag.currency ?? '', currentDay());
      const draft = withGuess({ ...blank, merchant }, tag);
      const box = { x: 0, y: 0, width, height };
      reviewing.begin('tag', [{ draft, otherAmounts: tag.otherAmounts, box }]);
    }
    return tag !== null;
  }

  function listReceipt(lines: TextLine[], merchant: string) {
    const receipt = readReceipt(lines, context());
    const checklist = checklistFor({
      ...receipt,
      merchant: receipt.merchant ?? merchant,
    });
    store.setState({ checklist });
    return checklist.lines.length > 0;
  }

  return async (shutter, { merchant, ...options }) => {
    const { subject, signal } = options;
    // Cancel deletes the photo at once, without waiting for the recognizer.
    signal.addEventListener('abort', reviewing.reset);
    let outcome: ScanOutcome = 'nothingFound';
    try {
      const photo = await shutter.takePhoto();
      if (signal.aborted) {
        await photos.discard(photo);
      } else {
        store.setState({ photo });
        const { lines } = await recognizer.recognize(photo.uri, options);
        const found =
          !signal.aborted &&
          (subject === 'tag'
            ? reviewTag(lines, photo, merchant)
            : listReceipt(lines, merchant));
        outcome = found ? 'read' : outcome;
      }
    } catch (error) {
      outcome = error instanceof PhotoTooLargeError ? 'tooLarge' : outcome;
    }
    signal.removeEventListener('abort', reviewing.reset);

    if (signal.aborted) {
      return 'cancelled';
    }
    if (outcome !== 'read') {
      reviewing.reset();
    }
    return outcome;
  };
}
