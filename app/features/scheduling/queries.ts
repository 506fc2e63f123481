import { useAllPagesQuery, useApi } from '../../hooks';
import { addDaysToDate } from '../../utils/dates';

/** Every shift template that is not archived. */
export function useShiftTemplates() {
  const api = useApi();
  return useAllPagesQuery(['shift-templates'], (page) =>
    api.get('/shift-templates', { query: page }),
  );
}

/** One member's shifts in the week that starts on `weekStart`. */
export function useWeekShifts(memberId: string, weekStart: string) {
  const api = useApi();
  const range = { member_id: memberId, from: weekStart, to: addDaysToDate(weekStart, 6) };
  return useAllPagesQuery(['shifts', range], (page) =>
    api.get('/shifts', { query: { ...range, ...page } }),
  );
}
