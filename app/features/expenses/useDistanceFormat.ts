import { formatDistanceInUnit } from './mileage';
import { useMileageSettings } from './queries';

/** Formats a travelled distance in the organisation's unit, or in kilometres until that is known. */
export function useDistanceFormat(): (metres: number) => string {
  const unit = useMileageSettings().data?.unit;
  return (metres) => formatDistanceInUnit(metres, unit);
}
