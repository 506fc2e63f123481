import type { Message, MessagePage } from '../../api/schema';

/** The loaded part of a thread, which always reaches its latest message. */
export interface History {
  /** Oldest first. */
  messages: Message[];
  /** Every change up to this version of the thread has been applied. */
  version: number;
  /** The cursor of the previous page. Null when the thread's first message is loaded. */
  olderCursor: string | null;
}

/** The query key of a thread's `History`. */
export function getHistoryKey(threadId: string) {
  return ['chat', 'history', threadId];
}

/** Merges by id, in sequence order. Of two copies of a message, the higher version wins. */
function mergeMessages(stored: Message[], received: Message[]): Message[] {
  const messagesById = new Map(stored.map((message) => [message.id, message]));
  for (const message of received) {
    const storedVersion = messagesById.get(message.id)?.version ?? 0;
    if (message.version >= storedVersion) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

/** The history that holds a thread's latest page alone. */
export function createHistory({ items, next_cursor }: MessagePage): History {
  return {
    messages: mergeMessages([], items),
    version: Math.max(0, ...items.map(({ version }) => version)),
    olderCursor: next_cursor,
  };
}

/** Adds or replaces `messages`. One that precedes the loaded range is left to its page. */
export function applyMessages(history: History, messages: Message[]): History {
  const firstSequence = history.olderCursor ? (history.messages[0]?.sequence ?? 0) : 0;
  const inRange = messages.filter(({ sequence }) => sequence >= firstSequence);
  return { ...history, messages: mergeMessages(history.messages, inRange) };
}

/**
 * Adds `page`, which was requested when the history was `requested`. The version is rewound,
 * because a change that arrived in between skipped the messages of `page`.
 */
export function prependPage(history: History, requested: History, page: MessagePage): History {
  if (history.olderCursor !== requested.olderCursor) return history;
  return {
    messages: mergeMessages(history.messages, page.items),
    version: Math.min(history.version, requested.version),
    olderCursor: page.next_cursor,
  };
}

/** Rewinds the version so that the next changes include every card, whose state has no version. */
export function rewindToCards(history: History): History {
  const versions = history.messages.filter(({ card }) => card).map(({ version }) => version - 1);
  return { ...history, version: Math.min(history.version, ...versions) };
}
