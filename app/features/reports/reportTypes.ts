import type { ReportType } from '../../api/schema';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const REPORT_STYLES: Record<ReportType, { label: string; icon: IconName; tone: Tone }> = {
  attendance: { label: 'Attendance', icon: 'time-outline', tone: 'blue' },
  leave: { label: 'Leave', icon: 'sunny-outline', tone: 'violet' },
  expenses: { label: 'Expenses', icon: 'receipt-outline', tone: 'amber' },
  field: { label: 'Field work', icon: 'navigate-outline', tone: 'violet' },
  tasks: { label: 'Tasks', icon: 'checkbox-outline', tone: 'blue' },
  pipeline: { label: 'Pipeline', icon: 'trending-up-outline', tone: 'green' },
};
