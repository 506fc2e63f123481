import type { PropsWithChildren } from 'react';
import { Modal, View } from 'react-native';

import { ThemeScope, useTheme } from '../theme';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A centred modal card. It is open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { scheme } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme}>
        <View className="flex-1 items-center justify-center bg-black/50 p-4">
          <View className="w-full max-w-sm gap-2 rounded-sheet bg-surface p-5">
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
