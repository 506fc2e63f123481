import { useNavigation } from '@react-navigation/native';

import type { Booking, Resource } from '../../../api/schema';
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
import { buildSlots, getEarliestStart, HOUR_MS, type Slot } from './slots';

const TICK_MS = 30_000;

function ResourceDay({
  resource,
  date,
  bookings,
}: {
  resource: Resource;
  date: string;
  bookings: Booking[];
}) {
  const navigation = useNavigation();
  const format = useFormat();
  const earliestStart = useTimeValue(getEarliestStart, TICK_MS);
  const resourceBookings = bookings.filter(({ resource_id }) => resource_id === resource.id);
  const slots = buildSlots(date, resourceBookings, earliestStart, format);

  function handleBook({ start, end }: Slot) {
    navigation.navigate('BookingForm', {
      resource,
      span: { start, end: Math.min(end, start + HOUR_MS) },
    });
  }

  if (slots.length > 0) return <DayTimeline slots={slots} onBook={handleBook} />;
  return (
    <EmptyState
      icon="calendar-clear-outline"
      tone="grey"
      title="No bookings on this day"
      message="Choose today or a later day to book."
    />
  );
}

/** The day timeline of one room or vehicle at a time. */
export function BookingsScreen({ navigation, route }: ScreenProps<'Bookings'>) {
  const { getToday } = useFormat();
  const isAdmin = useMember().role === 'admin';
  const date = route.params?.date ?? getToday();
  const resourceId = route.params?.resourceId;
  const resources = useResources();
  const bookings = useBookings(date);
  const resource = resources.data?.find(({ id }) => id === resourceId) ?? resources.data?.[0];

  return (
    <Screen
      title="Bookings"
      onRefresh={() => Promise.all([resources.refetch(), bookings.refetch()])}
      action={
        isAdmin && (
          <IconButton
            icon="settings-outline"
            label="Rooms and vehicles"
            onPress={() => navigation.navigate('Resources')}
          />
        )
      }
    >
      <QueryState
        query={resources}
        skeleton={
          <>
            <ListSkeleton rowCount={1} />
            <DayTimelineSkeleton />
          </>
        }
      >
        {(allResources) =>
          resource ? (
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
              <QueryState query={bookings} skeleton={<DayTimelineSkeleton />}>
                {(dayBookings) => (
                  <ResourceDay resource={resource} date={date} bookings={dayBookings} />
                )}
              </QueryState>
            </>
          ) : (
            <EmptyState
              icon="easel-outline"
              title="Nothing to book yet"
              message={
                isAdmin
                  ? 'Add the rooms and vehicles that people share.'
                  : 'Ask an admin to add rooms and vehicles.'
              }
              action={
                isAdmin
                  ? {
                      label: 'Add a room or vehicle',
                      onPress: () => navigation.navigate('ResourceForm'),
                    }
                  : undefined
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
