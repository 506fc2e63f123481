import { Fragment } from 'react';
import { Pressable, View } from 'react-native';

import type { Member } from '../../api/schema';
import {
  Badge,
  Card,
  DetailSkeleton,
  Divider,
  IconButton,
  IconCircle,
  ListCard,
  ListSkeleton,
  QueryState,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { hasPermission } from '../../utils/permissions';
import { getMembershipStatus, isAccountDeleted } from '../organisation/describeMember';
import { useMemberProfile } from '../organisation/queries';
import { MemberAvatar } from './components/MemberAvatar';
import { PersonRow } from './components/PersonRow';
import { ReportList } from './components/ReportList';
import { describePosition } from './describePosition';
import { useContactActions } from './useContactActions';

function SummaryCard({ member }: { member: Member }) {
  const actions = useContactActions()(member);
  const status = getMembershipStatus(member);
  return (
    <Card className="items-center gap-1 pt-6">
      <MemberAvatar member={member} size={88} />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {member.name}
      </Text>
      <Text color="muted" className="text-center">
        {describePosition(member)}
      </Text>
      {status && <Badge {...status} />}
      <View className="mt-2 flex-row justify-center gap-4">
        {actions.map(({ label, icon, isDisabled, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            className="min-w-16 items-center gap-1.5 pt-1 active:opacity-60"
          >
            <IconCircle icon={icon} tone={isDisabled ? 'grey' : 'blue'} size={48} />
            <Text variant="badge" weight="medium">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

function DetailsCard({ member }: { member: Member }) {
  const details = {
    Email: member.email,
    Phone: member.phone,
    'Employee number': member.employee_number,
    'Hire date': member.hire_date && formatDate(member.hire_date, 'full'),
  };
  return (
    <Card className="gap-3">
      {Object.entries(details).map(([label, value]) =>
        value ? (
          <View key={label}>
            <Text variant="secondary">{label}</Text>
            <Text weight="medium" selectable>
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </Card>
  );
}

function ManagerCard({ managerId }: { managerId: string }) {
  return (
    <QueryState query={useMemberProfile(managerId)} skeleton={<ListSkeleton rowCount={1} />}>
      {(manager) => (
        <ListCard>
          <PersonRow member={manager} />
        </ListCard>
      )}
    </QueryState>
  );
}

/** A colleague's profile, with their manager and direct reports. */
export function PersonScreen({ route, navigation }: ScreenProps<'Person'>) {
  const { id } = route.params;
  const viewer = useMember();
  const query = useMemberProfile(id);

  function renderAction() {
    if (hasPermission(viewer, 'hr')) {
      return (
        <IconButton
          icon="options-outline"
          label="Manage member"
          onPress={() => navigation.navigate('Member', { memberId: id })}
        />
      );
    }
    return (
      id === viewer.id && (
        <IconButton
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('Profile')}
        />
      )
    );
  }

  return (
    <Screen title="Profile" action={renderAction()} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(member) => (
          <>
            <SummaryCard member={member} />
            {!isAccountDeleted(member) && <DetailsCard member={member} />}
            {member.manager_id && (
              <>
                <SectionHeader title="Reports to" />
                <ManagerCard managerId={member.manager_id} />
              </>
            )}
            {member.report_count > 0 && (
              <>
                <SectionHeader title="Direct reports" />
                <View className="rounded-card bg-surface px-4">
                  <ReportList
                    managerId={id}
                    renderMember={(report, index) => (
                      <Fragment key={report.id}>
                        {index > 0 && <Divider />}
                        <PersonRow member={report} />
                      </Fragment>
                    )}
                  />
                </View>
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
