import { ThemeProvider } from '@rneui/themed';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components/overlays/Toasts';
import { i18n } from './i18n';
import { Navigator } from './screens/Navigator';
import { createCapture } from './store/capture/createCapture';
import { StoresContext, type Stores } from './store/context';
import { createHistory } from './store/history/createHistory';
import { themes } from './theme';
import type { Services } from './types/services';

function createStores(services: Services): Stores {
  const history = createHistory(services, id =>
    i18n.t('products.health.nameLost', { id }),
  );
  const { camera, recognizer } = services;
  return {
    history,
    capture: createCapture(history, services),
    camera,
    recognizer,
  };
}

export function App({ services }: { services: Services }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [stores] = useState(() => createStores(services));
  useEffect(() => {
    stores.history.open();
  }, [stores]);

  return (
    <StoresContext value={stores}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={isDark ? themes.dark : themes.light}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <Navigator />
              <Toasts />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </StoresContext>
  );
}
