import { memo } from 'react';
import { View } from 'react-native';

import type { ScheduleRow, Shift } from '../../../api/schema';
import { Avatar } from '../../../components';
import { GridCell } from './GridCell';
import { GridCaption } from './GridText';
import type { ShiftStyle } from './shiftStyles';

/** One member on one date. */
export interface ScheduleCell {
  row: ScheduleRow;
  date: string;
  shift?: Shift;
}

interface GridRowProps {
  row: ScheduleRow;
  columns: { date: string; label: string }[];
  getShiftStyle: (shift: Shift) => ShiftStyle;
  proposedShiftIds?: ReadonlySet<string>;
  onSelect?: (cell: ScheduleCell) => void;
}

/** One member's week. */
export const GridRow = memo(function GridRow({
  row,
  columns,
  getShiftStyle,
  proposedShiftIds,
  onSelect,
}: GridRowProps) {
  return (
    <View testID="schedule-row" className="flex-row bg-surface px-1 py-px">
      <View aria-hidden className="w-12 items-center justify-center gap-0.5">
        <Avatar name={row.name} size={28} />
        <GridCaption adjustsFontSizeToFit={false} className="max-w-full">
          {row.name.split(' ')[0]}
        </GridCaption>
      </View>
      {columns.map(({ date, label }) => {
        const shift = row.shifts.find((candidate) => candidate.date === date);
        const shiftStyle = shift && getShiftStyle(shift);
        const isOnLeave = row.leave_dates.includes(date);
        const isProposed = Boolean(shift && proposedShiftIds?.has(shift.id));
        const labelParts = [
          row.name,
          label,
          shift ? `${shift.name} ${shiftStyle?.fullHours}` : 'No shift',
          isOnLeave && (shift ? 'On leave, Needs cover' : 'On leave'),
          isProposed && 'New',
        ];
        const isPressable = onSelect && (row.can_edit || shift);
        return (
          <GridCell
            key={date}
            label={labelParts.filter(Boolean).join(', ')}
            shiftStyle={shiftStyle}
            isOnLeave={isOnLeave}
            isProposed={isProposed}
            onPress={isPressable ? () => onSelect({ row, date, shift }) : undefined}
          />
        );
      })}
    </View>
  );
});
