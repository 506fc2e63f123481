import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Booking } from '../../../api/schema';
import {
  Card,
  Icon,
  IconButton,
  JoinedText,
  PagedList,
  Skeleton,
  Text,
  type ListQuery,
} from '../../../components';
import { useApi, useApiAction, useFormat, useIsOffline, useMember } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { formatBookingTimes, HOUR_MS, type Slot } from './slots';

const HOUR_HEIGHT = 52;
const MAX_BLOCK_HEIGHT = 4 * HOUR_HEIGHT;

function BookingBlock({ booking, durationMs }: { booking: Booking; durationMs: number }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const isOwn = booking.member.id === useMember().id;
  const times = formatBookingTimes(booking, useFormat());
  const cancel = useApiAction({
    request: () => api.delete('/bookings/{id}', { path: { id: booking.id } }),
    confirmation: {
      title: `Cancel ${booking.title}?`,
      message: isOwn ? `${times} becomes free for others.` : `${booking.member.name} will be told.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    },
    successMessage: 'Booking cancelled',
  });
  return (
    <View
      className={clsx(
        'my-2 flex-row overflow-hidden rounded-control',
        isOwn ? 'bg-blue-tint' : 'bg-grey-tint',
      )}
      style={{ minHeight: Math.min(MAX_BLOCK_HEIGHT, (durationMs / HOUR_MS) * HOUR_HEIGHT) }}
    >
      <View className={clsx('w-1', isOwn ? 'bg-blue' : 'bg-grey')} />
      <View className="flex-1 px-3 py-2">
        <Text weight="semibold" numberOfLines={2}>
          {booking.title}
        </Text>
        <JoinedText variant="secondary" color={isOwn ? 'blue' : 'grey'} numberOfLines={2}>
          {joinParts(times, isOwn ? 'You' : booking.member.name)}
        </JoinedText>
      </View>
      {booking.can_cancel && (
        <IconButton
          icon="close"
          label={`Cancel ${booking.title}`}
          variant="plain"
          color="muted"
          isDisabled={isOffline || cancel.isPending}
          onPress={() => cancel.run()}
        />
      )}
    </View>
  );
}

function FreeSlot({ slot, onPress }: { slot: Slot; onPress: () => void }) {
  const { formatTime } = useFormat();
  const isOneHour = slot.end - slot.start === HOUR_MS;
  return (
    <Pressable
      role="button"
      aria-label={`Book ${formatTime(slot.start)}, free until ${formatTime(slot.end)}`}
      onPress={onPress}
      className="flex-row items-center px-3 active:opacity-50"
      style={{ minHeight: HOUR_HEIGHT }}
    >
      <Text variant="secondary" className="flex-1">
        {isOneHour ? 'Free' : `Free until ${formatTime(slot.end)}`}
      </Text>
      <Icon name="add" color="blue" />
    </Pressable>
  );
}

function SlotRow({ slot, onBook }: { slot: Slot; onBook: (slot: Slot) => void }) {
  const { formatTime } = useFormat();
  const { booking, start, end } = slot;
  return (
    <View className="flex-row">
      <Text
        variant="secondary"
        color="foreground"
        weight="medium"
        isTabular
        className="w-1/5 pr-1 pt-[17px]"
      >
        {formatTime(start)}
      </Text>
      <View className="flex-1">
        {booking ? (
          <BookingBlock key={booking.id} booking={booking} durationMs={end - start} />
        ) : (
          <FreeSlot slot={slot} onPress={() => onBook(slot)} />
        )}
      </View>
    </View>
  );
}

interface DayTimelineProps {
  query: ListQuery<Slot>;
  header: ReactNode;
  /** Called with a free slot that was pressed. */
  onBook: (slot: Slot) => void;
}

/** A `PagedList` of one resource's day. */
export function DayTimeline({ query, header, onBook }: DayTimelineProps) {
  return (
    <PagedList
      query={query}
      header={header}
      skeleton={<DayTimelineSkeleton />}
      getKey={(slot) => slot.booking?.id ?? String(slot.start)}
      renderItem={(slot) => <SlotRow slot={slot} onBook={onBook} />}
      empty={{
        icon: 'calendar-clear-outline',
        tone: 'grey',
        title: 'No bookings on this day',
        message: 'Choose today or a later day to book.',
      }}
    />
  );
}

/** The loading state of a `DayTimeline`. */
export function DayTimelineSkeleton() {
  return (
    <Card className="gap-3">
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} className="flex-row gap-5">
          <Skeleton className="h-3 w-10 rounded-full" />
          <Skeleton className="h-10 flex-1 rounded-control" />
        </View>
      ))}
    </Card>
  );
}
