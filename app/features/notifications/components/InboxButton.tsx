import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton, Text } from '../../../components';

const MAX_SHOWN_COUNT = 99;

/** The bell that opens the Inbox, with the number of unread entries. */
export function InboxButton({ unreadCount }: { unreadCount: number }) {
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1.5 -top-1.5 min-w-5 items-center rounded-full bg-danger px-1.5 py-0.5"
        >
          <Text variant="badge" color="white" isTabular maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
