import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { IconCircle, Text, type IconName } from '../../../components';
import type { Tone } from '../../../theme';
import { formatNumber } from '../../../utils/format';

interface CountCardProps {
  count: number;
  label: string;
  /** Replaces the count and `label` when `count` is 0. */
  emptyLabel: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function CountCard({ count, label, emptyLabel, icon, tone, onPress }: CountCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${formatNumber(count)} ${label.toLowerCase()}` : emptyLabel}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-2.5 rounded-card bg-surface py-3 pl-3.5 pr-1 active:opacity-70"
    >
      <IconCircle icon={icon} tone={tone} />
      {count > 0 ? (
        <View className="flex-1">
          <Text variant="title" weight="bold" isTabular>
            {formatNumber(count)}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ) : (
        <Text variant="secondary" weight="medium" className="flex-1 pr-2">
          {emptyLabel}
        </Text>
      )}
    </Pressable>
  );
}

/** The numbers of requests and chat messages that wait for the member. Each opens its tab. */
export function CountCards({
  approvalCount,
  chatCount,
}: {
  approvalCount: number;
  chatCount: number;
}) {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      <CountCard
        count={approvalCount}
        label="To approve"
        emptyLabel="Nothing pending"
        icon="checkmark-done-outline"
        tone={approvalCount > 0 ? 'amber' : 'green'}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Requests', params: { view: 'to_approve' } })
        }
      />
      <CountCard
        count={chatCount}
        label="Unread"
        emptyLabel="No unread chats"
        icon="chatbubbles-outline"
        tone="blue"
        onPress={() => navigation.navigate('Tabs', { screen: 'Chat' })}
      />
    </View>
  );
}
