import { useNavigation } from '@react-navigation/native';

import type { Opportunity } from '../../../api/schema';
import { Avatar, Badge, ListRow, type ListRowProps } from '../../../components';
import { useMoney } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { joinParts } from '../../../utils/text';

/** An opportunity in a list. It opens the opportunity. Other props override its own. */
export function OpportunityRow({
  opportunity,
  ...overrides
}: { opportunity: Opportunity } & Partial<ListRowProps>) {
  const navigation = useNavigation();
  const money = useMoney();
  const { id, title, customer_name, amount_minor, stage } = opportunity;
  return (
    <ListRow
      leading={<Avatar name={customer_name} />}
      title={title}
      subtitle={joinParts(customer_name, amount_minor > 0 && money.formatShort(amount_minor))}
      trailing={<Badge {...OPPORTUNITY_STAGES[stage]} />}
      onPress={() => navigation.navigate('Opportunity', { id })}
      {...overrides}
    />
  );
}
