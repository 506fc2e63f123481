import { useMemo } from 'react';

import { createZonedFormat } from '../utils/dates';
import { useOrganisation } from './useRuntime';

/** Formatters for instants, in the phone's locale and the organisation's timezone. */
export function useFormat() {
  const { timezone } = useOrganisation();
  return useMemo(() => createZonedFormat(timezone), [timezone]);
}
