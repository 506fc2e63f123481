import type { Attention } from '../../../api/schema';
import { EmptyState } from '../../../components';
import { TaskRow } from '../../projects/components/TaskRow';
import { OpportunityRow } from '../../sales/components/OpportunityRow';
import { VisitNotePrompt } from '../../sales/components/VisitNotePrompt';
import { RequestRow } from '../../workflow/components/RequestRow';
import { CollapsibleSection } from './CollapsibleSection';
import { MessageMatchRow } from './MessageMatchRow';

/** What needs the member, by kind. */
export function AttentionSections({ attention }: { attention: Attention }) {
  if (Object.values(attention).every(({ length }) => length === 0)) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="green"
        title="Nothing needs you"
        message="Approvals, due tasks, mentions and follow-ups show here."
      />
    );
  }
  return (
    <>
      <CollapsibleSection title="To approve">
        {attention.approvals.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            trailing={undefined}
            maxSubtitleLines={2}
          />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Tasks due">
        {attention.tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Mentions">
        {attention.mentions.map((match) => (
          <MessageMatchRow key={match.message.id} match={match} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Follow-ups">
        {attention.follow_ups.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Visits without a note">
        {attention.visits.map((visit) => (
          <VisitNotePrompt key={visit.id} visit={visit} />
        ))}
      </CollapsibleSection>
    </>
  );
}
