import type { AttendanceDay } from '../../../api/schema';
import { MonthGrid, type DayMark } from '../../../components';
import { ATTENDANCE_STATUSES } from '../../../theme';
import { STATUS_ICONS } from '../statusIcons';

interface MonthCalendarProps {
  /** `YYYY-MM`. */
  month: string;
  today: string;
  /** Empty while the month loads. */
  days: AttendanceDay[];
  onSelect: (date: string) => void;
}

/** A month whose days carry the colour and the mark of their status. */
export function MonthCalendar({ days, ...grid }: MonthCalendarProps) {
  const findDay = (date: string) => days.find((day) => day.date === date);

  function getMark(date: string): DayMark | undefined {
    const { status, leave = [], holiday_name } = findDay(date) ?? {};
    if (status) return { ...ATTENDANCE_STATUSES[status], icon: STATUS_ICONS[status] };
    if (leave.length > 0) return { label: 'Half day', tone: 'violet', icon: 'contrast-outline' };
    return holiday_name ? { label: holiday_name, tone: 'blue', icon: 'flag' } : undefined;
  }

  return <MonthGrid {...grid} getMark={getMark} isSelectable={(date) => Boolean(findDay(date))} />;
}
