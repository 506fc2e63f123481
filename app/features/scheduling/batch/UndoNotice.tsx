import { Notice, showToast } from '../../../components';
import { useApi, useApiAction } from '../../../hooks';
import { formatCount } from '../../../utils/format';

/** A saved run of auto-fill or of copying a week. */
export interface AppliedBatch {
  id: string;
  weekStart: string;
  shiftCount: number;
}

/** Reports `batch` and offers to remove its shifts. */
export function UndoNotice({ batch, onUndone }: { batch: AppliedBatch; onUndone: () => void }) {
  const api = useApi();
  const undo = useApiAction({
    request: () => api.delete('/schedule/batches/{id}', { path: { id: batch.id } }),
    onSuccess: ({ removed_count, kept_count }) => {
      const removed = `${formatCount(removed_count, 'shift')} removed`;
      showToast(
        kept_count > 0 ? `${removed}. ${kept_count} kept: changed or already worked.` : removed,
      );
      onUndone();
    },
  });
  return (
    <Notice
      icon="checkmark-circle-outline"
      message={`${formatCount(batch.shiftCount, 'shift')} added.`}
      action={{ label: 'Undo', onPress: () => void undo.run() }}
    />
  );
}
