import { useNavigation } from '@react-navigation/native';

import type { MileageSettings } from '../../api/schema';
import {
  Field,
  MoneyField,
  Notice,
  QueryScreen,
  Screen,
  SegmentedControl,
  SubmitButton,
} from '../../components';
import { useApi, useApiForm, useMoney } from '../../hooks';
import { DISTANCE_UNITS, parseRate, toRateText } from './mileage';
import { useMileageSettings } from './queries';

const TITLE = 'Mileage';
const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

function MileageSettingsForm({ settings }: { settings: MileageSettings }) {
  const api = useApi();
  const navigation = useNavigation();
  const { exponent } = useMoney();
  const form = useApiForm({
    initialValues: {
      unit: settings.unit,
      rate_minor: settings.rate_minor > 0 ? toRateText(settings.rate_minor, exponent) : '',
    },
    validate: ({ rate_minor }): Record<string, string> => {
      const { error } = parseRate(rate_minor, exponent);
      return error ? { rate_minor: error } : {};
    },
    submit: ({ unit, rate_minor }) =>
      api.put('/mileage/settings', {
        body: { unit, rate_minor: parseRate(rate_minor, exponent).rateMinor },
      }),
    successMessage: 'Mileage settings saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save mileage" />}>
      <Field label="Unit" hint="Routes and claims show their distances in this unit.">
        <SegmentedControl {...form.bindField('unit')} options={UNIT_OPTIONS} />
      </Field>
      <MoneyField
        {...form.bindField('rate_minor')}
        label={`Rate per ${DISTANCE_UNITS[form.values.unit].name}`}
        hint="Leave it empty to turn mileage claims off."
        inputMode="decimal"
        onSubmit={form.submit}
      />
      <Notice message="Members claim a finished route in one tap. Submitted claims keep the rate they were claimed at." />
    </Screen>
  );
}

/** The organisation's mileage rate and unit, for finance and admins. */
export function MileageSettingsScreen() {
  return (
    <QueryScreen title={TITLE} query={useMileageSettings()}>
      {(settings) => <MileageSettingsForm settings={settings} />}
    </QueryScreen>
  );
}
