import { formatDateRange, formatDayCount } from '../../utils/dateRange';
import { joinParts } from '../../utils/text';
import { getText, type KindDefinition } from '../workflow/kindDefinition';
import { LeaveDetailRows, LeaveDetailSection } from './components/LeaveDetail';
import { LeaveFields } from './components/LeaveFields';
import { useLeaveTypes } from './queries';

function PrefetchLeaveTypes() {
  useLeaveTypes();
  return null;
}

/** A request for time off. */
export const leaveKind: KindDefinition = {
  label: 'Leave',
  icon: 'sunny-outline',
  tone: 'violet',
  submitLabel: 'Request leave',
  summarise: ({ title, day_count, start_date, end_date }) => ({
    title: joinParts(title, day_count !== undefined && formatDayCount(day_count)),
    subtitle: start_date && end_date && formatDateRange(start_date, end_date),
  }),
  validate: ({ data }) => ({
    start_date: getText(data, 'start_date') ? undefined : 'Choose your first day off',
    end_date: getText(data, 'end_date') ? undefined : 'Choose your last day off',
  }),
  Prefetch: PrefetchLeaveTypes,
  Fields: LeaveFields,
  DetailRows: LeaveDetailRows,
  DetailSection: LeaveDetailSection,
};
