import type { IconName } from '../../components';
import type { ScreenName } from '../../navigation/types';
import type { Tone } from '../../theme';

interface AdminRow {
  /** A screen that needs no params. */
  screen: ScreenName;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

/** The rows of the Admin screen, in order. */
export const ADMIN_SECTIONS: { title: string; rows: AdminRow[] }[] = [
  {
    title: 'People',
    rows: [
      {
        screen: 'Members',
        title: 'Members',
        subtitle: 'Roles, managers and field staff',
        icon: 'people-outline',
        tone: 'blue',
      },
      {
        screen: 'Invites',
        title: 'Invites',
        subtitle: 'Codes for new people',
        icon: 'person-add-outline',
        tone: 'violet',
      },
    ],
  },
  {
    title: 'Attendance and shifts',
    rows: [
      {
        screen: 'Sites',
        title: 'Sites',
        subtitle: 'Where people clock in',
        icon: 'location-outline',
        tone: 'green',
      },
      {
        screen: 'AttendanceRule',
        title: 'Attendance rule',
        subtitle: 'Grace periods and the site check',
        icon: 'timer-outline',
        tone: 'amber',
      },
      {
        screen: 'ShiftTemplates',
        title: 'Shift templates',
        subtitle: 'The hours that you schedule',
        icon: 'time-outline',
        tone: 'orange',
      },
      {
        screen: 'Shifts',
        title: 'Assign shifts',
        subtitle: 'Who works when',
        icon: 'calendar-outline',
        tone: 'blue',
      },
    ],
  },
  {
    title: 'General',
    rows: [
      {
        screen: 'Organisation',
        title: 'Organisation',
        subtitle: 'Name, timezone and currency',
        icon: 'business-outline',
        tone: 'grey',
      },
    ],
  },
];
