import { Notice, showErrorToast } from '../../../components';
import { useFormat, useMember, useRuntime } from '../../../hooks';
import { useMemberQueue } from '../queries';

/** The queued clock records that the server refused, each until the member dismisses it. */
export function RefusedRecords() {
  const { duty } = useRuntime();
  const member = useMember();
  const { formatDateTime } = useFormat();
  const refusedEntries = useMemberQueue().entries.filter((entry) => entry.kind === 'refused');

  function dismissRecord(recordId: string) {
    duty
      .dismissRefusal(member.id, recordId)
      .catch(() => showErrorToast('That could not be dismissed. Try again.'));
  }

  return refusedEntries.map(({ record, refusal }) => (
    <Notice
      key={record.id}
      tone="red"
      message={`Your clock-${record.type} of ${formatDateTime(record.at)} was not accepted: ${refusal.message}`}
      action={{ label: 'Dismiss', onPress: () => dismissRecord(record.id) }}
    />
  ));
}
