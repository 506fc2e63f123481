import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPhone,
  getPositionAt,
  MINUTE_MS,
  START_TIME,
  type Phone,
} from '../../../tests/duty/phone';

let phone: Phone;
beforeEach(async () => {
  phone = await createPhone();
});
afterEach(() => phone.runtime.dispose());

const OUTSIDE_SITE = { code: 'outside_site', message: 'Outside site' };
const getStoredRecords = () => [...phone.server.records.values()];

async function clockInOffline() {
  phone.setSignal(false);
  return phone.submitRecord('in');
}

async function reconnect() {
  phone.setSignal(true);
  await phone.advanceTime(6_000);
}

test('an online clock-in uploads at once', async () => {
  expect(await phone.submitRecord('in')).toEqual({ status: 'uploaded' });
  expect(phone.getWaitingCount()).toBe(0);
});

test('an offline clock-in uploads on reconnect with its original time and a new sent_at', async () => {
  expect(await clockInOffline()).toEqual({ status: 'queued' });
  await phone.advanceTime(30 * MINUTE_MS);
  await reconnect();

  const body = getStoredRecords()[0]?.body;
  expect(body?.at).toBe(new Date(START_TIME).toISOString());
  expect(Date.parse(body?.sent_at ?? '')).toBeGreaterThan(START_TIME + 30 * MINUTE_MS);
});

test('a slow server leaves the record queued after 3 seconds', async () => {
  phone.server.getFault = () => 'stalled_response';
  const outcome = phone.submitRecord('in');
  await phone.advanceTime(3_000);
  expect(await outcome).toEqual({ status: 'queued' });
});

test('a record that storage rejects is reported and not sent', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await expect(phone.submitRecord('in')).rejects.toThrow('disk full');
  expect(phone.server.requests).toEqual([]);
});

test('records and points upload in the order in which they were made', async () => {
  await clockInOffline();
  await phone.moveTo(200);
  await phone.submitRecord('out');
  phone.server.requests.length = 0;
  await reconnect();
  expect(phone.server.requests.map(({ url, body }) => body.type ?? url)).toEqual([
    'in',
    '/track/batch',
    'out',
  ]);
});

test('a restart between queueing and uploading loses nothing', async () => {
  await clockInOffline();
  await phone.moveTo(200);
  phone.setSignal(true);
  phone.restart();
  await phone.advanceTime();
  expect([phone.server.records.size, phone.server.points.size]).toEqual([1, 1]);
});

test('a record whose response was lost is sent again with the same id', async () => {
  phone.server.getFault = () => 'lost_response';
  await phone.submitRecord('in');
  await reconnect();
  expect([
    phone.server.requests.length,
    phone.server.records.size,
    phone.getWaitingCount(),
  ]).toEqual([2, 1, 0]);
});

test('retries back off while the server fails', async () => {
  phone.server.getFault = () => ({ status: 500 });
  await phone.submitRecord('in');
  await phone.advanceTime(10 * MINUTE_MS);
  expect(phone.server.requests.length).toBeGreaterThan(5);
  expect(phone.server.requests.length).toBeLessThan(10);
});

test('returning to the foreground retries at once', async () => {
  phone.server.getFault = () => ({ status: 500 });
  await phone.submitRecord('in');
  phone.setSignal(true);
  await phone.setAppState('active');
  expect(phone.server.records.size).toBe(1);
});

test('a 401 keeps the record until the member signs in again', async () => {
  phone.server.getFault = () => ({
    status: 401,
    body: { code: 'unauthorised', message: 'Sign in' },
  });
  await phone.submitRecord('in');
  expect(phone.runtime.sessionStore.getState().member).toBeNull();

  phone.setSignal(true);
  await phone.signIn('ben');
  expect(phone.server.records.size).toBe(1);
});

test('a queue is never sent as another member', async () => {
  await clockInOffline();
  await phone.signOut();
  await phone.signIn('dara');
  await reconnect();
  expect(phone.server.records.size).toBe(0);

  await phone.signIn('ben');
  expect(getStoredRecords().map(({ token }) => token)).toEqual(['ben']);
});

test('an immediate refusal is returned to the caller and not kept', async () => {
  phone.server.getFault = () => ({ status: 422, body: OUTSIDE_SITE });
  expect(await phone.submitRecord('in')).toEqual({ status: 'refused', refusal: OUTSIDE_SITE });
  expect(phone.getQueue().entries).toEqual([]);
});

test('a later refusal is kept across a restart and does not block the queue', async () => {
  await clockInOffline();
  await phone.submitRecord('out');
  phone.server.getFault = ({ body }) =>
    body.type === 'in' ? { status: 422, body: OUTSIDE_SITE } : undefined;
  await phone.advanceTime(6_000);
  phone.restart();
  await phone.advanceTime();

  expect(phone.getQueue().entries).toMatchObject([{ kind: 'refused', refusal: OUTSIDE_SITE }]);
  expect(getStoredRecords().map(({ body }) => body.type)).toEqual(['out']);
});

test('an error page of a proxy is not a final refusal', async () => {
  phone.server.getFault = () => ({ status: 403, body: '<html>Blocked</html>' });
  expect(await phone.submitRecord('in')).toEqual({ status: 'queued' });
});

test('points of a session that the server does not know leave the queue', async () => {
  await phone.submitRecord('in');
  phone.server.getFault = () => ({
    status: 404,
    body: { code: 'not_found', message: 'Not found' },
  });
  await phone.moveTo(200);
  expect(phone.getQueue().entries).toEqual([]);
});

test('an offline clock-in and the newest 2,000 of 2,500 points upload', async () => {
  await clockInOffline();
  const route = Array.from({ length: 2_500 }, (_, index) => ({
    ...getPositionAt((index + 1) * 110),
    timestamp: START_TIME + (index + 1) * 5_000,
  }));
  jest.setSystemTime(START_TIME + 2_500 * 5_000);
  await phone.location.playRoute(route);
  await reconnect();

  expect(phone.server.records.size).toBe(1);
  expect([...phone.server.points.keys()]).toEqual(
    route.slice(500).map(({ timestamp }) => new Date(timestamp).toISOString()),
  );
});
