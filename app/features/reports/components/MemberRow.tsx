import type { ReportColumn, ReportRow } from '../../../api/schema';
import { Avatar, ListRow, Text } from '../../../components';
import { joinParts } from '../../../utils/text';
import { describeFigure } from '../../timesheets/figures';
import { formatValue, type ReportUnits } from '../values';

interface MemberRowProps {
  row: ReportRow;
  columns: ReportColumn[];
  units: ReportUnits;
  onPress: () => void;
}

/** A member's first figure, beside their other figures that are not 0. */
export function MemberRow({ row, columns, units, onPress }: MemberRowProps) {
  const [mainFigure, ...otherFigures] = columns.map(({ label, unit }, index) => {
    const value = row.values[index] ?? 0;
    return { label, value, text: formatValue(value, unit, units) };
  });
  return (
    <ListRow
      leading={<Avatar name={row.name} />}
      title={row.name}
      subtitle={joinParts(
        ...otherFigures.map(({ label, value, text }) => value !== 0 && describeFigure(label, text)),
      )}
      trailing={
        <Text weight="semibold" isTabular>
          {mainFigure?.text}
        </Text>
      }
      onPress={onPress}
    />
  );
}
