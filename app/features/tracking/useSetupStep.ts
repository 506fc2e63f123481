import { useStore } from 'zustand';

import { useMember, useRuntime } from '../../hooks';
import type { LocationAccess } from '../../services/location';
import { getSetupStep, type SetupStep } from './setupSteps';

/** What the member must do before tracking can run. Undefined for a member who is not field staff. */
export function useSetupStep(access: LocationAccess | undefined): SetupStep | undefined {
  const { is_field: isField } = useMember();
  return useStore(useRuntime().preferencesStore, (preferences) =>
    isField && access ? getSetupStep(preferences, access) : undefined,
  );
}
