import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { StageTotal } from '../../../api/schema';
import { Card, ProgressBar, Text } from '../../../components';
import { useMoney } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { OPEN_STAGES, sumStages } from '../stages';

/** The value of the open opportunities, in total and by stage. `children` follow the bars. */
export function PipelineCard({ totals, children }: PropsWithChildren<{ totals: StageTotal[] }>) {
  const money = useMoney();
  const rows = OPEN_STAGES.map((stage) => ({
    label: OPPORTUNITY_STAGES[stage].label,
    totalMinor: sumStages(totals, [stage], 'total_minor'),
  }));
  const maxTotalMinor = Math.max(...rows.map(({ totalMinor }) => totalMinor));

  return (
    <Card className="gap-2">
      <View accessible>
        <Text variant="secondary">Open pipeline</Text>
        <Text variant="largeTitle" isTabular>
          {money.formatShort(sumStages(totals, OPEN_STAGES, 'total_minor'))}
        </Text>
      </View>
      {rows.map(({ label, totalMinor }) => (
        <View key={label} className="flex-row items-center gap-2">
          <Text variant="secondary" className="min-w-16">
            {label}
          </Text>
          <View className="flex-1">
            <ProgressBar progress={totalMinor / maxTotalMinor} label={label} />
          </View>
          <Text
            variant="secondary"
            color="foreground"
            weight="semibold"
            isTabular
            className="min-w-24 text-right"
          >
            {money.formatShort(totalMinor)}
          </Text>
        </View>
      ))}
      {children ? <View className="pt-1">{children}</View> : null}
    </Card>
  );
}
