import { useState } from 'react';

import {
  Button,
  IconButton,
  PagedList,
  Screen,
  SectionHeader,
  SegmentedControl,
  type EmptyStateProps,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { ClaimTotals } from './components/ClaimTotals';
import { PayableRow } from './components/PayableRow';
import { TotalRow } from './components/TotalRow';
import { PAYMENT_STATUS_OPTIONS, type PaymentStatus } from './paymentStatuses';
import { useClaims, useClaimTotals } from './queries';

/** The server's limit for one payment. */
const MAX_SELECTED_CLAIMS = 200;

const EMPTY_STATES: Record<PaymentStatus, EmptyStateProps> = {
  to_pay: {
    icon: 'checkmark-done-outline',
    tone: 'green',
    title: 'Nothing to pay',
    message: 'Claims arrive here when they are approved.',
  },
  paid: {
    icon: 'cash-outline',
    title: 'No payments yet',
    message: 'Claims move here when you mark them paid.',
  },
};

/** Every member's approved claims, to select and mark paid, and the claims already paid. */
export function ToPayScreen({ navigation }: ScreenProps<'ToPay'>) {
  const [status, setStatus] = useState<PaymentStatus>('to_pay');
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const claims = useClaims({ everyone: true, status, q: search || undefined });
  const totals = useClaimTotals({ everyone: true });

  const payableClaims = status === 'to_pay' ? (claims.data ?? []) : [];
  // A claim that is no longer listed, because it was paid or a search hides it, is never included.
  const selectedClaims = payableClaims.filter(({ id }) => selectedIds.includes(id));
  const requestIds = selectedClaims.map(({ id }) => id);
  const totalMinor = selectedClaims.reduce((sum, claim) => sum + claim.total_minor, 0);
  const hasSelection = requestIds.length > 0;

  function toggleClaim(id: string) {
    if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((other) => other !== id));
    else if (requestIds.length < MAX_SELECTED_CLAIMS) setSelectedIds([...selectedIds, id]);
  }

  const selectableClaims = payableClaims.slice(0, MAX_SELECTED_CLAIMS);
  const isListPartial = claims.hasNextPage || selectableClaims.length < payableClaims.length;
  const selectAllLabel = isListPartial ? `Select first ${selectableClaims.length}` : 'Select all';
  const selectAll = () => setSelectedIds(selectableClaims.map(({ id }) => id));

  return (
    <Screen
      title="To pay"
      isScrollable={false}
      action={
        <IconButton
          icon="share-outline"
          label="Export claims"
          onPress={() => navigation.navigate('ClaimExport', { status })}
        />
      }
      footer={
        payableClaims.length > 0 && (
          <>
            <TotalRow
              label={
                hasSelection
                  ? `${formatCount(requestIds.length, 'claim')} selected`
                  : 'Select the claims to pay'
              }
              totalMinor={totalMinor}
            />
            <Button
              label="Mark as paid"
              isDisabled={!hasSelection}
              onPress={() => navigation.navigate('ClaimPayment', { requestIds, totalMinor })}
            />
          </>
        )
      }
    >
      <PagedList
        query={{ ...claims, refetch: () => Promise.all([claims.refetch(), totals.refetch()]) }}
        search={{ placeholder: 'Search claims', onSearch: setSearch }}
        getKey={(claim) => claim.id}
        renderItem={(claim) => (
          <PayableRow
            claim={claim}
            isSelected={selectedIds.includes(claim.id)}
            onToggle={() => toggleClaim(claim.id)}
          />
        )}
        empty={EMPTY_STATES[status]}
        header={
          <>
            {!search && <ClaimTotals label="To pay" query={totals} />}
            <SegmentedControl
              options={PAYMENT_STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
            {payableClaims.length > 0 && (
              <SectionHeader
                title="Approved claims"
                action={
                  hasSelection
                    ? { label: 'Clear selection', onPress: () => setSelectedIds([]) }
                    : { label: selectAllLabel, onPress: selectAll }
                }
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
