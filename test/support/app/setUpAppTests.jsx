import '@shopify/react-native-skia/jestSetup.js';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The library's own mock leaves out the footer, where sheets have their buttons.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: ({ children, footerComponent: Footer }) => (
    <>
      {children}
      {Footer && <Footer />}
    </>
  ),
  BottomSheetFooter: ({ children }) => children,
}));

// Nothing is laid out in a test, so FlashList is told its sizes. Its own Jest setup fails on import.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-US', languageCode: 'en', currencyCode: 'USD', decimalSeparator: '.' }];
  return { getLocales: () => locales, useLocales: () => locales, getCalendars: () => [{ timeZone: 'UTC' }] };
});

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack trace for each element, and Jest raises their length to 100 frames.
Error.stackTraceLimit = 10;

// A query's five-minute cache timer would keep the test process alive, and the modules of its test file in memory.
const queryTimers = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});
afterAll(() => queryTimers.forEach(clearTimeout));
