import { clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import type { AttendanceDay } from '../../../api/schema';
import { Icon, Text } from '../../../components';
import { ATTENDANCE_STATUSES, TINT_CLASSES } from '../../../theme';
import { addDaysToDate, formatDate, getWeekStart } from '../../../utils/dates';
import { STATUS_ICONS } from '../statusIcons';

interface MonthCalendarProps {
  /** `YYYY-MM`. */
  month: string;
  today: string;
  /** Empty while the month loads. */
  days: AttendanceDay[];
  onSelect: (date: string) => void;
}

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const STYLE = { paddingLeft: 0, paddingRight: 0 };
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

// Calendar passes only its own props to the header and day components.
const CalendarContext = createContext<MonthCalendarProps | null>(null);

function useCalendar(): MonthCalendarProps {
  const calendar = useContext(CalendarContext);
  if (!calendar) throw new Error('useCalendar requires a MonthCalendar ancestor');
  return calendar;
}

function WeekdayHeader() {
  const weekStart = getWeekStart(useCalendar().today);
  return (
    <View aria-hidden className="flex-row pb-1">
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="badge"
          weight="regular"
          color="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatDate(addDaysToDate(weekStart, index), 'weekday')}
        </Text>
      ))}
    </View>
  );
}

function DayCell({ date }: { date?: DateData }) {
  const { today, days, onSelect } = useCalendar();
  if (!date) return null;
  const { dateString } = date;
  const day = days.find((candidate) => candidate.date === dateString);
  const status = day?.status;
  const style = status ? ATTENDANCE_STATUSES[status] : undefined;

  return (
    <Pressable
      role="button"
      aria-label={[formatDate(dateString, 'long'), style?.label].filter(Boolean).join(', ')}
      disabled={!day}
      onPress={() => onSelect(dateString)}
      className="h-11 w-full items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'h-[38px] w-[38px] items-center justify-center rounded-full border-2',
          style ? TINT_CLASSES[style.tone] : 'bg-transparent',
          dateString === today ? 'border-primary' : 'border-transparent',
        )}
      >
        <Text variant="label" color={style?.tone} maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
          {date.day}
        </Text>
        {status && (
          <View className="-mt-0.5">
            <Icon name={STATUS_ICONS[status]} size={11} color={style?.tone} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

/** A month whose days carry the colour and the mark of their status. */
export function MonthCalendar(props: MonthCalendarProps) {
  return (
    <CalendarContext value={props}>
      <Calendar
        initialDate={`${props.month}-01`}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        style={STYLE}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
      />
    </CalendarContext>
  );
}
