import { useState } from 'react';

import { Avatar } from '../../components';
import { useCustomers } from './queries';

/** The props of a select that searches the customers on the server, once `onOpen` is called. */
export function useCustomerOptions() {
  const [search, setSearch] = useState('');
  const [hasOpened, setHasOpened] = useState(false);
  const query = useCustomers({ q: search || undefined }, { enabled: hasOpened });
  const options = (query.data ?? []).map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
    leading: <Avatar name={name} />,
  }));
  return { query, options, onSearch: setSearch, onOpen: () => setHasOpened(true) };
}
