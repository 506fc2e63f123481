import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import {
  DetailSkeleton,
  IconButton,
  QueryScreen,
  RemoveButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components';
import { useApi } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAttention } from '../portal/queries';
import { CostList } from '../projects/components/CostList';
import { ActivityButtons } from './components/ActivityButtons';
import { ActivityList } from './components/ActivityList';
import { CustomerOverview } from './components/CustomerOverview';
import { useActivities, useCustomer, useOpportunities } from './queries';

const VIEWS = [
  { value: 'overview', label: 'Overview' },
  { value: 'activity', label: 'Activity' },
  { value: 'costs', label: 'Costs' },
] as const;

function CustomerActivities({ id }: { id: string }) {
  return <ActivityList query={useActivities(id)} />;
}

/** One customer: its details, its activity log and its approved claims. */
export function CustomerScreen({ navigation, route }: ScreenProps<'Customer'>) {
  const { id } = route.params;
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useCustomer(id);
  const opportunities = useOpportunities({ customer_id: id });
  const visitsWithoutNote = useAttention().data?.visits.filter((visit) => visit.customer_id === id);
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('overview');
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit customer"
      onPress={() => navigation.navigate('CustomerForm', { id })}
    />
  );

  return (
    <QueryScreen title="Customer" query={query} skeleton={<DetailSkeleton />}>
      {(customer) => (
        <Screen
          key={id}
          header={
            <>
              <ScreenHeader title={customer.name} action={!customer.is_archived && editButton} />
              <SegmentedControl options={VIEWS} value={view} onChange={setView} />
            </>
          }
          isScrollable={view === 'overview'}
          onRefresh={() => queryClient.refetchQueries({ queryKey: ['sales'], type: 'active' })}
          footer={
            !customer.is_archived && (
              <ActivityButtons customerId={id} onSaved={() => setView('activity')} />
            )
          }
        >
          {view === 'overview' && (
            <CustomerOverview
              customer={customer}
              opportunities={opportunities}
              visitsWithoutNote={visitsWithoutNote}
            />
          )}
          {view === 'overview' && customer.can_manage && !customer.is_archived && (
            <RemoveButton
              verb="Archive"
              noun="customer"
              message="It leaves your lists, and visits to it are no longer logged."
              request={() => api.delete('/customers/{id}', { path: { id } })}
            />
          )}
          {view === 'activity' && <CustomerActivities id={id} />}
          {view === 'costs' && <CostList type="customer" id={id} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
