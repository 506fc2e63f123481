import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon, IconCircle, ListCard, ListRow, Text } from '../../../components';
import { formatNumber } from '../../../utils/format';

/** The number of requests that wait for the member. It opens them. */
export function ApprovalsCard({ pendingCount }: { pendingCount: number }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${formatNumber(pendingCount)} to approve`}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Requests', params: { view: 'to_approve' } })
      }
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <IconCircle icon="checkmark-done-outline" tone="amber" />
      <View className="flex-1">
        <Text variant="title" weight="bold" isTabular>
          {formatNumber(pendingCount)}
        </Text>
        <Text variant="secondary">To approve</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}

/** The empty state of `ApprovalsCard`. */
export function NothingPendingCard() {
  return (
    <ListCard>
      <ListRow
        icon="checkmark-done-outline"
        tone="green"
        title="Nothing pending"
        subtitle="Requests for you to approve show here"
      />
    </ListCard>
  );
}
