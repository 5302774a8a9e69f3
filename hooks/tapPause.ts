import { debounce } from 'es-toolkit/function';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { TIMING } from '../constants/timing';

export const useAreTapsPaused = create(() => false);

const resumeSoon = debounce(
  () => useAreTapsPaused.setState(false),
  TIMING.doubleTap,
);

/**
 * Call when what lies under the thumb changes. The second half of a double tap
 * would otherwise save, confirm or choose something that nobody has seen.
 */
export function pauseTaps(): void {
  useAreTapsPaused.setState(true);
  resumeSoon();
}

/** Pauses taps as the component comes, and again as it goes. */
export function useTapPause(): void {
  useLayoutEffect(() => {
    pauseTaps();
    return pauseTaps;
  }, []);
}
