import type { ReactElement } from 'react';

import type { Member } from '../../../api/schema';
import { Button, ListSkeleton, QueryState } from '../../../components';
import { useMembers } from '../../organisation/queries';

interface ReportListProps {
  /** Null lists the members who have no manager. */
  managerId: string | null;
  renderMember: (member: Member, index: number) => ReactElement;
}

/** A manager's direct reports, with a button for each further page. */
export function ReportList({ managerId, renderMember }: ReportListProps) {
  const query = useMembers(managerId ? { manager_id: managerId } : { top_level_only: true });
  return (
    <>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(members) => members.map(renderMember)}
      </QueryState>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="text"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
