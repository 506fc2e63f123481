import { Notice, showToast } from '../../../components';
import { useApi, useApiAction } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useAppliedBatch } from './useAppliedBatch';

/** Reports the latest batch of the week of `weekStart`, if any, and offers to remove its shifts. */
export function UndoNotice({ weekStart }: { weekStart: string }) {
  const api = useApi();
  const [batch, setBatch] = useAppliedBatch(weekStart);
  const undo = useApiAction({
    request: (id: string) => api.delete('/schedule/batches/{id}', { path: { id } }),
    onSuccess: ({ removed_count, kept_count }) => {
      const removed = `${formatCount(removed_count, 'shift')} removed`;
      showToast(
        kept_count > 0 ? `${removed}. ${kept_count} kept: changed or already worked.` : removed,
      );
      setBatch(undefined);
    },
  });
  if (!batch) return null;

  return (
    <Notice
      icon="checkmark-circle-outline"
      message={`${formatCount(batch.shiftCount, 'shift')} added.`}
      action={{ label: 'Undo', onPress: () => void undo.run(batch.id) }}
    />
  );
}
