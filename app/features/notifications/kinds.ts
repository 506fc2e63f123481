import type { NotificationKind } from '../../api/schema';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

interface KindStyle {
  kind: NotificationKind;
  label: string;
  hint: string;
  icon: IconName;
  tone: Tone;
}

/** How each kind of notification is shown, in the order of its switch. */
export const NOTIFICATION_KINDS: KindStyle[] = [
  {
    kind: 'approval',
    label: 'Approvals',
    hint: 'A request is waiting for you',
    icon: 'checkmark-done-outline',
    tone: 'amber',
  },
  {
    kind: 'request_update',
    label: 'Request updates',
    hint: 'Decisions, comments and payments',
    icon: 'document-text-outline',
    tone: 'blue',
  },
  {
    kind: 'schedule',
    label: 'Schedule changes',
    hint: 'New, moved and removed shifts',
    icon: 'calendar-outline',
    tone: 'blue',
  },
  {
    kind: 'reminder',
    label: 'Reminders',
    hint: 'Shifts, clock-outs and approvals',
    icon: 'alarm-outline',
    tone: 'orange',
  },
  {
    kind: 'chat',
    label: 'Chat',
    hint: 'Messages and mentions',
    icon: 'chatbubbles-outline',
    tone: 'blue',
  },
  {
    kind: 'task',
    label: 'Tasks',
    hint: 'New tasks, comments, due dates',
    icon: 'checkbox-outline',
    tone: 'green',
  },
  {
    kind: 'sales',
    label: 'Sales',
    hint: 'Follow-ups and visits',
    icon: 'trending-up-outline',
    tone: 'green',
  },
  {
    kind: 'announcement',
    label: 'Announcements',
    hint: 'News from your organisation',
    icon: 'megaphone-outline',
    tone: 'violet',
  },
];
