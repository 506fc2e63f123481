import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

export interface InputProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The box that text inputs and pickers share. */
export function getBoxClasses(isInvalid?: boolean, isFocused?: boolean): string {
  const validBorder = isFocused ? 'border-primary' : 'border-border';
  return clsx(
    'min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-surface pl-3.5',
    isInvalid ? 'border-danger' : validBorder,
  );
}

/** A text box without a label. In a bottom sheet, it lifts the sheet above the keyboard. */
export function Input({ icon, trailing, isInvalid, onFocus, onBlur, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;

  return (
    <View className={getBoxClasses(isInvalid, isFocused)}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <NativeInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.foreground }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingLeft: 0,
    paddingRight: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
