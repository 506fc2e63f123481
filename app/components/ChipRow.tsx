import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Text } from './Text';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of filters, one of them selected. It extends over its parent's 16-point padding. */
export function ChipRow<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                className="min-h-11 justify-center active:opacity-70"
              >
                <View
                  className={clsx(
                    'rounded-full border px-4 py-2',
                    isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
                  )}
                >
                  <Text variant="label" color={isSelected ? 'white' : 'foreground'}>
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
