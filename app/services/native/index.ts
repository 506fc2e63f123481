import { getAdapter } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import type { Services } from '..';
import type { NetworkService } from '../network';
import type { SecureStorage } from '../secureStorage';
import { openWebSocket } from '../socket';
import { createCrashReports } from './crashReports';
import { DateTimePicker } from './DateTimePicker';
import { nativeDocuments } from './documents';
import { nativeLocation } from './location';
import { MapView } from './MapView';
import { nativePhotos } from './photos';
import { nativePrint } from './print';
import { createNativePush } from './push';
import { nativeShare } from './share';

// The default accessibility denies reads while the phone is locked, which is when tracking runs.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

// `isInternetReachable` is ignored, because the server can be on a network with no internet route.
const network: NetworkService = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};

/** The services of a phone. */
export function createNativeServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    openSocket: openWebSocket,
    secureStorage,
    network,
    crashReports: createCrashReports(),
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    share: nativeShare,
    photos: nativePhotos,
    documents: nativeDocuments,
    print: nativePrint,
    push: createNativePush(),
    location: nativeLocation,
    MapView,
    DateTimePicker,
  };
}
