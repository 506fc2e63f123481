import { useNavigation } from '@react-navigation/native';

import type { Request } from '../../../api/schema';
import { ListRow, type ListRowProps } from '../../../components';
import { useMember } from '../../../hooks';
import type { StatusStyle } from '../../../theme';
import { getFormIcon } from '../describeForm';
import { describeRequest, getRequestStatus } from '../describeRequest';
import { getEditParams } from '../form/storedRequestParams';
import { AmountStatus } from './AmountStatus';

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
    if (request.state === 'draft') navigation.navigate('RequestForm', getEditParams(request));
    else navigation.navigate('RequestDetail', { id: request.id });
  }

  return (
    <ListRow
      {...describeRequest(request, member.id)}
      {...getFormIcon(request.kind, request.template_name)}
      // A comment can have 4,000 characters.
      maxSubtitleLines={request.decision_comment ? 2 : undefined}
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
