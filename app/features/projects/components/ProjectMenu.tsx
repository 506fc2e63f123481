import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Project, ProjectState } from '../../../api/schema';
import { IconButton, ListRow, Sheet, Text } from '../../../components';
import { useApi, useApiAction } from '../../../hooks';

/** A project's members, and for those who may edit it, Edit and Archive or Restore. */
export function ProjectMenu({ project }: { project: Project }) {
  const api = useApi();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { id, members = [] } = project;
  const requestState = (state: ProjectState) =>
    api.patch('/projects/{id}', { path: { id }, body: { state } });
  const archive = useApiAction({
    request: () => requestState('archived'),
    confirmation: {
      title: 'Archive this project?',
      message: 'Its tasks become read-only. You can restore it later.',
      confirmLabel: 'Archive',
      isDestructive: true,
    },
    successMessage: 'Project archived',
  });
  const restore = useApiAction({
    request: () => requestState('active'),
    successMessage: 'Project restored',
  });

  const closeBefore = (action: () => void) => () => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      <Sheet title="Project" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {project.can_edit && (
          <View>
            <ListRow
              title="Edit project"
              icon="create-outline"
              onPress={closeBefore(() => navigation.navigate('ProjectForm', { id }))}
            />
            {project.state === 'active' ? (
              <ListRow
                title="Archive project"
                icon="archive-outline"
                tone="red"
                onPress={closeBefore(archive.run)}
              />
            ) : (
              <ListRow
                title="Restore project"
                icon="arrow-undo-outline"
                tone="green"
                onPress={closeBefore(restore.run)}
              />
            )}
          </View>
        )}
        <View className="gap-1 rounded-control bg-raised p-3">
          <Text variant="secondary">People</Text>
          <Text>{members.map(({ name }) => name).join(', ') || project.owner_name}</Text>
        </View>
      </Sheet>
    </>
  );
}
