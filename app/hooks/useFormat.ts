import { createZonedFormat, type ZonedFormat } from '../utils/dates';
import { useOrganisation } from './useRuntime';

// Resolving a timezone constructs an Intl formatter, which is slow on Hermes, and rows use this hook.
const formatsByTimezone = new Map<string, ZonedFormat>();

/** Formatters for instants, in the phone's locale and the organisation's timezone. */
export function useFormat(): ZonedFormat {
  return getZonedFormat(useOrganisation().timezone);
}

function getZonedFormat(timezone: string): ZonedFormat {
  const format = formatsByTimezone.get(timezone) ?? createZonedFormat(timezone);
  formatsByTimezone.set(timezone, format);
  return format;
}
