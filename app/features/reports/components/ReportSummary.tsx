import { View } from 'react-native';

import type { Report, ReportMetric } from '../../../api/schema';
import { Card, Skeleton, Text } from '../../../components';
import { ACCENTS, type Tone } from '../../../theme';
import { formatMetric, formatValue, getMaxValue, getPointLabel, type ReportUnits } from '../values';
import { TrendChart, type ChartProps } from './TrendChart';

/** Two to a row. */
const METRIC_CLASSES = 'min-w-[40%] grow basis-0 rounded-card bg-surface p-3';
/** A longer figure does not fit a tile at the full size on a 320-point screen. */
const MAX_FULL_SIZE_LENGTH = 10;

function Metrics({ metrics, units }: { metrics: ReportMetric[]; units: ReportUnits }) {
  const figures = metrics.map((metric) => ({ ...metric, text: formatMetric(metric, units) }));
  const hasLongFigure = figures.some(({ text }) => text.length > MAX_FULL_SIZE_LENGTH);
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(({ label, text }) => (
        <View key={label} accessible className={`${METRIC_CLASSES} justify-between`}>
          <Text variant="secondary">{label}</Text>
          <Text
            variant={hasLongFigure ? 'section' : 'title'}
            weight="bold"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Breakdown({ chart, tone, units }: ChartProps) {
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

interface ReportSummaryProps {
  report: Report;
  tone: Tone;
  units: ReportUnits;
}

/** A report's headline figures, and each of its charts that has a value above 0. */
export function ReportSummary({ report, tone, units }: ReportSummaryProps) {
  return (
    <>
      <Metrics metrics={report.metrics} units={units} />
      {report.charts
        .filter((chart) => getMaxValue(chart) > 0)
        .map((chart) => (
          <Card key={chart.title} className="gap-3">
            <Text variant="section" role="heading">
              {chart.title}
            </Text>
            {chart.type === 'trend' ? (
              <TrendChart chart={chart} tone={tone} units={units} />
            ) : (
              <Breakdown chart={chart} tone={tone} units={units} />
            )}
          </Card>
        ))}
    </>
  );
}

/** The loading state of a `ReportSummary`. */
export function ReportSummarySkeleton() {
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {Array.from({ length: 4 }, (_, index) => (
          <View key={index} className={`${METRIC_CLASSES} gap-3`}>
            <Skeleton className="h-3 w-1/2 rounded-full" />
            <Skeleton className="h-4 w-3/4 rounded-full" />
          </View>
        ))}
      </View>
      <Card className="gap-4">
        <Skeleton className="h-4 w-1/2 rounded-full" />
        <Skeleton className="h-44 rounded-control" />
      </Card>
    </>
  );
}
