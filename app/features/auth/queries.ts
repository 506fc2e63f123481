import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../hooks';

const INVITE_CODE_LENGTH = 8;

/** The invite that `text` is the code of. It sends nothing until the code is complete. */
export function useInviteLookup(text: string) {
  const api = useApi();
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return useQuery({
    queryKey: ['invite-lookup', code],
    queryFn: () => api.post('/invites/lookup', { body: { code } }),
    enabled: code.length === INVITE_CODE_LENGTH,
    // A refetch after joining would count as a failed guess against the rate limit.
    staleTime: 'static',
    gcTime: 0,
  });
}
