import { useMoney } from '../../hooks';
import { usePortal } from '../portal/queries';
import type { ReportUnits } from './values';

/** The organisation's currency and distance unit. Distances are in km until the latter is known. */
export function useReportUnits(): ReportUnits {
  return { money: useMoney(), distanceUnit: usePortal().data?.distance_unit ?? 'km' };
}
