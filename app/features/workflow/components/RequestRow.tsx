import { useNavigation } from '@react-navigation/native';

import type { Request } from '../../../api/schema';
import { ListRow, type ListRowProps } from '../../../components';
import { useMember } from '../../../hooks';
import { CLAIM_STATUSES, REQUEST_STATES, type StatusStyle } from '../../../theme';
import { describeRequest } from '../describeRequest';
import { getFormIcon } from '../formIcons';
import { AmountStatus } from './AmountStatus';

/** The badge of `request`. A paid claim stays approved, and shows as paid. */
export function getRequestStatus(request: Request): StatusStyle {
  return request.paid_on ? CLAIM_STATUSES.paid : REQUEST_STATES[request.state];
}

interface RequestRowProps extends Partial<ListRowProps> {
  request: Request;
  /** Replaces the badge. `null` removes it. */
  status?: StatusStyle | null;
}

/** A request in a list. It opens the request, or the form of a draft. Other props override its own. */
export function RequestRow({
  request,
  status = getRequestStatus(request),
  ...overrides
}: RequestRowProps) {
  const navigation = useNavigation();
  const member = useMember();

  function openRequest() {
    if (request.state === 'draft') navigation.navigate('RequestForm', { requestId: request.id });
    else navigation.navigate('RequestDetail', { id: request.id });
  }

  return (
    <ListRow
      {...describeRequest(request, member.id)}
      {...getFormIcon(request.kind, request.template_name)}
      trailing={
        status || request.total_minor > 0 ? (
          <AmountStatus amountMinor={request.total_minor} status={status} />
        ) : undefined
      }
      onPress={openRequest}
      {...overrides}
    />
  );
}
