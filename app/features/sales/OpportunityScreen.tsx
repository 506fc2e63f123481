import {
  Button,
  DetailSkeleton,
  IconButton,
  QueryScreen,
  Screen,
  SectionHeader,
} from '../../components';
import { useApi, useApiAction, useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ShareToChatButton } from '../chat/components/ShareToChatButton';
import { ActivityButtons } from './components/ActivityButtons';
import { ActivityList } from './components/ActivityList';
import { OpportunitySummary } from './components/OpportunitySummary';
import { useOpportunity, useOpportunityActivities } from './queries';

/** One opportunity with its activity log. A won one offers to create its project. */
export function OpportunityScreen({ navigation, route }: ScreenProps<'Opportunity'>) {
  const { id } = route.params;
  const api = useApi();
  const isOffline = useIsOffline();
  const query = useOpportunity(id);
  const activities = useOpportunityActivities(id);
  const refetchAll = () => Promise.all([query.refetch(), activities.refetch()]);
  const createProject = useApiAction({
    request: () => api.post('/opportunities/{id}/project', { path: { id } }),
    successMessage: 'Project and chat created',
    onSuccess: (project) => navigation.navigate('Project', { id: project.id }),
  });
  const shareButton = <ShareToChatButton card={{ type: 'opportunity', id }} />;

  return (
    <QueryScreen title="Opportunity" query={query} skeleton={<DetailSkeleton />}>
      {(opportunity) => (
        <Screen
          key={id}
          title="Opportunity"
          isScrollable={false}
          secondaryAction={!opportunity.is_archived && shareButton}
          action={
            opportunity.is_archived ? (
              shareButton
            ) : (
              <IconButton
                icon="create-outline"
                label="Edit opportunity"
                onPress={() => navigation.navigate('OpportunityForm', { id })}
              />
            )
          }
          footer={
            !opportunity.is_archived && (
              <>
                <ActivityButtons customerId={opportunity.customer_id} opportunityId={id} />
                {opportunity.stage === 'won' && !opportunity.has_project && (
                  <Button
                    label="Create project"
                    icon="briefcase-outline"
                    isLoading={createProject.isPending}
                    isDisabled={isOffline}
                    onPress={() => createProject.run()}
                  />
                )}
              </>
            )
          }
        >
          <ActivityList
            query={{ ...activities, refetch: refetchAll }}
            isInOpportunity
            header={
              <>
                <OpportunitySummary opportunity={opportunity} />
                <SectionHeader title="Activity" />
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
