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

setUpTests();

beforeEach(() => AsyncStorage.clear());
