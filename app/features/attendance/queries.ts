import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi, useFormat, useMember } from '../../hooks';

const TEAM_REFETCH_INTERVAL_MS = 60_000;

/** The organisation's attendance rule. */
export function useAttendanceRule() {
  const api = useApi();
  return useQuery({ queryKey: ['attendance-rule'], queryFn: () => api.get('/attendance/rule') });
}

/** Every date of a `YYYY-MM` month for one member. */
export function useAttendanceMonth(memberId: string, month: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['attendance', memberId, month],
    queryFn: () => api.get('/attendance', { query: { month, member_id: memberId } }),
  });
}

/** The whole team on `date`, since the filters show counts. */
export function useTeamAttendance(date: string) {
  const api = useApi();
  // Without a date the server returns each member's current day, which includes a running night shift.
  const queryDate = date === useFormat().getToday() ? undefined : date;
  return useAllPagesQuery(
    ['team-attendance', date],
    (page) => api.get('/team/attendance', { query: { date: queryDate, ...page } }),
    { refetchInterval: TEAM_REFETCH_INTERVAL_MS },
  );
}

/** One day of the member with `memberId`, or of the caller when that is empty. */
export function useAttendanceDay(date: string, memberId = '') {
  const callerId = useMember().id;
  const query = useAttendanceMonth(memberId || callerId, date.slice(0, 7));
  return { ...query, data: query.data?.days.find((day) => day.date === date) };
}
