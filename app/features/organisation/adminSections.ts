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
        subtitle: 'Everyone’s details and records',
        icon: 'people-outline',
        tone: 'blue',
        permission: 'hr',
      },
      {
        screen: 'Invites',
        title: 'Invites',
        subtitle: 'Codes for new people',
        icon: 'person-add-outline',
        tone: 'violet',
        permission: 'hr',
      },
      {
        screen: 'Departments',
        title: 'Departments',
        subtitle: 'How people are grouped',
        icon: 'layers-outline',
        tone: 'orange',
        permission: 'hr',
      },
      {
        screen: 'MemberImport',
        title: 'Import and export',
        subtitle: 'Your people in a spreadsheet',
        icon: 'swap-vertical-outline',
        tone: 'green',
        permission: 'hr',
      },
    ],
  },
  {
    title: 'Centres',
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
      {
        screen: 'CollaborationCentre',
        title: 'Collaboration centre',
        subtitle: 'What needs you, and one search',
        icon: 'flash-outline',
        tone: 'amber',
      },
      {
        screen: 'ServiceCentre',
        title: 'Service centre',
        subtitle: 'Everything that people can do',
        icon: 'grid-outline',
        tone: 'green',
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
      {
        screen: 'MileageSettings',
        title: 'Mileage',
        subtitle: 'The rate and its unit',
        icon: 'car-outline',
        tone: 'blue',
        permission: 'finance',
      },
    ],
  },
  {
    title: 'Office',
    rows: [
      {
        screen: 'Announcements',
        title: 'Announcements',
        subtitle: 'Post news and see who has read it',
        icon: 'megaphone-outline',
        tone: 'violet',
        permission: 'hr',
      },
      {
        screen: 'Resources',
        title: 'Rooms and vehicles',
        subtitle: 'What people can book',
        icon: 'easel-outline',
        tone: 'blue',
      },
      {
        screen: 'Assets',
        title: 'Assets',
        subtitle: 'The register, and who holds what',
        icon: 'cube-outline',
        tone: 'orange',
        permission: 'hr',
      },
      {
        screen: 'Documents',
        title: 'Documents',
        subtitle: 'Policies and handbooks',
        icon: 'folder-open-outline',
        tone: 'amber',
        permission: 'hr',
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
      {
        screen: 'Subscription',
        title: 'Subscription',
        subtitle: 'Your plan and seats',
        icon: 'ribbon-outline',
        tone: 'violet',
      },
      {
        screen: 'AuditLog',
        title: 'Audit log',
        subtitle: 'Who changed what, and when',
        icon: 'shield-checkmark-outline',
        tone: 'blue',
      },
      {
        screen: 'OrganisationData',
        title: 'Your data',
        subtitle: 'Export everything, or delete it',
        icon: 'archive-outline',
        tone: 'orange',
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
