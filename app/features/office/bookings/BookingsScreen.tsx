import { useNavigation } from '@react-navigation/native';

import {
  EmptyState,
  IconButton,
  ListCard,
  ListSkeleton,
  QueryState,
  Screen,
} from '../../../components';
import { useFormat, useMember, useTimeValue } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useBookings, useResources } from '../queries';
import { DayPicker } from './DayPicker';
import { DayTimeline, DayTimelineSkeleton } from './DayTimeline';
import { ResourcePicker } from './ResourcePicker';
import { buildSlots, getEarliestStart, HOUR_MS } from './slots';

const TITLE = 'Bookings';
const TICK_MS = 30_000;

const SKELETON = (
  <>
    <ListSkeleton rowCount={1} />
    <DayTimelineSkeleton />
  </>
);

function NoResources({ canAdd }: { canAdd: boolean }) {
  const navigation = useNavigation();
  const add = {
    label: 'Add a room or vehicle',
    onPress: () => navigation.navigate('ResourceForm'),
  };
  return (
    <EmptyState
      icon="easel-outline"
      title="Nothing to book yet"
      message={
        canAdd
          ? 'Add the rooms and vehicles that people share.'
          : 'Ask an admin to add rooms and vehicles.'
      }
      action={canAdd ? add : undefined}
    />
  );
}

/** The day timeline of one room or vehicle at a time. */
export function BookingsScreen({ navigation, route }: ScreenProps<'Bookings'>) {
  const format = useFormat();
  const isAdmin = useMember().role === 'admin';
  const earliestStart = useTimeValue(getEarliestStart, TICK_MS);
  const date = route.params?.date ?? format.getToday();
  const resourceId = route.params?.resourceId;
  const resources = useResources();
  const bookings = useBookings(date);
  const allResources = resources.data ?? [];
  const resource = allResources.find(({ id }) => id === resourceId) ?? allResources[0];
  const settingsButton = isAdmin && (
    <IconButton
      icon="settings-outline"
      label="Rooms and vehicles"
      onPress={() => navigation.navigate('Resources')}
    />
  );

  if (!resource) {
    return (
      <Screen title={TITLE} action={settingsButton} onRefresh={resources.refetch}>
        <QueryState query={resources} skeleton={SKELETON}>
          {() => <NoResources canAdd={isAdmin} />}
        </QueryState>
      </Screen>
    );
  }

  const resourceBookings = bookings.data?.filter(({ resource_id }) => resource_id === resource.id);
  return (
    <Screen title={TITLE} action={settingsButton} isScrollable={false}>
      <DayTimeline
        query={{
          ...bookings,
          data: resourceBookings && buildSlots(date, resourceBookings, earliestStart, format),
          refetch: () => Promise.all([resources.refetch(), bookings.refetch()]),
        }}
        header={
          <>
            <ListCard>
              <ResourcePicker
                resources={allResources}
                resource={resource}
                onChange={(id) => navigation.setParams({ resourceId: id })}
              />
            </ListCard>
            <DayPicker
              date={date}
              onChange={(nextDate) => navigation.setParams({ date: nextDate })}
            />
          </>
        }
        onBook={({ start, end }) =>
          navigation.navigate('BookingForm', {
            resource,
            span: { start, end: Math.min(end, start + HOUR_MS) },
          })
        }
      />
    </Screen>
  );
}
