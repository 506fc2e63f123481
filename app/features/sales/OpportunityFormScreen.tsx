import { StackActions, useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import type { CustomerRef, Opportunity } from '../../api/schema';
import {
  Button,
  DateField,
  MoneyField,
  QueryScreen,
  Screen,
  SubmitButton,
  TextField,
  type FieldProps,
  type LabelProps,
} from '../../components';
import { useApi, useApiForm, useMember } from '../../hooks';
import { useMoney } from '../../hooks/useMoney';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { MemberField } from '../organisation/components/MemberField';
import { CustomerField } from './components/CustomerField';
import { useOpportunity } from './queries';

function OptionalDateField({ label, ...field }: FieldProps<string> & LabelProps) {
  return (
    <>
      <DateField {...field} label={`${label} (optional)`} />
      {field.value !== '' && (
        <Button
          label={`Clear ${label.toLowerCase()}`}
          variant="text"
          isCompact
          className="-my-2 self-end"
          onPress={() => field.onChange('')}
        />
      )}
    </>
  );
}

interface OpportunityFormProps {
  opportunity?: Opportunity;
  customer?: CustomerRef;
}

function OpportunityForm({ opportunity, customer }: OpportunityFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const money = useMoney();
  const form = useApiForm({
    initialValues: {
      title: opportunity?.title ?? '',
      customer_id: opportunity?.customer_id ?? customer?.id ?? '',
      amount_minor: opportunity?.amount_minor ? money.toInputText(opportunity.amount_minor) : '',
      owner_id: opportunity?.owner_id ?? member.id,
      expected_close_date: opportunity?.expected_close_date ?? '',
      follow_up_date: opportunity?.follow_up_date ?? '',
    },
    schema: object({
      title: createNameSchema('Enter a title'),
      customer_id: string().required('Choose a customer'),
      amount_minor: money.createSchema(),
    }),
    submit: ({ customer_id, expected_close_date, follow_up_date, ...values }, id) => {
      const body = { ...values, amount_minor: money.parse(values.amount_minor).amountMinor ?? 0 };
      if (opportunity) {
        const dates = {
          expected_close_date: expected_close_date || null,
          follow_up_date: follow_up_date || null,
        };
        return api.patch('/opportunities/{id}', {
          path: { id: opportunity.id },
          body: { ...body, ...dates },
        });
      }
      const dates = {
        expected_close_date: expected_close_date || undefined,
        follow_up_date: follow_up_date || undefined,
      };
      return api.post('/opportunities', { body: { ...body, ...dates, id, customer_id } });
    },
    successMessage: 'Opportunity saved',
    onSuccess: ({ id }) =>
      opportunity
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('Opportunity', { id })),
  });
  const owner = form.bindField('owner_id');

  return (
    <Screen
      title={opportunity ? 'Edit opportunity' : 'New opportunity'}
      footer={<SubmitButton form={form} label="Save opportunity" />}
    >
      <TextField {...form.bindField('title')} label="Title" placeholder="Annual maintenance" />
      {!opportunity && (
        <CustomerField
          {...form.bindField('customer_id')}
          label="Customer"
          valueLabel={customer?.name}
          hint="Add a new one under Customers first."
        />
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

function StoredOpportunityForm({ id }: { id: string }) {
  const query = useOpportunity(id);
  // Saving sends every field, so the form does not start from a cached opportunity.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryScreen title="Edit opportunity" query={{ ...query, data }}>
      {(opportunity) => <OpportunityForm opportunity={opportunity} />}
    </QueryScreen>
  );
}

/** Edits the opportunity with `id`, or creates one. */
export function OpportunityFormScreen({ route: { params } }: ScreenProps<'OpportunityForm'>) {
  if (params?.id) return <StoredOpportunityForm id={params.id} />;
  return <OpportunityForm customer={params?.customer} />;
}
