import { useEffect, useState } from 'react';
import { TIMING } from '../constants/timing';

/** True while a tap could still be the second half of one meant for the last screen. */
export function useJustAppeared(): boolean {
  const [justAppeared, setJustAppeared] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustAppeared(false), TIMING.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return justAppeared;
}
