import { useNavigation } from '@react-navigation/native';

import { ApiError } from '../../../api/ApiError';
import type { ClockType, Site } from '../../../api/schema';
import { showToast } from '../../../components';
import { useApiForm, useRuntime } from '../../../hooks';
import type { LocationFix } from '../../../services/location';
import type { Refusal } from '../../../store/queueStorage';
import { CLOCK_TYPES } from '../clockTypes';
import { checkGeofence } from './geofence';

const OUTSIDE_SITE = { code: 'outside_site', message: 'Outside site' };
const LOCATION_REQUIRED = {
  code: 'location_required',
  message: 'Your location is needed to clock in at a work site.',
};
const NO_FIX = {
  code: 'no_fix',
  message: 'Your location couldn’t be found. You can clock in without it.',
};
const CANCELLED = { code: 'cancelled', message: 'Nothing was saved. Try again.' };

interface ClockFormOptions {
  type: ClockType;
  /** The sites that a clock-in must be inside. Undefined when the geofence is not required. */
  requiredSites: Site[] | undefined;
  /** The screen has told the member that the record will have no location. */
  isWithoutLocation: boolean;
  getFix: () => Promise<LocationFix | null>;
}

function findClockInRefusal(
  fix: LocationFix | null,
  options: ClockFormOptions,
): Refusal | undefined {
  const { requiredSites, isWithoutLocation } = options;
  if (!requiredSites) return fix || isWithoutLocation ? undefined : NO_FIX;
  if (!fix) return LOCATION_REQUIRED;
  return checkGeofence(fix, requiredSites)?.isInside ? undefined : OUTSIDE_SITE;
}

const createRefusalError = (refusal: Refusal) => new ApiError('refused', undefined, refusal);

/** The note and the submission of a clock record. A clock-out is never refused. */
export function useClockForm(options: ClockFormOptions) {
  const { type, isWithoutLocation, getFix } = options;
  const navigation = useNavigation();
  const { duty } = useRuntime();

  return useApiForm({
    initialValues: { note: '' },
    async submit({ note }) {
      const fix = isWithoutLocation ? null : await getFix();
      // The member may have left during the wait for a fix.
      if (!navigation.isFocused()) throw createRefusalError(CANCELLED);
      const refusal = type === 'in' && findClockInRefusal(fix, options);
      if (refusal) throw createRefusalError(refusal);

      const outcome = await duty.submitClockRecord({ type, fix, note });
      if (outcome.status === 'refused') throw createRefusalError(outcome.refusal);
      return outcome.status;
    },
    onSuccess(status) {
      const { title } = CLOCK_TYPES[type];
      showToast(status === 'queued' ? `${title}. It will upload when you reconnect.` : title);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
