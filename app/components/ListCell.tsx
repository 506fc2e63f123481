import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A cell's `onLayout` closes over its index, and
 * FlashList 2.0.2 throws "not enough layouts" if the list has shrunk below that index by the time
 * the event arrives. This cell calls only its current handler, and none once it has unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => (currentOnLayout.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
