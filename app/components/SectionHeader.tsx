import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** A heading above a card. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="mt-2 flex-row items-center">
      <Text variant="section" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <Button {...action} variant="text" isCompact className="-my-3" />}
    </View>
  );
}
