import BottomSheet from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useRuntime';
import type { MapViewProps } from '../../services/map';
import { FLOATING_SHADOW } from '../../theme';
import { OfflineBanner } from '../OfflineBanner';
import { BackButton } from '../ScreenHeader';
import { useSheetStyle } from '../Sheet';

const TOP_BAR_HEIGHT = 60;
const MAP_MARGIN = 36;
const SHEET_RESTING_FRACTION = 0.5;
const SHEET_SNAP_POINTS = ['20%', `${SHEET_RESTING_FRACTION * 100}%`, '100%'];

interface MapScreenProps extends PropsWithChildren {
  map: Omit<MapViewProps, 'padding'>;
  /** Shown in a pill between the back button and `action`. */
  title?: ReactNode;
  action?: ReactNode;
  /** Follows "Offline" in the banner. */
  offlineDetail?: string;
  /** The height that `children` cover. Defaults to that of a resting `MapSheet`. */
  coveredHeight?: number;
}

/** A full-screen map with floating controls. `children` lie over its lower part. */
export function MapScreen({
  map,
  title,
  action,
  offlineDetail,
  coveredHeight,
  children,
}: MapScreenProps) {
  const { MapView } = useServices();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const padding = {
    top: top + TOP_BAR_HEIGHT + MAP_MARGIN,
    right: MAP_MARGIN,
    bottom:
      (coveredHeight ?? (height - top - TOP_BAR_HEIGHT) * SHEET_RESTING_FRACTION) + MAP_MARGIN,
    left: MAP_MARGIN,
  };

  return (
    <View className="flex-1 justify-end overflow-hidden bg-background">
      <View style={StyleSheet.absoluteFill}>
        <MapView {...map} padding={padding} />
      </View>
      <View className="absolute inset-x-4 gap-2" style={[styles.overlay, { top: top + 8 }]}>
        <View className="flex-row items-center justify-between gap-2" style={styles.overlay}>
          <BackButton isFloating />
          {title && (
            <View
              className="min-h-11 shrink flex-row items-center rounded-full bg-surface"
              style={FLOATING_SHADOW}
            >
              {title}
            </View>
          )}
          <View className="w-11">{action}</View>
        </View>
        <View className="rounded-control bg-surface">
          <OfflineBanner detail={offlineDetail} />
        </View>
      </View>
      {children}
    </View>
  );
}

/** The sheet of a `MapScreen`. It can be dragged to three heights and never closes. */
export function MapSheet({ ref, children }: PropsWithChildren<{ ref?: Ref<BottomSheet> }>) {
  const { top } = useSafeAreaInsets();
  const sheetStyle = useSheetStyle();
  return (
    <BottomSheet
      {...sheetStyle}
      backgroundStyle={[sheetStyle.backgroundStyle, FLOATING_SHADOW]}
      ref={ref}
      index={1}
      snapPoints={SHEET_SNAP_POINTS}
      topInset={top + TOP_BAR_HEIGHT}
      enableDynamicSizing={false}
      animateOnMount={false}
      keyboardBehavior="extend"
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
