import type {
  DistanceUnit,
  ReportChart,
  ReportMetric,
  ReportPoint,
  ReportUnit,
} from '../../api/schema';
import { formatDayCount } from '../../utils/dateRange';
import { formatDate } from '../../utils/dates';
import { formatDuration, formatNumber } from '../../utils/format';
import type { Money } from '../../utils/money';
import { convertToMetres, formatDistanceInUnit } from '../expenses/mileage';

/** How an organisation writes amounts and distances. */
export interface ReportUnits {
  money: Money;
  distanceUnit: DistanceUnit;
}

const MIN_ROUNDED_MINUTES = 100 * 60;

const FORMATTERS: Record<ReportUnit, (value: number, units: ReportUnits) => string> = {
  count: (value) => formatNumber(value),
  minutes: formatDuration,
  days: formatDayCount,
  money: (value, { money }) => money.format(value),
  metres: (value, { distanceUnit }) => formatDistanceInUnit(value, distanceUnit),
  percent: (value) => `${formatNumber(value)}%`,
};

/** `value` with its unit. Money is in minor units. */
export function formatValue(value: number, unit: ReportUnit, units: ReportUnits): string {
  return FORMATTERS[unit](value, units);
}

/** `formatValue` for a total in a narrow tile: from 100 hours, it rounds to the hour. */
export function formatMetric({ value, unit }: ReportMetric, units: ReportUnits): string {
  const isRounded = unit === 'minutes' && value >= MIN_ROUNDED_MINUTES;
  return formatValue(isRounded ? Math.round(value / 60) * 60 : value, unit, units);
}

/** The unit of a chart's axis. Dividing by `divisor` puts its ticks on round numbers. */
export function getAxisUnit(
  unit: ReportUnit,
  units: ReportUnits,
): { divisor: number; name: string } {
  const { money, distanceUnit } = units;
  const axisUnits = {
    count: { divisor: 1, name: '' },
    minutes: { divisor: 60, name: 'Hours' },
    days: { divisor: 1, name: 'Days' },
    money: { divisor: 10 ** money.exponent, name: money.currency },
    metres: { divisor: convertToMetres(1, distanceUnit), name: distanceUnit },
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
export function summariseTrend(chart: ReportChart, units: ReportUnits): string {
  const maxValue = getMaxValue(chart);
  const peak = chart.points.find(({ value }) => value > 0 && value === maxValue);
  if (!peak) return 'Nothing in this period';
  return `Highest: ${formatValue(peak.value, chart.unit, units)} (${getPointLabel(peak)})`;
}
