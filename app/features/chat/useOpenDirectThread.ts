import { useNavigation } from '@react-navigation/native';

import { useApi, useApiAction } from '../../hooks';
import { createId } from '../../utils/createId';

/** `run(memberId)` opens the direct thread with that member, and creates it if there is none. */
export function useOpenDirectThread() {
  const api = useApi();
  const navigation = useNavigation();
  return useApiAction({
    request: (memberId: string) =>
      api.post('/threads', { body: { id: createId(), member_ids: [memberId] } }),
    onSuccess: ({ id }) => navigation.navigate('Thread', { id }),
  });
}
