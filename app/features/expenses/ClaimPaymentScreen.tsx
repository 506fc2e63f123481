import { object } from 'yup';

import { Card, DateField, Notice, Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm, useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { createNameSchema } from '../../utils/validation';
import { TotalRow } from './components/TotalRow';

const SCHEMA = object({ reference: createNameSchema('Enter the payment’s reference') });

/** Records one payment for the claims with `requestIds`. */
export function ClaimPaymentScreen({ navigation, route }: ScreenProps<'ClaimPayment'>) {
  const { requestIds, totalMinor } = route.params;
  const api = useApi();
  const today = useFormat().getToday();
  const claimCount = formatCount(requestIds.length, 'claim');
  const form = useApiForm({
    initialValues: { paid_on: today, reference: '' },
    schema: SCHEMA,
    submit: (values, id) =>
      api.post('/claims/payments', { body: { ...values, id, request_ids: requestIds } }),
    successMessage: `${claimCount} marked as paid`,
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title="Mark as paid" footer={<SubmitButton form={form} label="Record payment" />}>
      <Card>
        <TotalRow label={claimCount} totalMinor={totalMinor} />
      </Card>
      <DateField {...form.bindField('paid_on')} label="Paid on" maximumDate={today} />
      <TextField
        {...form.bindField('reference')}
        label="Reference"
        hint="For example, the bank transfer or the payroll run."
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Notice message="Each claimant sees the date and the reference. A payment can’t be changed afterwards." />
    </Screen>
  );
}
