import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { ScheduleBatch } from '../../../api/schema';
import {
  Badge,
  Button,
  DateLabel,
  ListRow,
  Notice,
  PagedList,
  Screen,
  SegmentedControl,
  Text,
  type QueryResult,
} from '../../../components';
import { useFormat, useIsOffline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { UNFILLED_REASONS } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { ScheduleGrid } from '../grid/ScheduleGrid';
import { formatWeek } from '../week';
import { groupPositions, type BatchRequest } from './preview';
import { useBatchPreview } from './useBatchPreview';

const NOTHING_TO_ADD: Record<BatchRequest['source'], string> = {
  autofill: 'There is nothing to add: every position is filled, or nobody is free.',
  copy: 'There is nothing to copy: last week has no shifts that fit this week’s empty days.',
};

function OpenPositions({ batch, query }: { batch: ScheduleBatch; query: QueryResult<unknown> }) {
  const today = useFormat().getToday();
  return (
    <PagedList
      query={{ ...query, data: groupPositions(batch.unfilled_positions) }}
      getKey={(group) => group.key}
      renderItem={({ date, template_name, message, reason, positionCount }) => (
        <ListRow
          title={template_name}
          subtitle={message}
          leading={<DateLabel date={date} isToday={date === today} />}
          trailing={<Badge label={`${positionCount} open`} tone={UNFILLED_REASONS[reason].tone} />}
        />
      )}
      empty={{
        icon: 'checkmark',
        tone: 'green',
        title: 'No open positions',
        message: 'Every position is filled.',
      }}
    />
  );
}

function BatchSummary({ batch, source }: { batch: ScheduleBatch; source: BatchRequest['source'] }) {
  const today = useFormat().getToday();
  if (batch.shifts.length === 0) return <Notice message={NOTHING_TO_ADD[source]} />;
  const pastCount = batch.shifts.filter(({ date }) => date < today).length;
  const shiftCount = formatCount(batch.shifts.length, 'new shift');
  const memberCount = formatCount(batch.members.length, 'person', 'people');
  return (
    <>
      <Text variant="secondary" className="text-center">
        {`${shiftCount} for ${memberCount}, outlined`}
      </Text>
      {pastCount > 0 && (
        <Notice
          tone="amber"
          message={`Includes ${formatCount(pastCount, 'shift')} in the past. Anyone who didn’t clock in then will show as absent.`}
        />
      )}
    </>
  );
}

/** Shows what auto-fill or copying last week would add, and applies it. */
export function SchedulePreviewScreen({ navigation, route }: ScreenProps<'SchedulePreview'>) {
  const { source, weekStart } = route.params;
  const isOffline = useIsOffline();
  const [view, setView] = useState<'grid' | 'open'>('grid');
  const { batch, query, apply } = useBatchPreview(route.params, () =>
    navigation.popTo('Schedule', { date: weekStart }),
  );
  const proposedShiftIds = useMemo(() => new Set(batch?.shifts.map(({ id }) => id)), [batch]);
  const openCount = batch?.unfilled_positions.length ?? 0;
  const views = [
    { value: 'grid', label: 'Week' },
    { value: 'open', label: formatCount(openCount, 'open position') },
  ] as const;

  return (
    <Screen
      title={source === 'copy' ? 'Copy last week' : 'Auto-fill preview'}
      isScrollable={false}
      footer={
        <Button
          label="Apply"
          icon="checkmark"
          isLoading={apply.isPending}
          isDisabled={isOffline || !query.data || proposedShiftIds.size === 0}
          onPress={() => apply.run()}
        />
      }
    >
      <View className="gap-2 px-4 pb-3">
        <Text variant="section" className="text-center">
          {formatWeek(weekStart)}
        </Text>
        {batch && <BatchSummary batch={batch} source={source} />}
        {query.error?.kind === 'refused' && (
          <Notice
            tone="red"
            message={Object.values(query.error.fields)[0] ?? query.error.message}
          />
        )}
        {openCount > 0 && <SegmentedControl options={views} value={view} onChange={setView} />}
      </View>
      {batch && openCount > 0 && view === 'open' ? (
        <OpenPositions batch={batch} query={query} />
      ) : (
        <ScheduleGrid
          weekStart={weekStart}
          query={query}
          proposedShiftIds={proposedShiftIds}
          empty={{
            icon: 'people-outline',
            title: 'Nobody to schedule',
            message: 'Go back and choose other people.',
          }}
        />
      )}
    </Screen>
  );
}
