import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';

import type { operations, ScheduleWeek } from '../../api/schema';
import { useAllPagesQuery, useApi, useFormat, useMember } from '../../hooks';
import { addDaysToDate } from '../../utils/dates';

export type ScheduleFilter = Omit<
  operations['getSchedule']['parameters']['query'],
  'cursor' | 'limit'
>;

/** The rows loaded so far, with the figures of the whole week. */
export type Schedule = Omit<ScheduleWeek, 'next_cursor'>;

const FIRST_PAGE: { cursor?: string } = {};
const UPCOMING_DAY_COUNT = 360;

function mergePages({ pages }: InfiniteData<ScheduleWeek>): Schedule {
  return {
    items: pages.flatMap((page) => page.items),
    coverage: pages[0]?.coverage ?? [],
    templates: pages[0]?.templates ?? [],
  };
}

/** Every shift template that is not archived. */
export function useShiftTemplates() {
  const api = useApi();
  return useAllPagesQuery(['shift-templates'], (page) =>
    api.get('/shift-templates', { query: page }),
  );
}

/** A week's grid, page by page. */
export function useSchedule(filter: ScheduleFilter, options?: { enabled: boolean }) {
  const api = useApi();
  return useInfiniteQuery({
    ...options,
    queryKey: ['schedule', 'grid', filter],
    queryFn: ({ pageParam }) => api.get('/schedule', { query: { ...filter, ...pageParam } }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ next_cursor }) => (next_cursor ? { cursor: next_cursor } : null),
    select: mergePages,
  });
}

/** Every row of a week's grid. */
export function useAllScheduleRows(filter: ScheduleFilter) {
  const api = useApi();
  return useAllPagesQuery(['schedule', 'rows', filter], (page) =>
    api.get('/schedule', { query: { ...filter, ...page } }),
  );
}

/** Every template, with the warnings that assigning it to the member on `date` raises. */
export function useShiftOptions(memberId: string, date: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'options', memberId, date],
    queryFn: () => api.get('/schedule/options', { query: { member_id: memberId, date } }),
    // Cached warnings would be wrong after a change to a neighbouring day.
    gcTime: 0,
  });
}

/** The caller's shifts from today on. */
export function useUpcomingShifts() {
  const api = useApi();
  const from = useFormat().getToday();
  const range = { member_id: useMember().id, from, to: addDaysToDate(from, UPCOMING_DAY_COUNT) };
  return useAllPagesQuery(['schedule', 'shifts', range], (page) =>
    api.get('/shifts', { query: { ...range, ...page } }),
  );
}

/** The organisation's scheduling limits. */
export function useScheduleSettings() {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule-settings'],
    queryFn: () => api.get('/schedule/settings'),
  });
}
