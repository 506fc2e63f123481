import type { CardType, Message, MessageQuote, Thread } from '../../api/schema';
import { addDaysToDate, formatDate, type ZonedFormat } from '../../utils/dates';
import { formatCount } from '../../utils/format';

export const DELETED_TEXT = 'Message deleted';

export const CARD_LABELS: Record<CardType, string> = {
  request: 'Request',
  task: 'Task',
  opportunity: 'Opportunity',
};

/** A message as plain text, for a thread's row, a quote or a screen reader. */
export function summariseMessage({ is_deleted, body, image, card }: Message): string {
  if (is_deleted) return DELETED_TEXT;
  if (body) return body;
  if (card) return [CARD_LABELS[card.type], card.title].filter(Boolean).join(': ');
  return image ? 'Photo' : '';
}

/** The text of a quoted message. One with neither body nor image holds a card. */
export function summariseQuote({ is_deleted, body, has_image }: MessageQuote): string {
  if (is_deleted) return DELETED_TEXT;
  return body || (has_image ? 'Photo' : 'Shared item');
}

/** The latest message of `thread`, after its sender where the thread's name does not imply one. */
export function describeLastMessage({ last_message, is_direct }: Thread, memberId: string): string {
  if (!last_message) return 'No messages yet';
  const summary = summariseMessage(last_message).replace(/\s+/g, ' ');
  if (last_message.is_deleted) return summary;
  if (last_message.sender_id === memberId) return `You: ${summary}`;
  return is_direct ? summary : `${last_message.sender_name.split(' ')[0]}: ${summary}`;
}

/** "Direct message" or "6 members". */
export function describeThread({ is_direct, member_ids }: Thread): string {
  return is_direct ? 'Direct message' : formatCount(member_ids.length, 'member');
}

/** The text of a day separator. */
export function formatDay(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
}

/** The time of `instant` today, its weekday within the past week, and otherwise its date. */
export function formatActivityTime(instant: string, format: ZonedFormat): string {
  const date = format.toDate(instant);
  const today = format.getToday();
  if (date === today) return format.formatTime(instant);
  return formatDate(date, date > addDaysToDate(today, -7) ? 'weekday' : 'short');
}
