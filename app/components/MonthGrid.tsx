import { clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { TINT_CLASSES, type StatusStyle } from '../theme';
import { addDaysToDate, formatDate, getWeekStart } from '../utils/dates';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A date's tint, its icon, and the label that a screen reader announces. */
export type DayMark = StatusStyle & { icon: IconName };

interface MonthGridProps {
  /** `YYYY-MM`. */
  month: string;
  today: string;
  selectedDate?: string;
  getMark: (date: string) => DayMark | undefined;
  /** Defaults to every date. */
  isSelectable?: (date: string) => boolean;
  onSelect: (date: string) => void;
}

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** The margin keeps the days of a 320-point screen apart. */
const STYLE = { paddingLeft: 0, paddingRight: 0, marginHorizontal: -10 };
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

// Calendar passes only its own props to the header and day components.
const GridContext = createContext<MonthGridProps | null>(null);

function useGrid(): MonthGridProps {
  const grid = useContext(GridContext);
  if (!grid) throw new Error('useGrid requires a MonthGrid ancestor');
  return grid;
}

function WeekdayHeader() {
  const weekStart = getWeekStart(useGrid().today);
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
  const { today, selectedDate, getMark, isSelectable, onSelect } = useGrid();
  if (!date) return null;
  const { dateString } = date;
  const mark = getMark(dateString);
  const isSelected = dateString === selectedDate;
  const tintClass = mark ? TINT_CLASSES[mark.tone] : 'bg-transparent';
  const color = isSelected ? 'white' : mark?.tone;

  return (
    <Pressable
      role="button"
      aria-label={[formatDate(dateString, 'long'), mark?.label, isSelected && 'selected']
        .filter(Boolean)
        .join(', ')}
      disabled={isSelectable?.(dateString) === false}
      onPress={() => onSelect(dateString)}
      className="h-11 w-full items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'h-[38px] w-[38px] items-center justify-center rounded-full border-2',
          isSelected ? 'bg-primary' : tintClass,
          dateString === today ? 'border-primary' : 'border-transparent',
        )}
      >
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
          {date.day}
        </Text>
        {mark && (
          <View className="-mt-0.5">
            <Icon name={mark.icon} size={11} color={color} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

/** The dates of one month, from Monday, each with an optional mark. */
export function MonthGrid(props: MonthGridProps) {
  return (
    <GridContext value={props}>
      <Calendar
        initialDate={`${props.month}-01`}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        style={STYLE}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
      />
    </GridContext>
  );
}
