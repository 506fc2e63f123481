import type { Message, MessagePage } from '../../api/schema';

/** The loaded part of a thread: consecutive messages. */
export interface History {
  /** Oldest first. */
  messages: Message[];
  /** Every change up to this version of the thread has been applied. */
  version: number;
  /** The cursor of the previous page. Null when the thread's first message is loaded. */
  olderCursor: string | null;
  /** The thread has messages after the loaded ones. */
  hasNewer: boolean;
}

export type PageDirection = 'older' | 'newer';

/** The prefix of the query keys of a thread's histories. */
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

/** The history that holds one page. */
export function createHistory({ items, version, next_cursor, has_newer }: MessagePage): History {
  return {
    messages: mergeMessages([], items),
    version,
    olderCursor: next_cursor,
    hasNewer: has_newer,
  };
}

/** The sequence of the newest loaded message, or 0 when there is none. */
export function getLastSequence({ messages }: History): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Adds or replaces `messages`. One outside the loaded range is left to its page. */
export function applyMessages(history: History, messages: Message[]): History {
  const minSequence = history.olderCursor ? (history.messages[0]?.sequence ?? 0) : 0;
  const maxSequence = history.hasNewer ? getLastSequence(history) : Infinity;
  const inRange = messages.filter(
    ({ sequence }) => sequence >= minSequence && sequence <= maxSequence,
  );
  return { ...history, messages: mergeMessages(history.messages, inRange) };
}

/** The query parameters of the page next to `history`, or undefined at that end of the thread. */
export function getPageQuery(history: History, direction: PageDirection) {
  if (direction === 'older')
    return history.olderCursor ? { cursor: history.olderCursor } : undefined;
  return history.hasNewer ? { after_sequence: getLastSequence(history) } : undefined;
}

/**
 * Adds an adjacent `page`. The version is rewound to the page's, because a change that arrived
 * during the page's request skipped its messages.
 */
export function addPage(history: History, direction: PageDirection, page: MessagePage): History {
  return {
    messages: mergeMessages(history.messages, page.items),
    version: Math.min(history.version, page.version),
    olderCursor: direction === 'older' ? page.next_cursor : history.olderCursor,
    hasNewer: direction === 'newer' ? page.has_newer : history.hasNewer,
  };
}

/** Rewinds the version so that the next changes include every card, whose state has no version. */
export function rewindToCards(history: History): History {
  const versions = history.messages.filter(({ card }) => card).map(({ version }) => version - 1);
  return { ...history, version: Math.min(history.version, ...versions) };
}
