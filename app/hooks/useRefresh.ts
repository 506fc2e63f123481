import { useState } from 'react';

/** Pull-to-refresh props whose spinner shows for a pull only, not for a background refetch. */
export function useRefresh(refetch?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void refetch?.().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
