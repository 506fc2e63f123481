import { useState } from 'react';

import type { OpportunityStage } from '../../../api/schema';
import { ChipRow, PagedList, type ButtonProps } from '../../../components';
import { useMember } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { listOwnerScopes, type OwnerScope } from '../ownerScopes';
import { useOpportunities, usePipeline } from '../queries';
import { OPEN_STAGES, sumStages } from '../stages';
import { OpportunityRow } from './OpportunityRow';
import { OwnerPicker } from './OwnerPicker';
import { PipelineCard, PipelineSkeleton } from './PipelineCard';

type Filter = OpportunityStage | 'open';

const FILTERS: Filter[] = ['open', 'won', 'lost', ...OPEN_STAGES];

const getStages = (filter: Filter) => (filter === 'open' ? OPEN_STAGES : [filter]);

interface OpportunityListProps {
  /** Only the opportunities that this member owns. */
  memberId?: string;
  createAction?: ButtonProps;
}

/** The pipeline, above the list of opportunities. */
export function OpportunityList({ memberId, createAction }: OpportunityListProps) {
  const { role } = useMember();
  const [scope, setScope] = useState<OwnerScope>('visible');
  const [filter, setFilter] = useState<Filter>('open');
  const owner = { member_id: memberId, mine_only: scope === 'mine' };
  const pipeline = usePipeline(owner);
  const opportunities = useOpportunities({ ...owner, stages: getStages(filter) });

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
      header={
        <>
          {pipeline.isPending && <PipelineSkeleton />}
          {pipeline.data && (
            <PipelineCard
              totals={pipeline.data}
              action={
                !memberId && (
                  <OwnerPicker options={listOwnerScopes(role)} value={scope} onChange={setScope} />
                )
              }
            />
          )}
          <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
        </>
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
