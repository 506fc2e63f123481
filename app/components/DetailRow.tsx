import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a photo. */
  value: ReactNode;
}

/** A label with its value beside it, for a card that describes a record. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <View className="flex-row gap-3">
      <Text variant="secondary" className="w-1/3 pt-0.5">
        {label}
      </Text>
      <View className="flex-1 items-start">
        {typeof value === 'string' ? (
          <Text weight="medium" selectable className="max-w-full">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
