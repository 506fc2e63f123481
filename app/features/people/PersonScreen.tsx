import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Member } from '../../api/schema';
import {
  Avatar,
  Card,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  SectionHeader,
  Text,
  type QueryResult,
} from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/format';
import { hasPermission } from '../../utils/permissions';
import { isAccountDeleted } from '../organisation/describeMember';
import { useMemberProfile, useMembers } from '../organisation/queries';
import { PersonRow } from './components/PersonRow';
import { ProfileCard, ProfileCardSkeleton } from './components/ProfileCard';

/** The reporting tree lists the rest. */
const MAX_LISTED_REPORTS = 5;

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

function ManagerSection({ member: { manager_id, manager_name } }: { member: Member }) {
  const navigation = useNavigation();
  if (!manager_id || !manager_name) return null;
  return (
    <>
      <SectionHeader title="Reports to" />
      <ListCard>
        <ListRow
          title={manager_name}
          leading={<Avatar name={manager_name} />}
          onPress={() => navigation.dispatch(StackActions.push('Person', { id: manager_id }))}
        />
      </ListCard>
    </>
  );
}

function ReportsSection({ member, reports }: { member: Member; reports: QueryResult<Member[]> }) {
  const navigation = useNavigation();
  const { id, report_count } = member;
  if (report_count === 0) return null;
  const seeAll = {
    label: `See all ${formatNumber(report_count)}`,
    onPress: () => navigation.navigate('ReportingTree', { managerId: id }),
  };
  return (
    <>
      <SectionHeader
        title="Direct reports"
        action={report_count > MAX_LISTED_REPORTS ? seeAll : undefined}
      />
      <QueryState query={reports} skeleton={<ListSkeleton rowCount={2} />}>
        {(members) => (
          <ListCard>
            {members.slice(0, MAX_LISTED_REPORTS).map((report) => (
              <PersonRow key={report.id} member={report} />
            ))}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}

function EditButton({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const viewer = useMember();
  if (hasPermission(viewer, 'hr')) {
    return (
      <IconButton
        icon="options-outline"
        label="Manage member"
        onPress={() => navigation.navigate('Member', { memberId })}
      />
    );
  }
  if (memberId !== viewer.id) return null;
  return (
    <IconButton
      icon="create-outline"
      label="Edit profile"
      onPress={() => navigation.navigate('Profile')}
    />
  );
}

/** A colleague's profile, with their manager and direct reports. */
export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { id } = route.params;
  const profile = useMemberProfile(id);
  const reports = useMembers({ manager_id: id });

  return (
    <Screen
      title="Profile"
      action={<EditButton memberId={id} />}
      onRefresh={() => Promise.all([profile.refetch(), reports.refetch()])}
    >
      <QueryState
        query={profile}
        skeleton={
          <>
            <ProfileCardSkeleton />
            <ListSkeleton rowCount={2} />
          </>
        }
      >
        {(member) => (
          <>
            <ProfileCard member={member} />
            {!isAccountDeleted(member) && <DetailsCard member={member} />}
            <ManagerSection member={member} />
            <ReportsSection member={member} reports={reports} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
