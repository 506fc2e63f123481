import { View } from 'react-native';

import type { Request } from '../../../api/schema';
import { Badge, Text } from '../../../components';
import { useMoney } from '../../../hooks/useMoney';
import { CLAIM_STATUSES } from '../../../theme';
import { getRequestStatus, RequestRow } from '../../workflow/components/RequestRow';

/** One of the caller's claims, with its total above its status. */
export function ClaimRow({ claim }: { claim: Request }) {
  const money = useMoney();
  const isPayable = claim.state === 'approved' && !claim.paid_on;
  return (
    <RequestRow
      request={claim}
      title={claim.title}
      trailing={
        <View className="items-end gap-1">
          <Text weight="semibold" isTabular>
            {money.format(claim.total_minor)}
          </Text>
          <Badge {...(isPayable ? CLAIM_STATUSES.to_pay : getRequestStatus(claim))} />
        </View>
      }
    />
  );
}
