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
    hint: 'Your shifts are added, moved or removed',
    icon: 'calendar-outline',
    tone: 'violet',
  },
  {
    kind: 'reminder',
    label: 'Reminders',
    hint: 'Shift starts, overdue clock-outs and approvals left waiting',
    icon: 'alarm-outline',
    tone: 'green',
  },
];
