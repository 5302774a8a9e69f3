import type { Checklist } from '../../review/checklist';
import type { Draft } from '../../review/draft';
import type { Box } from '../../types/geometry';
import type { Photo } from '../../types/photos';
import type { Decimal, Id, Observation, Source } from '../../types/records';

/** One price on its way through the form. */
export interface ReviewTask {
  /** The id that it has, or will have once saved. */
  id: Id;
  draft: Draft;
  otherAmounts?: readonly Decimal[];
  /** Where it stands in the scanned photo. */
  box?: Box;
}

/** The prices to review in turn: one, unless they come from a receipt. */
export interface ReviewRun {
  source: Source;
  tasks: readonly ReviewTask[];
  position: number;
  /** The saved price that this run corrects, if it does. */
  editing?: Observation;
  saved: readonly Id[];
  over: boolean;
}

export const currentTask = (run: ReviewRun): ReviewTask =>
  run.tasks[run.position];

/** False for an edit, even of a price that once came from a receipt. */
export const isThroughReceipt = (run: ReviewRun | null): boolean =>
  run?.source === 'receipt' && !run.editing;

/** A capture in progress. None of it is ever stored. */
export interface CaptureState {
  photo: Photo | null;
  checklist: Checklist | null;
  run: ReviewRun | null;
  /** The current form as last typed, so that a crash does not lose it. */
  typed: Draft | null;
  /** The picture that goes with the current form. */
  cropUri: string | null;
}

export const IDLE: CaptureState = {
  photo: null,
  checklist: null,
  run: null,
  typed: null,
  cropUri: null,
};
