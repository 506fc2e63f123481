import {
  createAuthSession,
  createPhone,
  getPositionAt,
  measureWrittenLength,
  MINUTE_MS,
  START_TIME,
  type Phone,
} from '../../../tests/duty/phone';

let phone: Phone;
beforeEach(async () => {
  phone = await createPhone();
});
afterEach(() => phone.runtime.dispose());

const getTrackingChanges = () =>
  phone.server.requests
    .filter(({ url }) => url.startsWith('/track/sessions/'))
    .map(({ body }) => body.tracking_enabled);

async function setSharing(isLocationSharingEnabled: boolean) {
  phone.runtime.preferencesStore.setState({ isLocationSharingEnabled });
  await phone.advanceTime();
}

async function setFieldFlag(isField: boolean) {
  const { member, organisation } = createAuthSession('ben');
  await phone.runtime.sessionStore
    .getState()
    .updateIdentity({ member: { ...member, is_field: isField }, organisation });
  await phone.advanceTime();
}

describe('at clock-in', () => {
  test('tracking starts and the record opens a session', async () => {
    await phone.submitRecord('in');
    expect(phone.location.isTracking()).toBe(true);
    expect(phone.server.requests).toMatchObject([{ body: { tracking_enabled: true } }]);
  });

  test.each<[string, () => unknown]>([
    ['background permission', () => phone.location.setAccess({ background: 'blocked' })],
    ['precise location', () => phone.location.setAccess({ isPrecise: false })],
    ['location services', () => phone.location.setAccess({ isServiceEnabled: false })],
    ['the field flag', () => setFieldFlag(false)],
    ['location sharing', () => setSharing(false)],
    [
      'the battery acknowledgement',
      () => phone.runtime.preferencesStore.setState({ hasAcknowledgedBatteryWarning: false }),
    ],
  ])('the record is saved untracked without %s', async (_name, removeCondition) => {
    await removeCondition();
    await phone.submitRecord('in');
    expect(phone.location.isTracking()).toBe(false);
    expect(phone.server.requests).toMatchObject([{ body: { tracking_enabled: false } }]);
  });

  test('a task that fails to start is reported to the server as paused', async () => {
    jest.spyOn(phone.location, 'startTracking').mockRejectedValue(new Error('service not allowed'));
    await phone.submitRecord('in');
    expect(getTrackingChanges()).toEqual([false]);
  });

  test('a record that completes in the background starts the task where the platform allows', async () => {
    const startTracking = jest.spyOn(phone.location, 'startTracking').mockResolvedValue();
    await phone.setAppState('background');
    await phone.submitRecord('in');
    expect(startTracking).toHaveBeenCalledTimes(1);
  });

  test('a start that is refused in the background pauses until the next foreground', async () => {
    jest.spyOn(phone.location, 'startTracking').mockRejectedValueOnce(new Error('in background'));
    await phone.setAppState('background');
    await phone.submitRecord('in');
    await phone.setAppState('active');
    expect(getTrackingChanges()).toEqual([false, true]);
  });

  test('a refusal stops tracking', async () => {
    phone.server.getFault = () => ({
      status: 422,
      body: { code: 'outside_site', message: 'Outside site' },
    });
    await phone.submitRecord('in');
    expect(phone.location.isTracking()).toBe(false);
  });
});

