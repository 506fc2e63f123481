import type { ReportChart, ReportPoint, ReportUnit } from '../../api/schema';
import { formatDayCount } from '../../utils/dateRange';
import { formatDate } from '../../utils/dates';
import { formatDistance, formatDuration, formatNumber } from '../../utils/format';
import type { Money } from '../../utils/money';

const FORMATTERS: Record<ReportUnit, (value: number, money: Money) => string> = {
  count: (value) => formatNumber(value),
  minutes: formatDuration,
  days: formatDayCount,
  money: (value, money) => money.format(value),
  metres: formatDistance,
  percent: (value) => `${formatNumber(value)}%`,
};

/** `value` with its unit. Money is in minor units. */
export function formatValue(value: number, unit: ReportUnit, money: Money): string {
  return FORMATTERS[unit](value, money);
}

/** The unit of a chart's axis. Dividing by `divisor` puts its ticks on round hours, km or amounts. */
export function getAxisUnit(unit: ReportUnit, money: Money): { divisor: number; name: string } {
  const axisUnits = {
    count: { divisor: 1, name: '' },
    minutes: { divisor: 60, name: 'Hours' },
    days: { divisor: 1, name: 'Days' },
    money: { divisor: 10 ** money.exponent, name: money.currency },
    metres: { divisor: 1000, name: 'km' },
    percent: { divisor: 1, name: '%' },
  };
  return axisUnits[unit];
}

/** A breakdown's label, or a trend's date. */
export function getPointLabel({ date, label = '' }: ReportPoint): string {
  return date ? formatDate(date, 'short') : label;
}

/** The largest value of `chart`, or 0 when it has no points. */
export function getMaxValue({ points }: ReportChart): number {
  return Math.max(0, ...points.map(({ value }) => value));
}

/** "Highest: 42 h (12 Jan)", or a note that every value is 0. */
export function summariseTrend(chart: ReportChart, money: Money): string {
  const maxValue = getMaxValue(chart);
  const peak = chart.points.find(({ value }) => value > 0 && value === maxValue);
  if (!peak) return 'Nothing in this period';
  return `Highest: ${formatValue(peak.value, chart.unit, money)} (${getPointLabel(peak)})`;
}
