import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import type { AttendanceRule } from '../../api/schema';
import {
  ListCard,
  Notice,
  QueryScreen,
  Screen,
  SectionHeader,
  SubmitButton,
  SwitchField,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import { useSites } from '../organisation/queries';
import { MinutesField } from './components/MinutesField';
import { useAttendanceRule } from './queries';

const TITLE = 'Attendance rule';
const MAX_GRACE_MIN = 240;

const graceSchema = string().test(
  'range',
  `Enter a whole number from 0 to ${MAX_GRACE_MIN}`,
  (text = '') => /^\d+$/.test(text.trim()) && Number(text) <= MAX_GRACE_MIN,
);

const SCHEMA = object({ late_grace_min: graceSchema, early_grace_min: graceSchema });

function RuleForm({ rule, hasNoSite }: { rule: AttendanceRule; hasNoSite: boolean }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: {
      ...rule,
      late_grace_min: String(rule.late_grace_min),
      early_grace_min: String(rule.early_grace_min),
    },
    schema: SCHEMA,
    submit: (values) =>
      api.put('/attendance/rule', {
        body: {
          ...values,
          late_grace_min: Number(values.late_grace_min),
          early_grace_min: Number(values.early_grace_min),
        },
      }),
    successMessage: 'Rule saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save rule" />}>
      <SectionHeader title="Grace periods" />
      <MinutesField
        {...form.bindField('late_grace_min')}
        label="Arriving late"
        hint="A clock-in up to this long after the start is on time."
      />
      <MinutesField
        {...form.bindField('early_grace_min')}
        label="Leaving early"
        hint="A clock-out up to this long before the end isn’t early."
      />
      <Notice message="Shifts that have already started keep their grace periods." />
      <SectionHeader title="Site check" />
      <ListCard>
        <SwitchField
          {...form.bindField('require_geofence')}
          label="Clock in on site only"
          hint="Refuses a clock-in outside the site. Clocking out always works."
          icon="location-outline"
          tone="green"
          isDisabled={hasNoSite && !form.values.require_geofence}
        />
        {form.values.require_geofence && (
          <SwitchField
            {...form.bindField('exempt_field_members')}
            label="Except field staff"
            hint="They can clock in anywhere."
            icon="navigate-outline"
            tone="violet"
          />
        )}
      </ListCard>
      {hasNoSite && (
        <Notice
          tone="amber"
          message="The site check needs at least one site."
          action={{ label: 'Add a site', onPress: () => navigation.navigate('SiteForm') }}
        />
      )}
    </Screen>
  );
}

/** Edits the grace periods and the geofence requirement. */
export function AttendanceRuleScreen() {
  const query = useAttendanceRule();
  const hasNoSite = useSites().data?.length === 0;
  return (
    <QueryScreen title={TITLE} query={query}>
      {/* The key resets the form when a refetch replaces the cached rule. */}
      {(rule) => <RuleForm key={JSON.stringify(rule)} rule={rule} hasNoSite={hasNoSite} />}
    </QueryScreen>
  );
}
