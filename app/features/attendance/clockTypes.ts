import type { ClockType } from '../../api/schema';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

interface ClockTypeStyle {
  /** Labels the button that makes the record. */
  actionLabel: string;
  /** Names the record once it is made. */
  title: string;
  icon: IconName;
  tone: Tone;
}

/** How each type of clock record is shown. */
export const CLOCK_TYPES: Record<ClockType, ClockTypeStyle> = {
  in: { actionLabel: 'Clock in', title: 'Clocked in', icon: 'log-in-outline', tone: 'green' },
  out: { actionLabel: 'Clock out', title: 'Clocked out', icon: 'log-out-outline', tone: 'grey' },
};
