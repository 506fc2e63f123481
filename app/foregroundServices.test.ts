import { QueryObserver } from '@tanstack/react-query';

import { setAppState } from '../tests/support/appState';
import { startRuntime, type RuntimeOptions } from '../tests/support/runtime';
import type { Runtime } from './runtime';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

let stopServices: () => void;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopServices());

async function startServices(options?: RuntimeOptions) {
  const context = await startRuntime(options);
  stopServices = context.runtime.startForegroundServices();
  await advanceTime();
  return context;
}

/** Mounts a loaded query with `key`, and returns the function that refetches it. */
function mountQuery({ queryClient }: Runtime, key: string) {
  const queryFn = jest.fn(async () => 1);
  const options = { queryKey: [key, 'list'], queryFn, initialData: 0, staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => {});
  return queryFn;
}

describe('live updates', () => {
  test('authenticate in the first message', async () => {
    const { server } = await startServices();
    expect(server.live.receivedMessages).toEqual(['{"token":"test-token"}']);
  });

  test('a burst refetches its topic and the Portal once, and nothing else', async () => {
    const { server, runtime } = await startServices();
    const fetchers = ['requests', 'portal', 'schedule'].map((key) => mountQuery(runtime, key));

    for (let count = 0; count < 20; count++) server.live.sendEvent({ topic: 'requests' });
    await advanceTime(1_000);

    expect(fetchers.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
  });

  test('`ready` refetches every query', async () => {
    const { server, runtime } = await startServices();
    const fetchSchedule = mountQuery(runtime, 'schedule');

    server.live.sendEvent({ topic: 'ready' });
    await advanceTime(1_000);

    expect(fetchSchedule).toHaveBeenCalledTimes(1);
  });

  test('a subscriber receives each event', async () => {
    const { server, runtime } = await startServices();
    const listener = jest.fn();
    runtime.live.subscribe(listener);

    server.live.sendEvent({ topic: 'schedule' });

    expect(listener).toHaveBeenCalledWith({ topic: 'schedule' });
  });

  test('the connection is open in the foreground only', async () => {
    const { server } = await startServices();

    await setAppState('background');
    expect(server.live.countConnections()).toBe(0);
    await setAppState('active');
    expect(server.live.countConnections()).toBe(1);
  });

  test('the retry delay grows with each failure', async () => {
    const { server } = await startServices();
    server.live.closeConnections(1006);
    await advanceTime(1_000);
    expect(server.live.countConnections()).toBe(1);

    server.live.closeConnections(1006);
    await advanceTime(999);
    expect(server.live.countConnections()).toBe(0);
    await advanceTime(1_001);
    expect(server.live.countConnections()).toBe(1);
  });

  test.each([
    { status: 401, connectionCount: 0, token: null },
    { status: 500, connectionCount: 1, token: 'test-token' },
  ])('after close code 4401 and a $status, the token is $token', async (expected) => {
    const { server, runtime } = await startServices();
    server.fail('get', '/me', expected.status);

    server.live.closeConnections(4401);
    await advanceTime(5_000);

    expect(runtime.sessionStore.getState().token).toBe(expected.token);
    expect(server.live.countConnections()).toBe(expected.connectionCount);
  });
});

describe('push', () => {
  test('registers each token once', async () => {
    const { server, services } = await startServices();
    const firstToken = await services.push.getToken();
    await setAppState('background');
    await setAppState('active');

    services.push.rotateToken();
    await advanceTime();

    const tokens = server.getRequests('put', '/device').map(({ body }) => body.token);
    expect(tokens).toEqual([firstToken, await services.push.getToken()]);
  });

  test('a registration that failed offline is retried at reconnection', async () => {
    const { server, services } = await startServices();
    services.network.setOnline(false);
    services.push.rotateToken();
    await advanceTime();

    services.network.setOnline(true);
    await advanceTime();

    expect(server.getRequests('put', '/device').at(-1)?.body.token).toBe(
      await services.push.getToken(),
    );
  });

  test('a tap while signed out opens nothing for the next member', async () => {
    const { runtime, services } = await startServices({ shouldSignIn: false });

    services.push.tapNotification({ title: 'Shift soon', body: '', link: { type: 'clock' } });

    expect(runtime.push.tapStore.getState().message).toBeNull();
  });

  test('an offline sign-out reaches the server once, after a restart', async () => {
    const { server, services, runtime } = await startServices();
    services.network.setOnline(false);
    await runtime.signOut();
    stopServices();
    runtime.dispose();
    await startServices({ server, services, shouldSignIn: false });
    expect(server.getRequests('post', '/auth/logout')).toEqual([]);

    for (const isOnline of [true, false, true]) {
      services.network.setOnline(isOnline);
      await advanceTime();
    }

    expect(server.getRequests('post', '/auth/logout')).toHaveLength(1);
  });
});
