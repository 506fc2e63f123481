import { useState } from 'react';
import { Pressable } from 'react-native';

import type { Role } from '../../../api/schema';
import { Icon, SelectSheet, Text } from '../../../components';
import { useMember } from '../../../hooks';

const VISIBLE_SCOPE_LABELS: Record<Role, string> = {
  employee: 'Mine and shared',
  manager: 'My team',
  admin: 'Everyone',
};

interface OwnerPickerProps {
  isMineOnly: boolean;
  onChange: (isMineOnly: boolean) => void;
}

/** Switches between every opportunity that the caller may see and their own. */
export function OwnerPicker({ isMineOnly, onChange }: OwnerPickerProps) {
  const { role } = useMember();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value: boolean) => (value ? 'Only mine' : VISIBLE_SCOPE_LABELS[role]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Whose opportunities, ${getLabel(isMineOnly)}`}
        onPress={() => setIsOpen(true)}
        className="-my-3 min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="label" weight="semibold" color="blue" numberOfLines={1} className="shrink">
          {getLabel(isMineOnly)}
        </Text>
        <Icon name="chevron-down" size={16} color="blue" />
      </Pressable>
      <SelectSheet
        title="Whose opportunities?"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[false, true].map((value) => ({ value, label: getLabel(value) }))}
        value={isMineOnly}
        onSelect={({ value }) => onChange(value)}
      />
    </>
  );
}
