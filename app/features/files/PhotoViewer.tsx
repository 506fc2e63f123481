import { StatusBar } from 'expo-status-bar';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components';
import { ThemeScope } from '../../theme';
import { StoredImage } from './StoredImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  fileId: string;
  label: string;
  onClose: () => void;
}

/** An uploaded photo, full screen and zoomable. It is open for as long as it is mounted. */
export function PhotoViewer({ fileId, label, onClose }: PhotoViewerProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope scheme="dark">
          <StatusBar style="light" />
          <View className="flex-1 bg-black">
            <ZoomableView>
              <StoredImage fileId={fileId} label={label} contentFit="contain" style={{ flex: 1 }} />
            </ZoomableView>
            <View className="absolute right-4" style={{ top: top + 8 }}>
              <IconButton icon="close" label="Close photo" onPress={onClose} />
            </View>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
