import { clsx } from 'clsx';
import { View } from 'react-native';

import type { MessageQuote } from '../../../api/schema';
import { Text } from '../../../components';
import { summariseQuote } from '../describeMessage';

/** The message that a reply answers. `isInverted` is for a blue bubble. */
export function Quote({ quote, isInverted }: { quote: MessageQuote; isInverted?: boolean }) {
  return (
    <View
      className={clsx(
        'flex-row overflow-hidden rounded-lg',
        isInverted ? 'bg-black/20' : 'bg-raised',
      )}
    >
      <View className={clsx('w-[3px]', isInverted ? 'bg-white' : 'bg-blue')} />
      <View className="shrink px-2 py-1.5">
        <Text variant="badge" color={isInverted ? 'white' : 'blue'} numberOfLines={1}>
          {quote.sender_name}
        </Text>
        <Text variant="secondary" color={isInverted ? 'white' : 'muted'} numberOfLines={2}>
          {summariseQuote(quote)}
        </Text>
      </View>
    </View>
  );
}
