import type { AttendanceStatus } from '../../api/schema';
import type { IconName } from '../../components';

/** The mark that distinguishes each status without its colour. */
export const STATUS_ICONS: Record<AttendanceStatus, IconName> = {
  normal: 'checkmark',
  late: 'time-outline',
  early: 'exit-outline',
  absent: 'close',
  leave: 'sunny-outline',
};
