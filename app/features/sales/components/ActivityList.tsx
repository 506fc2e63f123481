import { useState, type ReactNode } from 'react';

import type { Activity } from '../../../api/schema';
import { PagedList } from '../../../components';
import { useActivities } from '../queries';
import { ActivityRow } from './ActivityRow';
import { VisitNoteSheet } from './VisitNoteSheet';

interface ActivityListProps {
  customerId: string;
  opportunityId?: string;
  header?: ReactNode;
  /** Refetches what `header` shows. */
  onRefresh?: () => Promise<unknown>;
}

/** The activity log of a customer, or of one of its opportunities. */
export function ActivityList({ customerId, opportunityId, header, onRefresh }: ActivityListProps) {
  const activities = useActivities(customerId, opportunityId);
  const [prompt, setPrompt] = useState<{ activity: Activity; isOpen: boolean }>();

  return (
    <>
      <PagedList
        query={{ ...activities, refetch: () => Promise.all([activities.refetch(), onRefresh?.()]) }}
        header={header}
        getKey={({ id }) => id}
        renderItem={(activity) => (
          <ActivityRow
            activity={activity}
            shouldNameOpportunity={!opportunityId}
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
