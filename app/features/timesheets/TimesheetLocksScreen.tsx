import { ListRow, PagedList, Screen } from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasPermission } from '../../utils/permissions';
import { describeLock } from './describeLock';
import { formatPeriod } from './period';
import { useLocks } from './queries';

/** Who locked and unlocked each period, and why. */
export function TimesheetLocksScreen({ navigation }: ScreenProps<'TimesheetLocks'>) {
  const format = useFormat();
  const isHr = hasPermission(useMember(), 'hr');
  const query = useLocks();

  return (
    <Screen title="Lock history" isScrollable={false}>
      <PagedList
        query={query}
        getKey={(lock) => lock.id}
        renderItem={(lock) => (
          <ListRow
            title={formatPeriod(lock)}
            subtitle={describeLock(lock, format)}
            icon={lock.unlocked_at ? 'lock-open-outline' : 'lock-closed-outline'}
            tone={lock.unlocked_at ? 'grey' : 'green'}
            onPress={
              isHr && !lock.unlocked_at
                ? () => navigation.navigate('UnlockTimesheets', { lockId: lock.id })
                : undefined
            }
          />
        )}
        empty={{
          icon: 'lock-open-outline',
          title: 'Nothing locked yet',
          message: 'HR locks a period once its hours are ready for payroll.',
        }}
      />
    </Screen>
  );
}
