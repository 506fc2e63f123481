import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi, useMember, usePagedQuery, useRuntime } from '../../hooks';
import { resolveWithin } from '../../utils/resolveWithin';

const REFETCH_INTERVAL_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 2_000;

/** The route of one work date. It refreshes while the member is being tracked. */
export function useRouteQuery(memberId: string, date: string) {
  const { api, duty } = useRuntime();
  const isOwn = memberId === useMember().id;
  return useQuery({
    queryKey: ['route', memberId, date],
    queryFn: async () => {
      // The member's latest points may still be queued on this phone.
      if (isOwn) await resolveWithin(duty.synchronise(), UPLOAD_TIMEOUT_MS);
      return api.get('/route', { query: { member_id: memberId, date } });
    },
    refetchInterval: ({ state }) => state.data?.tracking_status === 'active' && REFETCH_INTERVAL_MS,
  });
}

/** The whole team, since the map shows every marker. */
export function useTeamLocations() {
  const api = useApi();
  return useAllPagesQuery(
    ['team-locations'],
    (page) => api.get('/team/locations', { query: page }),
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
}

/** The views of the member's routes by others, newest first. */
export function useRouteViews() {
  const api = useApi();
  return usePagedQuery(['route-views'], (page) => api.get('/route-views', { query: page }));
}
