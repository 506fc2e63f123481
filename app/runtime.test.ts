import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { buildMember, HttpError } from '../dev/memory-server';
import { restartRuntime, startRuntime } from '../tests/support/runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('session', () => {
  test('notifies no subscriber when a refetched identity is unchanged', async () => {
    const { runtime } = await startRuntime();
    const listener = jest.fn();
    runtime.sessionStore.subscribe(listener);

    await runtime.sessionStore.getState().updateIdentity(await runtime.api.get('/me'));

    expect(listener).not.toHaveBeenCalled();
  });

  test('survives a restart', async () => {
    const { runtime } = await restartRuntime(await startRuntime());

    expect(runtime.sessionStore.getState()).toMatchObject({
      token: 'test-token',
      member: { name: 'Ana Ortiz' },
    });
  });

  test('ends at a 401', async () => {
    const launch = await startRuntime();
    launch.server.fail('get', '/me', 401);

    await expect(launch.runtime.api.get('/me')).rejects.toMatchObject({ kind: 'unauthorised' });

    expect(launch.runtime.sessionStore.getState().member).toBeNull();
    expect(await launch.services.secureStorage.getItem('daymark.token')).toBeNull();
  });

  test('survives a late 401 for an earlier token', async () => {
    const { runtime, server } = await startRuntime();
    server.handle('get', '/me', async () => {
      await runtime.sessionStore.getState().signIn({ ...server.database, token: 'second-token' });
      throw new HttpError(401);
    });

    await expect(runtime.api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(runtime.sessionStore.getState().token).toBe('second-token');
  });

  test('survives a locked keychain, and sends nothing until the token is readable', async () => {
    const launch = await startRuntime();
    const readToken = jest
      .spyOn(launch.services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('locked'));
    const { runtime, server } = await restartRuntime(launch);

    await expect(runtime.api.get('/me')).rejects.toMatchObject({ kind: 'offline' });
    expect(server.getRequests('get', '/me')).toEqual([]);

    readToken.mockRestore();
    await runtime.api.get('/me');
    expect(runtime.sessionStore.getState().token).toBe('test-token');
  });

  test('deletes a token that outlived a reinstall', async () => {
    const launch = await startRuntime();
    await AsyncStorage.removeItem('daymark.identity');

    const { services } = await restartRuntime(launch);

    expect(await services.secureStorage.getItem('daymark.token')).toBeNull();
  });

  test('ignores the details of another member', async () => {
    const { runtime, server } = await startRuntime();

    await runtime.sessionStore
      .getState()
      .updateIdentity({ ...server.database, member: buildMember() });

    expect(runtime.sessionStore.getState().member?.id).toBe(server.database.member.id);
  });
});

test('sign-out deletes the cached photos, except that of a chat draft', async () => {
  const { runtime, services } = await startRuntime();
  const clearCache = jest.spyOn(services.photos, 'clearCache');
  const photo = { id: 'photo', uri: 'file:///cache/draft.jpg', formPart: new Blob() };
  runtime.outbox.draftStore.setState({ thread: { text: '', photo } });

  await runtime.signOut();

  expect(clearCache).toHaveBeenCalledWith([photo.uri]);
});

describe('API client', () => {
  test.each([
    [undefined, 15_000],
    [10_000, 10_000],
  ])(
    'with timeoutMs %s gives the transport a timeout of %i',
    async (timeoutMs, expectedTimeout) => {
      const launch = await startRuntime();
      const adapter = jest.spyOn(launch.services, 'httpAdapter');
      const { runtime } = await restartRuntime(launch);

      await runtime.api.get('/me', { timeoutMs });

      expect(adapter.mock.lastCall?.[0].timeout).toBe(expectedTimeout);
    },
  );

  test('is offline while the server is unreachable, and recovers by itself', async () => {
    const { runtime, server } = await startRuntime();
    const restoreRoute = server.fail('get', '/healthz', 502);

    await expect(runtime.api.get('/healthz')).rejects.toMatchObject({ kind: 'offline' });
    await jest.advanceTimersByTimeAsync(20_000);
    expect(onlineManager.isOnline()).toBe(false);

    restoreRoute();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(onlineManager.isOnline()).toBe(true);
  });
});
