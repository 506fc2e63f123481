import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useMemo } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  isAccessDenied,
  ListCell,
  QueryState,
  type EmptyStateProps,
  type QueryResult,
} from '../../../components';
import { useFormat, useRefresh } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import type { Schedule } from '../queries';
import { listWeekDates } from '../week';
import { GridHeader } from './GridHeader';
import { GridLegend } from './GridLegend';
import { GridRow, type ScheduleCell } from './GridRow';
import { GridSkeleton } from './GridSkeleton';
import { createShiftStyleLookup } from './shiftStyles';
import { useIsNarrowGrid } from './useIsNarrowGrid';

interface ScheduleGridProps {
  weekStart: string;
  query: QueryResult<Schedule>;
  empty: EmptyStateProps;
  proposedShiftIds?: ReadonlySet<string>;
  isLoadingMore?: boolean;
  onEndReached?: () => void;
  /** Must be stable, or every row renders again. Without it the grid is read-only. */
  onSelect?: (cell: ScheduleCell) => void;
}

const SKELETON_ROW_COUNT = 6;

/** A virtualised week of members by days, under a fixed row of dates. */
export function ScheduleGrid({
  weekStart,
  query,
  empty,
  proposedShiftIds,
  isLoadingMore,
  onEndReached,
  onSelect,
}: ScheduleGridProps) {
  const format = useFormat();
  const isNarrow = useIsNarrowGrid();
  const refresh = useRefresh(query.refetch);
  const schedule = isAccessDenied(query.error) ? undefined : query.data;
  const templates = schedule?.templates;
  const dates = useMemo(() => listWeekDates(weekStart), [weekStart]);
  const columns = useMemo(
    () => dates.map((date) => ({ date, label: formatDate(date, 'long') })),
    [dates],
  );
  const getShiftStyle = useMemo(
    () => createShiftStyleLookup(templates ?? [], format),
    [templates, format],
  );

  return (
    <View className={clsx('flex-1', isNarrow ? 'px-1' : 'px-3')}>
      <GridHeader dates={dates} coverage={schedule?.coverage ?? []} />
      <FlashList
        {...refresh}
        data={schedule?.items}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => row.member_id}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className="bg-surface">
            <QueryState query={query} skeleton={<GridSkeleton rowCount={SKELETON_ROW_COUNT} />}>
              {({ items }) => items.length === 0 && <EmptyState {...empty} />}
            </QueryState>
          </View>
        }
        renderItem={({ item }) => (
          <GridRow
            row={item}
            columns={columns}
            getShiftStyle={getShiftStyle}
            proposedShiftIds={proposedShiftIds}
            onSelect={onSelect}
          />
        )}
        ListFooterComponent={
          <View className="pb-4">
            {isLoadingMore && <GridSkeleton rowCount={1} />}
            <View className="mb-3 h-3 rounded-b-card bg-surface" />
            {schedule && schedule.items.length > 0 && <GridLegend schedule={schedule} />}
          </View>
        }
      />
    </View>
  );
}
