import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon, SelectSheet, Text, type ChoiceProps } from '../../../components';
import type { OwnerScope } from '../ownerScopes';

/** Switches between every opportunity that the caller may see and their own. */
export function OwnerPicker({ options, value, onChange }: ChoiceProps<OwnerScope>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Whose opportunities, ${label}`}
        onPress={() => setIsOpen(true)}
        className="-my-3 min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="label" weight="semibold" color="blue" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" size={16} color="blue" />
      </Pressable>
      <SelectSheet
        title="Whose opportunities?"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[...options]}
        value={value}
        onSelect={(option) => onChange(option.value)}
      />
    </>
  );
}
