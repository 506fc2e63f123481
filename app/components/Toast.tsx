import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FILLS } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 88;

function presentToast(
  type: 'success' | 'error',
  message: string,
  feedback: NotificationFeedbackType,
) {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
  // The call rejects on a phone without a haptic engine.
  notificationAsync(feedback).catch(() => undefined);
}

/** Confirms an action with a toast and a haptic. */
export function showToast(message: string) {
  presentToast('success', message, NotificationFeedbackType.Success);
}

/** Reports a failed action that has no form to show it in. */
export function showErrorToast(message: string) {
  presentToast('error', message, NotificationFeedbackType.Error);
}

function ToastBody({ text1: message, type, isVisible }: ToastConfigParams<unknown>) {
  if (!message) return null;
  const isError = type === 'error';
  return (
    // A hidden toast stays mounted off the screen, where a screen reader would find it.
    <View aria-hidden={!isVisible} className="w-full px-4">
      <View className="flex-row items-center gap-3 rounded-control bg-foreground px-4 py-3">
        <View
          className="rounded-full p-1"
          style={{ backgroundColor: isError ? FILLS.red : FILLS.green }}
        >
          <Icon name={isError ? 'alert' : 'checkmark'} size={14} color="white" />
        </View>
        <Text weight="medium" color="surface" className="flex-1">
          {message}
        </Text>
      </View>
    </View>
  );
}

const CONFIG: ToastConfig = {
  success: (params) => <ToastBody {...params} />,
  error: (params) => <ToastBody {...params} />,
};

/** Draws toasts. It is mounted once, above the navigator. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View style={[styles.host, { bottom: Math.max(0, keyboardHeight - bottom) }]}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
