import { View } from 'react-native';

import { useServices } from '../../hooks';
import type { MapViewProps } from '../../services/map';

/** A small map inside a scrolling screen. It ignores touches, so that they scroll the screen. */
export function MapPreview(props: MapViewProps) {
  const { MapView } = useServices();
  return (
    <View className="pointer-events-none h-44 overflow-hidden rounded-control border border-border">
      <MapView {...props} />
    </View>
  );
}
