import { createStore, type StoreApi } from 'zustand/vanilla';
import { currentDay } from '../../domain/days';
import { blankDraft, withGuess, type Draft } from '../../review/draft';
import type { Observation } from '../../types/records';
import type { Services } from '../../types/services';
import type { History } from '../history/createHistory';
import { draftFor } from '../history/selectors';
import { createReviewing, type Reviewing } from './createReviewing';
import { createScanning, type Scan } from './createScanning';
import { IDLE, type CaptureState } from './state';

/** Every way into the review form, and the way through it. */
export interface Capture extends Omit<Reviewing, 'begin'> {
  store: StoreApi<CaptureState>;
  scan: Scan;
  enter(prefilled: Partial<Draft>): void;
  edit(observation: Observation): void;
  /** Ticks or unticks one line of the checklist, or all of them. */
  tick(line: number | 'all', selected: boolean): void;
  reviewTicked(header: Draft): void;
}

export function createCapture(
  history: History,
  services: Pick<Services, 'recognizer' | 'photos'>,
): Capture {
  const store = createStore<CaptureState>(() => IDLE);
  const reviewing = createReviewing(store, history, services.photos);

  return {
    ...reviewing,
    store,
    scan: createScanning(store, history, reviewing, services),

    enter(prefilled) {
      const { lastCurrency } = history.store.getState().settings;
      const draft = { ...blankDraft(lastCurrency, currentDay()), ...prefilled };
      reviewing.begin('manual', [{ draft }]);
    },

    edit(editing) {
      const draft = draftFor(history.store.getState(), editing);
      reviewing.begin(editing.source, [{ draft }], editing);
    },

    tick: (target, selected) =>
      store.setState(({ checklist }) => ({
        checklist: checklist && {
          ...checklist,
          lines: checklist.lines.map((line, index) =>
            target === 'all' || target === index ? { ...line, selected } : line,
          ),
        },
      })),

    reviewTicked(header) {
      const lines = store.getState().checklist?.lines ?? [];
      const tasks = lines
        .filter(line => line.selected)
        .map(line => ({ draft: withGuess(header, line), box: line.box }));
      reviewing.begin('receipt', tasks);
    },
  };
}
