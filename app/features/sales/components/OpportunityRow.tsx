import { useNavigation } from '@react-navigation/native';

import type { Opportunity } from '../../../api/schema';
import { Avatar, Badge, ListRow } from '../../../components';
import { useMoney } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { joinParts } from '../../../utils/text';

interface OpportunityRowProps {
  opportunity: Opportunity;
  /** Names the owner instead of the customer, for a list within one customer. */
  isInCustomer?: boolean;
}

/** An opportunity in a list. It opens the opportunity. */
export function OpportunityRow({ opportunity, isInCustomer }: OpportunityRowProps) {
  const navigation = useNavigation();
  const money = useMoney();
  const { id, title, customer_name, owner_name, amount_minor, stage } = opportunity;
  const name = isInCustomer ? owner_name : customer_name;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={title}
      subtitle={joinParts(name, amount_minor > 0 && money.formatShort(amount_minor))}
      trailing={<Badge {...OPPORTUNITY_STAGES[stage]} />}
      onPress={() => navigation.navigate('Opportunity', { id })}
    />
  );
}
