import type { SearchResults } from '../../../api/schema';
import { EmptyState } from '../../../components';
import { PersonRow } from '../../people/components/PersonRow';
import { TaskRow } from '../../projects/components/TaskRow';
import { CustomerRow } from '../../sales/components/CustomerRow';
import { RequestRow } from '../../workflow/components/RequestRow';
import { CollapsibleSection } from './CollapsibleSection';
import { MessageMatchRow } from './MessageMatchRow';

/** The matches of a search, by kind. */
export function SearchSections({ results }: { results: SearchResults }) {
  if (Object.values(results).every(({ length }) => length === 0)) {
    return (
      <EmptyState
        icon="search-outline"
        tone="grey"
        title="No matches"
        message="Search finds people, requests, tasks, customers and messages."
      />
    );
  }
  return (
    <>
      <CollapsibleSection title="People">
        {results.members.map((member) => (
          <PersonRow key={member.id} member={member} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Requests">
        {results.requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Tasks">
        {results.tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Customers">
        {results.customers.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} />
        ))}
      </CollapsibleSection>
      <CollapsibleSection title="Messages">
        {results.messages.map((match) => (
          <MessageMatchRow key={match.message.id} match={match} />
        ))}
      </CollapsibleSection>
    </>
  );
}
