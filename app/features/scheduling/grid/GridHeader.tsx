import { View } from 'react-native';

import type { DayCoverage } from '../../../api/schema';
import { Icon } from '../../../components';
import { useFormat } from '../../../hooks';
import type { ColorName } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { GridLine } from './GridLine';
import { GridCaption, GridText } from './GridText';

interface GridHeaderProps {
  dates: string[];
  /** Empty while the week loads. */
  coverage: DayCoverage[];
}

function describeCoverage({ assigned_count, required_count }: DayCoverage) {
  if (required_count === 0) {
    return {
      text: `${assigned_count}`,
      label: `${assigned_count} scheduled`,
      color: 'muted',
    } as const;
  }
  const color: ColorName = assigned_count < required_count ? 'red' : 'green';
  return {
    text: `${assigned_count}/${required_count}`,
    label: `${assigned_count} of ${required_count} scheduled`,
    color,
  };
}

function DayHeading({ date, coverage }: { date: string; coverage?: DayCoverage }) {
  const isToday = useFormat().getToday() === date;
  const headcount = coverage && describeCoverage(coverage);
  const labelParts = [formatDate(date, 'long'), coverage?.holiday_name, headcount?.label];
  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      className="flex-1 items-center"
    >
      <GridText variant="badge" weight="regular" color={isToday ? 'blue' : 'muted'}>
        {formatDate(date, 'weekday')}
      </GridText>
      <View className="flex-row items-center">
        <GridText weight="bold" color={isToday ? 'blue' : 'foreground'} isTabular>
          {formatDate(date, 'day')}
        </GridText>
        {coverage?.holiday_name ? <Icon name="flag" size={10} color="blue" /> : null}
      </View>
      <GridCaption weight="semibold" color={headcount?.color}>
        {headcount?.text ?? ' '}
      </GridCaption>
    </View>
  );
}

/** The days of the week, each with its headcount against the required one. */
export function GridHeader({ dates, coverage }: GridHeaderProps) {
  return (
    <View className="rounded-t-card bg-surface pt-3">
      <GridLine>
        {dates.map((date) => (
          <DayHeading key={date} date={date} coverage={coverage.find((day) => day.date === date)} />
        ))}
      </GridLine>
    </View>
  );
}
