import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object } from 'yup';

import type { ApprovalFlow, FlowStep } from '../../api/schema';
import {
  ListItemScreen,
  RemoveButton,
  Screen,
  SectionHeader,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm, useMoney } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { FlowPreview } from './components/FlowPreview';
import { StepList } from './components/StepList';
import { useApprovalFlows } from './queries';
import { isStepInvalid, toFlowStep, toStepDraft } from './stepDrafts';

const DEFAULT_STEPS: FlowStep[] = [{ type: 'manager' }];

const SCHEMA = object({ name: createNameSchema('Enter a name for the flow') });

function FlowEditor({ flow }: { flow?: ApprovalFlow }) {
  const api = useApi();
  const navigation = useNavigation();
  const money = useMoney();
  const [initialSteps] = useState(() =>
    (flow?.steps ?? DEFAULT_STEPS).map((step) => toStepDraft(step, money)),
  );
  const formNames = flow?.form_names.join(', ');
  const form = useApiForm({
    initialValues: { name: flow?.name ?? '', steps: initialSteps },
    schema: SCHEMA,
    validate: ({ steps }): Record<string, string> => {
      if (steps.length === 0) return { steps: 'Add at least one step' };
      return steps.some((step) => isStepInvalid(step, money))
        ? { steps: 'Finish the marked steps' }
        : {};
    },
    submit: ({ name, steps }, id) => {
      const body = { name, steps: steps.map((step) => toFlowStep(step, money)) };
      return flow
        ? api.put('/approval-flows/{id}', { path: { id: flow.id }, body })
        : api.post('/approval-flows', { body: { ...body, id } });
    },
    successMessage: 'Flow saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={flow ? 'Edit flow' : 'New flow'}
      footer={<SubmitButton form={form} label="Save flow" />}
    >
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="Large purchases"
        hint={
          formNames
            ? `Used by ${formNames}. Changes apply to new requests.`
            : 'Give this flow to a form in the model centre.'
        }
      />
      <SectionHeader title="Steps" />
      <StepList {...form.bindField('steps')} shouldShowErrors={form.hasFieldErrors} />
      <SectionHeader title="Try it" />
      <FlowPreview steps={form.values.steps} />
      {flow && !formNames && (
        <RemoveButton
          verb="Archive"
          noun="flow"
          message="Forms can no longer use it. Submitted requests keep their steps."
          request={() => api.delete('/approval-flows/{id}', { path: { id: flow.id } })}
          form={form}
        />
      )}
    </Screen>
  );
}

/** Edits the flow with `flowId`, or creates one. */
export function FlowEditorScreen({ route }: ScreenProps<'FlowEditor'>) {
  const query = useApprovalFlows();
  const flowId = route.params?.flowId;
  if (!flowId) return <FlowEditor />;
  return (
    <ListItemScreen title="Edit flow" query={query} id={flowId}>
      {(flow) => <FlowEditor flow={flow} />}
    </ListItemScreen>
  );
}
