import type { Site } from '../../api/schema';
import { Button, ListRow, ListSkeleton, PagedList, Screen, Skeleton } from '../../components';
import { MapPreview } from '../../components/map/MapPreview';
import { useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDistance } from '../../utils/format';
import { getBounds } from '../../utils/geo';
import { useSites } from './queries';

const MAP_MARGIN_M = 500;
const MAX_MARKER_COUNT = 50;

function SitesMap({ sites }: { sites: Site[] }) {
  return (
    <MapPreview
      accessibilityLabel="Map of the sites"
      bounds={getBounds(sites, MAP_MARGIN_M)}
      circles={sites.map((site) => ({ id: site.id, center: site, radiusM: site.radius_m }))}
      markers={sites.map((site) => ({
        id: site.id,
        kind: 'pin',
        position: site,
        accessibilityLabel: site.name,
      }))}
    />
  );
}

/** The places where members clock in. */
export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const list = useNameSearch(useSites(), 'Search sites');
  const mappedSites = list.query.data?.slice(0, MAX_MARKER_COUNT) ?? [];

  return (
    <Screen
      title="Sites"
      isScrollable={false}
      footer={
        <Button label="Add a site" icon="add" onPress={() => navigation.navigate('SiteForm')} />
      }
    >
      <PagedList
        {...list}
        header={mappedSites.length > 0 && <SitesMap sites={mappedSites} />}
        skeleton={
          <>
            <Skeleton className="h-44 rounded-control" />
            <ListSkeleton rowCount={3} />
          </>
        }
        getKey={(site) => site.id}
        renderItem={(site) => (
          <ListRow
            title={site.name}
            subtitle={`${formatDistance(site.radius_m)} radius`}
            icon="location-outline"
            tone="green"
            onPress={() => navigation.navigate('SiteForm', { siteId: site.id })}
          />
        )}
        empty={{
          icon: 'location-outline',
          tone: 'green',
          title: 'No sites yet',
          message: 'Add the places where your team clocks in.',
        }}
      />
    </Screen>
  );
}
