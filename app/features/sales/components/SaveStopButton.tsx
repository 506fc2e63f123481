import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Customer } from '../../../api/schema';
import { Button, IconCircle, SelectSheet, useConfirm } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import type { Coordinates } from '../../../utils/geo';
import { DEFAULT_RADIUS_M } from '../../organisation/geofence';
import { useCustomerOptions } from '../useCustomerOptions';

const NEW_CUSTOMER = { value: '', label: 'New customer', leading: <IconCircle icon="add" /> };

/** Saves the `position` of an unnamed stop as that of a new or an existing customer. */
export function SaveStopButton({ position }: { position: Coordinates }) {
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const { options, query, onSearch, onOpen } = useCustomerOptions();
  const savePosition = useApiAction({
    request: (customer: Customer) =>
      api.put('/customers/{id}/position', {
        path: { id: customer.id },
        body: { ...position, radius_m: customer.position?.radius_m ?? DEFAULT_RADIUS_M },
      }),
    successMessage: 'Position saved',
  });

  async function selectCustomer(id: string) {
    const customer = query.data?.find((candidate) => candidate.id === id);
    if (!customer) return navigation.navigate('CustomerForm', { stopPosition: position });
    const canSave =
      !customer.position ||
      (await confirm({
        title: 'Move this customer?',
        message: `${customer.name} is already on the map. Visits will be logged at this stop instead.`,
        confirmLabel: 'Move',
      }));
    if (canSave) await savePosition.run(customer);
  }

  return (
    <>
      <Button
        label="Save as customer"
        variant="text"
        isCompact
        isLoading={savePosition.isPending}
        isDisabled={isOffline}
        onPress={() => {
          onOpen();
          setIsOpen(true);
        }}
      />
      <SelectSheet
        title="Who is at this stop?"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[NEW_CUSTOMER, ...options]}
        query={query}
        onSearch={onSearch}
        onSelect={({ value }) => void selectCustomer(value)}
      />
    </>
  );
}
