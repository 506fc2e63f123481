import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object, string } from 'yup';

import type { ApprovalFlow, FormTemplate, RequestKind } from '../../api/schema';
import {
  ListItemScreen,
  Notice,
  QueryScreen,
  RemoveButton,
  Screen,
  SectionHeader,
  SegmentedControl,
  SelectField,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { MemberField } from '../organisation/components/MemberField';
import { isCustomKind, KINDS } from '../workflow/kinds';
import { useFormTemplates } from '../workflow/queries';
import { FieldList } from './components/FieldList';
import { FormPreview } from './components/FormPreview';
import { isFieldInvalid, toFieldDraft, toFormField } from './fieldDrafts';
import { useApprovalFlows } from './queries';
import { describeSteps } from './stepDrafts';

/** The other kinds have only their preset form. */
const CREATABLE_KINDS: { value: RequestKind; description: string }[] = [
  { value: 'general', description: 'Only the fields that you add' },
  { value: 'service', description: 'Becomes a task when it is approved' },
  { value: 'leave', description: 'Has dates and uses a leave balance' },
  { value: 'expense', description: 'Has items and is paid by finance' },
];

const MODES = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
];

const SCHEMA = object({
  name: createNameSchema('Enter a name for the form'),
  flow_id: string().required('Choose an approval flow'),
});

function FormBuilder({ template, flows }: { template?: FormTemplate; flows: ApprovalFlow[] }) {
  const api = useApi();
  const navigation = useNavigation();
  const [mode, setMode] = useState('edit');
  const form = useApiForm({
    initialValues: {
      name: template?.name ?? '',
      kind: template?.kind ?? 'general',
      flow_id: template?.flow_id ?? flows[0]?.id ?? '',
      fulfiller_id: template?.fulfiller?.id ?? null,
      fields: template?.fields.map(toFieldDraft) ?? [],
    },
    schema: SCHEMA,
    validate: ({ kind, fields }): Record<string, string> => {
      if (isCustomKind(kind) && fields.length === 0) return { fields: 'Add at least one field' };
      return fields.some(isFieldInvalid) ? { fields: 'Finish the marked fields' } : {};
    },
    submit: (values, id) => {
      const body = {
        ...values,
        fields: values.fields.map(toFormField),
        fulfiller_id: (values.kind === 'service' && values.fulfiller_id) || undefined,
      };
      return template
        ? api.put('/form-templates/{id}', { path: { id: template.id }, body })
        : api.post('/form-templates', { body: { ...body, id } });
    },
    successMessage: 'Form saved',
    onSuccess: () => navigation.goBack(),
  });
  const { kind, fields, flow_id } = form.values;
  const flow = flows.find(({ id }) => id === flow_id);

  function saveForm() {
    // Errors show beside the inputs, which the preview hides.
    setMode('edit');
    void form.submit();
  }

  return (
    <Screen
      title={template ? 'Edit form' : 'New form'}
      footer={<SubmitButton form={{ ...form, submit: saveForm }} label="Save form" />}
    >
      <SegmentedControl options={MODES} value={mode} onChange={setMode} />
      {mode === 'preview' ? (
        <FormPreview shape={{ kind, fields: fields.map(toFormField) }} />
      ) : (
        <>
          <TextField {...form.bindField('name')} label="Name" placeholder="Training request" />
          {!template && (
            <SelectField
              {...form.bindField('kind')}
              label="Kind"
              options={CREATABLE_KINDS.map((option) => ({
                ...option,
                label: KINDS[option.value].label,
              }))}
            />
          )}
          <SelectField
            {...form.bindField('flow_id')}
            label="Approval flow"
            hint={flow && `Goes to ${describeSteps(flow.steps)}`}
            options={flows.map(({ id, name, steps }) => ({
              value: id,
              label: name,
              description: describeSteps(steps),
            }))}
          />
          {kind === 'service' && (
            <MemberField
              {...form.bindField('fulfiller_id')}
              label="Done by"
              hint="An approved request becomes a task for this person."
              valueLabel={template?.fulfiller?.name}
              noneLabel="The final approver"
            />
          )}
          <SectionHeader title="Fields" />
          {!isCustomKind(kind) && (
            <Notice message="This kind of form starts with built-in fields, which Preview shows. Yours follow them." />
          )}
          <FieldList
            {...form.bindField('fields')}
            kind={kind}
            shouldShowErrors={form.hasFieldErrors}
          />
          {template && CREATABLE_KINDS.some(({ value }) => value === kind) && (
            <RemoveButton
              verb="Archive"
              noun="form"
              message="Nobody can start a request with it. Submitted requests carry on."
              request={() => api.delete('/form-templates/{id}', { path: { id: template.id } })}
              form={form}
            />
          )}
        </>
      )}
    </Screen>
  );
}

/** Edits the form with `templateId`, or creates one. */
export function FormBuilderScreen({ route }: ScreenProps<'FormBuilder'>) {
  const templatesQuery = useFormTemplates();
  const templateId = route.params?.templateId;
  const title = templateId ? 'Edit form' : 'New form';
  return (
    <QueryScreen title={title} query={useApprovalFlows()}>
      {(flows) =>
        templateId ? (
          <ListItemScreen title={title} query={templatesQuery} id={templateId}>
            {(template) => <FormBuilder template={template} flows={flows} />}
          </ListItemScreen>
        ) : (
          <FormBuilder flows={flows} />
        )
      }
    </QueryScreen>
  );
}
