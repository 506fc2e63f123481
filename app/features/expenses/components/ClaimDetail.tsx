import { useNavigation } from '@react-navigation/native';

import { Button, DetailRow, ListCard, Notice, SectionHeader, Text } from '../../../components';
import { useMoney } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import { getText, type KindDetailProps } from '../../workflow/kindDefinition';
import { ClaimedRoute } from './ClaimedRoute';
import { ItemRow } from './ItemRow';

/** A claim's title, total, cost allocation and payment. */
export function ClaimDetailRows({ request, detail: { data, labels, payment } }: KindDetailProps) {
  const money = useMoney();
  const customerName = labels[getText(data, 'customer_id')];
  const projectName = labels[getText(data, 'project_id')];
  return (
    <>
      {request.title !== request.template_name && (
        <Text variant="section" selectable>
          {request.title}
        </Text>
      )}
      <DetailRow
        label="Total"
        value={
          <Text variant="title" isTabular selectable>
            {money.format(request.total_minor)}
          </Text>
        }
      />
      {customerName && <DetailRow label="Customer" value={customerName} />}
      {projectName && <DetailRow label="Project" value={projectName} />}
      {request.state === 'approved' && !payment && (
        <DetailRow label="Payment" value="Not paid yet" />
      )}
      {payment && (
        <>
          <DetailRow label="Paid on" value={formatDate(payment.paid_on, 'full')} />
          <DetailRow label="Reference" value={payment.reference} />
          <DetailRow label="Recorded by" value={payment.paid_by_name} />
        </>
      )}
    </>
  );
}

/** A claim's items with their receipts and routes, after a warning if any repeats another claim. */
export function ClaimDetailSection({ request, detail: { items, route } }: KindDetailProps) {
  if (items.length === 0) return null;
  const duplicateCount = items.filter((item) => item.is_duplicate).length;
  const routeDates = new Set(items.filter(({ mileage }) => mileage).map(({ date }) => date));
  return (
    <>
      {duplicateCount > 0 && (
        <Notice
          tone="amber"
          icon="copy-outline"
          message={`${formatCount(duplicateCount, 'item')} may have been claimed before, with the same date, category and amount.`}
        />
      )}
      <SectionHeader title="Items" />
      <ListCard>
        {items.map((item, index) => (
          <ItemRow key={index} item={item} index={index} isDuplicate={item.is_duplicate} />
        ))}
      </ListCard>
      {route && (
        <ClaimedRoute
          key={request.revision}
          request={request}
          firstRoute={route}
          dates={[...routeDates]}
        />
      )}
    </>
  );
}

/** Opens the payment form for one claim. */
export function PayButton({ request }: KindDetailProps) {
  const navigation = useNavigation();
  const params = { requestIds: [request.id], totalMinor: request.total_minor };
  return (
    <Button label="Mark as paid" onPress={() => navigation.navigate('ClaimPayment', params)} />
  );
}
