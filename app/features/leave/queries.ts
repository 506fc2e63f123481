import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';

/** The first and the last date of a period, both included. */
interface DateRange {
  from: string;
  to: string;
}

/** Identifies one balance. */
export interface BalanceKey {
  memberId: string;
  leaveTypeId: string;
  year: number;
}

/** Every leave type that is not archived. */
export function useLeaveTypes() {
  const api = useApi();
  return useAllPagesQuery(['leave-types'], (page) => api.get('/leave/types', { query: page }));
}

/** One balance for each leave type. */
export function useLeaveBalances(memberId: string, year: number, { enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    enabled,
    queryKey: ['requests', 'leave-balances', memberId, year],
    queryFn: () => api.get('/leave/balances', { query: { member_id: memberId, year } }),
    select: ({ balances }) => balances,
  });
}

/** One balance. `data` is undefined while it loads, and for a type that the year does not list. */
export function useLeaveBalance({ memberId, leaveTypeId, year }: BalanceKey) {
  const { data, isPending, refetch } = useLeaveBalances(memberId, year);
  return {
    data: data?.find(({ leave_type }) => leave_type.id === leaveTypeId),
    isPending,
    refetch,
  };
}

/** The ledger of one balance, newest first. */
export function useLeaveEntries({ memberId, leaveTypeId, year }: BalanceKey) {
  const api = useApi();
  const filter = { member_id: memberId, leave_type_id: leaveTypeId, year };
  return usePagedQuery(['requests', 'leave-entries', filter], (page) =>
    api.get('/leave/entries', { query: { ...filter, ...page } }),
  );
}

/** The leave within `range` that the caller may see. */
export function useAbsences(range: DateRange) {
  const api = useApi();
  return useAllPagesQuery(['requests', 'absences', range], (page) =>
    api.get('/leave/absences', { query: { ...range, ...page } }),
  );
}

/** The holidays within `range`. */
export function useHolidays(range: DateRange) {
  const api = useApi();
  return useAllPagesQuery(['holidays', range], (page) =>
    api.get('/holidays', { query: { ...range, ...page } }),
  );
}

/** The holidays of the calendar year `year`. */
export function useYearHolidays(year: number) {
  return useHolidays({ from: `${year}-01-01`, to: `${year}-12-31` });
}

/** The organisation's working weekdays, from 1 for Monday to 7 for Sunday. */
export function useWorkingDays() {
  const api = useApi();
  return useQuery({ queryKey: ['working-days'], queryFn: () => api.get('/leave/working-days') });
}
