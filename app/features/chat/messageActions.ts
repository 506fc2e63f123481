import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import type { MessageItem } from './messageItems';

export type MessageAction = 'reply' | 'copy' | 'makeTask' | 'delete' | 'retry' | 'discard';

/** What a row asks of its thread: an action, its menu, or its photo or card. */
export type MessageCommand = MessageAction | 'showMenu' | 'open';

export const MESSAGE_ACTIONS: Record<MessageAction, { label: string; icon: IconName; tone: Tone }> =
  {
    reply: { label: 'Reply', icon: 'arrow-undo-outline', tone: 'blue' },
    copy: { label: 'Copy text', icon: 'copy-outline', tone: 'violet' },
    makeTask: { label: 'Make a task', icon: 'checkbox-outline', tone: 'green' },
    delete: { label: 'Delete', icon: 'trash-outline', tone: 'red' },
    retry: { label: 'Retry', icon: 'refresh-outline', tone: 'blue' },
    discard: { label: 'Discard', icon: 'trash-outline', tone: 'red' },
  };

/** The actions that a message offers, in its menu and to a screen reader. */
export function listActions({ message, entry, isOwn }: MessageItem): MessageAction[] {
  if (message.is_deleted || entry?.status === 'sending') return [];
  const textActions: MessageAction[] = message.body ? ['copy'] : [];
  if (entry) return ['retry', ...textActions, 'discard'];
  const sharedActions: MessageAction[] = ['reply', ...textActions, 'makeTask'];
  return isOwn ? [...sharedActions, 'delete'] : sharedActions;
}
