import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { TimesheetLock } from '../../api/schema';
import {
  Badge,
  Button,
  PagedList,
  Screen,
  Text,
  Timeline,
  type TimelineItem,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ZonedFormat } from '../../utils/dates';
import { hasPermission } from '../../utils/permissions';
import { formatPeriod } from './period';
import { useLocks } from './queries';

function listEvents(lock: TimesheetLock, { formatDateTime }: ZonedFormat): TimelineItem[] {
  const locked: TimelineItem = {
    id: 'locked',
    icon: 'lock-closed-outline',
    tone: 'blue',
    title: `Locked by ${lock.locked_by_name}`,
    subtitle: formatDateTime(lock.locked_at),
  };
  if (!lock.unlocked_at) return [locked];
  const unlocked: TimelineItem = {
    id: 'unlocked',
    icon: 'lock-open-outline',
    tone: 'grey',
    title: `Unlocked by ${lock.unlocked_by_name}`,
    subtitle: formatDateTime(lock.unlocked_at),
    detail: <Text>{`“${lock.unlock_reason}”`}</Text>,
  };
  return [locked, unlocked];
}

function LockRow({ lock }: { lock: TimesheetLock }) {
  const navigation = useNavigation();
  const format = useFormat();
  const isHr = hasPermission(useMember(), 'hr');
  const isLocked = !lock.unlocked_at;
  return (
    <View className="gap-3 py-4">
      <View className="flex-row items-center gap-2">
        <Text variant="section" role="heading" className="flex-1">
          {formatPeriod(lock)}
        </Text>
        <Badge label={isLocked ? 'Locked' : 'Unlocked'} tone={isLocked ? 'blue' : 'grey'} />
      </View>
      <Timeline items={listEvents(lock, format)} />
      {isHr && isLocked && (
        <Button
          label="Unlock"
          icon="lock-open-outline"
          variant="secondary"
          onPress={() => navigation.navigate('UnlockTimesheets', { lockId: lock.id })}
        />
      )}
    </View>
  );
}

/** Who locked and unlocked each period, and why. */
export function TimesheetLocksScreen() {
  return (
    <Screen title="Lock history" isScrollable={false}>
      <PagedList
        query={useLocks()}
        header={
          <Text color="muted">
            A locked period keeps its figures. Later changes are listed as adjustments.
          </Text>
        }
        getKey={(lock) => lock.id}
        renderItem={(lock) => <LockRow lock={lock} />}
        empty={{
          icon: 'lock-open-outline',
          title: 'Nothing locked yet',
          message: 'HR locks a period once its hours are ready for payroll.',
        }}
      />
    </Screen>
  );
}
