import { View } from 'react-native';

import type { Thread } from '../../../api/schema';
import { JoinedText, ListRow, Sheet, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { abridgeNames } from '../../../utils/abridgeNames';
import { joinParts } from '../../../utils/text';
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

const MAX_READER_COUNT = 8;

/** A message's actions, below an excerpt of it and its readers. */
export function MessageMenu({ thread, item, isOpen, onClose, onAction }: MessageMenuProps) {
  const { formatDateTime } = useFormat();
  const { message, entry, isOwn } = item;
  const readerNames = isOwn && !entry ? listReaders(thread, message).map(({ name }) => name) : [];

  return (
    <Sheet title="Message" isOpen={isOpen} onClose={onClose}>
      <View className="gap-1 rounded-control bg-raised p-3">
        <JoinedText variant="secondary">
          {joinParts(message.sender_name, formatDateTime(message.at))}
        </JoinedText>
        <Text numberOfLines={3}>{summariseMessage(message) || 'Photo'}</Text>
        {readerNames.length > 0 && (
          <Text variant="secondary">{`Read by ${abridgeNames(readerNames, MAX_READER_COUNT)}`}</Text>
        )}
      </View>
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
    </Sheet>
  );
}
