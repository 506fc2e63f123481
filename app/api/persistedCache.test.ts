import AsyncStorage from '@react-native-async-storage/async-storage';

import { startRuntime } from '../../tests/support/runtime';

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
