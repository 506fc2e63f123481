import type { AttendanceDay, ClockRecord, DayShift } from '../../../api/schema';
import { Notice, Text, Timeline, type TimelineItem } from '../../../components';
import { useFormat } from '../../../hooks';
import type { ZonedFormat } from '../../../utils/dates';
import { formatDuration } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { describeShift } from '../../scheduling/shiftHours';
import { formatShiftName } from '../clock/shiftRules';
import { CLOCK_TYPES } from '../clockTypes';
import {
  describeGrace,
  describeLeave,
  explainStatus,
  FLAG_TEXTS,
  formatRecordTime,
  isOnDuty,
  listWarningFlags,
} from '../describeDay';
import { getExpectedMinutes, getExtraMinutes } from '../expectedTime';
import { FigureRow } from './FigureRow';

function toShiftItem(shift: DayShift, format: ZonedFormat): TimelineItem {
  return {
    id: 'shift',
    icon: 'calendar-outline',
    tone: 'blue',
    title: formatShiftName(shift),
    subtitle: describeShift(shift, format),
    detail: <Text variant="secondary">{describeGrace(shift)}</Text>,
  };
}

function toRecordItem(record: ClockRecord, date: string, format: ZonedFormat): TimelineItem {
  const { correction, device_at } = record;
  return {
    ...CLOCK_TYPES[record.type],
    id: record.id,
    subtitle: joinParts(
      formatRecordTime(record.at, date, format),
      record.in_fence && record.site_name,
    ),
    detail: (
      <>
        {record.note ? <Text variant="label" weight="regular">{`“${record.note}”`}</Text> : null}
        {correction && (
          <Text variant="secondary">
            {`Correction approved by ${correction.approver_name}, ${format.formatDateTime(correction.approved_at)}.`}
          </Text>
        )}
        {listWarningFlags(record.flags).map((flag) => (
          <Text key={flag} variant="secondary" color="amber">
            {FLAG_TEXTS[flag].explanation}
          </Text>
        ))}
        {device_at && (
          <Text variant="secondary">{`The phone showed ${formatRecordTime(device_at, date, format)}.`}</Text>
        )}
      </>
    ),
  };
}

function listRecordItems(
  { date, records, replaced_records = [] }: AttendanceDay,
  format: ZonedFormat,
) {
  return [...records, ...replaced_records]
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .map((record): TimelineItem => {
      const item = toRecordItem(record, date, format);
      if (records.includes(record)) return item;
      return {
        ...item,
        icon: 'swap-horizontal-outline',
        tone: 'grey',
        title: `Replaced clock-${record.type}`,
        subtitle: joinParts(item.subtitle, 'no longer counts'),
      };
    });
}

function DayFigures({ day }: { day: AttendanceDay }) {
  // The server counts finished pairs only, so 0 min would misstate a running first pair.
  const isFirstPairOpen = isOnDuty(day) && day.worked_min === 0;
  const extraMinutes = getExtraMinutes(day);
  const figures = [
    { label: 'Worked', value: isFirstPairOpen ? 'Ongoing' : formatDuration(day.worked_min) },
  ];
  if (day.shift) {
    figures.push({ label: 'Scheduled', value: formatDuration(getExpectedMinutes(day)) });
    if (extraMinutes > 0) figures.push({ label: 'Extra', value: formatDuration(extraMinutes) });
  }
  return <FigureRow figures={figures} />;
}

/** Explains a day: its status, leave, overtime, shift, grace, records and corrections. */
export function DayDetails({ day }: { day: AttendanceDay }) {
  const format = useFormat();
  const { shift, records, leave = [], holiday_name, overtime_min } = day;
  const dayFlags = listWarningFlags(day.flags).filter(
    (flag) => !records.some(({ flags }) => flags.includes(flag)),
  );
  const timelineItems = [
    ...(shift ? [toShiftItem(shift, format)] : []),
    ...listRecordItems(day, format),
  ];

  return (
    <>
      <Text>{explainStatus(day)}</Text>
      {holiday_name ? <Notice icon="flag-outline" message={`Holiday: ${holiday_name}`} /> : null}
      {leave.map((dayLeave) => (
        <Notice
          key={dayLeave.request_id}
          tone="violet"
          icon="sunny-outline"
          message={describeLeave(dayLeave)}
        />
      ))}
      {overtime_min ? (
        <Notice
          tone="green"
          icon="hourglass-outline"
          message={`${formatDuration(overtime_min)} of approved overtime`}
        />
      ) : null}
      {dayFlags.map((flag) => (
        <Notice key={flag} tone="amber" message={FLAG_TEXTS[flag].explanation} />
      ))}
      {records.length > 0 && <DayFigures day={day} />}
      {timelineItems.length > 0 && <Timeline items={timelineItems} />}
    </>
  );
}
