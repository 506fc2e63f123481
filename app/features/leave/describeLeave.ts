import type { Absence, HalfDayPeriod, LeaveBalance, LeaveType } from '../../api/schema';
import { formatDateRange, formatDayCount } from '../../utils/dateRange';
import { formatNumber } from '../../utils/format';
import { joinParts } from '../../utils/text';

export const PERIOD_LABELS: Record<HalfDayPeriod, string> = { am: 'Morning', pm: 'Afternoon' };

/** The allowance plus carry-over and adjustments, or null for a type without a limit. */
export function getEntitledDays({ remaining_days, taken_days, pending_days }: LeaveBalance) {
  return remaining_days === null ? null : remaining_days + taken_days + pending_days;
}

/** "14 of 20 days" or "No limit". */
export function describeRemaining(balance: LeaveBalance): string {
  const entitledDays = getEntitledDays(balance);
  if (entitledDays === null || balance.remaining_days === null) return 'No limit';
  return `${formatNumber(balance.remaining_days, 1)} of ${formatDayCount(entitledDays)}`;
}

/** "14 days left in 2027" or "No limit". */
export function describeDaysLeft({ remaining_days, year }: LeaveBalance): string {
  return remaining_days === null ? 'No limit' : `${formatDayCount(remaining_days)} left in ${year}`;
}

/** "3 days taken · 2 pending" */
export function describeUsage({ taken_days, pending_days }: LeaveBalance): string {
  const taken = `${formatDayCount(taken_days)} taken`;
  return pending_days > 0 ? `${taken} · ${formatNumber(pending_days, 1)} pending` : taken;
}

/** "20 days a year · up to 5 carried over" */
export function describeAllowance({ allowance_days, carry_over_cap_days }: LeaveType): string {
  if (allowance_days === null) return 'No limit';
  const allowance = `${formatDayCount(allowance_days)} a year`;
  if (carry_over_cap_days === 0) return allowance;
  return `${allowance} · up to ${formatNumber(carry_over_cap_days, 1)} carried over`;
}

/** "Annual · 8 – 10 Feb". The type is omitted when the caller may not see it. */
export function describeAbsence(absence: Absence): string {
  const { leave_type_name, start_date, end_date, half_day_period } = absence;
  return joinParts(
    leave_type_name,
    formatDateRange(start_date, end_date),
    half_day_period && PERIOD_LABELS[half_day_period],
  );
}

/** "+2" or "−0.5". */
export function formatDayChange(dayCount: number): string {
  return `${dayCount < 0 ? '−' : '+'}${formatNumber(Math.abs(dayCount), 1)}`;
}
