import { Avatar, ListRow, PagedList, Screen, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { useRouteViews } from './queries';

/** Who else opened the member's routes, and when. */
export function RouteViewsScreen({ navigation }: ScreenProps<'RouteViews'>) {
  const { formatDateTime } = useFormat();
  return (
    <Screen title="Who viewed my route" isScrollable={false}>
      <PagedList
        query={useRouteViews()}
        header={
          <Text variant="secondary" className="px-1">
            Only you, your managers and admins can open your routes.
          </Text>
        }
        getKey={({ viewer, route_date, at }) => `${viewer.id} ${route_date} ${at}`}
        renderItem={({ viewer, route_date, at }) => (
          <ListRow
            leading={<Avatar name={viewer.name} />}
            title={viewer.name}
            subtitle={`Route of ${formatDate(route_date, 'short')} · viewed ${formatDateTime(at)}`}
            onPress={() => navigation.push('Route', { date: route_date })}
          />
        )}
        empty={{
          icon: 'eye-outline',
          tone: 'violet',
          title: 'Nobody has looked',
          message: 'When someone opens one of your routes, it shows here.',
        }}
      />
    </Screen>
  );
}
