import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  isAccessDenied,
  QueryState,
  Skeleton,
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
import { createShiftStyleLookup } from './shiftStyles';

interface ScheduleGridProps {
  weekStart: string;
  query: QueryResult<Schedule>;
  empty: EmptyStateProps;
  corner?: ReactNode;
  proposedShiftIds?: ReadonlySet<string>;
  isLoadingMore?: boolean;
  onEndReached?: () => void;
  /** Must be stable, or every row renders again. Without it the grid is read-only. */
  onSelect?: (cell: ScheduleCell) => void;
}

const SKELETON_ROW_COUNT = 6;

function SkeletonRows({ dates, rowCount }: { dates: string[]; rowCount: number }) {
  return (
    <View className="bg-surface px-1">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-0.5 py-0.5">
          <Skeleton className="mx-2.5 h-7 w-7 rounded-full" />
          {dates.map((date) => (
            <Skeleton key={date} className="h-[52px] flex-1 rounded-lg" />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A virtualised week of members by days, under a fixed row of dates. */
export function ScheduleGrid({
  weekStart,
  query,
  empty,
  corner,
  proposedShiftIds,
  isLoadingMore,
  onEndReached,
  onSelect,
}: ScheduleGridProps) {
  const format = useFormat();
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
    <View className="flex-1 px-3">
      <GridHeader dates={dates} coverage={schedule?.coverage ?? []} corner={corner} />
      <FlashList
        {...refresh}
        data={schedule?.items}
        keyExtractor={(row) => row.member_id}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className="bg-surface">
            <QueryState
              query={query}
              skeleton={<SkeletonRows dates={dates} rowCount={SKELETON_ROW_COUNT} />}
            >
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
            {isLoadingMore && <SkeletonRows dates={dates} rowCount={1} />}
            <View className="mb-3 h-3 rounded-b-card bg-surface" />
            {schedule && <GridLegend schedule={schedule} />}
          </View>
        }
      />
    </View>
  );
}
