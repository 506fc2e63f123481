import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { object, string } from 'yup';

import type { CustomerRef, Opportunity } from '../../api/schema';
import {
  Button,
  MoneyField,
  OptionalDateField,
  QueryScreen,
  Screen,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm, useMember, useMoney } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { MemberField } from '../organisation/components/MemberField';
import { pickChanges } from '../projects/pickChanges';
import { CustomerField } from './components/CustomerField';
import { useOpportunity } from './queries';

interface OpportunityFormProps {
  opportunity?: Opportunity;
  customer?: CustomerRef;
}

function OpportunityForm({ opportunity, customer }: OpportunityFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const money = useMoney();
  const [initialValues] = useState({
    title: opportunity?.title ?? '',
    customer_id: opportunity?.customer_id ?? customer?.id ?? '',
    amount_minor: opportunity?.amount_minor ? money.toInputText(opportunity.amount_minor) : '',
    owner_id: opportunity?.owner_id ?? member.id,
    expected_close_date: opportunity?.expected_close_date ?? null,
    follow_up_date: opportunity?.follow_up_date ?? null,
  });
  const toBody = (values: typeof initialValues) => ({
    ...values,
    amount_minor: money.parse(values.amount_minor).amountMinor ?? 0,
  });
  const form = useApiForm({
    initialValues,
    schema: object({
      title: createNameSchema('Enter a title'),
      customer_id: string().required('Choose a customer'),
      amount_minor: money.createSchema(),
    }),
    submit: (values, id) => {
      const body = toBody(values);
      if (opportunity) {
        const changes = pickChanges(body, toBody(initialValues));
        return api.patch('/opportunities/{id}', { path: { id: opportunity.id }, body: changes });
      }
      const dates = {
        expected_close_date: body.expected_close_date ?? undefined,
        follow_up_date: body.follow_up_date ?? undefined,
      };
      return api.post('/opportunities', { body: { ...body, ...dates, id } });
    },
    successMessage: opportunity ? 'Opportunity saved' : 'Opportunity created',
    onSuccess: ({ id }) =>
      opportunity
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('Opportunity', { id })),
  });
  const owner = form.bindField('owner_id');
  const customerField = form.bindField('customer_id');

  // The customer form returns a new customer in the route's parameters.
  const selectCustomer = useEffectEvent((id: string) => {
    if (id !== customerField.value) customerField.onChange(id);
  });
  useEffect(() => {
    if (customer) selectCustomer(customer.id);
  }, [customer]);

  return (
    <Screen
      title={opportunity ? 'Edit opportunity' : 'New opportunity'}
      footer={<SubmitButton form={form} label="Save opportunity" />}
    >
      <TextField {...form.bindField('title')} label="Title" placeholder="Annual maintenance" />
      {!opportunity && (
        <>
          <CustomerField {...customerField} label="Customer" valueLabel={customer?.name} />
          <Button
            label="New customer"
            icon="add"
            variant="text"
            isCompact
            className="-my-2 -ml-1 self-start"
            onPress={() => navigation.navigate('CustomerForm', { isForOpportunity: true })}
          />
        </>
      )}
      <MoneyField {...form.bindField('amount_minor')} label="Amount (optional)" />
      <MemberField
        {...owner}
        label="Owner"
        valueLabel={opportunity?.owner_name ?? member.name}
        onChange={(id) => id && owner.onChange(id)}
      />
      <OptionalDateField {...form.bindField('expected_close_date')} label="Expected close" />
      <OptionalDateField
        {...form.bindField('follow_up_date')}
        label="Follow-up"
        hint="The owner gets a reminder on this day."
      />
    </Screen>
  );
}

function OpportunityEditor({ id }: { id: string }) {
  return (
    <QueryScreen title="Edit opportunity" query={useOpportunity(id)}>
      {(opportunity) => <OpportunityForm opportunity={opportunity} />}
    </QueryScreen>
  );
}

/** Edits the opportunity with `id`, or creates one. */
export function OpportunityFormScreen({ route: { params } }: ScreenProps<'OpportunityForm'>) {
  if (params?.id) return <OpportunityEditor id={params.id} />;
  return <OpportunityForm customer={params?.customer} />;
}
