import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';

import type { AuthSession, ClockType } from '../../app/api/schema';
import { createRuntime } from '../../app/runtime';
import type { Services } from '../../app/services';
import { countWaitingItems, EMPTY_QUEUE } from '../../app/store/offlineQueue';
import { applyOffset } from '../../app/utils/geo';
import { buildMember, buildOrganisation } from '../../dev/memory-server/fixtures';
import { createDevServices } from '../../dev/services';
import { createFakeLocation } from '../../dev/services/location';
import { createStubServer } from './stubServer';

export const START_TIME = Date.parse('2027-01-21T09:00:00Z');
export const MINUTE_MS = 60_000;
const ORIGIN = { lat: 51.5, lng: -0.12 };

/** The position `distanceM` north of where the phone starts. */
export const getPositionAt = (distanceM: number) => applyOffset(ORIGIN, { x: 0, y: distanceM });

/** A session of a field member whose id and token are both `name`. */
export function createAuthSession(name: string): AuthSession {
  return {
    token: name,
    member: buildMember({
      id: name,
      user_id: name,
      name,
      email: `${name}@acme.test`,
      is_field: true,
    }),
    organisation: buildOrganisation(),
  };
}

/** The number of characters that `action` writes to the queue's and the tracker's storage. */
export async function measureWrittenLength(action: () => Promise<unknown>): Promise<number> {
  const { mock } = jest.mocked(AsyncStorage.setItem);
  const firstCallIndex = mock.calls.length;
  await action();
  return mock.calls
    .slice(firstCallIndex)
    .reduce((sum, [key, value]) => sum + key.length + value.length, 0);
}

/**
 * The app's runtime with no component mounted, under fake timers. Ben is signed in and may be
 * tracked. Storage, the location task and the server outlive `restart`.
 */
export async function createPhone() {
  jest.useFakeTimers({ now: START_TIME });
  const server = createStubServer();
  const location = createFakeLocation(ORIGIN);
  const secrets = new Map<string, string>();
  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = 'active';

  const services: Services = {
    ...createDevServices(''),
    httpAdapter: server.adapter,
    location,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    network: { isOnline: async () => true, subscribe: () => () => {} },
    crashReports: { recordError: jest.fn(), setMemberId: jest.fn() },
  };

  function launchRuntime() {
    const runtime = createRuntime(services);
    location.defineLocationTask(runtime.duty);
    return runtime;
  }

  const phone = {
    server,
    location,
    services,
    runtime: launchRuntime(),

    advanceTime: (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs),

    /** Starts a new process. It does not wait for storage, as a headless launch does not. */
    restart(state: AppStateStatus = 'active') {
      phone.runtime.dispose();
      AppState.currentState = state;
      phone.runtime = launchRuntime();
    },

    async setAppState(state: AppStateStatus) {
      AppState.currentState = state;
      appStateListeners.forEach((listener) => listener(state));
      await phone.advanceTime();
    },

    async signIn(name: string) {
      await phone.runtime.sessionStore.getState().signIn(createAuthSession(name));
      await phone.advanceTime();
    },

    async signOut() {
      await phone.runtime.sessionStore.getState().signOut();
      await phone.advanceTime();
    },

    setSignal(hasSignal: boolean) {
      server.getFault = () => (hasSignal ? undefined : 'no_signal');
    },

    submitRecord(type: ClockType, note = '') {
      const fix = { ...ORIGIN, timestamp: Date.now(), accuracyM: 9, speed: null, isMock: false };
      return phone.runtime.duty.submitClockRecord({ type, fix, note });
    },

    /** Lets `durationMs` pass, then reports a fix `distanceM` north of the start. */
    async moveTo(distanceM: number, durationMs = MINUTE_MS) {
      await phone.advanceTime(durationMs);
      await location.setPosition(getPositionAt(distanceM));
    },

    getQueue: (memberId = 'ben') =>
      phone.runtime.duty.queueStore.getState()[memberId] ?? EMPTY_QUEUE,
    getWaitingCount: (memberId = 'ben') => countWaitingItems(phone.getQueue(memberId)),
  };

  await phone.runtime.ready;
  location.setAccess({ foreground: 'granted', background: 'granted' });
  phone.runtime.preferencesStore.setState({ hasAcknowledgedBatteryWarning: true });
  await phone.signIn('ben');
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
