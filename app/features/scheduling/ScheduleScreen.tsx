import { useCallback, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  PeriodStepper,
  Screen,
  SearchBar,
  SearchToggle,
  type EmptyStateProps,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { addDaysToDate, getWeekStart } from '../../utils/dates';
import { UndoNotice } from './batch/UndoNotice';
import { CellSheet } from './components/CellSheet';
import { ScheduleFilters, type ScheduleScope } from './components/ScheduleFilters';
import { ScheduleMenu } from './components/ScheduleMenu';
import type { ScheduleCell } from './grid/GridRow';
import { ScheduleGrid } from './grid/ScheduleGrid';
import { useSchedule } from './queries';
import { DAYS_PER_WEEK, formatWeek } from './week';

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  tone: 'grey',
  title: 'No matches',
  message: 'Try another name, filter or week.',
};

/** The weekly grid. Managers edit it; employees read it and offer their own shifts. */
export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>) {
  const isManager = useMember().role !== 'employee';
  const today = useFormat().getToday();
  const { date = today, memberId } = route.params ?? {};
  const weekStart = getWeekStart(date);
  const [scope, setScope] = useState<ScheduleScope>({ member_id: memberId });
  // Undefined while the search box is hidden.
  const [search, setSearch] = useState<string>();
  const [cell, setCell] = useState<ScheduleCell>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useSchedule({ week_start: weekStart, ...scope, q: search || undefined });
  const isSearchShown = search !== undefined;

  const handleSelect = useCallback((selectedCell: ScheduleCell) => {
    setCell(selectedCell);
    setIsSheetOpen(true);
  }, []);

  function showDate(nextDate: string) {
    navigation.setParams({ date: nextDate });
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen
      title="Schedule"
      isScrollable={false}
      secondaryAction={
        <SearchToggle
          isOpen={isSearchShown}
          onChange={(isOpen) => setSearch(isOpen ? '' : undefined)}
        />
      }
      action={<ScheduleMenu weekStart={weekStart} schedule={query.data} onShowDate={showDate} />}
      footer={
        isManager ? (
          <Button
            label="Auto-fill"
            icon="sparkles-outline"
            onPress={() =>
              navigation.navigate('Autofill', { weekStart, memberId: scope.member_id })
            }
          />
        ) : (
          <Button
            label="My upcoming shifts"
            onPress={() => navigation.navigate('UpcomingShifts')}
          />
        )
      }
    >
      <View className="-mt-2 gap-1 px-4 pb-2">
        <PeriodStepper
          unit="week"
          label={formatWeek(weekStart)}
          onStep={(offset) => showDate(addDaysToDate(weekStart, offset * DAYS_PER_WEEK))}
        />
        <ScheduleFilters
          scope={scope}
          memberName={query.data?.items[0]?.name}
          onChange={setScope}
        />
        {isSearchShown && <SearchBar placeholder="Search people" onSearch={setSearch} autoFocus />}
        <UndoNotice weekStart={weekStart} />
      </View>
      <ScheduleGrid
        weekStart={weekStart}
        query={query}
        empty={NO_MATCHES}
        isLoadingMore={query.isFetchingNextPage}
        onEndReached={handleEndReached}
        onSelect={handleSelect}
      />
      {cell && <CellSheet cell={cell} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
