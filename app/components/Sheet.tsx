import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user closes the sheet, not when `isOpen` turns false. */
  onClose: () => void;
  title?: string;
  /** A tall sheet for a child that scrolls and pads itself. Otherwise it fits its children. */
  isTall?: boolean;
}

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION = { duration: 250 };
// Without an animation the modal unmounts synchronously, and a pending render restores its portal.
const SINGLE_FRAME_ANIMATION = { duration: 1 };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

/** The props that theme any bottom sheet, including one that stays open over a map. */
export function useSheetStyle() {
  const { colors } = useTheme();
  return {
    // An accessible container would hide its children from VoiceOver.
    accessible: false,
    accessibilityRole: 'none',
    backgroundStyle: { backgroundColor: colors.surface, borderRadius: 24 },
    handleIndicatorStyle: { backgroundColor: colors.border, width: 40 },
  } as const;
}

/** A modal bottom sheet. Its children render outside the screen, so they have no `useRoute`. */
export function Sheet({ isOpen, onClose, title, isTall, children }: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const insets = useSafeAreaInsets();
  const sheetStyle = useSheetStyle();
  const isMotionReduced = useReducedMotion();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = sheet.current;
    Keyboard.dismiss();
    isPresented.current = true;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      if (isPresented.current) modal?.dismiss();
      isPresented.current = false;
    };
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const header = title ? (
    <View className="flex-row items-center pb-1 pl-4 pr-2">
      <Text variant="title" role="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close" variant="plain" color="muted" onPress={onClose} />
    </View>
  ) : null;

  return (
    <BottomSheetModal
      {...sheetStyle}
      ref={sheet}
      stackBehavior="push"
      topInset={insets.top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={isMotionReduced ? SINGLE_FRAME_ANIMATION : ANIMATION}
      overrideReduceMotion={ReduceMotion.Never}
      backdropComponent={Backdrop}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        <View accessibilityViewIsModal className="flex-1">
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView accessibilityViewIsModal keyboardShouldPersistTaps="handled">
          {header}
          <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
