import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAreTapsPaused, useTapPause } from '../hooks/tapPause';
import { layout } from '../styles/layoutStyles';

/** Fills a screen or an overlay, and lets no tap through while taps are paused. */
export function TapGate(view: ViewProps): ReactElement {
  useTapPause();
  return (
    <View
      {...view}
      style={[layout.fill, useAreTapsPaused() && layout.untouchable]}
    />
  );
}
