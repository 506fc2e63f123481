import type { DistanceUnit, Mileage, MileageInput, MileageSettings } from '../../api/schema';
import { formatDistance, formatNumber } from '../../utils/format';
import { parseMoney } from '../../utils/money';

export const DISTANCE_UNITS: Record<DistanceUnit, { name: string; millimetres: number }> = {
  km: { name: 'kilometre', millimetres: 1_000_000 },
  mi: { name: 'mile', millimetres: 1_609_344 },
};

/** A rate has this many more decimal places than an amount. */
const RATE_DECIMALS = 2;
const RATE_SCALE = 10 ** RATE_DECIMALS;
const MAX_RATE_MINOR = 100_000;

/** The mileage of an item in the form. A quote or a stored claim supplies the optional values. */
export type MileageDraft = MileageInput & Partial<Mileage>;

/** `metres` as a number of `unit`s. */
export function convertFromMetres(metres: number, unit: DistanceUnit): number {
  return (metres * 1000) / DISTANCE_UNITS[unit].millimetres;
}

/** `distance`, a number of `unit`s, in metres. */
export function convertToMetres(distance: number, unit: DistanceUnit): number {
  return (distance * DISTANCE_UNITS[unit].millimetres) / 1000;
}

/** "38 m", "18.4 km" or "11.4 mi". */
export function formatDistanceInUnit(metres: number, unit: DistanceUnit = 'km'): string {
  if (unit === 'km') return formatDistance(metres);
  return `${formatNumber(convertFromMetres(metres, unit), 1)} mi`;
}

/** The amount of a mileage item, rounded half up in integers as on the server. */
export function computeMileageAmount(metres: number, { unit, rate_minor }: MileageSettings) {
  const product = Math.round(metres * 1000) * Math.round(rate_minor * RATE_SCALE);
  const divisor = DISTANCE_UNITS[unit].millimetres * RATE_SCALE;
  return Math.floor((product + divisor / 2) / divisor);
}

/** Whether `mileage` claims more than was recorded, which needs a reason. */
export function exceedsRecordedDistance({ distance_m, recorded_distance_m }: MileageDraft) {
  return recorded_distance_m !== undefined && distance_m > recorded_distance_m;
}

/** The text of the rate field for `rateMinor`, in major units of a currency with `exponent`. */
export function toRateText(rateMinor: number, exponent: number): string {
  const decimalCount = Number.isInteger(rateMinor) ? exponent : exponent + RATE_DECIMALS;
  return (rateMinor / 10 ** exponent).toFixed(decimalCount);
}

/** Converts the text of the rate field to minor units. Blank text is a rate of zero. */
export function parseRate(text: string, exponent: number): { rateMinor: number; error?: string } {
  if (text.trim() === '') return { rateMinor: 0 };
  const { amountMinor = 0, error } = parseMoney(text, exponent + RATE_DECIMALS);
  const rateMinor = amountMinor / RATE_SCALE;
  return { rateMinor, error: rateMinor > MAX_RATE_MINOR ? 'Enter a smaller rate' : error };
}

/** Whether `category` is the preset for mileage, matched by name as on the server. */
export function isMileageCategory(category: string): boolean {
  return category.toLowerCase() === 'mileage';
}
