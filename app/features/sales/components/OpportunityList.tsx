import { useState } from 'react';

import type { OpportunityStage } from '../../../api/schema';
import {
  ChipRow,
  PagedList,
  SegmentedControl,
  Skeleton,
  type ButtonProps,
} from '../../../components';
import { useMember } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { useOpportunities, usePipeline } from '../queries';
import { OPEN_STAGES, sumStages } from '../stages';
import { OpportunityRow } from './OpportunityRow';
import { PipelineCard } from './PipelineCard';

type Filter = OpportunityStage | 'open';

const FILTERS: Filter[] = ['open', 'won', 'lost', ...OPEN_STAGES];
const WIDE_SCOPE_LABELS = { employee: 'Mine and shared', manager: 'My team', admin: 'Everyone' };

const getStages = (filter: Filter) => (filter === 'open' ? OPEN_STAGES : [filter]);

interface OpportunityListProps {
  /** Only the opportunities that this member owns. */
  memberId?: string;
  createAction?: ButtonProps;
}

/** The pipeline, above the searchable list of opportunities. */
export function OpportunityList({ memberId, createAction }: OpportunityListProps) {
  const { role } = useMember();
  const [scope, setScope] = useState('all');
  const [filter, setFilter] = useState<Filter>('open');
  const [search, setSearch] = useState('');
  const owner = { member_id: memberId, mine_only: scope === 'mine' };
  const pipeline = usePipeline(owner);
  // A search hides the filters, so it covers every opportunity.
  const opportunities = useOpportunities(
    search ? { q: search, member_id: memberId } : { ...owner, stages: getStages(filter) },
  );

  const scopeOptions = [
    { value: 'all', label: WIDE_SCOPE_LABELS[role] },
    { value: 'mine', label: 'Mine' },
  ];
  const filterOptions = FILTERS.map((value) => {
    const label = value === 'open' ? 'Open' : OPPORTUNITY_STAGES[value].label;
    if (!pipeline.data) return { value, label };
    const count = sumStages(pipeline.data, getStages(value), 'opportunity_count');
    return { value, label: `${label} ${formatNumber(count)}` };
  });

  return (
    <PagedList
      query={{
        ...opportunities,
        refetch: () => Promise.all([opportunities.refetch(), pipeline.refetch()]),
      }}
      search={{ placeholder: 'Search opportunities', onSearch: setSearch }}
      header={
        !search && (
          <>
            {pipeline.isPending && <Skeleton className="h-52 rounded-card" />}
            {pipeline.data && (
              <PipelineCard totals={pipeline.data}>
                {!memberId && (
                  <SegmentedControl options={scopeOptions} value={scope} onChange={setScope} />
                )}
              </PipelineCard>
            )}
            <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
          </>
        )
      }
      getKey={({ id }) => id}
      renderItem={(opportunity) => <OpportunityRow opportunity={opportunity} />}
      empty={{
        icon: 'trending-up-outline',
        title: filter === 'open' ? 'No open opportunities' : 'Nothing at this stage',
        message: 'Follow each deal from the first lead to the result.',
        action: createAction,
      }}
    />
  );
}
