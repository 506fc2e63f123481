import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object } from 'yup';

import type { Project } from '../../api/schema';
import { QueryScreen, Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { MemberField, MultiMemberField } from '../organisation/components/MemberField';
import { pickChanges } from './pickChanges';
import { useProject } from './queries';

const SCHEMA = object({ name: createNameSchema('Enter a name for the project') });

function ProjectForm({ project }: { project?: Project }) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const [initialValues] = useState({
    name: project?.name ?? '',
    description: project?.description ?? '',
    owner_id: project?.owner_id ?? member.id,
    member_ids: project?.members?.map(({ id }) => id) ?? [],
  });
  const form = useApiForm({
    initialValues,
    schema: SCHEMA,
    submit: (values, id) => {
      const { name, description, member_ids } = values;
      if (!project) return api.post('/projects', { body: { id, name, description, member_ids } });
      const body = pickChanges(values, initialValues);
      return api.patch('/projects/{id}', { path: { id: project.id }, body });
    },
    successMessage: project ? 'Project saved' : 'Project created',
    onSuccess: ({ id }) =>
      project ? navigation.goBack() : navigation.dispatch(StackActions.replace('Project', { id })),
  });
  const ownerField = form.bindField('owner_id');

  return (
    <Screen
      title={project ? 'Edit project' : 'New project'}
      footer={<SubmitButton form={form} label="Save project" />}
    >
      <TextField {...form.bindField('name')} label="Name" placeholder="Office refit" />
      <TextField {...form.bindField('description')} label="Description (optional)" multiline />
      {project && (
        <MemberField
          {...ownerField}
          onChange={(id) => id && ownerField.onChange(id)}
          label="Owner"
          valueLabel={project.owner_name}
        />
      )}
      <MultiMemberField
        {...form.bindField('member_ids')}
        label="People (optional)"
        hint="They can open the project and work on its tasks."
        excludedIds={project ? [] : [member.id]}
      />
    </Screen>
  );
}

function ProjectEditor({ id }: { id: string }) {
  return (
    <QueryScreen title="Edit project" query={useProject(id)}>
      {(project) => <ProjectForm project={project} />}
    </QueryScreen>
  );
}

/** Edits the project with `id`, or creates one. */
export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  return route.params ? <ProjectEditor id={route.params.id} /> : <ProjectForm />;
}
