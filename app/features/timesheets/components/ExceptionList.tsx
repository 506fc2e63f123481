import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ExceptionType, TimesheetException } from '../../../api/schema';
import {
  ListRow,
  PagedList,
  type EmptyStateProps,
  type IconName,
  type ListQuery,
} from '../../../components';
import { useMember } from '../../../hooks';
import type { StatusStyle } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';

const EXCEPTION_STYLES: Record<ExceptionType, StatusStyle & { icon: IconName }> = {
  missing_clock_out: { label: 'No clock-out', tone: 'amber', icon: 'log-out-outline' },
  missing_clock_in: { label: 'No clock-in', tone: 'amber', icon: 'log-in-outline' },
  absent: { label: 'Absent', tone: 'red', icon: 'close' },
  worked_on_leave: { label: 'Worked during leave', tone: 'violet', icon: 'sunny-outline' },
  pending_request: { label: 'Request awaiting approval', tone: 'blue', icon: 'hourglass-outline' },
  mock_location: { label: 'Simulated location', tone: 'orange', icon: 'location-outline' },
};

const RESOLVED_STATE: EmptyStateProps = {
  icon: 'checkmark-done-outline',
  tone: 'green',
  title: 'Nothing to resolve',
  message: 'No missing records, absences or open requests in this period.',
};

const LOCKED_STATE: EmptyStateProps = {
  icon: 'lock-closed-outline',
  tone: 'grey',
  title: 'Locked dates aren’t checked',
  message: 'Exceptions are listed only for dates that are not locked.',
};

interface ExceptionListProps {
  query: ListQuery<TimesheetException>;
  header: ReactNode;
  /** Whether any date of the period is locked. */
  hasLock: boolean;
}

/** What to resolve before payroll. Each row opens its request if the caller may, or else its day. */
export function ExceptionList({ query, header, hasLock }: ExceptionListProps) {
  const navigation = useNavigation();
  const caller = useMember();
  // The hr permission lists everyone's exceptions, but opens no correction, overtime or swap request.
  const canOpenRequests = caller.role === 'admin' || !caller.permissions.includes('hr');

  function openException({ request_id, member_id, name, date }: TimesheetException) {
    if (request_id && (canOpenRequests || member_id === caller.id))
      navigation.navigate('RequestDetail', { id: request_id });
    else navigation.navigate('Attendance', { memberId: member_id, memberName: name, date });
  }

  return (
    <PagedList
      query={query}
      header={header}
      getKey={({ member_id, date, type, request_id }) =>
        [member_id, date, type, request_id].join(' ')
      }
      renderItem={(exception) => {
        const { label, icon, tone } = EXCEPTION_STYLES[exception.type];
        return (
          <ListRow
            title={exception.name}
            subtitle={joinParts(formatDate(exception.date), label)}
            icon={icon}
            tone={tone}
            onPress={() => openException(exception)}
          />
        );
      }}
      empty={hasLock ? LOCKED_STATE : RESOLVED_STATE}
    />
  );
}
