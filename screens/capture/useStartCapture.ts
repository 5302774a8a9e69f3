import { useStack } from '../../hooks/useStack';
import type { Draft } from '../../review/draft';
import { useStores } from '../../store/context';
import type { Source } from '../../types/records';

type Start = (way: Source, prefilled?: Partial<Draft>) => void;

/** Starts a capture on top of the current screen, or in its place. */
export function useStartCapture(
  move: 'navigate' | 'replace' = 'navigate',
): Start {
  const stack = useStack();
  const { capture } = useStores();
  const go: typeof stack.replace = stack[move];
  return (way, prefilled = {}) => {
    if (way === 'manual') {
      capture.enter(prefilled);
      go('Review');
    } else {
      go('Scan', { subject: way, merchant: prefilled.merchant ?? '' });
    }
  };
}
