import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar, ListRow, PagedList } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { listChanges } from '../figures';
import type { Period } from '../period';
import { useAdjustments } from '../queries';

/** The locked days that have since changed, each with its locked and its current figures. */
export function AdjustmentList({ period, header }: { period: Period; header: ReactNode }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useAdjustments(period)}
      header={header}
      getKey={({ member_id, date }) => `${member_id} ${date}`}
      renderItem={({ member_id, name, date, locked, current }) => (
        <ListRow
          title={name}
          subtitle={[formatDate(date), ...listChanges(locked, current)].join('\n')}
          leading={<Avatar name={name} />}
          onPress={() =>
            navigation.navigate('Attendance', { memberId: member_id, memberName: name, date })
          }
        />
      )}
      empty={{
        icon: 'git-compare-outline',
        title: 'No adjustments',
        message:
          'Records and approvals that arrive after the lock show here, for the next payroll.',
      }}
    />
  );
}
