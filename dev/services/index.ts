import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios, getAdapter, type AxiosAdapter, type AxiosError } from 'axios';

import { toApiError } from '../../app/api/ApiError';
import type { DownloadedFile } from '../../app/api/download';
import type { Services } from '../../app/services';
import { openWebSocket, type OpenSocket } from '../../app/services/socket';
import { DateTimePicker } from './DateTimePicker';
import { createFakeDocuments } from './documents';
import { createFakeLocation } from './location';
import { MapView } from './MapView';
import { createFakeNetwork } from './network';
import { createFakePhotos } from './photos';
import { createFakePush } from './push';

const SECURE_KEY_PREFIX = 'fake-keychain.';

/** A stand-in for every service. Requests go to `apiUrl`, through the given transports if any. */
export function createDevServices(
  apiUrl: string,
  adapter: AxiosAdapter = getAdapter(['xhr', 'http', 'fetch']),
  openSocket: OpenSocket = openWebSocket,
) {
  const network = createFakeNetwork();
  const httpAdapter = network.wrapAdapter(adapter);
  const recordedErrors: Error[] = [];
  const copiedTexts: string[] = [];
  const sharedMessages: string[] = [];
  const sharedFiles: DownloadedFile[] = [];

  const services = {
    apiUrl,
    httpAdapter,
    openSocket,
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    network,
    crashReports: { recordError: (error) => void recordedErrors.push(error), setMemberId() {} },
    clipboard: { copyText: async (text) => void copiedTexts.push(text) },
    share: {
      shareText: async (message) => void sharedMessages.push(message),
      shareFile: async (file) => void sharedFiles.push(file),
      async shareRemoteFile({ uri, headers, ...file }) {
        const http = createAxios({ adapter: httpAdapter, headers, responseType: 'arraybuffer' });
        const { data } = await http.get(uri).catch((error: AxiosError) => {
          throw error.response ? toApiError(error) : error;
        });
        sharedFiles.push({ ...file, bytes: new Uint8Array(data) });
      },
      clearCache: async () => void sharedFiles.splice(0),
    },
    photos: createFakePhotos(),
    documents: createFakeDocuments(),
    // The bytes are the HTML itself, so that a test can read what was printed.
    print: { renderPdf: async (html) => new TextEncoder().encode(html) },
    push: createFakePush(apiUrl),
    location: createFakeLocation(),
    MapView,
    DateTimePicker,
  } satisfies Services;

  return { ...services, recordedErrors, copiedTexts, sharedMessages, sharedFiles };
}

export type DevServices = ReturnType<typeof createDevServices>;
