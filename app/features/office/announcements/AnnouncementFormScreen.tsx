import { object, string } from 'yup';

import type { Announcement } from '../../../api/schema';
import {
  Field,
  ListCard,
  Screen,
  SegmentedControl,
  SubmitButton,
  SwitchField,
  TextField,
} from '../../../components';
import { useApi, useApiForm, useMember } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { hasPermission } from '../../../utils/permissions';
import { createNameSchema } from '../../../utils/validation';
import { MemberField } from '../../organisation/components/MemberField';
import { DepartmentField } from '../../people/departments/DepartmentField';

const AUDIENCES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'department', label: 'Department' },
  { value: 'team', label: 'Team' },
] as const;

type Audience = (typeof AUDIENCES)[number]['value'];

const createAudienceSchema = (audience: Audience, message: string) =>
  string()
    .nullable()
    .when('audience', { is: audience, then: (schema) => schema.required(message) });

const SCHEMA = object({
  title: createNameSchema('Enter a title'),
  body: string().trim().required('Write the announcement'),
  department_id: createAudienceSchema('department', 'Choose a department'),
  manager_id: createAudienceSchema('team', 'Choose whose team'),
});

function getAudience(announcement?: Announcement): Audience {
  if (announcement?.department_id) return 'department';
  return announcement?.manager_id ? 'team' : 'everyone';
}

/** Publishes or edits an announcement. A manager without the hr permission addresses a team. */
export function AnnouncementFormScreen({ navigation, route }: ScreenProps<'AnnouncementForm'>) {
  const announcement = route.params?.announcement;
  const api = useApi();
  const member = useMember();
  const isHr = hasPermission(member, 'hr');
  const form = useApiForm({
    initialValues: {
      title: announcement?.title ?? '',
      body: announcement?.body ?? '',
      is_pinned: announcement?.is_pinned ?? false,
      audience: isHr ? getAudience(announcement) : 'team',
      department_id: announcement?.department_id ?? null,
      manager_id: announcement?.manager_id ?? (isHr ? null : member.id),
    },
    schema: SCHEMA,
    submit: ({ audience, department_id, manager_id, ...content }, id) => {
      const body = {
        ...content,
        ...(audience === 'department' && department_id ? { department_id } : {}),
        ...(audience === 'team' && manager_id ? { manager_id } : {}),
      };
      return announcement
        ? api.put('/announcements/{id}', { path: { id: announcement.id }, body })
        : api.post('/announcements', { body: { ...body, id } });
    },
    successMessage: announcement ? 'Announcement saved' : 'Announcement published',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={announcement ? 'Edit announcement' : 'New announcement'}
      footer={<SubmitButton form={form} label={announcement ? 'Save announcement' : 'Publish'} />}
    >
      <TextField
        {...form.bindField('title')}
        label="Title"
        placeholder="Car park closed on Friday"
      />
      <TextField
        {...form.bindField('body')}
        label="Message"
        placeholder="What do people need to know?"
        multiline
        maxLength={4000}
      />
      {isHr && (
        <Field label="Audience">
          <SegmentedControl {...form.bindField('audience')} options={AUDIENCES} />
        </Field>
      )}
      {form.values.audience === 'department' && (
        <DepartmentField {...form.bindField('department_id')} />
      )}
      {form.values.audience === 'team' && (
        <MemberField
          {...form.bindField('manager_id')}
          label="Whose team"
          hint="It goes to this manager and everyone under them."
          valueLabel={announcement?.audience_name ?? member.name}
          filter={{ managers_only: true, team_only: !isHr }}
        />
      )}
      <ListCard>
        <SwitchField
          {...form.bindField('is_pinned')}
          icon="pin-outline"
          tone="violet"
          label="Pin to the top"
          hint="Stays above newer ones"
        />
      </ListCard>
    </Screen>
  );
}
