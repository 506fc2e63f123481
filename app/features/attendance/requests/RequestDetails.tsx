import { Card, DetailRow, Notice, SectionHeader } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { formatDuration } from '../../../utils/format';
import { getText, type KindDetailProps } from '../../workflow/kindDefinition';
import { DayDetails } from '../components/DayDetails';
import { formatRecordTime } from '../describeDay';
import { getExtraMinutes } from '../expectedTime';
import { getReplacedIds } from './CorrectionFields';
import { describeExtraTime } from './OvertimeFields';

function TextRows({ rows }: { rows: Record<string, string> }) {
  return Object.entries(rows).map(
    ([label, value]) => value !== '' && <DetailRow key={label} label={label} value={value} />,
  );
}

/** The times that a correction adds and the records that it replaces. */
export function CorrectionRows({ request, detail: { data, day } }: KindDetailProps) {
  const format = useFormat();
  const date = getText(data, 'date');
  const formatTime = (at: string) => at && formatRecordTime(at, date, format);
  const replacedIds = getReplacedIds(data);
  const replacedRecords = [...(day?.records ?? []), ...(day?.replaced_records ?? [])].filter(
    ({ id }) => replacedIds.includes(id),
  );
  return (
    <TextRows
      rows={{
        // Only the title names the member whose day hr corrects.
        Subject: getText(data, 'member_id') && request.title,
        'Working day': date && formatDate(date, 'long'),
        'Clock-in': formatTime(getText(data, 'clock_in_at')),
        'Clock-out': formatTime(getText(data, 'clock_out_at')),
        Replaces: replacedRecords
          .map(({ type, at }) => `The ${formatTime(at)} clock-${type}`)
          .join('\n'),
        Reason: getText(data, 'reason'),
      }}
    />
  );
}

/** The date, length and reason of overtime. */
export function OvertimeRows({ detail: { data } }: KindDetailProps) {
  const date = getText(data, 'date');
  return (
    <TextRows
      rows={{
        'Working day': date && formatDate(date, 'long'),
        'Extra time': typeof data.minutes === 'number' ? formatDuration(data.minutes) : '',
        Reason: getText(data, 'reason'),
      }}
    />
  );
}

/** The work date as it stands now, for the approver to compare with the request. */
export function DaySection({ detail: { day } }: KindDetailProps) {
  if (!day) return null;
  return (
    <>
      <SectionHeader title="That day’s records" />
      <Card className="gap-3">
        <DayDetails day={day} />
      </Card>
    </>
  );
}

/** The work date, under a notice that is amber when the request exceeds the recorded extra time. */
export function OvertimeSection(props: KindDetailProps) {
  const { day, data } = props.detail;
  if (!day) return null;
  const isBeyondRecords = Number(data.minutes) > getExtraMinutes(day);
  return (
    <>
      <Notice
        tone={isBeyondRecords ? 'amber' : 'blue'}
        icon="time-outline"
        message={describeExtraTime(day)}
      />
      <DaySection {...props} />
    </>
  );
}
