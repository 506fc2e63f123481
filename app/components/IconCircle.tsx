import { clsx } from 'clsx';
import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconCircle({ icon, tone = 'blue', size = 40 }: IconCircleProps) {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', TINT_CLASSES[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
