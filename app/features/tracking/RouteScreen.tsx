import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Route } from '../../api/schema';
import {
  Badge,
  EmptyState,
  IconButton,
  isAccessDenied,
  QueryState,
  Text,
  useBottomInset,
  type ButtonProps,
  type EmptyStateProps,
} from '../../components';
import { MapScreen, MapSheet } from '../../components/map/MapScreen';
import { useStableBounds } from '../../components/map/useStableBounds';
import { useFormat, useMember, useServices, useTimeValue } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { LOCATION_STATUSES, TRACKING_STATUSES, type StatusStyle } from '../../theme';
import { findCurrentWorkDate } from '../attendance/clock/dutyState';
import { useDutyState } from '../attendance/clock/useDutyState';
import { usePortal } from '../portal/queries';
import { DayStepper } from './components/DayStepper';
import { RouteDetails, RouteSkeleton } from './components/RouteDetails';
import { useRouteQuery } from './queries';
import { GAP_THRESHOLD_MS } from './routeGeometry';
import { getRouteShapes } from './routeShapes';

const NO_ROUTE: EmptyStateProps = {
  icon: 'navigate-outline',
  tone: 'violet',
  title: 'No route on this day',
  message: 'Routes run from clock-in to clock-out.',
};

function hasActivity({ records, sessions }: Route): boolean {
  return records.length > 0 || sessions.length > 0;
}

function isRouteLive(route: Route | undefined, now: number): boolean {
  const lastPoint = route?.tracking_status === 'active' ? route.points.at(-1) : undefined;
  return lastPoint !== undefined && now - Date.parse(lastPoint.at) <= GAP_THRESHOLD_MS;
}

function getRouteStatus({ tracking_status, points }: Route, isLive: boolean): StatusStyle {
  const isStale = tracking_status === 'active' && points.length > 0 && !isLive;
  return isStale ? LOCATION_STATUSES.no_signal : TRACKING_STATUSES[tracking_status];
}

/** One day's route, of the signed-in member or of a member of their team. */
export function RouteScreen({ navigation, route: { params } }: ScreenProps<'Route'>) {
  const { DateTimePicker } = useServices();
  const ownId = useMember().id;
  const memberId = params?.memberId ?? ownId;
  const isOwn = memberId === ownId;
  const format = useFormat();
  const today = format.getToday();
  const portal = usePortal().data;
  const duty = useDutyState(portal);
  const bottomInset = useBottomInset();
  const [date, setDate] = useState(() => {
    if (params?.date || !isOwn || !portal) return params?.date ?? today;
    // A night shift's route belongs to the date on which it began.
    return findCurrentWorkDate(duty, { portal, now: Date.now(), getDate: format.toDate });
  });
  const [isPickingDate, setIsPickingDate] = useState(false);

  const query = useRouteQuery(memberId, date);
  const route = isAccessDenied(query.error) ? undefined : query.data;
  const isLive = useTimeValue((now) => isRouteLive(route, now));
  const shapes = useMemo(() => route && getRouteShapes(route, isLive), [route, isLive]);
  // Cached data is fitted at once, and the first fresh response once more.
  const bounds = useStableBounds(shapes?.bounds ?? null, `${date} ${query.isFetchedAfterMount}`);

  const emptyAction: ButtonProps =
    isOwn && date === today && duty.status === 'off_duty'
      ? { label: 'Clock in', onPress: () => navigation.navigate('Clock') }
      : {
          label: 'Choose another date',
          variant: 'secondary',
          onPress: () => setIsPickingDate(true),
        };

  return (
    <MapScreen
      map={{ ...shapes, bounds, accessibilityLabel: 'Map of the route' }}
      title={<DayStepper date={date} today={today} onChange={setDate} />}
      action={
        <IconButton
          icon="calendar-outline"
          label="Choose a date"
          variant="floating"
          onPress={() => setIsPickingDate(true)}
        />
      }
    >
      <MapSheet>
        <BottomSheetScrollView>
          <View className="gap-3 px-4" style={{ paddingBottom: bottomInset + 16 }}>
            <View className="flex-row items-center gap-3">
              <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
                {isOwn ? 'My Route' : (params?.memberName ?? 'Route')}
              </Text>
              {route && hasActivity(route) && <Badge {...getRouteStatus(route, isLive)} />}
            </View>
            <QueryState query={query} skeleton={<RouteSkeleton />}>
              {(data) =>
                hasActivity(data) ? (
                  <RouteDetails route={data} isOwn={isOwn} />
                ) : (
                  <EmptyState {...NO_ROUTE} action={emptyAction} />
                )
              }
            </QueryState>
          </View>
        </BottomSheetScrollView>
      </MapSheet>
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          title="Route date"
          value={date}
          maximumDate={today}
          onConfirm={(pickedDate) => {
            setIsPickingDate(false);
            setDate(pickedDate);
          }}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </MapScreen>
  );
}