describe('on duty', () => {
  beforeEach(() => phone.submitRecord('in'));

  test.each<[string, () => Promise<unknown>]>([
    ['clock-out', () => phone.submitRecord('out')],
    ['sign-out', () => phone.signOut()],
    ['removal of the field flag', () => setFieldFlag(false)],
    ['a fix after 14 hours', () => phone.moveTo(200, 14 * 60 * MINUTE_MS + 1)],
    [
      'a foreground after 14 hours',
      () => phone.advanceTime(14 * 60 * MINUTE_MS).then(() => phone.setAppState('active')),
    ],
    [
      'a clock-out on another phone',
      () =>
        phone.runtime.duty.applyServerRecord({
          id: 'other',
          member_id: 'ben',
          type: 'out',
          at: '2027-01-21T09:00:01Z',
          in_fence: true,
          flags: [],
        }),
    ],
  ])('%s stops tracking', async (_name, endDuty) => {
    await endDuty();
    await phone.moveTo(400);
    expect(phone.location.isTracking()).toBe(false);
    expect([phone.server.points.size, phone.getWaitingCount()]).toEqual([0, 0]);
  });

  test('a closed session stays stopped after a restart', async () => {
    phone.server.isSessionOpen = false;
    await phone.moveTo(200);
    phone.restart();
    await phone.advanceTime();
    expect(phone.location.isTracking()).toBe(false);
  });

  test('the sharing toggle stops collection at once, also offline', async () => {
    phone.setSignal(false);
    await setSharing(false);
    expect(phone.location.isTracking()).toBe(false);
  });

  test('pause and resume reach the server through the queue', async () => {
    phone.setSignal(false);
    await setSharing(false);
    await setSharing(true);
    phone.server.requests.length = 0;
    phone.setSignal(true);
    await phone.advanceTime(6_000);
    expect(getTrackingChanges()).toEqual([false, true]);
  });

  test('a cached fix from a pause is dropped after resuming', async () => {
    await setSharing(false);
    await phone.advanceTime(10 * MINUTE_MS);
    await setSharing(true);
    await phone.location.playRoute([
      { ...getPositionAt(500), timestamp: START_TIME + 5 * MINUTE_MS },
    ]);
    expect([phone.server.points.size, phone.getWaitingCount()]).toEqual([0, 0]);
  });

  test('a task error after revocation pauses, and a foreground after a new grant resumes', async () => {
    phone.location.setAccess({ background: 'blocked' });
    await phone.location.emitTaskError();
    phone.location.setAccess({ background: 'granted' });
    await phone.setAppState('active');
    expect(getTrackingChanges()).toEqual([false, true]);
  });

  test('every foreground starts the task again', async () => {
    await phone.location.stopTracking();
    await phone.setAppState('active');
    expect(phone.location.isTracking()).toBe(true);
  });

  test('a refused restart leaves the running task on', async () => {
    jest.spyOn(phone.location, 'startTracking').mockRejectedValue(new Error('in background'));
    await phone.setAppState('active');
    expect(phone.location.isTracking()).toBe(true);
  });

  test('a headless launch uploads fixes with no component mounted and starts no task', async () => {
    const startTracking = jest.spyOn(phone.location, 'startTracking');
    await phone.advanceTime(MINUTE_MS);
    phone.restart('background');
    await phone.location.setPosition(getPositionAt(200));
    expect(phone.server.points.size).toBe(1);
    expect(startTracking).not.toHaveBeenCalled();
  });

  test('a locked keychain queues fixes and sends nothing', async () => {
    jest.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));
    phone.server.requests.length = 0;
    phone.restart('background');
    await phone.moveTo(200);
    expect([phone.getWaitingCount(), phone.server.requests.length]).toEqual([1, 0]);
  });

  test('a discarded fix causes no storage write and no request', async () => {
    await phone.advanceTime(2 * MINUTE_MS);
    const writtenLength = await measureWrittenLength(() =>
      phone.location.setPosition(getPositionAt(40)),
    );
    expect(writtenLength).toBe(0);
    expect(phone.server.requests).toHaveLength(1);
  });

  test('the last point before a stop uploads a minute after the previous upload', async () => {
    await phone.moveTo(150);
    await phone.moveTo(300, 20_000);
    expect(phone.server.points.size).toBe(1);
    await phone.moveTo(300, 40_000);
    expect(phone.server.points.size).toBe(2);
  });

  test('points upload at most once a minute, also when each fix is a headless launch', async () => {
    for (let step = 1; step <= 30; step += 1) {
      phone.restart('background');
      await phone.moveTo(step * 150, 10_000);
    }
    expect(phone.server.requests.filter(({ url }) => url === '/track/batch')).toHaveLength(5);
    expect(phone.server.points.size).toBe(30);
  });
});
