import { useNavigation } from '@react-navigation/native';

import { Button, DetailRow, ListCard, Notice, SectionHeader } from '../../../components';
import { useMoney } from '../../../hooks/useMoney';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import type { KindDetailProps } from '../../workflow/kindDefinition';
import { ItemRow } from './ItemRow';

/** A claim's title, total and payment. */
export function ClaimDetailRows({ request, detail: { payment } }: KindDetailProps) {
  const money = useMoney();
  return (
    <>
      {request.title !== request.template_name && <DetailRow label="Title" value={request.title} />}
      <DetailRow label="Total" value={money.format(request.total_minor)} />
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

/** A claim's items with their receipts, after a warning if any repeats another claim. */
export function ClaimDetailSection({ detail: { items } }: KindDetailProps) {
  if (items.length === 0) return null;
  const duplicateCount = items.filter((item) => item.is_duplicate).length;
  return (
    <>
      {duplicateCount > 0 && (
        <Notice
          tone="amber"
          icon="copy-outline"
          message={`${formatCount(duplicateCount, 'item')} may have been claimed before.`}
        />
      )}
      <SectionHeader title="Items" />
      <ListCard>
        {items.map((item, index) => (
          <ItemRow key={index} item={item} index={index} isDuplicate={item.is_duplicate} />
        ))}
      </ListCard>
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
