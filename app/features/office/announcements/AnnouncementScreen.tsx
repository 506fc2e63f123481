import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Announcement } from '../../../api/schema';
import {
  Avatar,
  Badge,
  Button,
  Card,
  DetailSkeleton,
  Divider,
  IconButton,
  isAccessDenied,
  ListRow,
  Notice,
  ProgressBar,
  QueryState,
  RemoveButton,
  Screen,
  Text,
} from '../../../components';
import { useApi, useApiAction, useFormat, useIsOffline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount, formatNumber } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { useAnnouncement } from '../queries';

function Article({ announcement }: { announcement: Announcement }) {
  const { title, body, author, at, is_pinned, audience_name } = announcement;
  const { formatDateTime } = useFormat();
  return (
    <Card>
      {is_pinned && (
        <View className="mb-2 items-start">
          <Badge label="Pinned" tone="violet" icon="pin" />
        </View>
      )}
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <ListRow
        leading={<Avatar name={author.name} />}
        title={author.name}
        subtitle={joinParts(formatDateTime(at), `To ${audience_name ?? 'everyone'}`)}
      />
      <Divider />
      <Text selectable className="mt-3">
        {body}
      </Text>
    </Card>
  );
}

function ReadProgress({ announcement }: { announcement: Announcement }) {
  const { id, audience_count = 0, acknowledged_count = 0 } = announcement;
  const navigation = useNavigation();
  const unreadCount = audience_count - acknowledged_count;
  const summary = `Read by ${formatNumber(acknowledged_count)} of ${formatNumber(audience_count)}`;
  return (
    <Card className="gap-3">
      <Text variant="section">{summary}</Text>
      <ProgressBar label={summary} progress={acknowledged_count / Math.max(1, audience_count)} />
      {unreadCount > 0 && (
        <View className="-mb-3">
          <ListRow
            icon="eye-off-outline"
            tone="amber"
            title="Not read yet"
            subtitle={formatCount(unreadCount, 'person', 'people')}
            onPress={() => navigation.navigate('AnnouncementUnread', { id })}
          />
        </View>
      )}
    </Card>
  );
}

/** One announcement. Those who may edit it also see how many have read it. */
export function AnnouncementScreen({ navigation, route }: ScreenProps<'Announcement'>) {
  const path = { id: route.params.id };
  const api = useApi();
  const isOffline = useIsOffline();
  const query = useAnnouncement(path.id);
  const current = isAccessDenied(query.error) ? undefined : query.data;
  const acknowledge = useApiAction({
    request: () => api.post('/announcements/{id}/acknowledge', { path }),
    successMessage: 'Marked as read',
  });

  return (
    <Screen
      title="Announcement"
      onRefresh={query.refetch}
      action={
        current?.can_edit && (
          <IconButton
            icon="create-outline"
            label="Edit announcement"
            onPress={() => navigation.navigate('AnnouncementForm', { announcement: current })}
          />
        )
      }
      footer={
        current &&
        !current.is_acknowledged && (
          <Button
            label="I’ve read this"
            icon="checkmark"
            isLoading={acknowledge.isPending}
            isDisabled={isOffline}
            onPress={() => acknowledge.run()}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(announcement) => (
          <>
            <Article announcement={announcement} />
            {announcement.can_edit ? (
              <>
                <ReadProgress announcement={announcement} />
                <RemoveButton
                  verb="Delete"
                  noun="announcement"
                  message="It is removed for everyone, with the record of who read it."
                  request={() => api.delete('/announcements/{id}', { path })}
                />
              </>
            ) : (
              announcement.is_acknowledged && (
                <Notice tone="green" icon="checkmark-circle-outline" message="You’ve read this." />
              )
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
