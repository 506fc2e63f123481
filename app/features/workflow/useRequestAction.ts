import { useQueryClient } from '@tanstack/react-query';

import { toApiError } from '../../api/ApiError';
import { useApiAction } from '../../hooks';

type ActionOptions<Input> = Parameters<typeof useApiAction<Input>>[0] & {
  /** Called when the request has changed since it was loaded. */
  onConflict?: () => void;
};

/** A `useApiAction` on a request. After a refusal it refetches, since someone else has acted. */
export function useRequestAction<Input = void>({ onConflict, ...options }: ActionOptions<Input>) {
  const queryClient = useQueryClient();
  return useApiAction<Input>({
    ...options,
    request: async (input) => {
      try {
        await options.request(input);
      } catch (error) {
        const { status } = toApiError(error);
        if (status === 409 || status === 403) {
          onConflict?.();
          void queryClient.invalidateQueries();
        }
        throw error;
      }
      // The action stays pending until the buttons of the old state are gone.
      await queryClient.invalidateQueries({ queryKey: ['requests', 'detail'] });
    },
  });
}
