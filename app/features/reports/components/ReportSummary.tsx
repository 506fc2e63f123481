import { View } from 'react-native';

import type { Report, ReportChart, ReportMetric } from '../../../api/schema';
import { Card, Text } from '../../../components';
import { ACCENTS, type Tone } from '../../../theme';
import { useReportUnits } from '../useReportUnits';
import { formatValue, getMaxValue, getPointLabel } from '../values';
import { TrendChart } from './TrendChart';

function Metrics({ metrics }: { metrics: ReportMetric[] }) {
  const units = useReportUnits();
  return (
    <Card className="flex-row flex-wrap gap-y-3">
      {metrics.map(({ label, value, unit }) => (
        <View key={label} accessible className="w-1/2 pr-2">
          <Text variant="secondary">{label}</Text>
          <Text variant="title" weight="bold" isTabular>
            {formatValue(value, unit, units)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function Breakdown({ chart, tone }: { chart: ReportChart; tone: Tone }) {
  const units = useReportUnits();
  const maxValue = getMaxValue(chart);
  return chart.points.map((point) => (
    <View key={point.label} accessible className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="label" color="muted" className="flex-1">
          {getPointLabel(point)}
        </Text>
        <Text variant="label" weight="semibold" isTabular>
          {formatValue(point.value, chart.unit, units)}
        </Text>
      </View>
      <View className="h-2 rounded-full bg-raised">
        <View
          className="h-2 min-w-2 rounded-full"
          style={{ width: `${(100 * point.value) / maxValue}%`, backgroundColor: ACCENTS[tone] }}
        />
      </View>
    </View>
  ));
}

/** A report's headline figures, and each of its charts that has a value above 0. */
export function ReportSummary({ report, tone }: { report: Report; tone: Tone }) {
  return (
    <>
      <Metrics metrics={report.metrics} />
      {report.charts
        .filter((chart) => getMaxValue(chart) > 0)
        .map((chart) => (
          <Card key={chart.title} className="gap-3">
            <Text variant="section" role="heading">
              {chart.title}
            </Text>
            {chart.type === 'trend' ? (
              <TrendChart chart={chart} tone={tone} />
            ) : (
              <Breakdown chart={chart} tone={tone} />
            )}
          </Card>
        ))}
    </>
  );
}
