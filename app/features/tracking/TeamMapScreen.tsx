import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { TeamLocation } from '../../api/schema';
import {
  Avatar,
  Badge,
  Button,
  ChipRow,
  IconButton,
  isAccessDenied,
  ListRow,
  PagedList,
  SearchBar,
  Text,
  type EmptyStateProps,
} from '../../components';
import { MapScreen, MapSheet } from '../../components/map/MapScreen';
import { useStableBounds } from '../../components/map/useStableBounds';
import { useFormat, useTimeValue } from '../../hooks';
import { LOCATION_STATUSES } from '../../theme';
import { formatCount } from '../../utils/format';
import { getBounds } from '../../utils/geo';
import { matchesSearch } from '../../utils/text';
import { useTeamLocations } from './queries';
import {
  describeLocation,
  getLocationStatus,
  matchesFilter,
  LOCATION_FILTERS,
  type LocationFilter,
} from './teamLocations';
import { getTeamMarkers, hasPoint } from './teamMarkers';

const BOUNDS_MARGIN_M = 150;
const AGE_STEP_MS = 20_000;

const NO_TEAM: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No team yet',
  message: 'People who report to you show here.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  tone: 'grey',
  title: 'No matches',
  message: 'Try another name or filter.',
};

/** The latest position and status of each team member. */
export function TeamMapScreen() {
  const navigation = useNavigation();
  const format = useFormat();
  const query = useTeamLocations();
  const sheet = useRef<BottomSheet>(null);
  const sheetScrollable = useBottomSheetScrollableCreator();
  const now = useTimeValue((time) => time - (time % AGE_STEP_MS));
  const [filter, setFilter] = useState<LocationFilter>('all');
  /** Undefined while the search box is hidden. */
  const [search, setSearch] = useState<string>();
  const [clusterIds, setClusterIds] = useState<string[]>();
  const [metresPerPoint, setMetresPerPoint] = useState(1);

  const team = isAccessDenied(query.error) ? [] : (query.data ?? []);
  const members = team.filter(
    (member) =>
      matchesFilter(member, filter, now) &&
      matchesSearch(member.name, search ?? '') &&
      (clusterIds?.includes(member.member_id) ?? true),
  );
  const bounds = useStableBounds(
    getBounds(
      members.filter(hasPoint).map(({ point }) => point),
      BOUNDS_MARGIN_M,
    ),
    [filter, search, clusterIds, query.isFetchedAfterMount].join(),
  );
  const filterOptions = LOCATION_FILTERS.map(({ value, label }) => ({
    value,
    label: `${label} ${team.filter((member) => matchesFilter(member, value, now)).length}`,
  }));

  function openRoute({ member_id, name, clocked_in_at }: TeamLocation) {
    // A night shift's route belongs to the date on which it began.
    const date = clocked_in_at && format.toDate(clocked_in_at);
    navigation.navigate('Route', { memberId: member_id, memberName: name, date });
  }

  function toggleSearch() {
    const isOpening = search === undefined;
    setSearch(isOpening ? '' : undefined);
    setClusterIds(undefined);
    sheet.current?.snapToIndex(isOpening ? 2 : 1);
  }

  const markers = getTeamMarkers(members, {
    now,
    metresPerPoint,
    onMemberPress: openRoute,
    // Colleagues in one building never separate by zooming, so the list narrows to them as well.
    onClusterPress: (cluster) => setClusterIds(cluster.map(({ member_id }) => member_id)),
  });

  return (
    <MapScreen
      map={{
        bounds,
        markers,
        onScaleChange: setMetresPerPoint,
        accessibilityLabel: 'Map of your team',
      }}
      title={
        <Text weight="semibold" role="heading" className="px-4">
          Team Map
        </Text>
      }
      action={
        <IconButton
          icon={search === undefined ? 'search-outline' : 'close'}
          label={search === undefined ? 'Search' : 'Close search'}
          variant="floating"
          onPress={toggleSearch}
        />
      }
    >
      <MapSheet ref={sheet}>
        <View className="gap-2 px-4">
          {search !== undefined && (
            <SearchBar placeholder="Search your team" onSearch={setSearch} autoFocus />
          )}
          {clusterIds ? (
            <View className="flex-row items-center justify-between">
              <Text variant="section">{formatCount(members.length, 'member')} here</Text>
              <Button
                label="Show everyone"
                variant="text"
                isCompact
                onPress={() => setClusterIds(undefined)}
              />
            </View>
          ) : (
            team.length > 0 && (
              <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
            )
          )}
        </View>
        <PagedList
          query={{ data: query.data && members, error: query.error, refetch: query.refetch }}
          sheetScrollable={sheetScrollable}
          empty={team.length > 0 ? NO_MATCHES : NO_TEAM}
          getKey={({ member_id }) => member_id}
          renderItem={(member) => (
            <ListRow
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={describeLocation(member, now, format)}
              trailing={<Badge {...LOCATION_STATUSES[getLocationStatus(member, now)]} />}
              onPress={() => openRoute(member)}
            />
          )}
        />
      </MapSheet>
    </MapScreen>
  );
}
