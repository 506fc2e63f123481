import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope, useTheme } from '../theme';
import { Text } from './Text';

const MARGIN = 16;

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A centred modal card. It is open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { scheme } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // On Android the keyboard would stay open over the buttons.
  useEffect(() => Keyboard.dismiss(), []);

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
        <View
          className="flex-1 items-center justify-center bg-black/50 px-4"
          style={{ paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
        >
          <View className="w-full max-w-sm shrink overflow-hidden rounded-sheet bg-surface">
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              <View className="gap-2 p-5">
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
