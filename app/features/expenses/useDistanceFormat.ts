import { usePortal } from '../portal/queries';
import { formatDistanceInUnit } from './mileage';

/** Formats a travelled distance in the organisation's unit, or in kilometres until that is known. */
export function useDistanceFormat(): (metres: number) => string {
  const unit = usePortal().data?.distance_unit;
  return (metres) => formatDistanceInUnit(metres, unit);
}
