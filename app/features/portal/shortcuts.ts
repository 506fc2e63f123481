import type { Member } from '../../api/schema';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  /** A screen that opens without parameters. */
  screen: 'Shifts' | 'Attendance' | 'Route' | 'TeamMap' | 'TeamAttendance' | 'Admin';
  /** Defaults to everyone. */
  isVisible?: (member: Member) => boolean;
}

const hasTeam = ({ role }: Member) => role !== 'employee';

const SHORTCUTS: Shortcut[] = [
  { label: 'Shifts', icon: 'calendar-outline', tone: 'blue', screen: 'Shifts' },
  { label: 'Attendance', icon: 'time-outline', tone: 'green', screen: 'Attendance' },
  {
    label: 'My Route',
    icon: 'navigate-outline',
    tone: 'violet',
    screen: 'Route',
    isVisible: ({ is_field }) => is_field,
  },
  { label: 'Team Map', icon: 'map-outline', tone: 'violet', screen: 'TeamMap', isVisible: hasTeam },
  {
    label: 'Team',
    icon: 'people-outline',
    tone: 'amber',
    screen: 'TeamAttendance',
    isVisible: hasTeam,
  },
  {
    label: 'Admin',
    icon: 'options-outline',
    tone: 'grey',
    screen: 'Admin',
    isVisible: ({ role }) => role === 'admin',
  },
];

export function getShortcuts(member: Member): Shortcut[] {
  return SHORTCUTS.filter(({ isVisible }) => isVisible?.(member) ?? true);
}
