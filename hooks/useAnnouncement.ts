import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { TIMING } from '../constants/timing';

/** Has a screen reader say `text` once it stops changing. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text === null) {
      return;
    }
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        }),
      TIMING.announce,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
