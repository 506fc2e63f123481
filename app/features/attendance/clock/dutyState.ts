import type { Portal, Shift } from '../../../api/schema';
import type { MemberQueue } from '../../../store/queueStorage';
import { getDeviceTime, getLatestRecord, type KnownClockRecord } from '../../tracking/latestRecord';
import { getExpectedShift } from '../expectedTime';
import { findClockOutShift, findShift } from './shiftRules';

const HOUR_MS = 3_600_000;
const ON_DUTY_LIMIT_MS = 16 * HOUR_MS;
const CLOCK_OUT_LIMIT_MS = 24 * HOUR_MS;

/** `shift` omits a half that approved leave excuses. */
export type DutyState =
  | { status: 'on_duty'; shift: Shift | undefined; clockIn: KnownClockRecord }
  | {
      status: 'off_duty';
      shift: Shift | undefined;
      /** A clock-in of 16 to 24 hours ago, which a clock-out can still close. */
      overdueClockIn?: KnownClockRecord;
      /** The latest clock-out of this shift or, without a shift, of today. */
      clockOut?: KnownClockRecord;
    };

interface DutyStateInput {
  portal: Pick<Portal, 'shifts' | 'last_record'> & Partial<Pick<Portal, 'today'>>;
  queue: MemberQueue;
  now: number;
  /** Returns the calendar date of an instant in the organisation's timezone. */
  getDate: (time: number) => string;
}

/** Merges the server's last response, which may be days old, with the offline queue. */
export function getDutyState({ portal, queue, now, getDate }: DutyStateInput): DutyState {
  function findShiftAt(time: number) {
    const shift = findShift(portal.shifts, time, getDate(time));
    return shift && portal.today ? getExpectedShift(shift, portal.today) : shift;
  }

  const shift = findShiftAt(now);
  const record = getLatestRecord(queue, portal.last_record);
  if (!record) return { status: 'off_duty', shift };

  const recordTime = Date.parse(record.at);
  if (record.type === 'out') {
    const isCurrent = shift
      ? findShiftAt(recordTime)?.id === shift.id
      : getDate(recordTime) === getDate(now);
    return { status: 'off_duty', shift, clockOut: isCurrent ? record : undefined };
  }

  const elapsedMs = now - getDeviceTime(record);
  if (elapsedMs < ON_DUTY_LIMIT_MS)
    return { status: 'on_duty', shift: findShiftAt(recordTime), clockIn: record };
  return {
    status: 'off_duty',
    shift,
    overdueClockIn: elapsedMs < CLOCK_OUT_LIMIT_MS ? record : undefined,
  };
}

/** Whether approved leave covers the whole work date `date`. A cached `today` can be of another date. */
export function isOnLeave({ today }: Pick<Portal, 'today'>, date: string): boolean {
  return today.status === 'leave' && today.date === date;
}

/** The work date of the open clock-in, or of the shift that is running or has just ended. */
export function findCurrentWorkDate(
  duty: DutyState,
  { portal, now, getDate }: Omit<DutyStateInput, 'queue'>,
): string {
  if (duty.status === 'on_duty') return duty.shift?.date ?? getDate(Date.parse(duty.clockIn.at));
  return findClockOutShift(portal.shifts, now)?.date ?? getDate(now);
}
