import { Button, PagedList, Screen } from '../../../components';
import { useNameSearch } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useResources } from '../queries';
import { ResourceRow } from './ResourceRow';

/** The rooms and vehicles that members can book. */
export function ResourcesScreen({ navigation }: ScreenProps<'Resources'>) {
  const list = useNameSearch(useResources(), 'Search rooms and vehicles');
  return (
    <Screen
      title="Rooms and vehicles"
      isScrollable={false}
      footer={
        <Button
          label="Add a room or vehicle"
          icon="add"
          onPress={() => navigation.navigate('ResourceForm')}
        />
      }
    >
      <PagedList
        {...list}
        getKey={({ id }) => id}
        renderItem={(resource) => (
          <ResourceRow
            resource={resource}
            onPress={() => navigation.navigate('ResourceForm', { resource })}
          />
        )}
        empty={{
          icon: 'easel-outline',
          title: 'No rooms or vehicles yet',
          message: 'Add one, and everyone can book it.',
        }}
      />
    </Screen>
  );
}
