import { useState } from 'react';

import type { Department } from '../../../api/schema';
import { Button, ListRow, PagedList, Screen } from '../../../components';
import { useNameSearch } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/format';
import { useDepartments } from '../queries';
import { DepartmentNameSheet } from './DepartmentNameSheet';

/** The organisation's departments. */
export function DepartmentsScreen({ navigation }: ScreenProps<'Departments'>) {
  const list = useNameSearch(useDepartments(), 'Search departments');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [createdId, setCreatedId] = useState<string>();

  function handleCreated(department: Department) {
    setIsSheetOpen(false);
    setCreatedId(department.id);
    navigation.navigate('Department', { department });
  }

  return (
    <Screen
      title="Departments"
      isScrollable={false}
      footer={<Button label="Add a department" icon="add" onPress={() => setIsSheetOpen(true)} />}
    >
      <PagedList
        {...list}
        getKey={({ id }) => id}
        renderItem={(department) => (
          <ListRow
            title={department.name}
            subtitle={formatCount(department.member_count, 'person', 'people')}
            icon="layers-outline"
            tone="orange"
            onPress={() => navigation.navigate('Department', { department })}
          />
        )}
        empty={{
          icon: 'layers-outline',
          tone: 'orange',
          title: 'No departments yet',
          message: 'Add departments to group people in the directory.',
        }}
      />
      {/* The key empties the form for the next department. */}
      <DepartmentNameSheet
        key={createdId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSaved={handleCreated}
      />
    </Screen>
  );
}
