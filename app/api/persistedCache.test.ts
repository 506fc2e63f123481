import AsyncStorage from '@react-native-async-storage/async-storage';

import { restartRuntime, startRuntime, type Launch } from '../../tests/support/runtime';

/** Fetches /me into the cache and waits for the throttled write. */
async function cacheMe({ runtime }: Launch) {
  await runtime.queryClient.prefetchQuery({
    queryKey: ['me'],
    queryFn: () => runtime.api.get('/me'),
  });
  await jest.advanceTimersByTimeAsync(2_000);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('keeps writing after the clock is set back', async () => {
  const { runtime } = await startRuntime();
  runtime.queryClient.setQueryData(['value'], 'before the change');
  await jest.advanceTimersByTimeAsync(2_000);

  jest.setSystemTime(Date.parse('2027-01-21T08:00:00Z'));
  runtime.queryClient.setQueryData(['value'], 'after the change');
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await AsyncStorage.getItem('daymark.cache')).toContain('after the change');
});

test('survives a failed refetch and a restart', async () => {
  const launch = await startRuntime();
  await cacheMe(launch);
  launch.services.network.setOnline(false);
  await cacheMe(launch);

  const { runtime } = await restartRuntime(launch);

  expect(runtime.queryClient.getQueryData(['me'])).toMatchObject({
    member: { name: 'Ana Ortiz' },
  });
});

test('drops data that the server has since denied', async () => {
  const launch = await startRuntime();
  await cacheMe(launch);
  launch.server.fail('get', '/me', 403);
  await cacheMe(launch);

  const { runtime } = await restartRuntime(launch);

  expect(runtime.queryClient.getQueryData(['me'])).toBeUndefined();
});

test('stores the other queries when one is too large', async () => {
  const launch = await startRuntime();
  launch.runtime.queryClient.setQueryData(['large'], 'x'.repeat(600_000));
  await cacheMe(launch);

  const { runtime } = await restartRuntime(launch);

  expect(runtime.queryClient.getQueriesData({}).map(([key]) => key)).toEqual([['me']]);
});

test('is cleared at sign-in, in case a restore finished after the sign-out', async () => {
  const { runtime, server } = await startRuntime({ shouldSignIn: false });
  runtime.queryClient.setQueryData(['me'], 'data of the previous member');

  await runtime.sessionStore.getState().signIn({ ...server.database, token: 'second-token' });

  expect(runtime.queryClient.getQueryData(['me'])).toBeUndefined();
});

test('is cleared at sign-out', async () => {
  const launch = await startRuntime();
  await cacheMe(launch);

  await launch.runtime.sessionStore.getState().signOut();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(launch.runtime.queryClient.getQueryData(['me'])).toBeUndefined();
  expect(await AsyncStorage.getItem('daymark.cache')).toBeNull();
});
