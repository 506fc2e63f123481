import { useState } from 'react';

import { ChipRow, PagedList, type ButtonProps } from '../../../components';
import { useCustomers } from '../queries';
import { CustomerRow } from './CustomerRow';

const SCOPES = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Only mine' },
] as const;

/** The searchable list of customers. */
export function CustomerList({ createAction }: { createAction: ButtonProps }) {
  const [scope, setScope] = useState<(typeof SCOPES)[number]['value']>('all');
  const [search, setSearch] = useState('');
  const customers = useCustomers({ q: search || undefined, mine_only: scope === 'mine' });

  return (
    <PagedList
      query={customers}
      search={{ placeholder: 'Search customers', onSearch: setSearch }}
      header={<ChipRow options={SCOPES} value={scope} onChange={setScope} />}
      getKey={({ id }) => id}
      renderItem={(customer) => <CustomerRow customer={customer} />}
      empty={{
        icon: 'business-outline',
        tone: 'violet',
        title: 'No customers yet',
        message: 'Put a customer on the map and your visits log themselves.',
        action: createAction,
      }}
    />
  );
}
