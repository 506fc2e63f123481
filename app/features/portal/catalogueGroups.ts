import type { Member } from '../../api/schema';
import type { IconName } from '../../components';
import type { ScreenName } from '../../navigation/types';
import type { Tone } from '../../theme';
import { hasPermission, isManager } from '../../utils/permissions';
import { canOpenAdmin } from '../organisation/adminSections';
import { listReportTypes } from '../reports/access';

/** Something that a member can do. */
export interface CatalogueEntry {
  /** A screen that needs no params. Its name is stored on the server as the shortcut's key. */
  screen: ScreenName;
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  /** Synonyms that the search matches. */
  keywords?: string;
  /** Defaults to everyone. */
  isVisible?: (member: Member) => boolean;
}

export interface CatalogueGroup {
  title: string;
  entries: CatalogueEntry[];
}

const canSeeTeamHours = (member: Member) => isManager(member) || hasPermission(member, 'hr');

/** The modules of the service centre, in order. */
export const CATALOGUE_GROUPS: CatalogueGroup[] = [
  {
    title: 'Time and attendance',
    entries: [
      {
        screen: 'Clock',
        title: 'Clock',
        icon: 'log-in-outline',
        tone: 'green',
        keywords: 'clock in clock out punch check in',
      },
      {
        screen: 'Schedule',
        title: 'Schedule',
        icon: 'calendar-outline',
        tone: 'blue',
        keywords: 'shifts rota roster swap',
      },
      {
        screen: 'Attendance',
        title: 'Attendance',
        icon: 'time-outline',
        tone: 'green',
        keywords: 'hours history late correction overtime',
      },
      {
        screen: 'Leave',
        title: 'Leave',
        icon: 'sunny-outline',
        tone: 'violet',
        keywords: 'holiday vacation time off sick pto balance',
      },
      {
        screen: 'Route',
        title: 'My Route',
        icon: 'navigate-outline',
        tone: 'violet',
        keywords: 'gps tracking distance visits mileage',
        isVisible: ({ is_field }) => is_field,
      },
      {
        screen: 'TeamMap',
        title: 'Team Map',
        icon: 'map-outline',
        tone: 'violet',
        keywords: 'location gps field staff',
        isVisible: isManager,
      },
      {
        screen: 'TeamAttendance',
        title: 'Team attendance',
        icon: 'today-outline',
        tone: 'orange',
        keywords: 'today attendance absent late',
        isVisible: canSeeTeamHours,
      },
      {
        screen: 'Timesheets',
        title: 'Timesheets',
        icon: 'reader-outline',
        tone: 'blue',
        keywords: 'payroll hours lock',
        isVisible: canSeeTeamHours,
      },
    ],
  },
  {
    title: 'Work and money',
    entries: [
      {
        screen: 'CollaborationCentre',
        title: 'Collaboration centre',
        icon: 'flash-outline',
        tone: 'amber',
        keywords: 'needs me approvals mentions follow-ups search',
      },
      {
        screen: 'MyTasks',
        title: 'My tasks',
        icon: 'checkbox-outline',
        tone: 'green',
        keywords: 'to do todo jobs due',
      },
      {
        screen: 'Projects',
        title: 'Projects',
        icon: 'briefcase-outline',
        tone: 'blue',
        keywords: 'tasks progress',
      },
      {
        screen: 'Sales',
        title: 'Sales',
        icon: 'trending-up-outline',
        tone: 'green',
        keywords: 'crm customers clients opportunities deals pipeline',
      },
      {
        screen: 'Expenses',
        title: 'Expenses',
        icon: 'receipt-outline',
        tone: 'amber',
        keywords: 'claims receipts reimbursement mileage',
      },
      {
        screen: 'ToPay',
        title: 'To pay',
        icon: 'wallet-outline',
        tone: 'green',
        keywords: 'finance payments claims',
        isVisible: (member) => hasPermission(member, 'finance'),
      },
      {
        screen: 'Reports',
        title: 'Reports',
        icon: 'bar-chart-outline',
        tone: 'violet',
        keywords: 'charts analytics statistics export',
        isVisible: (member) => listReportTypes(member).length > 0,
      },
    ],
  },
  {
    title: 'People and office',
    entries: [
      {
        screen: 'Directory',
        title: 'Directory',
        icon: 'people-outline',
        tone: 'blue',
        keywords: 'colleagues contacts staff phone call',
      },
      {
        screen: 'ReportingTree',
        title: 'Reporting tree',
        icon: 'git-network-outline',
        tone: 'orange',
        keywords: 'org chart hierarchy managers',
      },
      {
        screen: 'Announcements',
        title: 'Announcements',
        icon: 'megaphone-outline',
        tone: 'violet',
        keywords: 'notices news bulletin',
      },
      {
        screen: 'Bookings',
        title: 'Bookings',
        icon: 'easel-outline',
        tone: 'blue',
        keywords: 'reserve meeting rooms vehicles car van',
      },
      {
        screen: 'Assets',
        title: 'Assets',
        icon: 'cube-outline',
        tone: 'orange',
        keywords: 'equipment devices laptop tools',
      },
      {
        screen: 'Documents',
        title: 'Documents',
        icon: 'folder-open-outline',
        tone: 'amber',
        keywords: 'policy policies handbook files',
      },
      {
        screen: 'Profile',
        title: 'Profile',
        icon: 'person-outline',
        tone: 'green',
        keywords: 'photo name phone account',
      },
      {
        screen: 'Admin',
        title: 'Admin',
        icon: 'options-outline',
        tone: 'grey',
        keywords: 'manage configure set up',
        isVisible: canOpenAdmin,
      },
    ],
  },
];
