import { rawTimeZones } from '@vvo/tzdb';
import { getCalendars } from 'expo-localization';

/** The tzdb entry that covers `timezone` or one of its aliases. */
function findTimezone(timezone: string) {
  return (
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone))
  );
}

function isSupported(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** A name for `timezone` that Intl accepts. Hermes on iOS knows some zones by an alias only. */
export function resolveTimezone(timezone: string): string {
  if (isSupported(timezone)) return timezone;
  return findTimezone(timezone)?.group.find(isSupported) ?? 'UTC';
}

/** The phone's timezone under its current name, or '' when it is unknown. */
export function getPhoneTimezone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone ? (findTimezone(timeZone)?.name ?? timeZone) : '';
}
