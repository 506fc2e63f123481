import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { AttendanceDay, ClockRecord } from '../../../api/schema';
import {
  Badge,
  ListRow,
  Notice,
  Sheet,
  Text,
  Timeline,
  type TimelineItem,
} from '../../../components';
import { useFormat } from '../../../hooks';
import { ATTENDANCE_STATUSES } from '../../../theme';
import { formatDate, type ZonedFormat } from '../../../utils/dates';
import { formatDuration } from '../../../utils/format';
import { describeShift } from '../../scheduling/shiftHours';
import { describeGrace, explainStatus, FLAG_TEXTS, isOnDuty } from '../describeDay';

interface DaySheetProps extends PropsWithChildren {
  day: AttendanceDay;
  /** Shown when the day is somebody else's. */
  memberName?: string;
  isOpen: boolean;
  onClose: () => void;
}

function toTimelineItem(record: ClockRecord, date: string, format: ZonedFormat): TimelineItem {
  const isClockIn = record.type === 'in';
  const formatInstant = (at: string) =>
    format.toDate(at) === date ? format.formatTime(at) : format.formatDateTime(at);
  return {
    id: record.id,
    icon: isClockIn ? 'log-in-outline' : 'log-out-outline',
    tone: isClockIn ? 'green' : 'blue',
    title: isClockIn ? 'Clocked in' : 'Clocked out',
    subtitle: [formatInstant(record.at), record.in_fence && record.site_name]
      .filter(Boolean)
      .join(' · '),
    detail: (
      <>
        {record.note ? <Text variant="label" weight="regular">{`“${record.note}”`}</Text> : null}
        {record.flags.map((flag) => (
          <Text key={flag} variant="secondary" color="amber">
            {FLAG_TEXTS[flag].explanation}
          </Text>
        ))}
        {record.device_at && (
          <Text variant="secondary">{`The phone showed ${formatInstant(record.device_at)}.`}</Text>
        )}
      </>
    ),
  };
}

function DayFigures({ day }: { day: AttendanceDay }) {
  // The server counts finished pairs only, so 0 min would misstate a running first pair.
  const isFirstPairOpen = isOnDuty(day) && day.worked_min === 0;
  const figures = [
    { label: 'Worked', value: isFirstPairOpen ? 'Ongoing' : formatDuration(day.worked_min) },
    { label: 'Late', value: formatDuration(day.late_min) },
    { label: 'Left early', value: formatDuration(day.early_min) },
  ];
  return (
    <View className="flex-row rounded-control bg-raised px-1 py-3">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className="flex-1 items-center">
          <Text variant="section" weight="bold" isTabular className="text-center">
            {value}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </View>
  );
}

/** Explains a day: its status, shift, grace and records. `children` are its actions. */
export function DaySheet({ day, memberName, isOpen, onClose, children }: DaySheetProps) {
  const format = useFormat();
  const { status, shift, records } = day;
  const dayFlags = day.flags.filter((flag) => !records.some(({ flags }) => flags.includes(flag)));

  return (
    <Sheet title={formatDate(day.date, 'long')} isOpen={isOpen} onClose={onClose}>
      {(status || memberName) && (
        <View className="flex-row items-center gap-2">
          {memberName ? (
            <Text variant="section" className="shrink">
              {memberName}
            </Text>
          ) : null}
          {status && <Badge {...ATTENDANCE_STATUSES[status]} />}
        </View>
      )}
      <Text>{explainStatus(day)}</Text>
      {dayFlags.map((flag) => (
        <Notice key={flag} tone="amber" message={FLAG_TEXTS[flag].explanation} />
      ))}
      {records.length > 0 && <DayFigures day={day} />}
      {shift && (
        <View className="border-y border-border">
          <ListRow
            icon="calendar-outline"
            title={shift.name}
            subtitle={`${describeShift(shift, format)}\n${describeGrace(shift)}`}
          />
        </View>
      )}
      {records.length > 0 && (
        <Timeline items={records.map((record) => toTimelineItem(record, day.date, format))} />
      )}
      {children}
    </Sheet>
  );
}
