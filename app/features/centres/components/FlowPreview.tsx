import { useState } from 'react';

import type { FlowPreviewInput } from '../../../api/schema';
import { Card, ListSkeleton, Notice, QueryState } from '../../../components';
import { useApi, useMoney } from '../../../hooks';
import { MemberField } from '../../organisation/components/MemberField';
import { ChainTimeline } from '../../workflow/components/ChainTimeline';
import { usePreviewQuery } from '../../workflow/usePreviewQuery';
import { isStepInvalid, parseThresholds, toFlowStep, type StepDraft } from '../stepDrafts';
import { ThresholdFields } from './ThresholdFields';

function PreviewChain({ input }: { input: FlowPreviewInput }) {
  const api = useApi();
  const query = usePreviewQuery(['approval-flow-preview'], input, (body) =>
    api.post('/approval-flow-previews', { body }),
  );
  const [refusal] = Object.values(query.error?.fields ?? {});
  if (refusal) return <Notice tone="amber" message={`A step can’t be used. ${refusal}`} />;
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={input.steps.length} />}>
      {({ chain }) => (
        <Card>
          <ChainTimeline chain={chain} />
        </Card>
      )}
    </QueryState>
  );
}

/** Who would approve a chosen member's request under `steps`, which need not be saved. */
export function FlowPreview({ steps }: { steps: StepDraft[] }) {
  const money = useMoney();
  const [memberId, setMemberId] = useState<string | null>(null);
  const [thresholds, setThresholds] = useState({ amountText: '', daysText: '' });
  const { amount, dayCount } = parseThresholds(thresholds, money);
  const hasConditions = steps.some(({ amountText, daysText }) => amountText || daysText);

  if (steps.length === 0 || steps.some((step) => isStepInvalid(step, money))) {
    return <Notice message="Finish the steps to see who would approve." />;
  }
  return (
    <>
      <MemberField
        label="Submitted by"
        hint="See who would approve this person’s request."
        value={memberId}
        onChange={setMemberId}
      />
      {memberId && hasConditions && (
        <ThresholdFields
          value={thresholds}
          onChange={(changes) => setThresholds({ ...thresholds, ...changes })}
          amountLabel="Amount"
          daysLabel="Days"
          shouldShowErrors
        />
      )}
      {memberId && (
        <PreviewChain
          input={{
            member_id: memberId,
            steps: steps.map((step) => toFlowStep(step, money)),
            amount_minor: amount.value,
            day_count: dayCount.value,
          }}
        />
      )}
    </>
  );
}
