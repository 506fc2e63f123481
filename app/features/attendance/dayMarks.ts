import type { AttendanceDay, AttendanceStatus } from '../../api/schema';
import type { DayMark, IconName } from '../../components';
import { ATTENDANCE_STATUSES, type StatusStyle } from '../../theme';
import { hasUnpairedRecord } from './describeDay';

type MarkRule = DayMark & { matches: (day: AttendanceDay) => boolean };

const MISSING_RECORD: StatusStyle = { label: 'Missing record', tone: 'amber' };

function createStatusRule(status: AttendanceStatus, icon: IconName): MarkRule {
  return { ...ATTENDANCE_STATUSES[status], icon, matches: (day) => day.status === status };
}

/** In the order of the legend. A later rule takes precedence in the calendar. */
const MARK_RULES: MarkRule[] = [
  createStatusRule('normal', 'checkmark'),
  createStatusRule('late', 'time-outline'),
  createStatusRule('early', 'exit-outline'),
  createStatusRule('absent', 'close'),
  createStatusRule('leave', 'sunny-outline'),
  {
    label: 'Holiday',
    tone: 'blue',
    icon: 'flag',
    matches: ({ status, holiday_name }) => !status && Boolean(holiday_name),
  },
  {
    label: 'Half day',
    tone: 'violet',
    icon: 'contrast-outline',
    matches: ({ status, leave = [] }) => !status && leave.length > 0,
  },
  { ...MISSING_RECORD, icon: 'alert', matches: hasUnpairedRecord },
];

/** The colour and icon of `day` in the calendar. A missing record outranks the status. */
export function getDayMark(day: AttendanceDay | undefined): DayMark | undefined {
  return day && MARK_RULES.findLast(({ matches }) => matches(day));
}

/** The calendar's legend: each mark that applies to any of `days`, with its count in the label. */
export function listLegendMarks(days: AttendanceDay[]): DayMark[] {
  return MARK_RULES.flatMap(({ matches, label, ...mark }) => {
    const dayCount = days.filter(matches).length;
    return dayCount > 0 ? { ...mark, label: `${label} ${dayCount}` } : [];
  });
}

/** The badge of `day` in a list or a sheet. As in the calendar, a missing record outranks the status. */
export function getDayBadge(day: AttendanceDay): StatusStyle | null {
  if (hasUnpairedRecord(day)) return MISSING_RECORD;
  return day.status && ATTENDANCE_STATUSES[day.status];
}
