import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from '../hooks/useRefresh';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Replaces the title row. `null` removes it. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the whole screen. */
  background?: ReactNode;
  /** Follows "Offline" in the banner. */
  offlineDetail?: string;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** False for a child that scrolls and pads itself, such as `PagedList`. */
  isScrollable?: boolean;
}

const EDGE_PADDING = 16;
/** Leaves room under the focused input for its error. */
const KEYBOARD_CLEARANCE = 48;

/** The home indicator's inset, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The frame of a screen: header, Offline banner, children 12 points apart, and footer. */
export function Screen({
  header,
  footer,
  background,
  offlineDetail,
  onRefresh,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refresh = useRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {background}
      <View className="gap-3 px-4 pb-3 pt-2">
        {header === undefined ? <ScreenHeader {...headerProps} /> : header}
        <OfflineBanner detail={offlineDetail} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refresh} />}
          contentContainerStyle={{ paddingBottom: EDGE_PADDING + (footer ? 0 : bottomInset) }}
        >
          <View className="gap-3 px-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
