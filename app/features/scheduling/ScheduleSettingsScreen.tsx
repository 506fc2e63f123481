import { useNavigation } from '@react-navigation/native';

import type { ScheduleSettings } from '../../api/schema';
import { Notice, QueryScreen, Screen, StepperField, SubmitButton } from '../../components';
import { useApi, useApiForm } from '../../hooks';
import { useScheduleSettings } from './queries';

const TITLE = 'Minimum rest';
const MAX_REST_HOURS = 24;

function SettingsForm({ settings }: { settings: ScheduleSettings }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: settings,
    submit: (body) => api.put('/schedule/settings', { body }),
    successMessage: 'Minimum rest saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save" />}>
      <StepperField
        {...form.bindField('min_rest_hours')}
        label="Rest between shifts"
        hint="From the end of one shift to the start of the next."
        min={0}
        max={MAX_REST_HOURS}
        unit="h"
      />
      <Notice message="Auto-fill, copying a week and swaps always keep this rest. A manager who assigns a shift by hand gets a warning. Existing shifts stay as they are." />
    </Screen>
  );
}

/** Edits the rest that scheduling leaves between two shifts. */
export function ScheduleSettingsScreen() {
  const query = useScheduleSettings();
  return (
    <QueryScreen title={TITLE} query={query}>
      {/* The key resets the form when a refetch replaces the cached settings. */}
      {(settings) => <SettingsForm key={settings.min_rest_hours} settings={settings} />}
    </QueryScreen>
  );
}
