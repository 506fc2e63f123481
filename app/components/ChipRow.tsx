import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
}

/** A scrolling row of filters, one of them selected. It extends over its parent's 16-point padding. */
export function ChipRow<Value extends string>({ options, value, onChange }: ChipRowProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenter = centersByValue[value];

  // Keeps the selected chip in view.
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollView.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <View role="radiogroup" className="-mx-4">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4">
          {options.map((option) => {
            const isSelected = option.value === value;
            const color = isSelected ? 'white' : 'foreground';
            return (
              <Pressable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setCentersByValue((centers) => ({
                    ...centers,
                    [option.value]: layout.x + layout.width / 2,
                  }))
                }
                className="min-h-11 justify-center active:opacity-70"
              >
                <View
                  className={clsx(
                    'max-w-64 flex-row items-center gap-1.5 rounded-full border px-4 py-2',
                    isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
                  )}
                >
                  {option.icon && <Icon name={option.icon} size={16} color={color} />}
                  <Text variant="label" numberOfLines={1} color={color} className="shrink">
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
