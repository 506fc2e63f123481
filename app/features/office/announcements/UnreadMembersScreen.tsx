import { Avatar, ListRow, PagedList, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useUnreadMembers } from '../queries';

/** Who has not acknowledged an announcement. */
export function UnreadMembersScreen({ route }: ScreenProps<'AnnouncementUnread'>) {
  const members = useUnreadMembers(route.params.id);
  return (
    <Screen title="Not read yet" isScrollable={false}>
      <PagedList
        query={members}
        getKey={({ id }) => id}
        renderItem={({ name }) => <ListRow title={name} leading={<Avatar name={name} />} />}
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
