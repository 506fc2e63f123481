import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { ApiError, toApiError } from '../../api/ApiError';
import type { Api } from '../../api/client';
import type { Message, MessageQuote } from '../../api/schema';
import type { Photo } from '../../services/photos';
import type { SessionStore } from '../../store/sessionStore';
import { applyMessages, getHistoryKey, type History } from './history';

/** `id` is the same on every retry, so the photo is stored once. */
export type AttachedPhoto = Photo & { id: string };

/** What a member has composed in a thread and not sent. */
export interface Draft {
  text: string;
  replyTo?: MessageQuote;
  photo?: AttachedPhoto;
}

/** A message that the server has not confirmed. */
export interface OutboxEntry {
  /** Its `sequence` and `version` are 0. */
  message: Message;
  photo?: AttachedPhoto;
  status: 'sending' | 'failed';
  /** Why the server refused the last attempt. */
  refusal?: string;
}

interface OutboxDependencies {
  api: Api;
  sessionStore: SessionStore;
  queryClient: QueryClient;
}

function createEntryStore() {
  return createStore<{ entries: OutboxEntry[] }>()(
    persist((): { entries: OutboxEntry[] } => ({ entries: [] }), {
      name: 'daymark.outbox',
      storage: createJSONStorage(() => AsyncStorage),
      // A request does not survive a restart, so every stored entry waits for a retry.
      partialize: ({ entries }) => ({
        entries: entries.map((entry) => ({ ...entry, status: 'failed' })),
      }),
    }),
  );
}

/** Drafts by member id and thread id. */
function createDraftStore() {
  return createStore<Record<string, Draft | undefined>>()(
    persist(() => ({}), { name: 'daymark.drafts', storage: createJSONStorage(() => AsyncStorage) }),
  );
}

/**
 * The drafts and unconfirmed messages on this phone. They survive a restart and a sign-out, and
 * only their author sees or sends them. A failed message is sent again only by `sendEntry`.
 */
export function createOutbox({ api, sessionStore, queryClient }: OutboxDependencies) {
  const entryStore = createEntryStore();
  const draftStore = createDraftStore();
  // Messages reach the server in the order in which they were written.
  const postMutex = new Mutex();

  function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]) {
    entryStore.setState(({ entries }) => ({ entries: update(entries) }));
  }

  function removeEntry(messageId: string) {
    updateEntries((entries) => entries.filter(({ message }) => message.id !== messageId));
  }

  function uploadPhoto({ id, formPart }: AttachedPhoto) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', formPart);
    return api.upload(form);
  }

  function requireSender({ sender_id }: Message) {
    if (sessionStore.getState().member?.id !== sender_id) throw new ApiError('unauthorised');
  }

  async function postEntry({ message, photo }: OutboxEntry) {
    const { id, thread_id, body, reply_to, mention_ids } = message;
    const image = photo && (await uploadPhoto(photo));
    return postMutex.runExclusive(() => {
      requireSender(message);
      return api.post('/threads/{id}/messages', {
        path: { id: thread_id },
        body: { id, body, mention_ids, reply_to_id: reply_to?.id, image_file_id: image?.id },
      });
    });
  }

  function cacheMessage(message: Message) {
    requireSender(message);
    queryClient.setQueriesData<History>(
      { queryKey: getHistoryKey(message.thread_id) },
      (history) => history && applyMessages(history, [message]),
    );
    void queryClient.invalidateQueries({ queryKey: ['chat'] });
  }

  /** Sends a new message, or retries a failed one under the same id. Never rejects. */
  async function sendEntry({ message, photo }: Pick<OutboxEntry, 'message' | 'photo'>) {
    const isSameMessage = (other: OutboxEntry) => other.message.id === message.id;
    if (entryStore.getState().entries.find(isSameMessage)?.status === 'sending') return;
    const entry: OutboxEntry = { message, photo, status: 'sending' };
    updateEntries((entries) => [...entries.filter((other) => !isSameMessage(other)), entry]);
    try {
      cacheMessage(await postEntry(entry));
      removeEntry(message.id);
    } catch (cause) {
      const error = toApiError(cause);
      const refusal =
        error.kind === 'refused' ? (Object.values(error.fields)[0] ?? error.message) : undefined;
      const failed: OutboxEntry = { ...entry, status: 'failed', refusal };
      updateEntries((entries) => entries.map((other) => (other === entry ? failed : other)));
    }
  }

  /** Deletes the drafts and unconfirmed messages of `memberId`. */
  function eraseMember(memberId: string) {
    updateEntries((entries) => entries.filter(({ message }) => message.sender_id !== memberId));
    const drafts = Object.entries(draftStore.getState());
    draftStore.setState(
      Object.fromEntries(drafts.filter(([key]) => !key.startsWith(`${memberId}/`))),
      true,
    );
  }

  return { entryStore, draftStore, sendEntry, removeEntry, eraseMember };
}
