import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Shift } from '../../../api/schema';
import { Button, Card, ListRow, showErrorToast } from '../../../components';
import { useFormat, useMember, useRuntime } from '../../../hooks';
import { getRecordCorrectionData } from '../../attendance/requests/prefill';
import { useMemberQueue } from '../../tracking/useMemberQueue';

/** The queued clock records that the server refused, each until the member dismisses it. */
export function RefusedRecords({ shifts }: { shifts: Shift[] }) {
  const navigation = useNavigation();
  const { duty } = useRuntime();
  const member = useMember();
  const { formatDateTime, toDate } = useFormat();
  const refusedEntries = useMemberQueue().entries.filter((entry) => entry.kind === 'refused');

  function dismissRecord(recordId: string) {
    duty
      .dismissRefusal(member.id, recordId)
      .catch(() => showErrorToast('That couldn’t be dismissed. Try again.'));
  }

  return refusedEntries.map(({ record, refusal }) => (
    <Card key={record.id} role="alert" className="pb-3 pt-1">
      <ListRow
        icon="alert-circle-outline"
        tone="red"
        title={`Your clock-${record.type} wasn’t accepted`}
        subtitle={`${formatDateTime(record.at)} · ${refusal.message}`}
      />
      <View className="flex-row flex-wrap justify-end gap-x-4 gap-y-2">
        <Button label="Dismiss" variant="text" isCompact onPress={() => dismissRecord(record.id)} />
        <Button
          label="Request a correction"
          isCompact
          onPress={() =>
            navigation.navigate('RequestForm', {
              kind: 'correction',
              initialData: getRecordCorrectionData(record, shifts, toDate(record.at)),
            })
          }
        />
      </View>
    </Card>
  ));
}
