import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StageTotal } from '../../../api/schema';
import { Card, ProgressBar, Skeleton, Text } from '../../../components';
import { useMoney } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { OPEN_STAGES, sumStages } from '../stages';

/** The loading state of `PipelineCard`. */
export function PipelineSkeleton() {
  return (
    <Card className="gap-4">
      <Skeleton className="h-3 w-1/3 rounded-full" />
      <Skeleton className="h-7 w-1/2 rounded-lg" />
      {OPEN_STAGES.map((stage) => (
        <Skeleton key={stage} className="h-2 rounded-full" />
      ))}
    </Card>
  );
}

/** The value of the open opportunities, in total and by stage. `action` is in its top corner. */
export function PipelineCard({ totals, action }: { totals: StageTotal[]; action?: ReactNode }) {
  const money = useMoney();
  const rows = OPEN_STAGES.map((stage) => {
    const totalMinor = sumStages(totals, [stage], 'total_minor');
    const { label } = OPPORTUNITY_STAGES[stage];
    return { label, totalMinor, amount: money.formatShort(totalMinor) };
  });
  const maxTotalMinor = Math.max(...rows.map(({ totalMinor }) => totalMinor));

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text variant="secondary" className="grow">
          Open pipeline
        </Text>
        {action}
      </View>
      <Text variant="largeTitle" isTabular>
        {money.formatShort(sumStages(totals, OPEN_STAGES, 'total_minor'))}
      </Text>
      {/* Laid out by column, so that the bars align whatever the width of the texts. */}
      <View className="flex-row gap-3 pt-1">
        <View aria-hidden>
          {rows.map(({ label }) => (
            <Text key={label} variant="secondary" className="py-[3px]">
              {label}
            </Text>
          ))}
        </View>
        <View className="flex-1 justify-around">
          {rows.map(({ label, totalMinor, amount }) => (
            <ProgressBar
              key={label}
              progress={totalMinor / maxTotalMinor}
              label={`${label}, ${amount}`}
            />
          ))}
        </View>
        <View aria-hidden className="items-end">
          {rows.map(({ label, amount }) => (
            <Text
              key={label}
              variant="secondary"
              color="foreground"
              weight="semibold"
              isTabular
              className="py-[3px]"
            >
              {amount}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
