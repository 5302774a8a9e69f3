import { useEffect } from 'react';
import { prepareSearch, type Named } from '../domain/search';

const NAMES_A_FRAME = 200;

/** Readies names for searching a few at a time, so that no keystroke pays for it. */
export function useSearchWarmUp(items: readonly Named[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function prepareFrom(start: number) {
      if (start < items.length) {
        timer = setTimeout(() => {
          prepareSearch(items.slice(start, start + NAMES_A_FRAME));
          prepareFrom(start + NAMES_A_FRAME);
        }, 1);
      }
    }
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [items]);
}
