import { createZonedFormat, type ZonedFormat } from '../utils/dates';
import { memoise } from '../utils/memoise';
import { useOrganisation } from './useRuntime';

const getZonedFormat = memoise(createZonedFormat);

/** Formatters for instants, in the phone's locale and the organisation's timezone. */
export function useFormat(): ZonedFormat {
  return getZonedFormat(useOrganisation().timezone);
}
