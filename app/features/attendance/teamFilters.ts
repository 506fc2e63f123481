import type { TeamAttendance } from '../../api/schema';

interface TeamFilter {
  label: string;
  matches: (member: TeamAttendance) => boolean;
}

/** The filters of the team's day, in order. A late member is also in, or clocked out. */
export const TEAM_FILTERS: TeamFilter[] = [
  { label: 'All', matches: () => true },
  { label: 'In', matches: ({ presence }) => presence === 'in' },
  { label: 'Late', matches: ({ day }) => day.status === 'late' },
  { label: 'Not in', matches: ({ presence }) => presence === 'missing' || presence === 'absent' },
  { label: 'Expected', matches: ({ presence }) => presence === 'expected' },
  { label: 'Clocked out', matches: ({ presence }) => presence === 'out' },
  { label: 'On leave', matches: ({ presence }) => presence === 'leave' },
  { label: 'Off', matches: ({ presence }) => presence === 'off' },
];
