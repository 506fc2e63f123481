import type {
  AttendanceStatus,
  LocationStatus,
  Presence,
  Role,
  TrackingStatus,
} from '../api/schema';
import type { Tone } from './tokens';

/** How a status is shown. Spread it on a badge: `<Badge {...ATTENDANCE_STATUSES[status]} />`. */
export interface StatusStyle {
  label: string;
  tone: Tone;
}

export const ATTENDANCE_STATUSES: Record<AttendanceStatus, StatusStyle> = {
  normal: { label: 'Normal', tone: 'green' },
  late: { label: 'Late', tone: 'amber' },
  early: { label: 'Early', tone: 'orange' },
  absent: { label: 'Absent', tone: 'red' },
  leave: { label: 'Leave', tone: 'violet' },
};

export const PRESENCES: Record<Presence, StatusStyle> = {
  in: { label: 'In', tone: 'green' },
  out: { label: 'Clocked out', tone: 'grey' },
  expected: { label: 'Expected', tone: 'blue' },
  missing: { label: 'Not in yet', tone: 'red' },
  absent: { label: 'Absent', tone: 'red' },
  off: { label: 'Off', tone: 'grey' },
};

export const LOCATION_STATUSES: Record<LocationStatus, StatusStyle> = {
  on_duty: { label: 'On duty', tone: 'green' },
  no_signal: { label: 'No signal', tone: 'amber' },
  tracking_off: { label: 'Tracking off', tone: 'grey' },
  off_duty: { label: 'Off duty', tone: 'grey' },
};

export const TRACKING_STATUSES: Record<TrackingStatus, StatusStyle> = {
  active: { label: 'Tracking on', tone: 'green' },
  ended: { label: 'Finished', tone: 'blue' },
  off: { label: 'Tracking off', tone: 'grey' },
};

export const ROLES: Record<Role, StatusStyle> = {
  employee: { label: 'Employee', tone: 'grey' },
  manager: { label: 'Manager', tone: 'blue' },
  admin: { label: 'Admin', tone: 'violet' },
};
