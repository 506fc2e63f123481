import { useState } from 'react';

import type { ClaimStatus } from '../../api/schema';
import { Button, ChipRow, PagedList, Screen } from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { joinParts } from '../../utils/text';
import { RequestRow } from '../workflow/components/RequestRow';
import { ClaimTotals } from './components/ClaimTotals';
import { useClaims, useClaimTotals } from './queries';

type Filter = ClaimStatus | 'all';

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'pending', label: 'Pending' },
  { value: 'to_pay', label: 'Approved' },
  { value: 'paid', label: 'Paid' },
  { value: 'returned', label: 'Returned' },
  { value: 'draft', label: 'Drafts' },
  { value: 'closed', label: 'Closed' },
];

/** The claims of the caller or of another member, with their totals by status. */
export function ExpensesScreen({ navigation, route }: ScreenProps<'Expenses'>) {
  const caller = useMember();
  const { memberId = caller.id, memberName } = route.params ?? {};
  const isOwn = memberId === caller.id;
  const scope = isOwn ? {} : { member_id: memberId };
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  const claims = useClaims({
    ...scope,
    status: filter === 'all' ? undefined : filter,
    q: search || undefined,
  });
  const totals = useClaimTotals(scope);
  const filters = FILTERS.filter(({ value }) => isOwn || value !== 'draft');

  return (
    <Screen
      title={isOwn ? 'Expenses' : joinParts('Expenses', memberName)}
      isScrollable={false}
      footer={
        isOwn && (
          <Button
            label="New claim"
            icon="add"
            onPress={() => navigation.navigate('RequestForm', { kind: 'expense' })}
          />
        )
      }
    >
      <PagedList
        query={{ ...claims, refetch: () => Promise.all([claims.refetch(), totals.refetch()]) }}
        search={{ placeholder: 'Search claims', onSearch: setSearch }}
        getKey={(claim) => claim.id}
        renderItem={(claim) => <RequestRow request={claim} />}
        header={
          <>
            {!search && (
              <ClaimTotals label={isOwn ? 'To be paid to you' : 'To pay'} query={totals} />
            )}
            <ChipRow options={filters} value={filter} onChange={setFilter} />
          </>
        }
        empty={{
          icon: 'receipt-outline',
          tone: 'amber',
          title: filter === 'all' ? 'No claims yet' : 'No claims with this status',
          message: isOwn
            ? 'Claim what you spent for work, with a photo of each receipt.'
            : 'Claims show here once they are submitted.',
          action:
            filter === 'all' ? undefined : { label: 'Show all', onPress: () => setFilter('all') },
        }}
      />
    </Screen>
  );
}
