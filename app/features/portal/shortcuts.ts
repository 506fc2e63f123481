import type { Member } from '../../api/schema';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { hasPermission } from '../../utils/permissions';
import { canOpenAdmin } from '../organisation/adminSections';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  /** A screen that opens without parameters. */
  screen:
    | 'Schedule'
    | 'Leave'
    | 'Expenses'
    | 'Timesheets'
    | 'ToPay'
    | 'Attendance'
    | 'Route'
    | 'TeamMap'
    | 'TeamAttendance'
    | 'Admin';
  /** Defaults to everyone. */
  isVisible?: (member: Member) => boolean;
}

const hasTeam = ({ role }: Member) => role !== 'employee';

const SHORTCUTS: Shortcut[] = [
  { label: 'Schedule', icon: 'calendar-outline', tone: 'blue', screen: 'Schedule' },
  { label: 'Attendance', icon: 'time-outline', tone: 'green', screen: 'Attendance' },
  { label: 'Leave', icon: 'sunny-outline', tone: 'violet', screen: 'Leave' },
  { label: 'Expenses', icon: 'receipt-outline', tone: 'amber', screen: 'Expenses' },
  {
    label: 'My Route',
    icon: 'navigate-outline',
    tone: 'blue',
    screen: 'Route',
    isVisible: ({ is_field }) => is_field,
  },
  { label: 'Team Map', icon: 'map-outline', tone: 'violet', screen: 'TeamMap', isVisible: hasTeam },
  {
    label: 'Team',
    icon: 'people-outline',
    tone: 'orange',
    screen: 'TeamAttendance',
    isVisible: hasTeam,
  },
  {
    label: 'Timesheets',
    icon: 'reader-outline',
    tone: 'blue',
    screen: 'Timesheets',
    isVisible: (member) => hasTeam(member) || hasPermission(member, 'hr'),
  },
  {
    label: 'To pay',
    icon: 'wallet-outline',
    tone: 'green',
    screen: 'ToPay',
    isVisible: (member) => hasPermission(member, 'finance'),
  },
  {
    label: 'Admin',
    icon: 'options-outline',
    tone: 'grey',
    screen: 'Admin',
    isVisible: canOpenAdmin,
  },
];

/** The shortcuts that `member` may open. */
export function getShortcuts(member: Member): Shortcut[] {
  return SHORTCUTS.filter(({ isVisible }) => isVisible?.(member) ?? true);
}
