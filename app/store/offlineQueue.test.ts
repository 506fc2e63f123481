import AsyncStorage from '@react-native-async-storage/async-storage';

import { measureWrittenLength } from '../../tests/duty/phone';
import { countWaitingItems, createOfflineQueue } from './offlineQueue';

const RECORD = { id: 'first', type: 'in', at: '2027-01-21T09:00:00Z' } as const;

function createPoints(count: number, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) => ({
    at: new Date((firstIndex + index) * 1000).toISOString(),
    lat: -51.123456789012344,
    lng: -120.12345678901234,
    accuracy_m: 12.345678901234567,
    speed: 12.345678901234567,
  }));
}

const readAfterRestart = () => createOfflineQueue(AsyncStorage).readQueue('ben');

test('one point behind 2,000 others writes at most 32 kB', async () => {
  const queue = createOfflineQueue(AsyncStorage);
  await queue.enqueuePoints('ben', 'first', createPoints(2_099));
  const writtenLength = await measureWrittenLength(() =>
    queue.enqueuePoints('ben', 'first', createPoints(1, 2_099)),
  );
  expect(writtenLength).toBeGreaterThan(0);
  expect(writtenLength).toBeLessThanOrEqual(32_000);
});

test('eviction spares clock records', async () => {
  const queue = createOfflineQueue(AsyncStorage);
  await queue.enqueueItem('ben', { kind: 'clock', record: RECORD });
  await queue.enqueuePoints('ben', 'first', createPoints(2_450));
  const stored = await readAfterRestart();
  expect(stored.entries[0]).toMatchObject({ record: RECORD });
  expect(countWaitingItems(stored)).toBe(2_001);
});

test('concurrent writes all reach storage', async () => {
  const queue = createOfflineQueue(AsyncStorage);
  await Promise.all(createPoints(150).map((point) => queue.enqueuePoints('ben', 'first', [point])));
  expect(countWaitingItems(await readAfterRestart())).toBe(150);
});

test('a point appended during an upload survives its acknowledgement', async () => {
  const queue = createOfflineQueue(AsyncStorage);
  await queue.enqueuePoints('ben', 'first', createPoints(2));
  const { entries: sentEntries } = await queue.readQueue('ben');
  await queue.enqueuePoints('ben', 'first', createPoints(1, 2));
  await Promise.all(sentEntries.map((entry) => queue.acknowledgeEntry('ben', entry)));
  expect((await readAfterRestart()).entries).toMatchObject([{ points: createPoints(1, 2) }]);
});

test('a corrupt entry does not hide the others', async () => {
  await createOfflineQueue(AsyncStorage).enqueueItem('ben', { kind: 'clock', record: RECORD });
  await AsyncStorage.setItem('daymark.queue.v1.ben.entry.2', '{"kind":');
  expect((await readAfterRestart()).entries).toMatchObject([{ record: RECORD }]);
});

test('a failed read is retried instead of starting an empty queue', async () => {
  await createOfflineQueue(AsyncStorage).enqueueItem('ben', { kind: 'clock', record: RECORD });
  const queue = createOfflineQueue(AsyncStorage);
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('locked'));
  await expect(queue.readQueue('ben')).rejects.toThrow('locked');
  expect(countWaitingItems(await queue.readQueue('ben'))).toBe(1);
});
