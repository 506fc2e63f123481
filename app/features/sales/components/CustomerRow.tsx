import { useNavigation } from '@react-navigation/native';

import type { Customer } from '../../../api/schema';
import { Avatar, ListRow } from '../../../components';

/** A customer in a list. It opens the customer. */
export function CustomerRow({ customer }: { customer: Customer }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={customer.address || customer.owner_name}
      onPress={() => navigation.navigate('Customer', { id: customer.id })}
    />
  );
}
