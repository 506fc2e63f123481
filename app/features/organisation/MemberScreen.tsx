import { useNavigation } from '@react-navigation/native';

import type { Member } from '../../api/schema';
import {
  FormSkeleton,
  ListCard,
  ListRow,
  ListSkeleton,
  Notice,
  QueryScreen,
  Screen,
  SectionHeader,
  SubmitButton,
} from '../../components';
import { useApi, useApiForm, useMember, useOrganisation, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { describePosition } from '../people/describePosition';
import { AccessFields, FieldStaffSwitch, type AccessValues } from './components/AccessFields';
import { MemberAccount } from './components/MemberAccount';
import { MemberCard } from './components/MemberCard';
import { MemberInviteButton } from './components/MemberInviteButton';
import { MemberLinks } from './components/MemberLinks';
import { PermissionsField } from './components/PermissionsField';
import { isAccountDeleted } from './describeMember';
import { useMemberProfile } from './queries';

function MemberForm({ member }: { member: Member }) {
  const api = useApi();
  const navigation = useNavigation();
  const isAdmin = useMember().role === 'admin';
  const { sessionStore } = useRuntime();
  const organisation = useOrganisation();
  const isDeleted = isAccountDeleted(member);
  const { role, manager_id, is_field, permissions } = member;
  const form = useApiForm<AccessValues & Pick<Member, 'permissions'>, Member>({
    initialValues: { role, manager_id, is_field, permissions: [...permissions].sort() },
    submit: (values) =>
      api.patch('/members/{id}', {
        path: { id: member.id },
        body: isAdmin ? values : { is_field: values.is_field },
      }),
    successMessage: 'Member saved',
    // An admin can edit themselves. The store ignores any other member.
    onSuccess: (savedMember) =>
      sessionStore.getState().updateIdentity({ member: savedMember, organisation }),
  });

  return (
    <Screen
      title="Member"
      footer={form.isDirty && <SubmitButton form={form} label="Save changes" />}
    >
      <MemberCard member={member} subtitle={member.email} />
      {member.active && member.user_id === null && <MemberInviteButton member={member} />}
      {!isDeleted && (
        <ListCard>
          <ListRow
            title="Edit details"
            maxSubtitleLines={2}
            subtitle={describePosition(member)}
            icon="id-card-outline"
            onPress={() => navigation.navigate('PersonForm', { id: member.id })}
          />
        </ListCard>
      )}
      {member.active && !isAdmin && <FieldStaffSwitch {...form.bindField('is_field')} />}
      {member.active && isAdmin && (
        <AccessFields
          member={member}
          role={form.bindField('role')}
          manager={form.bindField('manager_id')}
          isField={form.bindField('is_field')}
        />
      )}
      {member.active && isAdmin && form.values.role !== 'admin' && (
        <PermissionsField {...form.bindField('permissions')} />
      )}
      {role !== 'employee' && form.values.role === 'employee' && (
        <Notice
          tone="amber"
          message={`Anyone who reports to ${member.name} will move up to their manager.`}
        />
      )}
      <SectionHeader title="Records" />
      <MemberLinks member={member} />
      {isAdmin && !isDeleted && (
        <>
          <SectionHeader title="Account" />
          <MemberAccount member={member} />
        </>
      )}
    </Screen>
  );
}

/** One member's access, records and account. HR sees no access or account controls. */
export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const profile = useMemberProfile(route.params.memberId);
  return (
    <QueryScreen
      title="Member"
      query={profile}
      skeleton={
        <>
          <ListSkeleton rowCount={2} />
          <FormSkeleton />
        </>
      }
    >
      {(member) => (
        // The key resets the form when a refetch replaces the cached values.
        <MemberForm
          key={[member.role, member.manager_id, member.is_field, member.permissions].join()}
          member={member}
        />
      )}
    </QueryScreen>
  );
}
