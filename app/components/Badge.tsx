import { clsx } from 'clsx';
import { View } from 'react-native';

import { TINT_CLASSES, type StatusStyle } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status in words, on a tint of its tone. */
export function Badge({ label, tone, icon }: StatusStyle & { icon?: IconName }) {
  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', TINT_CLASSES[tone])}
    >
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}
