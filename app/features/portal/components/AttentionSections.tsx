import type { Attention } from '../../../api/schema';
import { EmptyState } from '../../../components';
import { TaskRow } from '../../projects/components/TaskRow';
import { OpportunityRow } from '../../sales/components/OpportunityRow';
import { VisitNotePrompt } from '../../sales/components/VisitNotePrompt';
import { RequestRow } from '../../workflow/components/RequestRow';
import { MessageMatchRow } from './MessageMatchRow';
import { RowSection } from './RowSection';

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
      <RowSection title="To approve">
        {attention.approvals.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowSection>
      <RowSection title="Tasks due">
        {attention.tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </RowSection>
      <RowSection title="Mentions">
        {attention.mentions.map((match) => (
          <MessageMatchRow key={match.message.id} match={match} />
        ))}
      </RowSection>
      <RowSection title="Follow-ups">
        {attention.follow_ups.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        ))}
      </RowSection>
      <RowSection title="Visits without a note">
        {attention.visits.map((visit) => (
          <VisitNotePrompt key={visit.id} visit={visit} />
        ))}
      </RowSection>
    </>
  );
}
