import type { TimesheetFigures } from '../../api/schema';
import { formatDayCount } from '../../utils/dateRange';
import { formatDuration } from '../../utils/format';

/** One figure of a timesheet, ready to show. */
interface Figure {
  /** The field's name, or the id of a leave type. */
  key: string;
  label: string;
  amount: number;
  formatAmount: (amount: number) => string;
}

const DURATION_FIGURES = [
  ['scheduled_min', 'Scheduled'],
  ['worked_min', 'Worked'],
  ['overtime_min', 'Overtime'],
  ['late_min', 'Late'],
  ['early_min', 'Left early'],
  ['holiday_min', 'On holidays'],
  ['worked_on_leave_min', 'Clocked on leave'],
] as const;

/** Every figure in display order, with one for each leave type that was taken. */
export function listFigures(figures: TimesheetFigures): Figure[] {
  return [
    ...DURATION_FIGURES.map(([key, label]) => ({
      key,
      label,
      amount: figures[key],
      formatAmount: formatDuration,
    })),
    {
      key: 'absent_day_count',
      label: 'Absent',
      amount: figures.absent_day_count,
      formatAmount: formatDayCount,
    },
    ...figures.leave.map((total) => ({
      key: total.leave_type_id,
      label: total.leave_type_name,
      amount: total.day_count,
      formatAmount: formatDayCount,
    })),
  ];
}

/** "8 h of 9 h", or the worked time alone when nothing was scheduled. */
export function describeWorkedTime({ worked_min, scheduled_min }: TimesheetFigures): string {
  const worked = worked_min > 0 ? formatDuration(worked_min) : '0 h';
  return scheduled_min > 0 ? `${worked} of ${formatDuration(scheduled_min)}` : worked;
}

/** "Overtime 2 h 30 min", with no line break inside `amountText`. */
export function describeFigure(label: string, amountText: string): string {
  return `${label} ${amountText.replaceAll(' ', '\u00A0')}`;
}

/** "Overtime 2 h, Absent 1 day": the figures other than scheduled and worked time that are not 0. */
export function describeDeviations(figures: TimesheetFigures): string {
  return listFigures(figures)
    .filter(({ key, amount }) => amount > 0 && key !== 'scheduled_min' && key !== 'worked_min')
    .map(({ label, amount, formatAmount }) => describeFigure(label, formatAmount(amount)))
    .join(', ');
}

/** "Worked: 7 h → 8 h" for each figure that differs. */
export function listChanges(locked: TimesheetFigures, current: TimesheetFigures): string[] {
  const lockedFigures = new Map(listFigures(locked).map((figure) => [figure.key, figure]));
  const currentFigures = new Map(listFigures(current).map((figure) => [figure.key, figure]));
  return [...new Map([...lockedFigures, ...currentFigures]).values()].flatMap(
    ({ key, label, formatAmount }) => {
      const before = lockedFigures.get(key)?.amount ?? 0;
      const after = currentFigures.get(key)?.amount ?? 0;
      return before === after ? [] : `${label}: ${formatAmount(before)} → ${formatAmount(after)}`;
    },
  );
}
