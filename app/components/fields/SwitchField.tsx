import { Switch, View } from 'react-native';

import { useTheme, type Tone } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { FieldMessage, type FieldProps, type LabelProps } from './Field';

interface SwitchFieldProps extends FieldProps<boolean>, LabelProps {
  icon?: IconName;
  tone?: Tone;
  isDisabled?: boolean;
}

/** A row with a switch, for a `ListCard`. */
export function SwitchField({
  label,
  hint,
  error,
  icon,
  tone,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps) {
  const { colors } = useTheme();
  return (
    <View className={error ? 'pb-3' : 'pb-0'}>
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        tone={tone}
        trailing={
          <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            disabled={isDisabled}
            hitSlop={12}
            thumbColor={colors.white}
            trackColor={{ true: colors.primary, false: colors.muted }}
          />
        }
      />
      <FieldMessage error={error} />
    </View>
  );
}
