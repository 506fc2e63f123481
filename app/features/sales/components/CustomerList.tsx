import { useState } from 'react';

import { ChipRow, PagedList, type ButtonProps } from '../../../components';
import { useMember } from '../../../hooks';
import { listOwnerScopes, type OwnerScope } from '../ownerScopes';
import { useCustomers } from '../queries';
import { CustomerRow } from './CustomerRow';

/** The searchable list of customers. */
export function CustomerList({ createAction }: { createAction: ButtonProps }) {
  const { role } = useMember();
  const [scope, setScope] = useState<OwnerScope>('visible');
  const [search, setSearch] = useState('');
  const customers = useCustomers({ q: search || undefined, mine_only: scope === 'mine' });

  return (
    <PagedList
      query={customers}
      search={{ placeholder: 'Search customers', onSearch: setSearch }}
      header={<ChipRow options={listOwnerScopes(role)} value={scope} onChange={setScope} />}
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
