import { View } from 'react-native';

import { Button, Icon, IconButton, showToast, Text } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useAppliedBatch } from './useAppliedBatch';

/** Reports the latest batch of the week of `weekStart`, if any, and offers to remove its shifts. */
export function UndoNotice({ weekStart }: { weekStart: string }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [batch, setBatch] = useAppliedBatch(weekStart);
  const undo = useApiAction({
    request: (id: string) => api.delete('/schedule/batches/{id}', { path: { id } }),
    confirmation: {
      title: 'Remove these shifts?',
      message: 'Shifts that have been changed or worked since then stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    onSuccess: ({ removed_count, kept_count }) => {
      const removed = `${formatCount(removed_count, 'shift')} removed`;
      showToast(
        kept_count > 0 ? `${removed}. ${kept_count} kept: changed or already worked.` : removed,
      );
      setBatch(null);
    },
  });
  if (!batch) return null;

  return (
    <View className="flex-row items-center gap-2 rounded-control bg-blue-tint pl-3">
      <Icon name="checkmark-circle-outline" size={18} color="blue" />
      <Text variant="secondary" weight="medium" color="blue" className="flex-1">
        {`${formatCount(batch.shiftCount, 'shift')} added`}
      </Text>
      <Button
        label="Undo"
        variant="text"
        isCompact
        isLoading={undo.isPending}
        isDisabled={isOffline}
        onPress={() => undo.run(batch.id)}
      />
      <IconButton
        icon="close"
        label="Keep these shifts"
        variant="plain"
        color="blue"
        onPress={() => setBatch(null)}
      />
    </View>
  );
}
