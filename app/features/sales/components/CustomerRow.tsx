import { useNavigation } from '@react-navigation/native';

import type { Customer } from '../../../api/schema';
import { Avatar, ListRow, type ListRowProps } from '../../../components';

/** A customer in a list. It opens the customer. Other props override its own. */
export function CustomerRow({
  customer,
  ...overrides
}: { customer: Customer } & Partial<ListRowProps>) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={customer.address || customer.owner_name}
      onPress={() => navigation.navigate('Customer', { id: customer.id })}
      {...overrides}
    />
  );
}
