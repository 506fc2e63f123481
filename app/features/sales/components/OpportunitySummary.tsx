import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Opportunity } from '../../../api/schema';
import { Avatar, Badge, Card, ListCard, ListRow, Notice, Text } from '../../../components';
import { useFormat, useMoney } from '../../../hooks';
import { OPPORTUNITY_STAGES } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { getUrgentStatus } from '../../projects/dueStatus';
import { OPEN_STAGES } from '../stages';
import { ArchivedNotice } from './ArchivedNotice';
import { StageStepper } from './StageStepper';

const describeDate = (date: string | null) => (date ? formatDate(date, 'full') : 'Not set');

/** An opportunity's amount and stage, then its customer, project, owner and dates. */
export function OpportunitySummary({ opportunity }: { opportunity: Opportunity }) {
  const navigation = useNavigation();
  const money = useMoney();
  const today = useFormat().getToday();
  const { id, stage, customer_id, customer_name, follow_up_date, project_id } = opportunity;
  const isOpen = OPEN_STAGES.includes(stage);
  const followUpStatus =
    follow_up_date && !opportunity.is_archived ? getUrgentStatus(follow_up_date, today) : undefined;
  const openForm = opportunity.is_archived
    ? undefined
    : () => navigation.navigate('OpportunityForm', { id });

  return (
    <>
      {opportunity.is_archived && <ArchivedNotice />}
      <Card className="gap-2">
        <Text variant="title">{opportunity.title}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          {opportunity.amount_minor > 0 ? (
            <Text variant="largeTitle" isTabular>
              {money.formatShort(opportunity.amount_minor)}
            </Text>
          ) : (
            <Text color="muted">No amount yet</Text>
          )}
          <Badge {...OPPORTUNITY_STAGES[stage]} />
        </View>
        {!opportunity.is_archived && <StageStepper opportunity={opportunity} />}
      </Card>
      {stage === 'lost' && <Notice tone="red" message={`Lost: ${opportunity.lost_reason}`} />}
      <ListCard>
        <ListRow
          leading={<Avatar name={customer_name} />}
          title={customer_name}
          subtitle="Customer"
          onPress={() => navigation.navigate('Customer', { id: customer_id })}
        />
        {project_id && (
          <ListRow
            icon="briefcase-outline"
            tone="green"
            title="Open project"
            subtitle="Its tasks, chat and costs"
            onPress={() => navigation.navigate('Project', { id: project_id })}
          />
        )}
        <ListRow
          leading={<Avatar name={opportunity.owner_name} />}
          title={opportunity.owner_name}
          subtitle="Owner"
          onPress={openForm}
        />
        <ListRow
          icon="calendar-outline"
          title={describeDate(opportunity.expected_close_date)}
          subtitle="Expected close"
          onPress={openForm}
        />
        {isOpen && (
          <ListRow
            icon="alarm-outline"
            tone={followUpStatus?.tone}
            title={describeDate(follow_up_date)}
            subtitle="Follow-up"
            trailing={followUpStatus && <Badge {...followUpStatus} />}
            onPress={openForm}
          />
        )}
      </ListCard>
    </>
  );
}
