import { useState } from 'react';

import { PagedList } from '../../../components';
import { useOpportunities } from '../queries';
import { OpportunityRow } from './OpportunityRow';

/** Searches the opportunities of every stage. With `memberId`, only those that this member owns. */
export function OpportunitySearch({ memberId }: { memberId?: string }) {
  const [search, setSearch] = useState('');
  const opportunities = useOpportunities({ q: search || undefined, member_id: memberId });
  return (
    <PagedList
      query={opportunities}
      search={{ placeholder: 'Search opportunities', onSearch: setSearch, autoFocus: true }}
      getKey={({ id }) => id}
      renderItem={(opportunity) => <OpportunityRow opportunity={opportunity} />}
      empty={{
        icon: 'trending-up-outline',
        title: 'No opportunities yet',
        message: 'They show here once they are added.',
      }}
    />
  );
}
