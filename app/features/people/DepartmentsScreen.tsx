import { Button, ListRow, PagedList, Screen } from '../../components';
import { useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { useDepartments } from './queries';

/** The organisation's departments. */
export function DepartmentsScreen({ navigation }: ScreenProps<'Departments'>) {
  const list = useNameSearch(useDepartments(), 'Search departments');
  return (
    <Screen
      title="Departments"
      isScrollable={false}
      footer={
        <Button
          label="Add a department"
          icon="add"
          onPress={() => navigation.navigate('DepartmentForm')}
        />
      }
    >
      <PagedList
        {...list}
        getKey={({ id }) => id}
        renderItem={({ id, name, member_count }) => (
          <ListRow
            title={name}
            subtitle={formatCount(member_count, 'person', 'people')}
            icon="layers-outline"
            tone="orange"
            onPress={() => navigation.navigate('DepartmentForm', { id })}
          />
        )}
        empty={{
          icon: 'layers-outline',
          tone: 'orange',
          title: 'No departments yet',
          message: 'Add departments to group people in the directory.',
        }}
      />
    </Screen>
  );
}
