import { useState } from 'react';

import type { Shift } from '../../../api/schema';
import {
  Avatar,
  FormSkeleton,
  QueryState,
  SelectField,
  type FieldProps,
  type SelectOption,
} from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { addDaysToDate, getWeekStart, type ZonedFormat } from '../../../utils/dates';
import { hasPermission } from '../../../utils/permissions';
import type { KindFormProps } from '../../workflow/kindDefinition';
import { useSchedule, useUpcomingShifts, type ScheduleFilter } from '../queries';
import { describeShift, getShiftTitle, isUpcoming } from '../shiftHours';
import { DAYS_PER_WEEK } from '../week';
import { SwapWarnings } from './SwapDetails';

/** `date` is the date of the offered shift. */
type DatedFieldProps = FieldProps<string> & { date: string };

function toShiftOptions(shifts: Shift[], format: ZonedFormat): SelectOption<string>[] {
  return shifts.filter(isUpcoming).map((shift) => ({
    value: shift.id,
    label: getShiftTitle(shift),
    description: describeShift(shift, format),
  }));
}

/** The grid of everyone whom the caller can swap with. A manager's own grid lacks their peers. */
function useColleagueSchedule(filter: ScheduleFilter, options?: { enabled: boolean }) {
  const caller = useMember();
  const managerId = hasPermission(caller, 'hr') ? undefined : (caller.manager_id ?? undefined);
  return useSchedule({ ...filter, manager_id: managerId }, options);
}

function ColleagueField({ date, valueLabel, ...field }: DatedFieldProps & { valueLabel?: string }) {
  const caller = useMember();
  const [search, setSearch] = useState('');
  const [hasOpened, setHasOpened] = useState(false);
  const query = useColleagueSchedule(
    { week_start: getWeekStart(date), q: search || undefined },
    { enabled: hasOpened },
  );
  const colleagues = query.data?.items.filter(({ member_id }) => member_id !== caller.id);
  const options = (colleagues ?? []).map(({ member_id, name, shifts, leave_dates }) => {
    const shift = shifts.find((candidate) => candidate.date === date);
    const availability = shift ? `Works ${shift.name} that day` : 'Free that day';
    return {
      value: member_id,
      label: name,
      description: leave_dates.includes(date) ? 'On leave that day' : availability,
      leading: <Avatar name={name} />,
    };
  });
  return (
    <SelectField
      {...field}
      label="Colleague"
      hint="They accept first, then it goes for approval."
      valueLabel={valueLabel}
      options={options}
      query={{ ...query, data: colleagues }}
      onOpen={() => setHasOpened(true)}
      onSearch={setSearch}
    />
  );
}

function ColleagueShiftField({
  date,
  colleagueId,
  ownShifts,
  ...field
}: DatedFieldProps & { colleagueId: string; ownShifts: Shift[]; valueLabel?: string }) {
  const format = useFormat();
  const [hasOpened, setHasOpened] = useState(false);
  const weekStart = getWeekStart(date);
  const sameWeek = useColleagueSchedule(
    { week_start: weekStart, member_id: colleagueId },
    { enabled: hasOpened },
  );
  const nextWeek = useColleagueSchedule(
    {
      week_start: addDaysToDate(weekStart, DAYS_PER_WEEK),
      member_id: colleagueId,
    },
    { enabled: hasOpened },
  );
  const busyDates = ownShifts.map((shift) => shift.date).filter((ownDate) => ownDate !== date);
  const shifts = [sameWeek, nextWeek]
    .flatMap(({ data }) => data?.items[0]?.shifts ?? [])
    .filter((shift) => !busyDates.includes(shift.date));
  return (
    <SelectField
      {...field}
      label="In exchange for"
      hint="One of their shifts, on a day when you’d be free."
      options={[
        { value: '', label: 'Nothing, they take my shift' },
        ...toShiftOptions(shifts, format),
      ]}
      query={{ ...sameWeek, data: sameWeek.data?.items }}
      onOpen={() => setHasOpened(true)}
    />
  );
}

/** The caller's shift, the colleague who takes it, and optionally one of theirs in exchange. */
export function SwapFields({ bindText, updateData, preview }: KindFormProps) {
  const format = useFormat();
  const query = useUpcomingShifts();

  // The server refuses a swap that breaks a rule, so its reason shows before submitting.
  function bindChoice(key: string) {
    const field = bindText(key);
    return {
      ...field,
      error: field.error ?? (field.value ? preview?.fields[`data.${key}`] : undefined),
    };
  }

  const shiftField = bindChoice('shift_id');
  const colleagueField = bindChoice('colleague_id');
  const ownShifts = query.data;
  if (!ownShifts) {
    return (
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    );
  }
  const shift = ownShifts.find(({ id }) => id === shiftField.value);
  const colleagueShift = preview?.swap?.colleague_shift;
  const isShiftGone = shiftField.value !== '' && !shift;

  return (
    <>
      <SelectField
        {...shiftField}
        label="Your shift"
        hint={shift && describeShift(shift, format)}
        error={isShiftGone ? 'That shift has passed or changed. Choose another.' : shiftField.error}
        options={toShiftOptions(ownShifts, format)}
        query={query}
        onChange={(shift_id) => updateData({ shift_id, colleague_shift_id: '' })}
      />
      {shift && (
        <ColleagueField
          {...colleagueField}
          date={shift.date}
          valueLabel={preview?.swap?.colleague.name}
          onChange={(colleague_id) => updateData({ colleague_id, colleague_shift_id: '' })}
        />
      )}
      {shift && colleagueField.value !== '' && (
        <ColleagueShiftField
          {...bindChoice('colleague_shift_id')}
          date={shift.date}
          colleagueId={colleagueField.value}
          ownShifts={ownShifts}
          valueLabel={colleagueShift && getShiftTitle(colleagueShift)}
        />
      )}
      {/* Leave and short rest already show as field errors. */}
      {preview?.swap?.warnings.includes('seventh_shift') && (
        <SwapWarnings swap={{ ...preview.swap, warnings: ['seventh_shift'] }} />
      )}
    </>
  );
}
