import type { Request, Shift } from '../../../api/schema';
import { DetailRow, ListCard, Notice, SectionHeader } from '../../../components';
import { formatDateRange, formatDayCount } from '../../../utils/dateRange';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import type { KindDetailProps } from '../../workflow/kindDefinition';
import { PERIOD_LABELS } from '../describeLeave';
import { AbsenceRow, getAbsenceKey } from './AbsenceRow';
import { BalanceRow } from './BalanceRow';

const MAX_LISTED_SHIFTS = 5;

function hasReservedDays({ state }: Request): boolean {
  return state === 'pending' || state === 'approved';
}

function describeShifts(shifts: Shift[]): string {
  if (shifts.length === 0) return 'No shifts are scheduled on these days.';
  const summary = `Affects ${formatCount(shifts.length, 'shift')}`;
  if (shifts.length > MAX_LISTED_SHIFTS) return `${summary}.`;
  return `${summary}: ${shifts.map(({ date }) => formatDate(date, 'short')).join(', ')}.`;
}

/** The dates of a leave request and the balance of each year that it touches. */
export function LeaveDetailRows({ request, detail }: KindDetailProps) {
  const { start_date, end_date, day_count } = request;
  const period = detail.data.half_day_period;
  const balanceLabel = request.state === 'pending' ? 'Balance after' : 'Balance';

  return (
    <>
      {start_date && end_date ? (
        <DetailRow label="Dates" value={formatDateRange(start_date, end_date)} />
      ) : null}
      {day_count !== undefined && <DetailRow label="Counts as" value={formatDayCount(day_count)} />}
      {(period === 'am' || period === 'pm') && (
        <DetailRow label="Half day" value={PERIOD_LABELS[period]} />
      )}
      <BalanceRow label={balanceLabel} balances={detail.leave?.balances ?? []} />
    </>
  );
}

/** The shifts that the leave affects, and who else is away. */
export function LeaveDetailSection({ request, detail: { leave } }: KindDetailProps) {
  if (!leave || !hasReservedDays(request)) return null;
  const { shifts, others_away } = leave;
  const shiftSummary = describeShifts(shifts);

  if (others_away.length === 0)
    return <Notice message={`${shiftSummary} Nobody else in the team is away.`} />;
  return (
    <>
      <Notice message={shiftSummary} />
      <SectionHeader title="Also away" />
      <ListCard>
        {others_away.map((absence) => (
          <AbsenceRow key={getAbsenceKey(absence)} absence={absence} />
        ))}
      </ListCard>
    </>
  );
}
