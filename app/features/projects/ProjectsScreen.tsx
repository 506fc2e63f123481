import { useState } from 'react';
import { View } from 'react-native';

import type { ProjectState } from '../../api/schema';
import {
  IconButton,
  ListCard,
  ListRow,
  PagedList,
  Screen,
  SegmentedControl,
  type EmptyStateProps,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ProjectListSkeleton, ProjectRow } from './components/ProjectRow';
import { useProjects } from './queries';

const STATE_OPTIONS: { value: ProjectState; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

/** The active or archived projects that the member may open, with their progress. */
export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const [state, setState] = useState<ProjectState>('active');
  const [search, setSearch] = useState('');
  const projects = useProjects(state, search);
  const newProject = { label: 'New project', onPress: () => navigation.navigate('ProjectForm') };
  const emptyStates: Record<ProjectState, EmptyStateProps> = {
    active: {
      icon: 'briefcase-outline',
      title: 'No projects yet',
      message: 'Group tasks, owners and due dates in one place.',
      action: newProject,
    },
    archived: {
      icon: 'archive-outline',
      tone: 'grey',
      title: 'Nothing archived',
      message: 'Finished projects show here, with their tasks and costs.',
    },
  };

  return (
    <Screen
      title="Projects"
      isScrollable={false}
      action={<IconButton icon="add" {...newProject} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={STATE_OPTIONS} value={state} onChange={setState} />
      </View>
      <PagedList
        query={projects}
        search={{ placeholder: 'Search projects', onSearch: setSearch }}
        header={
          state === 'active' &&
          search === '' && (
            <ListCard>
              <ListRow
                title="My tasks"
                subtitle="Everything assigned to you"
                icon="checkbox-outline"
                tone="green"
                onPress={() => navigation.navigate('MyTasks')}
              />
            </ListCard>
          )
        }
        getKey={(project) => project.id}
        renderItem={(project) => <ProjectRow project={project} />}
        skeleton={<ProjectListSkeleton />}
        empty={emptyStates[state]}
      />
    </Screen>
  );
}
