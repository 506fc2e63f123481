import { useNavigation } from '@react-navigation/native';

import type { ScheduleSettings } from '../../api/schema';
import {
  ListCard,
  ListRow,
  QueryScreen,
  Screen,
  SectionHeader,
  StepperField,
  SubmitButton,
  Text,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import { formatTimeOfDay } from '../../utils/dates';
import { useScheduleSettings } from './queries';

const TITLE = 'Minimum rest';
const MAX_REST_HOURS = 24;

const EXAMPLE_END_HOUR = 22;

function describeExample(restHours: number): string {
  if (restHours === 0) return 'A shift can start as soon as the last one ends.';
  const formatHour = (hour: number) => formatTimeOfDay(`${String(hour % 24).padStart(2, '0')}:00`);
  const startHour = EXAMPLE_END_HOUR + restHours;
  const start = `${formatHour(startHour)}${startHour >= 24 ? ' the next day' : ''}`;
  return `After a shift that ends at ${formatHour(EXAMPLE_END_HOUR)}, the next can start at ${start}.`;
}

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
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save minimum rest" />}>
      <StepperField
        {...form.bindField('min_rest_hours')}
        label="Rest between shifts"
        hint={describeExample(form.values.min_rest_hours)}
        min={0}
        max={MAX_REST_HOURS}
        unit="h"
      />
      <SectionHeader title="If the rest is shorter" />
      <ListCard>
        <ListRow
          icon="warning-outline"
          tone="amber"
          title="Assigning by hand"
          subtitle="The manager is warned"
        />
        <ListRow
          icon="sparkles-outline"
          title="Auto-fill and copying"
          subtitle="The shift is left out"
        />
        <ListRow
          icon="swap-horizontal-outline"
          tone="red"
          title="Swaps"
          subtitle="The offer is refused"
        />
      </ListCard>
      <Text variant="secondary">Existing shifts stay as they are.</Text>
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
