import { View } from 'react-native';

import { Icon, Text } from '../../../components';
import { TINT_CLASSES, type StatusStyle } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import type { Schedule } from '../queries';
import { getTemplateStyles } from './shiftStyles';

function LegendItem({ label, tone }: StatusStyle) {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}>
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** Explains the grid's codes, its headcounts and the week's holidays. */
export function GridLegend({ schedule: { items, templates, coverage } }: { schedule: Schedule }) {
  const styles = getTemplateStyles(templates);
  const needsCover = items.some(({ shifts, leave_dates }) =>
    shifts.some(({ date }) => leave_dates.includes(date)),
  );
  const hasRequirement = coverage.some(({ required_count }) => required_count > 0);
  const holidays = coverage.filter(({ holiday_name }) => holiday_name);

  return (
    <View className="items-center gap-2">
      <View className="flex-row flex-wrap justify-center gap-1 self-stretch">
        {templates.map(({ id, name }) => {
          const style = styles.get(id);
          return style && <LegendItem key={id} label={`${style.code} ${name}`} tone={style.tone} />;
        })}
        {needsCover && <LegendItem label="! Needs cover" tone="red" />}
      </View>
      {holidays.map(({ date, holiday_name }) => (
        <View key={date} className="max-w-full flex-row items-center gap-1">
          <Icon name="flag" size={12} color="blue" />
          <Text variant="secondary" className="shrink">
            {joinParts(formatDate(date), holiday_name)}
          </Text>
        </View>
      ))}
      <Text variant="secondary" className="text-center">
        {`Under each date: people scheduled${hasRequirement ? ' / needed' : ''}`}
      </Text>
    </View>
  );
}
