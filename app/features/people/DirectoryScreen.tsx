import { useState } from 'react';

import { IconButton, PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useMembers } from '../organisation/queries';
import { PersonRow } from './components/PersonRow';
import { DepartmentFilter } from './departments/DepartmentFilter';
import { useDepartments } from './queries';
import { useContactActions } from './useContactActions';

/** Everyone in the organisation, with buttons to call and message them. */
export function DirectoryScreen({ navigation }: ScreenProps<'Directory'>) {
  const [search, setSearch] = useState('');
  const [departmentId, setDepartmentId] = useState('');
  const { data: departments = [] } = useDepartments();
  const members = useMembers({ q: search || undefined, department_id: departmentId || undefined });
  const listContactActions = useContactActions();

  return (
    <Screen
      title="Directory"
      isScrollable={false}
      action={
        <IconButton
          icon="git-network-outline"
          label="Reporting tree"
          onPress={() => navigation.navigate('ReportingTree')}
        />
      }
    >
      <PagedList
        query={members}
        search={{ placeholder: 'Search people', onSearch: setSearch }}
        header={
          departments.length > 0 && (
            <DepartmentFilter
              departments={departments}
              value={departmentId}
              onChange={setDepartmentId}
            />
          )
        }
        getKey={(member) => member.id}
        renderItem={(member) => (
          <PersonRow
            member={member}
            actions={listContactActions(member)
              .filter(({ label }) => label !== 'Email')
              .map(({ label, ...action }) => (
                <IconButton
                  key={label}
                  {...action}
                  label={`${label} ${member.name}`}
                  variant="plain"
                  color="blue"
                />
              ))}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: 'Nobody in this department',
          message: 'HR sets each person’s department on their profile.',
        }}
      />
    </Screen>
  );
}
