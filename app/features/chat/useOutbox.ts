import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useMember, useRuntime } from '../../hooks';
import type { Draft, OutboxEntry } from './outbox';

const EMPTY_DRAFT: Draft = { text: '' };

/** The member's unconfirmed messages in one thread, oldest first. */
export function useOutboxEntries(threadId: string): OutboxEntry[] {
  const { id: memberId } = useMember();
  return useStore(
    useRuntime().outbox.entryStore,
    useShallow(({ entries }) =>
      entries.filter(
        ({ message }) => message.thread_id === threadId && message.sender_id === memberId,
      ),
    ),
  );
}

function useDraftKey(threadId: string): string {
  return `${useMember().id}/${threadId}`;
}

/** The member's draft in one thread. */
export function useDraft(threadId: string): Draft {
  const key = useDraftKey(threadId);
  return useStore(useRuntime().outbox.draftStore, (drafts) => drafts[key] ?? EMPTY_DRAFT);
}

/** Writes the draft without subscribing to it, so that typing does not render the caller. */
export function useDraftWriter(threadId: string) {
  const key = useDraftKey(threadId);
  const { draftStore } = useRuntime().outbox;
  return {
    updateDraft: (change: Partial<Draft>) =>
      void draftStore.setState((drafts) => ({
        [key]: { ...EMPTY_DRAFT, ...drafts[key], ...change },
      })),
    /** Removes the draft and returns it. A second call, as in a double tap, returns undefined. */
    takeDraft() {
      const draft = draftStore.getState()[key];
      draftStore.setState({ [key]: undefined });
      return draft;
    },
  };
}
