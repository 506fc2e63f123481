import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Api } from '../../api/client';
import type { LiveTopic, Message } from '../../api/schema';
import { useRuntime } from '../../hooks';
import {
  addPage,
  applyMessages,
  createHistory,
  getHistoryKey,
  getPageQuery,
  rewindToCards,
  type History,
  type PageDirection,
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
 * A thread's messages. The first fetch of a mount loads the page around `anchorId`, or the latest.
 * Each later one, after a live event or a reconnect, applies the changes since the cached version.
 */
export function useHistory(id: string, anchorId?: string) {
  const { api, live, queryClient } = useRuntime();
  const queryKey = useMemo(() => [...getHistoryKey(id), anchorId ?? 'latest'], [id, anchorId]);
  const fetchedKey = useRef<unknown>(undefined);
  const [loadingDirection, setLoadingDirection] = useState<PageDirection>();
  const readCache = () => queryClient.getQueryData<History>(queryKey);

  const query = useQuery({
    queryKey,
    queryFn: async (): Promise<History> => {
      const cached = readCache();
      if (cached && fetchedKey.current === queryKey) {
        const { messages, version } = await fetchChanges(api, id, cached.version);
        // Another page or a sent message can reach the cache during the request.
        return { ...applyMessages(readCache() ?? cached, messages), version };
      }
      const page = await api.get('/threads/{id}/messages', {
        path: { id },
        query: { around_id: anchorId },
      });
      fetchedKey.current = queryKey;
      return createHistory(page);
    },
    // Only the latest messages are kept for the next visit.
    gcTime: anchorId ? 0 : Infinity,
  });

  useEffect(() => {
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
  }, [id, queryKey, live, queryClient]);

  async function loadPage(direction: PageDirection) {
    const requested = readCache();
    const pageQuery = requested && getPageQuery(requested, direction);
    if (!pageQuery || loadingDirection) return;
    setLoadingDirection(direction);
    // After a failure, the list's button offers the page again.
    const page = await api
      .get('/threads/{id}/messages', { path: { id }, query: pageQuery })
      .catch(() => undefined);
    setLoadingDirection(undefined);
    const current = readCache();
    if (!page || !current) return;
    // A first fetch can replace the history during the request.
    if (!shallow(getPageQuery(current, direction), pageQuery)) return;
    queryClient.setQueryData(queryKey, addPage(current, direction, page));
    if (page.version < current.version) await query.refetch();
  }

  return { query, loadPage, loadingDirection };
}
