import type { LeaveBalance } from '../../../api/schema';
import { DetailRow } from '../../../components';
import { useFormat } from '../../../hooks';
import { getYear } from '../days';
import { describeRemaining } from '../describeLeave';

/** The days left in each year that a request touches. It renders nothing for a type without a limit. */
export function BalanceRow({ label, balances }: { label: string; balances: LeaveBalance[] }) {
  const currentYear = getYear(useFormat().getToday());
  if (balances.every(({ remaining_days }) => remaining_days === null)) return null;
  const isCurrentYearOnly = balances.every(({ year }) => year === currentYear);
  const lines = balances.map((balance) =>
    isCurrentYearOnly
      ? describeRemaining(balance)
      : `${describeRemaining(balance)} in ${balance.year}`,
  );
  return <DetailRow label={label} value={lines.join('\n')} />;
}
