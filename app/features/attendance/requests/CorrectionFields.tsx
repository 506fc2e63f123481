import { useState } from 'react';
import { View } from 'react-native';

import type { AttendanceDay, ClockRecord } from '../../../api/schema';
import {
  Button,
  DateField,
  Field,
  ListCard,
  Notice,
  QueryState,
  Skeleton,
  SwitchField,
  TextField,
  TimeField,
  type FieldProps,
} from '../../../components';
import { useFormat } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { useMemberProfile } from '../../organisation/queries';
import { describeShift } from '../../scheduling/shiftHours';
import { getText, type KindFormProps, type RequestData } from '../../workflow/kindDefinition';
import { formatShiftName } from '../clock/shiftRules';
import { formatRecordTime } from '../describeDay';
import { useAttendanceDay } from '../queries';
import { getCorrectionData, resolveClockIn, resolveClockOut } from './prefill';

/** The ids of the records that a correction replaces. */
export function getReplacedIds({ replaced_record_ids: ids }: RequestData): string[] {
  return Array.isArray(ids) ? ids.filter((id) => typeof id === 'string') : [];
}

/** `value` is an instant, and `onChange` receives an `HH:MM` time, or '' to add no record. */
function RecordTimeField({
  label,
  workDate,
  value,
  error,
  onChange,
}: FieldProps<string> & { label: string; workDate: string }) {
  const format = useFormat();
  const date = value && format.toDate(value);
  // A night shift's record can fall on the date before or after `workDate`.
  const dateHint = date && date !== workDate ? formatDate(date) : undefined;
  return (
    <View className="flex-1 items-stretch">
      <TimeField
        label={label}
        value={value && format.toTimeOfDay(value)}
        hint={value ? dateHint : 'No change'}
        error={error}
        onChange={onChange}
      />
      {value !== '' && (
        <Button
          label={`Clear ${label.toLowerCase()}`}
          variant="text"
          isCompact
          className="-my-2 -ml-1 self-start"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** Names the deactivated member whose day hr corrects. `value` is that member's id. */
function FormerMemberNotice({ value, error }: FieldProps<string>) {
  const name = useMemberProfile(value).data?.name ?? 'a former member';
  if (error) return <Notice tone="red" message={error} />;
  return <Notice icon="person-outline" message={`You are correcting the records of ${name}.`} />;
}

function RecordFieldsSkeleton() {
  return (
    <>
      <Skeleton className="h-10 rounded-control" />
      <View className="flex-row gap-3 py-6">
        <Skeleton className="h-[52px] flex-1 rounded-control" />
        <Skeleton className="h-[52px] flex-1 rounded-control" />
      </View>
    </>
  );
}

function RecordFields({
  day,
  content,
  bindText,
  bindValue,
  updateData,
}: KindFormProps & { day: AttendanceDay }) {
  const { date, shift, records } = day;
  const format = useFormat();
  const clockIn = bindText('clock_in_at');
  const clockOut = bindText('clock_out_at');
  const replacedField = bindValue('replaced_record_ids');
  const replacedIds = getReplacedIds(content.data);
  const [now] = useState(Date.now);
  const suggestion = getCorrectionData(day, now);
  const canSuggest =
    !clockIn.value && !clockOut.value && (suggestion.clock_in_at || suggestion.clock_out_at);

  function toClockOutInstant(time: string, clockInAt: string) {
    const recordedClockIn = records.find(({ type }) => type === 'in');
    const start =
      clockInAt || (recordedClockIn?.at ?? shift?.starts_at ?? format.toInstant(date, '00:00'));
    return time && resolveClockOut(time, start, format);
  }

  function handleClockInChange(time: string) {
    const clock_in_at = time && resolveClockIn(time, date, shift, format);
    const clockOutTime = clockOut.value && format.toTimeOfDay(clockOut.value);
    // The date of the clock-out depends on the clock-in.
    updateData({ clock_in_at, clock_out_at: toClockOutInstant(clockOutTime, clock_in_at) });
  }

  function toggleRecord({ id, type, at }: ClockRecord, isReplaced: boolean) {
    const timeField = type === 'in' ? clockIn : clockOut;
    // The picker then opens on the time that is being corrected.
    if (isReplaced && timeField.value === '') timeField.onChange(at);
    replacedField.onChange(
      isReplaced ? [...replacedIds, id] : replacedIds.filter((other) => other !== id),
    );
  }

  return (
    <>
      <Notice
        icon="calendar-outline"
        message={
          shift
            ? `${formatShiftName(shift)} · ${describeShift(shift, format)}`
            : 'No shift was scheduled.'
        }
        action={
          canSuggest
            ? { label: 'Use the shift’s times', onPress: () => updateData(suggestion) }
            : undefined
        }
      />
      {records.length > 0 && (
        <Field
          label="Is a record wrong?"
          hint={
            replacedIds.length > 0
              ? 'A replaced record stays visible, but no longer counts.'
              : undefined
          }
          error={replacedField.error}
        >
          <ListCard>
            {records.map((record) => (
              <SwitchField
                key={record.id}
                label={`Replace the ${formatRecordTime(record.at, date, format)} clock-${record.type}`}
                value={replacedIds.includes(record.id)}
                onChange={(isReplaced) => toggleRecord(record, isReplaced)}
              />
            ))}
          </ListCard>
        </Field>
      )}
      <View className="flex-row gap-3">
        <RecordTimeField
          workDate={date}
          {...clockIn}
          label="Clock-in"
          onChange={handleClockInChange}
        />
        <RecordTimeField
          workDate={date}
          {...clockOut}
          label="Clock-out"
          onChange={(time) => clockOut.onChange(toClockOutInstant(time, clockIn.value))}
        />
      </View>
    </>
  );
}

/** The work date, the records to replace, the times to add, and the reason. */
export function CorrectionFields(props: KindFormProps) {
  const { content, bindText, updateData } = props;
  const today = useFormat().getToday();
  const date = getText(content.data, 'date');
  const memberField = bindText('member_id');
  const query = useAttendanceDay(date, memberField.value);

  function handleDateChange(nextDate: string) {
    if (nextDate === date) return;
    updateData({ date: nextDate, clock_in_at: '', clock_out_at: '', replaced_record_ids: [] });
  }

  return (
    <>
      {memberField.value ? <FormerMemberNotice {...memberField} /> : null}
      <DateField
        {...bindText('date')}
        label="Working day"
        maximumDate={today}
        onChange={handleDateChange}
      />
      <QueryState query={query} skeleton={<RecordFieldsSkeleton />}>
        {(day) => <RecordFields {...props} day={day} />}
      </QueryState>
      <TextField {...bindText('reason')} label="Reason" placeholder="What happened?" multiline />
    </>
  );
}
