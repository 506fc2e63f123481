import type { Member, Role } from '../../../api/schema';
import {
  Field,
  ListCard,
  SegmentedControl,
  SwitchField,
  type FieldProps,
} from '../../../components';
import { ROLES } from '../../../theme';
import { MemberField } from './MemberField';

export type AccessValues = Pick<Member, 'role' | 'manager_id' | 'is_field'>;

interface AccessFieldsProps {
  role: FieldProps<Role>;
  manager: FieldProps<string | null>;
  isField: FieldProps<boolean>;
  /** The member being edited. An invite has none. */
  member?: Member;
}

const ROLE_OPTIONS = (['employee', 'manager', 'admin'] as const).map((value) => ({
  value,
  label: ROLES[value].label,
}));

const ROLE_HINTS: Record<Role, string> = {
  employee: 'Clocks in and sees their own shifts and attendance.',
  manager: 'Also schedules their team and sees its attendance and routes.',
  admin: 'Sees and manages everything, including everyone’s routes.',
};

/** Whether a member shares their route. */
export function FieldStaffSwitch(props: FieldProps<boolean>) {
  return (
    <ListCard>
      <SwitchField
        {...props}
        label="Field staff"
        hint="Shares their route while clocked in"
        icon="navigate-outline"
        tone="green"
      />
    </ListCard>
  );
}

/** The role, manager and field flag of a member or an invite. */
export function AccessFields({ role, manager, isField, member }: AccessFieldsProps) {
  return (
    <>
      <Field label="Role" hint={ROLE_HINTS[role.value]} error={role.error}>
        <SegmentedControl options={ROLE_OPTIONS} value={role.value} onChange={role.onChange} />
      </Field>
      <MemberField
        {...manager}
        label="Reports to"
        noneLabel="No manager"
        valueLabel={member?.manager_name}
        filter={{ managers_only: true }}
        excludedIds={member && [member.id]}
      />
      <FieldStaffSwitch {...isField} />
    </>
  );
}
