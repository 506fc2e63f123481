import { useNavigation } from '@react-navigation/native';

import type { Absence } from '../../../api/schema';
import { Avatar, Badge, ListRow } from '../../../components';
import { REQUEST_STATES } from '../../../theme';
import { describeAbsence } from '../describeLeave';

/** A member's absences are unique by start date and half day. */
export function getAbsenceKey({ member_id, start_date, half_day_period }: Absence): string {
  return `${member_id} ${start_date} ${half_day_period}`;
}

/** Someone who is away. With `canOpen`, it opens their request if the caller may see it. */
export function AbsenceRow({ absence, canOpen }: { absence: Absence; canOpen?: boolean }) {
  const navigation = useNavigation();
  const { member_name, is_pending, request_id } = absence;
  return (
    <ListRow
      title={member_name}
      subtitle={describeAbsence(absence)}
      leading={<Avatar name={member_name} />}
      trailing={is_pending ? <Badge {...REQUEST_STATES.pending} /> : undefined}
      onPress={
        canOpen && request_id
          ? () => navigation.navigate('RequestDetail', { id: request_id })
          : undefined
      }
    />
  );
}
