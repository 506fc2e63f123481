import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Thread } from '../../api/schema';
import { useIsOffline, useMember, useRuntime } from '../../hooks';

/** Marks `thread` read up to `sequence` while its screen is on top. */
export function useReadMarker({ id, members }: Thread, sequence: number) {
  const { api, live } = useRuntime();
  const member = useMember();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const readSequence = members?.find((other) => other.id === member.id)?.read_sequence ?? 0;
  const shouldMark = isFocused && !isOffline && sequence > readSequence;

  useEffect(() => {
    if (!shouldMark) return;
    // A mutation would refetch every mounted query for each message.
    api.put('/threads/{id}/read', { path: { id }, body: { sequence } }).then(
      () => live.invalidateTopic('chat'),
      // The next message, reconnect or visit sends it again.
      () => undefined,
    );
  }, [api, live, id, sequence, shouldMark]);
}
