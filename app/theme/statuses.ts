import type {
  AttendanceStatus,
  ChainStepState,
  ClaimStatus,
  LocationStatus,
  OpportunityStage,
  Presence,
  RequestState,
  Role,
  ShiftWarning,
  TaskState,
  TrackingStatus,
  UnfilledReason,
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
  leave: { label: 'On leave', tone: 'violet' },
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

export const REQUEST_STATES: Record<RequestState, StatusStyle> = {
  draft: { label: 'Draft', tone: 'grey' },
  pending: { label: 'Pending', tone: 'amber' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  returned: { label: 'Returned', tone: 'orange' },
  withdrawn: { label: 'Withdrawn', tone: 'grey' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
};

export const CHAIN_STEP_STATES: Record<ChainStepState, StatusStyle> = {
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  returned: { label: 'Returned', tone: 'orange' },
  current: { label: 'Waiting', tone: 'amber' },
  waiting: { label: 'Next', tone: 'grey' },
  skipped: { label: 'Skipped', tone: 'grey' },
};

export const CLAIM_STATUSES: Record<ClaimStatus, StatusStyle> = {
  draft: { label: 'Draft', tone: 'grey' },
  pending: { label: 'Pending', tone: 'amber' },
  returned: { label: 'Returned', tone: 'orange' },
  to_pay: { label: 'To pay', tone: 'blue' },
  paid: { label: 'Paid', tone: 'green' },
  closed: { label: 'Closed', tone: 'grey' },
};

export const SHIFT_WARNINGS: Record<ShiftWarning, StatusStyle> = {
  on_leave: { label: 'On leave', tone: 'violet' },
  short_rest: { label: 'Short rest', tone: 'amber' },
  seventh_shift: { label: 'Seventh shift', tone: 'amber' },
};

export const UNFILLED_REASONS: Record<UnfilledReason, StatusStyle> = {
  weekly_limit_reached: { label: 'Weekly limit reached', tone: 'amber' },
  on_leave: { label: 'On leave', tone: 'violet' },
  short_rest: { label: 'Too little rest', tone: 'amber' },
  already_scheduled: { label: 'Already scheduled', tone: 'grey' },
  no_members: { label: 'Nobody available', tone: 'grey' },
};

export const TASK_STATES: Record<TaskState, StatusStyle> = {
  todo: { label: 'To do', tone: 'grey' },
  doing: { label: 'In progress', tone: 'blue' },
  done: { label: 'Done', tone: 'green' },
};

export const OPPORTUNITY_STAGES: Record<OpportunityStage, StatusStyle> = {
  lead: { label: 'Lead', tone: 'grey' },
  qualified: { label: 'Qualified', tone: 'blue' },
  proposal: { label: 'Proposal', tone: 'violet' },
  won: { label: 'Won', tone: 'green' },
  lost: { label: 'Lost', tone: 'red' },
};
