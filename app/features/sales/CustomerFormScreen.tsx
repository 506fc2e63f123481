import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object } from 'yup';

import type { Customer } from '../../api/schema';
import {
  Button,
  ListCard,
  ListRow,
  QueryScreen,
  Screen,
  SectionHeader,
  StepperField,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import type { Coordinates } from '../../utils/geo';
import { createNameSchema } from '../../utils/validation';
import { MemberField, MultiMemberField } from '../organisation/components/MemberField';
import { PositionField } from '../organisation/components/PositionField';
import { DEFAULT_RADIUS_M, RADIUS_M } from '../organisation/geofence';
import { useSites } from '../organisation/queries';
import { ContactFields } from './components/ContactFields';
import { isContactInvalid, toContact, toContactDraft } from './contactDrafts';
import { useCustomer } from './queries';

const SCHEMA = object({ name: createNameSchema('Enter the customer’s name') });

function toFormValues(customer: Customer | undefined, ownId: string, stopPosition?: Coordinates) {
  return {
    name: customer?.name ?? '',
    address: customer?.address ?? '',
    owner_id: customer?.owner_id ?? ownId,
    member_ids: customer?.members?.map(({ id }) => id) ?? [],
    contacts: customer?.contacts?.map(toContactDraft) ?? [],
    position: stopPosition ?? customer?.position ?? null,
    radius_m: customer?.position?.radius_m ?? DEFAULT_RADIUS_M,
  };
}

interface CustomerFormProps {
  customer?: Customer;
  stopPosition?: Coordinates;
  isForOpportunity?: boolean;
}

function CustomerForm({ customer, stopPosition, isForOpportunity }: CustomerFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const sites = useSites();
  const [initialValues] = useState(() => toFormValues(customer, member.id, stopPosition));
  const [isMapOpen, setIsMapOpen] = useState(Boolean(customer ?? stopPosition));
  const form = useApiForm({
    initialValues,
    schema: SCHEMA,
    validate: ({ contacts }): Record<string, string> =>
      contacts.some(isContactInvalid) ? { contacts: 'Finish or remove the marked contacts' } : {},
    submit: ({ contacts, position, radius_m, ...values }, id) => {
      const body = {
        ...values,
        contacts: contacts.map(toContact),
        position: position ? { lat: position.lat, lng: position.lng, radius_m } : undefined,
      };
      return customer
        ? api.put('/customers/{id}', { path: { id: customer.id }, body })
        : api.post('/customers', { body: { ...body, id } });
    },
    successMessage: customer ? 'Customer saved' : 'Customer created',
    onSuccess: ({ id, name }) => {
      if (isForOpportunity)
        navigation.dispatch(StackActions.popTo('OpportunityForm', { customer: { id, name } }));
      else if (customer || stopPosition) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Customer', { id }));
    },
  });
  const position = form.bindField('position');
  const owner = form.bindField('owner_id');

  return (
    <Screen
      title={customer ? 'Edit customer' : 'New customer'}
      footer={<SubmitButton form={form} label="Save customer" />}
    >
      <TextField
        {...form.bindField('name')}
        label="Name"
        icon="business-outline"
        placeholder="Harbour Mall"
        autoCapitalize="words"
      />
      <TextField
        {...form.bindField('address')}
        label="Address (optional)"
        icon="location-outline"
        placeholder="Street and postcode"
        autoCapitalize="words"
      />
      <SectionHeader title="Contacts (optional)" />
      <ContactFields
        {...form.bindField('contacts')}
        serverErrors={form.serverErrors}
        shouldShowErrors={form.hasFieldErrors}
      />
      <SectionHeader title="Automatic visits (optional)" />
      {isMapOpen ? (
        <PositionField
          {...position}
          label="Customer"
          radiusM={form.values.radius_m}
          landmarks={sites.data ?? []}
        />
      ) : (
        <ListCard>
          <ListRow
            icon="map-outline"
            tone="violet"
            title="Place it on the map"
            subtitle="A stop there is logged as a visit"
            onPress={() => setIsMapOpen(true)}
          />
        </ListCard>
      )}
      {position.value && (
        <>
          <StepperField
            {...form.bindField('radius_m')}
            {...RADIUS_M}
            label="Radius"
            unit="m"
            hint="Five minutes inside the circle is logged as a visit."
          />
          <Button label="Remove position" variant="text" onPress={() => position.onChange(null)} />
        </>
      )}
      {(customer?.can_manage ?? true) && (
        <>
          <SectionHeader title="Who sees it" />
          <MemberField
            {...owner}
            label="Owner"
            valueLabel={customer?.owner_name ?? member.name}
            onChange={(id) => id && owner.onChange(id)}
          />
          <MultiMemberField
            {...form.bindField('member_ids')}
            label="Shared with (optional)"
            hint="Their managers and admins see it too."
            excludedIds={[owner.value]}
          />
        </>
      )}
    </Screen>
  );
}

function CustomerEditor({ id }: { id: string }) {
  const query = useCustomer(id);
  // Saving replaces the whole customer, so the form does not start from a cached one.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryScreen title="Edit customer" query={{ ...query, data }}>
      {(customer) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}

/** Edits the customer with `id`, or creates one. */
export function CustomerFormScreen({ route: { params } }: ScreenProps<'CustomerForm'>) {
  if (params?.id) return <CustomerEditor id={params.id} />;
  return <CustomerForm {...params} />;
}
