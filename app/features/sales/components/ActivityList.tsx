import { useState, type ReactNode } from 'react';

import type { Activity } from '../../../api/schema';
import { PagedList, type ListQuery } from '../../../components';
import { ActivityRow } from './ActivityRow';
import { VisitNoteSheet } from './VisitNoteSheet';

interface ActivityListProps {
  query: ListQuery<Activity>;
  /** Omits the opportunity's title from the rows, for a list within one opportunity. */
  isInOpportunity?: boolean;
  header?: ReactNode;
}

/** The activity log of a customer, or of one of its opportunities. */
export function ActivityList({ query, isInOpportunity, header }: ActivityListProps) {
  const [prompt, setPrompt] = useState<{ activity: Activity; isOpen: boolean }>();

  return (
    <>
      <PagedList
        query={query}
        header={header}
        getKey={({ id }) => id}
        renderItem={(activity) => (
          <ActivityRow
            activity={activity}
            shouldNameOpportunity={!isInOpportunity}
            onEditVisitNote={() => setPrompt({ activity, isOpen: true })}
          />
        )}
        empty={{
          icon: 'time-outline',
          title: 'No activity yet',
          message: 'Log a call or add a note to record what happened.',
        }}
      />
      {prompt && (
        <VisitNoteSheet
          key={prompt.activity.id}
          visit={{ id: prompt.activity.id, note: prompt.activity.body }}
          isOpen={prompt.isOpen}
          onClose={() => setPrompt({ ...prompt, isOpen: false })}
        />
      )}
    </>
  );
}
