import { useState } from 'react';

import type { ClaimStatus } from '../../api/schema';
import { Button, ChipRow, PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { CLAIM_STATUSES } from '../../theme';
import { ClaimRow } from './components/ClaimRow';
import { ClaimTotals } from './components/ClaimTotals';
import { useClaims, useClaimTotals } from './queries';

type Filter = ClaimStatus | 'all';

const STATUSES: ClaimStatus[] = ['pending', 'to_pay', 'paid', 'returned', 'draft', 'closed'];
const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...STATUSES.map((value) => ({ value, label: CLAIM_STATUSES[value].label })),
];

/** The caller's claims, with their totals by status. */
export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>) {
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  const claims = useClaims({
    status: filter === 'all' ? undefined : filter,
    q: search || undefined,
  });
  const totals = useClaimTotals(false);

  return (
    <Screen
      title="Expenses"
      isScrollable={false}
      footer={
        <Button
          label="New claim"
          icon="add"
          onPress={() => navigation.navigate('RequestForm', { kind: 'expense' })}
        />
      }
    >
      <PagedList
        query={{ ...claims, refetch: () => Promise.all([claims.refetch(), totals.refetch()]) }}
        search={{ placeholder: 'Search claims', onSearch: setSearch }}
        getKey={(claim) => claim.id}
        renderItem={(claim) => <ClaimRow claim={claim} />}
        header={
          <>
            {!search && <ClaimTotals label="To be paid to you" totals={totals.data} />}
            <ChipRow options={FILTERS} value={filter} onChange={setFilter} />
          </>
        }
        empty={{
          icon: 'receipt-outline',
          tone: 'amber',
          title: filter === 'all' ? 'No claims yet' : 'No claims with this status',
          message: 'Claim what you spent for work, with a photo of each receipt.',
        }}
      />
    </Screen>
  );
}
