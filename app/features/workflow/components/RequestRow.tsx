import { useNavigation } from '@react-navigation/native';

import type { Request } from '../../../api/schema';
import { Badge, ListRow, type ListRowProps } from '../../../components';
import { useMember } from '../../../hooks';
import { CLAIM_STATUSES, REQUEST_STATES, type StatusStyle } from '../../../theme';
import { describeRequest } from '../describeRequest';
import { KINDS, useKindContext } from '../kinds';

/** The badge of `request`. A paid claim stays approved, and shows as paid. */
export function getRequestStatus(request: Request): StatusStyle {
  return request.paid_on ? CLAIM_STATUSES.paid : REQUEST_STATES[request.state];
}

/** A request in a list. It opens the request, or the form of a draft. Other props override its own. */
export function RequestRow({
  request,
  ...overrides
}: { request: Request } & Partial<ListRowProps>) {
  const navigation = useNavigation();
  const member = useMember();
  const context = useKindContext();
  const { icon, tone } = KINDS[request.kind];

  function openRequest() {
    if (request.state === 'draft') navigation.navigate('RequestForm', { requestId: request.id });
    else navigation.navigate('RequestDetail', { id: request.id });
  }

  return (
    <ListRow
      {...describeRequest(request, member.id, context)}
      icon={icon}
      tone={tone}
      trailing={<Badge {...getRequestStatus(request)} />}
      onPress={openRequest}
      {...overrides}
    />
  );
}
