import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { MessageMatch } from '../../../api/schema';
import { Avatar, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatActivityTime, summariseMessage } from '../../chat/describeMessage';

/** A chat message outside its thread. It opens the thread at the message. */
export function MessageMatchRow({ match: { message, thread_name } }: { match: MessageMatch }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Thread', { id: message.thread_id, messageId: message.id })
      }
      className="flex-row gap-3 py-3 active:opacity-60"
    >
      <Avatar name={message.sender_name} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {thread_name}
          </Text>
          <Text variant="secondary">{formatActivityTime(message.at, format)}</Text>
        </View>
        <Text variant="secondary" numberOfLines={3}>
          {`${message.sender_name}: ${summariseMessage(message)}`}
        </Text>
      </View>
    </Pressable>
  );
}
