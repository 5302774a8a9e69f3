import {
  createStaticNavigation,
  DefaultTheme,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStores } from '../store/context';
import { usePalette } from '../styles/stylesFor';
import type { Routes } from '../types/navigation';
import { ScanScreen } from './capture/ScanScreen';
import { CrashScreen } from './CrashScreen';
import { MerchantsScreen } from './merchants/MerchantsScreen';
import { HomeScreen } from './products/HomeScreen';
import { ProductScreen } from './products/ProductScreen';
import { UndoOffer } from './products/UndoOffer';
import { ChecklistScreen } from './review/ChecklistScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { SavedScreen } from './review/SavedScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screenLayout: ({ children }) => (
      <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
    ),
    screens: {
      Home: HomeScreen,
      Product: ProductScreen,
      Scan: ScanScreen,
      Checklist: ChecklistScreen,
      Review: ReviewScreen,
      Saved: SavedScreen,
      Merchants: MerchantsScreen,
      Settings: SettingsScreen,
    } satisfies Record<keyof Routes, unknown>,
  }),
);

const CAPTURING = ['Scan', 'Checklist', 'Review'];

export function Navigator(): ReactElement {
  const { capture } = useStores();
  const { background } = usePalette();

  // However the shopper leaves a capture, its photos and drafts go with it.
  function endAbandonedCapture(state: NavigationState | undefined) {
    if (!state?.routes.some(({ name }) => CAPTURING.includes(name))) {
      capture.reset();
    }
  }

  return (
    <>
      <Stack
        theme={{
          ...DefaultTheme,
          colors: { ...DefaultTheme.colors, background },
        }}
        documentTitle={{ enabled: false }}
        onStateChange={endAbandonedCapture}
      />
      <UndoOffer />
    </>
  );
}
