import type { Message, Thread } from '../../api/schema';
import type { ZonedFormat } from '../../utils/dates';
import { formatDay } from './describeMessage';
import type { History } from './history';
import { buildMentionPattern } from './mentions';
import type { OutboxEntry } from './outbox';

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** One row of a thread. Each property keeps its identity until it changes, so rows can be memoised. */
export interface MessageItem {
  message: Message;
  /** Present until the server confirms the message. */
  entry?: OutboxEntry;
  isOwn: boolean;
  /** The day separator above the first message of a day. */
  dayLabel?: string;
  /** False for a message that closely follows one of the same sender. */
  isGroupStart: boolean;
  hasSenderName: boolean;
  isHighlighted: boolean;
  mentionPattern?: string;
  /** The read state, on the member's latest message only. */
  receipt?: string;
}

interface ItemSources {
  thread: Thread;
  history: History;
  entries: OutboxEntry[];
  memberId: string;
  highlightedId?: string;
  format: ZonedFormat;
}

/** The members of `thread`, apart from its sender, who have read `message`. */
export function listReaders({ members = [] }: Thread, { sender_id, sequence }: Message) {
  return members.filter(({ id, read_sequence }) => id !== sender_id && read_sequence >= sequence);
}

function describeReceipt(thread: Thread, message: Message): string {
  const readerCount = listReaders(thread, message).length;
  if (readerCount === 0) return 'Sent';
  if (thread.is_direct) return 'Read';
  return readerCount === thread.member_ids.length - 1 ? 'Read by all' : `Read by ${readerCount}`;
}

// Converting a timezone is slow on Hermes, and every change of a thread reads every message's date.
const datesByMessage = new WeakMap<Message, string>();

function getMessageDate(message: Message, format: ZonedFormat): string {
  const date = datesByMessage.get(message) ?? format.toDate(message.at);
  datesByMessage.set(message, date);
  return date;
}

/** The rows of a thread, oldest first. The unconfirmed messages follow its latest message. */
export function buildMessageItems(sources: ItemSources): MessageItem[] {
  const { thread, history, entries, memberId, highlightedId, format } = sources;
  const today = format.getToday();
  const latestOwn = history.hasNewer
    ? undefined
    : history.messages.filter(({ sender_id }) => sender_id === memberId).at(-1);
  const rows = [
    ...history.messages.map((message) => ({ message, entry: undefined })),
    ...(history.hasNewer ? [] : entries)
      .filter((entry) => !history.messages.some(({ id }) => id === entry.message.id))
      .map((entry) => ({ message: entry.message, entry })),
  ];

  const items = rows.map(({ message, entry }, index): MessageItem => {
    const previous = rows[index - 1]?.message;
    const date = getMessageDate(message, format);
    const isDayStart = !previous || getMessageDate(previous, format) !== date;
    const isGroupStart =
      isDayStart ||
      previous.sender_id !== message.sender_id ||
      Date.parse(message.at) - Date.parse(previous.at) > MAX_GROUP_GAP_MS;
    const isOwn = message.sender_id === memberId;
    const mentioned = (thread.members ?? []).filter(({ id }) => message.mention_ids.includes(id));
    return {
      message,
      entry,
      isOwn,
      dayLabel: isDayStart ? formatDay(date, today) : undefined,
      isGroupStart,
      hasSenderName: isGroupStart && !isOwn && !thread.is_direct,
      isHighlighted: message.id === highlightedId,
      mentionPattern: buildMentionPattern(mentioned),
      receipt:
        message === latestOwn && !message.is_deleted ? describeReceipt(thread, message) : undefined,
    };
  });
  // The oldest row's height depends on a message that is not loaded, and a change would shift the list.
  return history.olderCursor ? items.slice(1) : items;
}
