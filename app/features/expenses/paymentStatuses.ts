import type { ClaimStatus } from '../../api/schema';
import { CLAIM_STATUSES } from '../../theme';

/** The statuses of an approved claim. */
export type PaymentStatus = Extract<ClaimStatus, 'to_pay' | 'paid'>;

export const PAYMENT_STATUS_OPTIONS: { value: PaymentStatus; label: string }[] = [
  { value: 'to_pay', label: CLAIM_STATUSES.to_pay.label },
  { value: 'paid', label: CLAIM_STATUSES.paid.label },
];
