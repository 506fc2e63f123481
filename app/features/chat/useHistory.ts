import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Api } from '../../api/client';
import type { LiveTopic, Message } from '../../api/schema';
import { useRuntime } from '../../hooks';
import {
  applyMessages,
  createHistory,
  getHistoryKey,
  prependPage,
  rewindToCards,
  type History,
} from './history';

/** The topics after which a card can be out of date. */
const CARD_TOPICS: LiveTopic[] = ['ready', 'requests', 'tasks', 'sales'];

async function fetchChanges(api: Api, id: string, afterVersion: number) {
  const messages: Message[] = [];
  let version = afterVersion;
  let hasMore = true;
  while (hasMore) {
    const changes = await api.get('/threads/{id}/changes', {
      path: { id },
      query: { after_version: version },
    });
    messages.push(...changes.items);
    version = changes.items.at(-1)?.version ?? version;
    hasMore = changes.has_more;
  }
  return { messages, version };
}

/**
 * A thread's messages. The first fetch of a mount loads the latest page. Each later one, after a
 * live event or a reconnect, applies the changes since the cached version.
 */
export function useHistory(id: string) {
  const { api, live, queryClient } = useRuntime();
  const hasLatestPage = useRef(false);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  const readCache = () => queryClient.getQueryData<History>(getHistoryKey(id));

  const query = useQuery({
    queryKey: getHistoryKey(id),
    queryFn: async (): Promise<History> => {
      const cached = readCache();
      if (cached && hasLatestPage.current) {
        const { messages, version } = await fetchChanges(api, id, cached.version);
        // An older page or a sent message can reach the cache during the request.
        return { ...applyMessages(readCache() ?? cached, messages), version };
      }
      const page = await api.get('/threads/{id}/messages', { path: { id } });
      hasLatestPage.current = true;
      return createHistory(page);
    },
  });

  useEffect(() => {
    const queryKey = getHistoryKey(id);
    return live.subscribe((event) => {
      const history = queryClient.getQueryData<History>(queryKey);
      const hasCards = history?.messages.some(({ card }) => card);
      if (!history && (event.id === id || event.topic === 'ready')) {
        // A refetch joins a first fetch that is in flight, whose response can precede the event.
        void queryClient.cancelQueries({ queryKey });
      } else if (history && hasCards && CARD_TOPICS.includes(event.topic)) {
        queryClient.setQueryData(queryKey, rewindToCards(history));
        void queryClient.invalidateQueries({ queryKey });
      }
    });
  }, [id, live, queryClient]);

  async function loadOlder() {
    const requested = readCache();
    if (!requested?.olderCursor || isLoadingOlder) return;
    setIsLoadingOlder(true);
    // After a failure, the list's header offers the page again.
    const page = await api
      .get('/threads/{id}/messages', { path: { id }, query: { cursor: requested.olderCursor } })
      .catch(() => undefined);
    setIsLoadingOlder(false);
    const current = readCache();
    if (!page || !current) return;
    queryClient.setQueryData(getHistoryKey(id), prependPage(current, requested, page));
    if (current.version !== requested.version) await query.refetch();
  }

  return { query, loadOlder, isLoadingOlder };
}
