import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { ChoiceProps } from './ChipRow';
import { Text } from './Text';

/** Two to four exclusive options, side by side. A longer label gets a wider segment. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value> & { isDisabled?: boolean }) {
  return (
    <View
      role="radiogroup"
      className={clsx(
        'flex-row rounded-control bg-border',
        isDisabled ? 'opacity-50' : 'opacity-100',
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-auto p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] px-2 py-1',
                isSelected ? 'bg-thumb' : 'bg-transparent',
              )}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'foreground' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
