import { View } from 'react-native';

import type { Thread } from '../../../api/schema';
import { ListRow, Sheet, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { summariseMessage } from '../describeMessage';
import { listActions, MESSAGE_ACTIONS, type MessageAction } from '../messageActions';
import { listReaders, type MessageItem } from '../messageItems';

interface MessageMenuProps {
  thread: Thread;
  item: MessageItem;
  isOpen: boolean;
  onClose: () => void;
  onAction: (action: MessageAction) => void;
}

/** A message's actions, above its text, which can be selected, and its readers. */
export function MessageMenu({ thread, item, isOpen, onClose, onAction }: MessageMenuProps) {
  const { formatDateTime } = useFormat();
  const { message, entry, isOwn } = item;
  const readerNames = isOwn && !entry ? listReaders(thread, message).map(({ name }) => name) : [];

  return (
    <Sheet title="Message" isOpen={isOpen} onClose={onClose}>
      <View>
        {listActions(item).map((action) => {
          const { label, ...icon } = MESSAGE_ACTIONS[action];
          return (
            <ListRow
              key={action}
              {...icon}
              title={label}
              trailing={<View />}
              onPress={() => onAction(action)}
            />
          );
        })}
      </View>
      <View className="gap-1 rounded-control bg-raised p-3">
        <Text variant="secondary">{`${message.sender_name} · ${formatDateTime(message.at)}`}</Text>
        <Text selectable>{summariseMessage(message) || 'Photo'}</Text>
        {readerNames.length > 0 && (
          <Text variant="secondary">{`Read by ${readerNames.join(', ')}`}</Text>
        )}
      </View>
    </Sheet>
  );
}
