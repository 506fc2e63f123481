import { useState } from 'react';
import { View } from 'react-native';

import type { TeamAttendance } from '../../api/schema';
import {
  Avatar,
  Badge,
  Button,
  ChipRow,
  IconButton,
  isAccessDenied,
  ListRow,
  PagedList,
  PeriodStepper,
  Screen,
  type EmptyStateProps,
} from '../../components';
import { useFormat, useMember, useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ATTENDANCE_STATUSES, PRESENCES, type StatusStyle } from '../../theme';
import { addDaysToDate, formatDate } from '../../utils/dates';
import { isManager } from '../../utils/permissions';
import { DaySheet } from './components/DaySheet';
import { describeTeamDay } from './describeDay';
import { useTeamAttendance } from './queries';
import { canViewRoute } from './routeAccess';
import { TEAM_FILTERS } from './teamFilters';

const NO_TEAM: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No team yet',
  message: 'People who report to you show here.',
};

const NO_FILTER_MATCHES: EmptyStateProps = {
  icon: 'filter-outline',
  tone: 'grey',
  title: 'No matches',
  message: 'Try another filter or day.',
};

function getBadgeStyle({ presence, day: { status } }: TeamAttendance): StatusStyle {
  return status && status !== 'normal' ? ATTENDANCE_STATUSES[status] : PRESENCES[presence];
}

function TeamRow({ member, onPress }: { member: TeamAttendance; onPress: () => void }) {
  const format = useFormat();
  return (
    <ListRow
      title={member.name}
      subtitle={describeTeamDay(member.day, format)}
      leading={<Avatar name={member.name} />}
      trailing={<Badge {...getBadgeStyle(member)} />}
      onPress={onPress}
    />
  );
}

/** Who in the caller's team is in, late, absent or expected on one day. */
export function TeamAttendanceScreen({ navigation }: ScreenProps<'TeamAttendance'>) {
  const caller = useMember();
  const today = useFormat().getToday();
  const [date, setDate] = useState(today);
  const [filterLabel, setFilterLabel] = useState('All');
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const team = useTeamAttendance(date);
  const { query, search } = useNameSearch(team, 'Search your team');
  const members = isAccessDenied(team.error) ? [] : (team.data ?? []);
  const filter = TEAM_FILTERS.find(({ label }) => label === filterLabel);
  const filterOptions = TEAM_FILTERS.flatMap(({ label, matches }) => {
    const memberCount = members.filter(matches).length;
    const isShown = memberCount > 0 || label === filterLabel;
    return isShown ? { value: label, label: `${label} ${memberCount}` } : [];
  });
  const selectedMember = members.find(({ member_id }) => member_id === selectedId);
  const memberParams = { memberId: selectedId, memberName: selectedMember?.name };

  function handleSelect({ member_id }: TeamAttendance) {
    setSelectedId(member_id);
    setIsSheetOpen(true);
  }

  function handleViewMonth() {
    setIsSheetOpen(false);
    navigation.navigate('Attendance', { ...memberParams, month: date.slice(0, 7) });
  }

  function handleViewRoute({ day }: TeamAttendance) {
    setIsSheetOpen(false);
    navigation.navigate('Route', { ...memberParams, date: day.date });
  }

  return (
    <Screen
      title="Team attendance"
      isScrollable={false}
      action={
        isManager(caller) && (
          <IconButton
            icon="map-outline"
            label="Team Map"
            onPress={() => navigation.navigate('TeamMap')}
          />
        )
      }
    >
      <View className="px-4 pb-2">
        <PeriodStepper
          unit="day"
          label={date === today ? `Today, ${formatDate(date, 'short')}` : formatDate(date, 'long')}
          isLast={date >= today}
          onStep={(offset) => setDate(addDaysToDate(date, offset))}
        />
        {members.length > 0 && (
          <ChipRow options={filterOptions} value={filterLabel} onChange={setFilterLabel} />
        )}
      </View>
      <PagedList
        query={{ ...query, data: query.data?.filter((member) => filter?.matches(member)) }}
        search={search}
        getKey={(member) => member.member_id}
        renderItem={(member) => <TeamRow member={member} onPress={() => handleSelect(member)} />}
        empty={members.length > 0 ? NO_FILTER_MATCHES : NO_TEAM}
      />
      {selectedMember && (
        <DaySheet
          day={selectedMember.day}
          memberName={selectedMember.name}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <View className="flex-row gap-2">
            <Button
              label="View month"
              variant="secondary"
              className="flex-1"
              onPress={handleViewMonth}
            />
            {canViewRoute(caller, selectedMember.member_id, selectedMember.day) && (
              <Button
                label="View route"
                variant="secondary"
                className="flex-1"
                onPress={() => handleViewRoute(selectedMember)}
              />
            )}
          </View>
        </DaySheet>
      )}
    </Screen>
  );
}
