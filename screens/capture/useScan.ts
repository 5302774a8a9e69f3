import { noop } from 'es-toolkit/function';
import { useEffect, useRef, useState } from 'react';
import { useStack } from '../../hooks/useStack';
import { useStores } from '../../store/context';
import type { Shutter } from '../../types/camera';
import type { Routes } from '../../types/navigation';

export type Setback = 'nothingFound' | 'tooLarge' | 'unavailable';

interface Scanning {
  /** From 0 to 1 while a photo is being read, and null otherwise. */
  progress: number | null;
  scan(shutter: Shutter): Promise<void>;
  cancel(): void;
}

export function useScan(
  request: Routes['Scan'],
  onSetback: (setback: Setback) => void,
): Scanning {
  const stack = useStack();
  const { capture, recognizer } = useStores();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => {
    // If the models cannot load, the scan itself says so.
    recognizer.prepare().catch(noop);
    return () => running.current?.abort();
  }, [recognizer]);

  function cancel() {
    running.current?.abort();
    running.current = null;
    setProgress(null);
  }

  async function scan(shutter: Shutter) {
    if (running.current) {
      return;
    }
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    const outcome = await capture.scan(shutter, {
      ...request,
      signal,
      onProgress: share => signal.aborted || setProgress(share),
    });
    if (outcome === 'read') {
      stack.replace(request.subject === 'tag' ? 'Review' : 'Checklist');
    } else if (outcome !== 'cancelled') {
      onSetback(outcome);
    }
  }

  return { progress, scan, cancel };
}
