import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { object } from 'yup';

import type { ShiftTemplate } from '../../api/schema';
import {
  ListItemScreen,
  Notice,
  RemoveButton,
  Screen,
  SelectField,
  SubmitButton,
  Text,
  TextField,
  TimeField,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDuration } from '../../utils/format';
import { createNameSchema } from '../../utils/validation';
import { useSites } from '../organisation/queries';
import { HeadcountField } from './components/HeadcountField';
import { useShiftTemplates } from './queries';
import { getDurationMinutes, isOvernight } from './shiftHours';
import { DAYS_PER_WEEK } from './week';

const SCHEMA = object({ name: createNameSchema('Enter a name for the shift') });

function TemplateForm({ template }: { template?: ShiftTemplate }) {
  const api = useApi();
  const navigation = useNavigation();
  const sites = useSites();
  const form = useApiForm({
    initialValues: {
      name: template?.name ?? '',
      start: template?.start ?? '09:00',
      end: template?.end ?? '17:00',
      site_id: template?.site_id ?? null,
      required_headcount: template?.required_headcount ?? Array<number>(DAYS_PER_WEEK).fill(0),
    },
    schema: SCHEMA,
    submit: (body, id) =>
      template
        ? api.patch('/shift-templates/{id}', { path: { id: template.id }, body })
        : api.post('/shift-templates', { body: { ...body, id } }),
    successMessage: 'Template saved',
    onSuccess: () => navigation.goBack(),
  });
  const duration = formatDuration(getDurationMinutes(form.values));
  const siteOptions = (sites.data ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Screen
      title={template ? 'Edit template' : 'New template'}
      footer={<SubmitButton form={form} label="Save template" />}
    >
      {template && <Text color="muted">Changes apply to shifts that haven’t started.</Text>}
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="Morning"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField {...form.bindField('start')} label="Starts" />
        </View>
        <View className="flex-1">
          <TimeField {...form.bindField('end')} label="Ends" />
        </View>
      </View>
      {isOvernight(form.values) ? (
        <Notice
          tone="violet"
          icon="moon-outline"
          message={`Lasts ${duration} and ends the next day. It counts for the day it starts.`}
        />
      ) : (
        <Notice icon="time-outline" message={`Lasts ${duration}.`} />
      )}
      <SelectField
        {...form.bindField('site_id')}
        label="Site"
        hint="Clock-ins for this shift are checked against it."
        valueLabel={template?.site_name ?? undefined}
        options={[{ value: null, label: 'Any site' }, ...siteOptions]}
        query={sites}
      />
      <HeadcountField {...form.bindField('required_headcount')} />
      {template && (
        <RemoveButton
          verb="Archive"
          noun="template"
          message="It can no longer be assigned. Shifts that already use it stay as they are."
          request={() => api.delete('/shift-templates/{id}', { path: { id: template.id } })}
          form={form}
        />
      )}
    </Screen>
  );
}

/** Edits the shift template with `templateId`, or creates one. */
export function ShiftTemplateFormScreen({ route }: ScreenProps<'ShiftTemplateForm'>) {
  const templates = useShiftTemplates();
  const templateId = route.params?.templateId;
  if (!templateId) return <TemplateForm />;
  return (
    <ListItemScreen title="Edit template" query={templates} id={templateId}>
      {(template) => <TemplateForm template={template} />}
    </ListItemScreen>
  );
}
