import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, ChartKitProvider } from 'react-native-chart-kit/v2';

import type { ReportChart } from '../../../api/schema';
import { Text } from '../../../components';
import { ACCENTS, FONTS, useTheme, type Tone } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import {
  formatValue,
  getAxisUnit,
  getPointLabel,
  summariseTrend,
  type ReportUnits,
} from '../values';

const CHART_HEIGHT = 180;

export interface ChartProps {
  chart: ReportChart;
  tone: Tone;
  units: ReportUnits;
}

/** Bars over time. The caption names the highest bar, or the one that was tapped. */
export function TrendChart({ chart, tone, units }: ChartProps) {
  const { scheme, colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const selectedPoint = selectedIndex === undefined ? undefined : chart.points[selectedIndex];
  const hasWholeTicks = chart.unit === 'count' || chart.unit === 'days';
  const axisUnit = getAxisUnit(chart.unit, units);
  const summary = summariseTrend(chart, units);
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.foreground,
    mutedText: colors.muted,
    series: [ACCENTS[tone]],
    typography: { fontFamily: FONTS.regular, axisLabelSize: 11 },
  };

  return (
    <View className="-mt-2">
      <View className="flex-row gap-3">
        <Text variant="secondary" aria-live="polite" className="flex-1">
          {selectedPoint
            ? `${getPointLabel(selectedPoint)}: ${formatValue(selectedPoint.value, chart.unit, units)}`
            : summary}
        </Text>
        <Text variant="secondary">{axisUnit.name}</Text>
      </View>
      <View
        className="-mx-2 -mb-2"
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ChartKitProvider mode={scheme} theme={theme}>
            <BarChart
              accessibilityLabel={`${chart.title}. ${summary}`}
              data={chart.points.map((point) => ({
                label: getPointLabel(point),
                value: point.value / axisUnit.divisor,
              }))}
              xKey="label"
              yKey="value"
              width={width}
              height={CHART_HEIGHT}
              barRadius={3}
              yTickCount={4}
              formatYLabel={(tick) =>
                hasWholeTicks && !Number.isInteger(tick) ? '' : formatNumber(tick, 2)
              }
              interaction={{
                mode: 'tap',
                onSelect: ({ dataIndex }) => setSelectedIndex(dataIndex),
                onDeselect: () => setSelectedIndex(undefined),
              }}
            />
          </ChartKitProvider>
        )}
      </View>
    </View>
  );
}
