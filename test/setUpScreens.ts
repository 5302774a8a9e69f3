import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 5_000 });

// Time moves only while a test waits, starting from a Friday noon.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 10, 20, 12) });
});
