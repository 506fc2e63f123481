import { configure } from '@testing-library/react-native';

import { createApi } from '../../../app/api/client';
import { createSessionStore } from '../../../app/store/sessionStore';
import { createDevServices } from '../../../dev/services';
import { startScratchServer, type DevServer } from '../../../scripts/devServer';

/** A Monday on which London time equals UTC. Every test starts on it at 08:00. */
export const TEST_DATE = '2027-01-11';

// Node 20 has no WebSocket.
Object.assign(globalThis, { WebSocket: jest.requireActual('ws') });

configure({ asyncUtilTimeout: 10_000 });

// The server has one clock, so each test file that imports this module gets its own server.
let server: DevServer;

beforeAll(async () => {
  server = await startScratchServer();
  // Only Date is faked, and it keeps running.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
});

beforeEach(() => setTime('08:00'));

afterAll(async () => {
  jest.useRealTimers();
  await server.stop();
});

async function setClocks(now: Date) {
  const body = JSON.stringify({ now });
  const response = await fetch(`${server.url}/dev/clock`, { method: 'PUT', body });
  if (!response.ok) throw new Error(`PUT /dev/clock returned ${response.status}`);
  jest.setSystemTime(now);
}

/** Sets the clocks of the phone and the server to `time` (HH:MM, UTC) on `date`. */
export function setTime(time: string, date = TEST_DATE) {
  return setClocks(new Date(`${date}T${time}:00Z`));
}

/** Moves the clocks of the phone and the server forward. */
export function advanceTime(durationMs: number) {
  return setClocks(new Date(Date.now() + durationMs));
}

/** Creates the stand-ins of one phone, whose requests go to the real server. */
export function createPhoneServices() {
  return createDevServices(server.url);
}

/** Creates a client that is independent of the rendered app, to arrange and inspect data. */
export function createClient(token: string | null = null) {
  const { apiUrl, httpAdapter, secureStorage } = createPhoneServices();
  const sessionStore = createSessionStore(secureStorage, console.error);
  sessionStore.setState({ token, isHydrated: true });
  return createApi({ baseUrl: apiUrl, adapter: httpAdapter, sessionStore, onUnreachable() {} });
}
