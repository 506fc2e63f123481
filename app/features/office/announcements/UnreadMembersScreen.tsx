import { Avatar, ListRow, PagedList, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useUnreadMembers } from '../queries';

/** Who has not acknowledged an announcement. A row opens their profile, to remind them. */
export function UnreadMembersScreen({ navigation, route }: ScreenProps<'AnnouncementUnread'>) {
  const members = useUnreadMembers(route.params.id);
  return (
    <Screen title="Not read yet" isScrollable={false}>
      <PagedList
        query={members}
        getKey={({ id }) => id}
        renderItem={({ id, name }) => (
          <ListRow
            title={name}
            leading={<Avatar name={name} />}
            onPress={() => navigation.navigate('Person', { id })}
          />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'green',
          title: 'Everyone has read it',
          message: 'There is nobody to remind.',
        }}
      />
    </Screen>
  );
}
