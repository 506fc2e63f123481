import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Avatar, Badge, ListRow, PagedList } from '../../../components';
import { joinParts } from '../../../utils/text';
import { describeDeviations, describeWorkedTime } from '../figures';
import type { Period } from '../period';
import { useTimesheets } from '../queries';

interface MemberListProps {
  period: Period;
  header: ReactNode;
  /** Shows a focused search box in place of `header`. */
  isSearchOpen: boolean;
}

/** Each member's totals for `period`. */
export function MemberList({ period, header, isSearchOpen }: MemberListProps) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useTimesheets(period, search);

  return (
    <PagedList
      query={query}
      header={!isSearchOpen && header}
      search={
        isSearchOpen
          ? { placeholder: 'Search people', onSearch: setSearch, autoFocus: true }
          : undefined
      }
      getKey={(timesheet) => timesheet.member_id}
      renderItem={({ member_id, name, figures, exception_count }) => (
        <ListRow
          title={name}
          subtitle={joinParts(describeWorkedTime(figures), describeDeviations(figures))}
          leading={<Avatar name={name} />}
          trailing={
            exception_count > 0 ? (
              <Badge label={`${exception_count} to check`} tone="amber" />
            ) : undefined
          }
          onPress={() => navigation.navigate('Timesheet', { memberId: member_id, period })}
        />
      )}
      empty={{
        icon: 'people-outline',
        title: 'No timesheets',
        message: 'Nobody has shifts or hours in this period. Choose another.',
      }}
    />
  );
}
