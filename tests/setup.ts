import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

// Each mock is the one that its library publishes.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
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

// The mock of expo-crypto returns no id, and the locale is fixed for the expected dates and times.
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP', measurementSystem: 'metric' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));

// Jest has no layout. These are the measurements of FlashList's own Jest set-up.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

const IGNORED_WARNINGS = [
  // @gorhom/bottom-sheet: a mocked ScrollView has no native node.
  "Couldn't find the scrollable node handle id!",
  // @react-navigation/stack reads this export of React Native when it is imported.
  'InteractionManager has been deprecated',
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  const isIgnored = IGNORED_WARNINGS.some((warning) => String(message).startsWith(warning));
  if (!isIgnored) logWarning(message, ...details);
};

// Responses, debounces and animations update components between the steps of a test, outside any
// `act`. Tests await their result with `findBy` or `waitFor`; `act` sets this flag while it runs.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

setUpTests();

beforeEach(() => AsyncStorage.clear());
