import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import type { LeaveType } from '../../api/schema';
import {
  ListCard,
  ListItemScreen,
  RemoveButton,
  Screen,
  SubmitButton,
  SwitchField,
  TextField,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/format';
import { createNameSchema } from '../../utils/validation';
import { dayCountSchema, parseDayCount } from './days';
import { useLeaveTypes } from './queries';

const SCHEMA = object({
  name: createNameSchema('Enter a name for the leave type'),
  allowance_days: dayCountSchema,
  carry_over_cap_days: string().when('allowance_days', { is: Boolean, then: () => dayCountSchema }),
});

function getInitialValues(leaveType?: LeaveType) {
  const toText = (dayCount?: number | null) =>
    typeof dayCount === 'number' ? formatNumber(dayCount, 1) : '';
  return {
    name: leaveType?.name ?? '',
    allowance_days: toText(leaveType?.allowance_days),
    carry_over_cap_days: toText(leaveType?.carry_over_cap_days),
    is_default: leaveType?.is_default ?? false,
  };
}

function toBody(values: ReturnType<typeof getInitialValues>) {
  const hasLimit = values.allowance_days.trim() !== '';
  return {
    ...values,
    allowance_days: hasLimit ? parseDayCount(values.allowance_days) : null,
    carry_over_cap_days: hasLimit ? parseDayCount(values.carry_over_cap_days.trim() || '0') : 0,
  };
}

function LeaveTypeForm({ leaveType }: { leaveType?: LeaveType }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: getInitialValues(leaveType),
    schema: SCHEMA,
    submit: (values, id) =>
      leaveType
        ? api.put('/leave/types/{id}', { path: { id: leaveType.id }, body: toBody(values) })
        : api.post('/leave/types', { body: { ...toBody(values), id } }),
    successMessage: 'Leave type saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={leaveType ? 'Edit leave type' : 'New leave type'}
      footer={<SubmitButton form={form} label="Save leave type" />}
    >
      <TextField {...form.bindField('name')} label="Name" placeholder="Parental" />
      <TextField
        {...form.bindField('allowance_days')}
        label="Days a year"
        placeholder="No limit"
        hint="Leave it empty for no limit. A change applies from this year on."
        inputMode="decimal"
      />
      {form.values.allowance_days.trim() !== '' && (
        <TextField
          {...form.bindField('carry_over_cap_days')}
          label="Days that can carry over"
          placeholder="None"
          hint="Unused days move to the next year, up to this number."
          inputMode="decimal"
        />
      )}
      <ListCard>
        <SwitchField
          {...form.bindField('is_default')}
          label="Default type"
          hint={
            leaveType?.is_default
              ? 'To change this, make another type the default.'
              : 'A new request starts with it.'
          }
          isDisabled={leaveType?.is_default}
        />
      </ListCard>
      {leaveType && !leaveType.is_default && (
        <RemoveButton
          verb="Archive"
          noun="leave type"
          message="It can no longer be requested. Leave already requested stays as it is."
          request={() => api.delete('/leave/types/{id}', { path: { id: leaveType.id } })}
          form={form}
        />
      )}
    </Screen>
  );
}

/** Edits the leave type with `leaveTypeId`, or creates one. */
export function LeaveTypeFormScreen({ route }: ScreenProps<'LeaveTypeForm'>) {
  const types = useLeaveTypes();
  const leaveTypeId = route.params?.leaveTypeId;
  if (!leaveTypeId) return <LeaveTypeForm />;
  return (
    <ListItemScreen title="Edit leave type" query={types} id={leaveTypeId}>
      {(leaveType) => <LeaveTypeForm leaveType={leaveType} />}
    </ListItemScreen>
  );
}
