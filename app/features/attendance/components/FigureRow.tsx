import { View } from 'react-native';

import { Text } from '../../../components';

/** A few labelled values side by side, on a panel inside a card or a sheet. */
export function FigureRow({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <View className="flex-row gap-2 rounded-control bg-raised px-2 py-3">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className="shrink grow items-center justify-between">
          <Text variant="title" weight="bold" isTabular className="text-center">
            {value}
          </Text>
          <Text variant="secondary" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
