import { useState } from 'react';

import type { Member } from '../../../api/schema';
import { PickerField, type FieldProps, type LabelProps } from '../../../components';
import { formatCount } from '../../../utils/format';
import { MemberSheet, type MemberSource } from './MemberSheet';

interface MemberFieldProps extends FieldProps<string | null>, LabelProps, MemberSource {
  /** The name of the initial value. */
  valueLabel?: string | null;
  /** Makes the field optional, and labels the null value. */
  noneLabel?: string;
}

/** One member's id, chosen from a searchable sheet. */
export function MemberField({
  value,
  onChange,
  valueLabel,
  noneLabel,
  filter,
  excludedIds,
  ...field
}: MemberFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [chosenMember, setChosenMember] = useState<Member>();
  const memberName = chosenMember?.id === value ? chosenMember.name : (valueLabel ?? undefined);

  function handleSelect(member?: Member) {
    setIsOpen(false);
    setChosenMember(member);
    onChange(member?.id ?? null);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        valueLabel={value ? memberName : noneLabel}
        onPress={() => setIsOpen(true)}
      />
      <MemberSheet
        title={field.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        filter={filter}
        excludedIds={excludedIds}
        selectedIds={value ? [value] : []}
        onSelect={handleSelect}
        clearOption={noneLabel ? { label: noneLabel, onPress: () => handleSelect() } : undefined}
      />
    </>
  );
}

/** Several members' ids, toggled in a searchable sheet. */
export function MultiMemberField({
  value,
  onChange,
  filter,
  excludedIds,
  ...field
}: FieldProps<string[]> & LabelProps & MemberSource) {
  const [isOpen, setIsOpen] = useState(false);

  function handleToggle({ id }: Member) {
    onChange(value.includes(id) ? value.filter((memberId) => memberId !== id) : [...value, id]);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        valueLabel={value.length > 0 ? formatCount(value.length, 'person', 'people') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <MemberSheet
        isMultiple
        title={field.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        filter={filter}
        excludedIds={excludedIds}
        selectedIds={value}
        onSelect={handleToggle}
      />
    </>
  );
}
