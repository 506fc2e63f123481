import type { Member, Permission } from '../../api/schema';
import type { IconName } from '../../components';
import type { ScreenName } from '../../navigation/types';
import type { Tone } from '../../theme';
import { hasPermission } from '../../utils/permissions';

interface AdminRow {
  /** A screen that needs no params. */
  screen: ScreenName;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** Also shows the row to members with this permission. */
  permission?: Permission;
}

/** The rows of the Admin screen, in order. */
const ADMIN_SECTIONS: { title: string; rows: AdminRow[] }[] = [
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
        screen: 'Schedule',
        title: 'Schedule',
        subtitle: 'Who works when',
        icon: 'calendar-outline',
        tone: 'blue',
      },
      {
        screen: 'Timesheets',
        title: 'Timesheets',
        subtitle: 'Hours for payroll',
        icon: 'reader-outline',
        tone: 'green',
        permission: 'hr',
      },
    ],
  },
  {
    title: 'Requests and approvals',
    rows: [
      {
        screen: 'ModelCentre',
        title: 'Model centre',
        subtitle: 'The forms that people fill in',
        icon: 'document-text-outline',
        tone: 'blue',
      },
      {
        screen: 'ProcessCentre',
        title: 'Process centre',
        subtitle: 'Who approves, and what is waiting',
        icon: 'git-network-outline',
        tone: 'orange',
      },
    ],
  },
  {
    title: 'Leave and expenses',
    rows: [
      {
        screen: 'LeaveSettings',
        title: 'Leave settings',
        subtitle: 'Types, allowances and holidays',
        icon: 'sunny-outline',
        tone: 'violet',
        permission: 'hr',
      },
      {
        screen: 'ToPay',
        title: 'To pay',
        subtitle: 'Approved claims and payments',
        icon: 'wallet-outline',
        tone: 'green',
        permission: 'finance',
      },
      {
        screen: 'ExpenseCategories',
        title: 'Expense categories',
        subtitle: 'What people can claim for',
        icon: 'pricetags-outline',
        tone: 'amber',
        permission: 'finance',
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

/** The sections of the Admin screen, reduced to the rows that `member` may open. */
export function getAdminSections(member: Member) {
  const canOpen = ({ permission }: AdminRow) =>
    permission ? hasPermission(member, permission) : member.role === 'admin';
  return ADMIN_SECTIONS.map(({ title, rows }) => ({ title, rows: rows.filter(canOpen) })).filter(
    ({ rows }) => rows.length > 0,
  );
}

/** Whether the Admin screen has any row for `member`. */
export function canOpenAdmin(member: Member): boolean {
  return getAdminSections(member).length > 0;
}
