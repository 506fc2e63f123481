import { clsx } from 'clsx';
import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted message. A red one is an alert. */
export function Notice({ message, tone = 'blue', icon, action }: NoticeProps) {
  const isAlert = tone === 'red';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      className={clsx('flex-row gap-2 rounded-control px-3 py-2.5', TINT_CLASSES[tone])}
    >
      <Icon
        name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-circle-outline')}
        size={18}
        color={tone}
      />
      <View className="flex-1 items-start">
        <Text variant="secondary" weight="medium" color={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="text" isCompact className="-mb-2 -ml-1" />}
      </View>
    </View>
  );
}
