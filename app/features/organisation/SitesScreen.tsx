import { Button, ListRow, PagedList, Screen } from '../../components';
import { useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDistance } from '../../utils/format';
import { useSites } from './queries';

/** The places where members clock in. */
export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const list = useNameSearch(useSites(), 'Search sites');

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
