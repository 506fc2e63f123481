import { useNavigation } from '@react-navigation/native';

import type { Cost } from '../../../api/schema';
import { Card, ListRow, PagedList } from '../../../components';
import { CLAIM_STATUSES, REQUEST_STATES } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { TotalRow } from '../../expenses/components/TotalRow';
import { AmountStatus } from '../../workflow/components/AmountStatus';
import { useCosts, type CostOwner } from '../queries';

function CostRow({ cost }: { cost: Cost }) {
  const navigation = useNavigation();
  const { request_id: id } = cost;
  return (
    <ListRow
      title={cost.title ?? 'Expense claim'}
      subtitle={joinParts(cost.member_name, formatDate(cost.date, 'short'))}
      icon="receipt-outline"
      tone="amber"
      trailing={
        <AmountStatus
          amountMinor={cost.total_minor}
          status={cost.is_paid ? CLAIM_STATUSES.paid : REQUEST_STATES.approved}
        />
      }
      onPress={id ? () => navigation.navigate('RequestDetail', { id }) : undefined}
    />
  );
}

/** A `PagedList` of a project's or a customer's approved claims, below their total. */
export function CostList(owner: CostOwner) {
  const query = useCosts(owner);
  return (
    <PagedList
      query={{ ...query, data: query.data?.costs }}
      header={
        query.data &&
        query.data.costs.length > 0 && (
          <Card>
            <TotalRow label="Approved expenses" totalMinor={query.data.totalMinor} />
          </Card>
        )
      }
      getKey={(cost) => cost.key}
      renderItem={(cost) => <CostRow cost={cost} />}
      empty={{
        icon: 'receipt-outline',
        tone: 'amber',
        title: 'No costs yet',
        message: `Claims for this ${owner.type} show here once they are approved.`,
      }}
    />
  );
}
