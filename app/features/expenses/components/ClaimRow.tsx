import type { Request } from '../../../api/schema';
import { CLAIM_STATUSES } from '../../../theme';
import { RequestRow } from '../../workflow/components/RequestRow';

/** A claim in a list. An approved one shows as "To pay" until it is paid. */
export function ClaimRow({ claim }: { claim: Request }) {
  const isPayable = claim.state === 'approved' && !claim.paid_on;
  return <RequestRow request={claim} status={isPayable ? CLAIM_STATUSES.to_pay : undefined} />;
}
