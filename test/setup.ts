import '@testing-library/react-native/dont-cleanup-after-each';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { hideToast } from '../src/store/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated-carousel', () => jest.requireActual('./mocks/carousel'));
jest.mock('react-native-webview', () => jest.requireActual('./mocks/webView'));
// Jest resolves the compiled build, whose gesture callbacks are not worklets. Metro uses the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottomSheet'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('./mocks/flashListLayout'),
);

// Reduced motion turns off screen transitions, which would otherwise end after their test.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
// @react-navigation/stack reads React Native's deprecated InteractionManager on import.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));

// Hermes lacks these, so neither the app nor a library that it calls may need them.
['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].forEach(
  (name) => delete Intl[name],
);
delete Array.prototype.toSorted;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Queries schedule their garbage collection minutes ahead, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval,
});

beforeEach(async () => {
  hideToast();
  await AsyncStorage.clear();
});

// The automatic cleanup first yields to timers, which lets navigation update outside `act`.
afterEach(() => cleanupAsync());
