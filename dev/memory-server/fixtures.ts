import type {
  AttendanceDay,
  AttendanceRule,
  ClockRecord,
  Invite,
  Member,
  Notification,
  Organisation,
  Portal,
  Route,
  Shift,
  ShiftTemplate,
  Site,
} from '../../app/api/schema';
import { createId } from '../../app/utils/createId';

const ORGANISATION_ID = '00000000-0000-4000-8000-000000000001';
const DATE = '2027-01-21';

/** Returns a builder, which applies its argument over `getDefaults()`. */
export function defineBuilder<Value>(getDefaults: () => Value) {
  return (overrides: Partial<Value> = {}): Value => ({ ...getDefaults(), ...overrides });
}

export const buildOrganisation = defineBuilder<Organisation>(() => ({
  id: ORGANISATION_ID,
  name: 'Acme',
  timezone: 'Europe/London',
  currency: 'GBP',
  currency_exponent: 2,
  created_at: '2027-01-04T09:00:00Z',
}));

export const buildMember = defineBuilder<Member>(() => ({
  id: createId(),
  org_id: ORGANISATION_ID,
  user_id: createId(),
  name: 'Ana Ortiz',
  email: 'ana@acme.test',
  role: 'employee',
  manager_id: null,
  manager_name: null,
  is_field: false,
  active: true,
  permissions: [],
  title: '',
  phone: '',
  employee_number: '',
  department_id: null,
  department_name: null,
  photo_file_id: null,
  hire_date: null,
  report_count: 0,
}));

export const buildInvite = defineBuilder<Invite>(() => ({
  id: createId(),
  code: 'K7QM4XPD',
  role: 'employee',
  email: null,
  is_field: false,
  manager_id: null,
  expires_at: '2027-01-28T09:00:00Z',
}));

export const buildSite = defineBuilder<Site>(() => ({
  id: createId(),
  name: 'Riverside Office',
  lat: 51.5072,
  lng: -0.1276,
  radius_m: 150,
}));

export const buildRule = defineBuilder<AttendanceRule>(() => ({
  late_grace_min: 5,
  early_grace_min: 5,
  require_geofence: false,
  exempt_field_members: false,
}));

export const buildShiftTemplate = defineBuilder<ShiftTemplate>(() => ({
  id: createId(),
  name: 'Day',
  start: '09:00',
  end: '18:00',
  required_headcount: [0, 0, 0, 0, 0, 0, 0],
  site_id: null,
  site_name: null,
}));

export const buildShift = defineBuilder<Shift>(() => ({
  id: createId(),
  member_id: createId(),
  date: DATE,
  template_id: createId(),
  name: 'Day',
  starts_at: `${DATE}T09:00:00Z`,
  ends_at: `${DATE}T18:00:00Z`,
  site_id: null,
  site_name: null,
  late_grace_min: 5,
  early_grace_min: 5,
}));

export const buildClockRecord = defineBuilder<ClockRecord>(() => ({
  id: createId(),
  member_id: createId(),
  type: 'in',
  at: `${DATE}T08:56:00Z`,
  in_fence: true,
  flags: [],
}));

export const buildAttendanceDay = defineBuilder<AttendanceDay>(() => ({
  date: DATE,
  status: null,
  flags: [],
  worked_min: 0,
  late_min: 0,
  early_min: 0,
  records: [],
}));

export const buildRoute = defineBuilder<Route>(() => ({
  date: DATE,
  tracking_status: 'off',
  points: [],
  distance_m: 0,
  duration_s: 0,
  sessions: [],
  records: [],
  visits: [],
  can_claim_mileage: false,
}));

export const buildNotification = defineBuilder<Notification>(() => ({
  id: createId(),
  kind: 'request_update',
  title: 'Your request was approved',
  body: 'Annual leave',
  at: `${DATE}T08:30:00Z`,
  is_read: false,
}));

export const buildPortal = defineBuilder<Portal>(() => ({
  member: buildMember(),
  organisation: buildOrganisation(),
  rule: buildRule(),
  sites: [],
  shifts: [],
  today: buildAttendanceDay(),
  distance_m: 0,
  distance_unit: 'km',
  pending_approval_count: 0,
  unread_notification_count: 0,
  unread_chat_count: 0,
  tasks: [],
  announcements: [],
  shortcut_keys: [],
  is_read_only: false,
}));

/** The only page of a list. */
export function buildPage<Item>(items: Item[]) {
  return { items, next_cursor: null };
}
