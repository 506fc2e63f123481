import { useNavigation } from '@react-navigation/native';

import type { TimesheetLock } from '../../../api/schema';
import { Button } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { createId } from '../../../utils/createId';
import { formatPeriod, type Period } from '../period';
import { PERIOD_SCAN_TIMEOUT_MS } from '../queries';

interface LockButtonProps {
  period: Period;
  /** The active locks that overlap `period`. */
  locks: TimesheetLock[];
  hasExceptions: boolean;
}

const LOCK_EFFECT =
  'The figures stay as they are now. Anything that arrives later is listed as an adjustment.';

/** Locks `period`, or leads to unlocking what is locked in it. */
export function LockButton({ period, locks, hasExceptions }: LockButtonProps) {
  const api = useApi();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const lock = useApiAction({
    request: () =>
      api.post('/timesheets/locks', {
        body: { id: createId(), ...period },
        timeoutMs: PERIOD_SCAN_TIMEOUT_MS,
      }),
    confirmation: {
      title: `Lock ${formatPeriod(period)}?`,
      message: hasExceptions ? `Some exceptions are still open. ${LOCK_EFFECT}` : LOCK_EFFECT,
      confirmLabel: hasExceptions ? 'Lock anyway' : 'Lock period',
    },
    successMessage: 'Period locked',
  });
  const [firstLock] = locks;

  function handlePress() {
    if (!firstLock) void lock.run();
    else if (locks.length > 1) navigation.navigate('TimesheetLocks');
    else navigation.navigate('UnlockTimesheets', { lockId: firstLock.id });
  }

  return (
    <Button
      label={firstLock ? 'Unlock' : 'Lock'}
      icon={firstLock ? 'lock-open-outline' : 'lock-closed-outline'}
      variant="secondary"
      className="flex-1"
      isLoading={lock.isPending}
      isDisabled={isOffline}
      onPress={handlePress}
    />
  );
}
