import { memo } from 'react';

import type { ScheduleRow, Shift } from '../../../api/schema';
import { Avatar, Text } from '../../../components';
import { useMember } from '../../../hooks';
import { GridCell } from './GridCell';
import { GridLine } from './GridLine';
import { GridCaption } from './GridText';
import type { ShiftStyle } from './shiftStyles';
import { useIsNarrowGrid } from './useIsNarrowGrid';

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

function MemberHeading({ row: { member_id, name } }: { row: ScheduleRow }) {
  const isCaller = useMember().id === member_id;
  const color = isCaller ? 'blue' : 'foreground';
  const isNarrow = useIsNarrowGrid();
  return (
    <>
      <Avatar name={name} size={isNarrow ? 22 : 28} />
      {isNarrow ? (
        <Text variant="badge" color={color} numberOfLines={1} className="flex-1">
          {isCaller ? 'You' : name}
        </Text>
      ) : (
        <GridCaption color={color} adjustsFontSizeToFit={false} className="max-w-full">
          {isCaller ? 'You' : name.split(' ')[0]}
        </GridCaption>
      )}
    </>
  );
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
    <GridLine heading={<MemberHeading row={row} />}>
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
    </GridLine>
  );
});
