import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar, Button, ListRow, Notice, Sheet, Text } from '../../../components';
import { useFormat, useIsOffline, useMember } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import type { ScheduleCell } from '../grid/GridRow';
import { describeShift, isUpcoming } from '../shiftHours';
import { ShiftEditor } from './ShiftEditor';

interface CellSheetProps {
  cell: ScheduleCell;
  isOpen: boolean;
  onClose: () => void;
}

/** A cell's shift. Its manager can edit it, and its member can offer it for a swap. */
export function CellSheet({ cell, isOpen, onClose }: CellSheetProps) {
  const { row, date, shift } = cell;
  const navigation = useNavigation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const canEdit = row.can_edit && !isOffline;
  const isOwn = useMember().id === row.member_id;

  function handleSwap() {
    onClose();
    navigation.navigate('RequestForm', { kind: 'swap', initialData: { shift_id: shift?.id } });
  }

  return (
    <Sheet title={formatDate(date, 'long')} isOpen={isOpen} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <Avatar name={row.name} size={28} />
        <Text variant="section" className="shrink">
          {row.name}
        </Text>
      </View>
      {row.leave_dates.includes(date) && (
        <Notice
          tone={shift ? 'amber' : 'violet'}
          icon="sunny-outline"
          message={
            shift ? 'Needs cover: this shift falls on approved leave.' : 'On approved leave.'
          }
        />
      )}
      {canEdit && <ShiftEditor cell={cell} onDone={onClose} />}
      {!canEdit && shift && (
        <ListRow
          icon="calendar-outline"
          title={shift.name}
          subtitle={describeShift(shift, format)}
        />
      )}
      {row.can_edit && isOffline && <Notice tone="amber" message="Reconnect to change this day." />}
      {isOwn && shift && isUpcoming(shift) && (
        <Button
          label="Swap this shift"
          icon="swap-horizontal-outline"
          variant={canEdit ? 'secondary' : 'primary'}
          onPress={handleSwap}
        />
      )}
    </Sheet>
  );
}
