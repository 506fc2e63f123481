import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { toApiError } from '../../../api/ApiError';
import type { Department, Member } from '../../../api/schema';
import {
  Button,
  Card,
  IconButton,
  IconCircle,
  PagedList,
  Screen,
  showErrorToast,
  showToast,
  Text,
} from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/format';
import { MemberSheet } from '../../organisation/components/MemberSheet';
import { useMembers } from '../../organisation/queries';
import { PersonRow } from '../components/PersonRow';
import { useDepartments } from '../queries';
import { DepartmentNameSheet } from './DepartmentNameSheet';

const MAX_ROWS_WITHOUT_SEARCH = 8;

function DepartmentCard({
  department,
  onRename,
}: {
  department: Department;
  onRename: () => void;
}) {
  const { name, member_count } = department;
  return (
    <Card className="flex-row items-center gap-3">
      <IconCircle icon="layers-outline" tone="orange" size={48} />
      <View className="flex-1">
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Text variant="secondary">{formatCount(member_count, 'person', 'people')}</Text>
      </View>
      <IconButton
        icon="create-outline"
        label="Rename department"
        variant="plain"
        color="blue"
        onPress={onRename}
      />
    </Card>
  );
}

function RemoveMemberButton({ member }: { member: Member }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const removeMember = useApiAction({
    request: () =>
      api.patch('/members/{id}', { path: { id: member.id }, body: { department_id: null } }),
    confirmation: {
      title: `Remove ${member.name}?`,
      message: 'They stay in the organisation, without a department.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    successMessage: 'Removed from the department',
  });
  return (
    <IconButton
      icon="remove-circle-outline"
      label={`Remove ${member.name}`}
      variant="plain"
      color="muted"
      isDisabled={isOffline || removeMember.isPending}
      onPress={() => removeMember.run()}
    />
  );
}

/** A department and its people. HR adds and removes them, and renames or archives it. */
export function DepartmentScreen({ navigation, route }: ScreenProps<'Department'>) {
  const { id } = route.params.department;
  const api = useApi();
  const isOffline = useIsOffline();
  // The list lacks a department that has just been added or archived.
  const department =
    useDepartments().data?.find((listed) => listed.id === id) ?? route.params.department;
  const [search, setSearch] = useState('');
  const members = useMembers({ department_id: id, q: search || undefined });
  const isSearchable = search !== '' || department.member_count > MAX_ROWS_WITHOUT_SEARCH;
  const [openSheet, setOpenSheet] = useState<'rename' | 'add'>();
  const closeSheet = () => setOpenSheet(undefined);
  // `useApiAction` would ignore a second person who is chosen during the first one's request.
  const addMember = useMutation({
    mutationFn: (member: Member) =>
      api.patch('/members/{id}', { path: { id: member.id }, body: { department_id: id } }),
    onSuccess: (_, { name }) => showToast(`${name} added`),
    onError: (error) => showErrorToast(toApiError(error).message),
  });
  const archive = useApiAction({
    request: () => api.delete('/departments/{id}', { path: { id } }),
    confirmation: {
      title: 'Archive this department?',
      message: 'The people in it will have no department.',
      confirmLabel: 'Archive',
      isDestructive: true,
    },
    successMessage: 'Department archived',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title="Department"
      isScrollable={false}
      action={
        <IconButton
          icon="archive-outline"
          label="Archive department"
          isDisabled={isOffline || archive.isPending}
          onPress={() => archive.run()}
        />
      }
      footer={
        <Button
          label="Add people"
          icon="person-add-outline"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('add')}
        />
      }
    >
      <PagedList
        query={members}
        search={
          isSearchable ? { placeholder: 'Search this department', onSearch: setSearch } : undefined
        }
        header={<DepartmentCard department={department} onRename={() => setOpenSheet('rename')} />}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <PersonRow
            member={{ ...member, department_name: null }}
            actions={<RemoveMemberButton key={member.id} member={member} />}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: 'Nobody here yet',
          message: 'Each person belongs to one department. Adding them here moves them.',
        }}
      />
      <DepartmentNameSheet
        department={department}
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        onSaved={closeSheet}
      />
      <MemberSheet
        isMultiple
        title="Add people"
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        excludedIds={members.data?.map((member) => member.id)}
        selectedIds={[]}
        onSelect={addMember.mutate}
      />
    </Screen>
  );
}
