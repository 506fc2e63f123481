import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Thread } from '../../../api/schema';
import { Avatar, BackButton, Icon, Text } from '../../../components';
import { joinParts } from '../../../utils/text';
import { describeThread } from '../describeMessage';

/** A thread's name, which opens its details. */
export function ThreadHeader({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <BackButton />
      <Pressable
        role="button"
        aria-label={`${thread.name}, details`}
        onPress={() => navigation.navigate('ThreadDetails', { id: thread.id })}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={thread.name} />
        <View className="flex-1">
          <Text variant="section" numberOfLines={1}>
            {thread.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {joinParts(describeThread(thread), thread.is_muted && 'Muted')}
          </Text>
        </View>
        <Icon name="information-circle-outline" size={24} color="muted" />
      </Pressable>
    </View>
  );
}
