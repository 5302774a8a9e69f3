import { useState } from 'react';

interface Attempt {
  busy: boolean;
  failed: boolean;
  attempt(action: () => unknown): Promise<void>;
}

/** Runs a write, and remembers whether the last one failed. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  return {
    busy: state === 'busy',
    failed: state === 'failed',
    async attempt(action) {
      setState('busy');
      try {
        await action();
        setState('idle');
      } catch {
        setState('failed');
      }
    },
  };
}
