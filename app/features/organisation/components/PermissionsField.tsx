import type { Permission } from '../../../api/schema';
import { Field, ListCard, SwitchField, type FieldProps } from '../../../components';
import { PERMISSION_LABELS } from '../describeMember';

const SWITCHES = [
  {
    permission: 'hr',
    hint: 'Manages people, leave and timesheets for everyone',
    icon: 'id-card-outline',
    tone: 'violet',
  },
  {
    permission: 'finance',
    hint: 'Sees every expense claim and marks claims paid',
    icon: 'wallet-outline',
    tone: 'amber',
  },
] as const;

/** The permissions that an admin grants in addition to a role. */
export function PermissionsField({ value, onChange, error }: FieldProps<Permission[]>) {
  function setPermission(permission: Permission, isGranted: boolean) {
    const others = value.filter((other) => other !== permission);
    onChange(isGranted ? [...others, permission].sort() : others);
  }

  return (
    <Field label="Extra access" hint="Neither shows anyone’s location." error={error}>
      <ListCard>
        {SWITCHES.map(({ permission, ...row }) => (
          <SwitchField
            key={permission}
            {...row}
            label={PERMISSION_LABELS[permission]}
            value={value.includes(permission)}
            onChange={(isGranted) => setPermission(permission, isGranted)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
