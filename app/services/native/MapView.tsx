import Constants from 'expo-constants';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type MapMarkerProps,
  type Region,
} from 'react-native-maps';

import { MapLabel, MarkerSymbol } from '../../components/map/MarkerSymbol';
import { getAccuracyCircles, getShapeLabels, SHAPE_STYLE } from '../../components/map/shapes';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { getOffset, type Coordinates } from '../../utils/geo';
import { DEFAULT_MAP_PADDING, type MapMarker, type MapViewProps } from '../map';

/** Long enough for a marker's font to load and its view to be drawn. */
const MARKER_DRAW_MS = 500;
/** The padding leaves at least this, because bounds cannot be fitted in a viewport of no height. */
const MIN_VIEWPORT_HEIGHT = 48;

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });
const toCoordinates = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lng: longitude });

/** Android redraws a tracked marker every 40 ms, so tracking ends after the first draw. */
function StaticMarker(props: PropsWithChildren<MapMarkerProps>) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} anchor={{ x: 0.5, y: 0.5 }} tracksViewChanges={!isDrawn} />;
}

/** A `StaticMarker` shows a new appearance only when it is mounted again. */
function getMarkerKey(marker: MapMarker): string {
  return JSON.stringify({ ...marker, position: null, accuracyM: null, accessibilityLabel: null });
}

function PlatformMap(props: MapViewProps & { scheme: 'light' | 'dark' }) {
  const {
    bounds,
    padding = DEFAULT_MAP_PADDING,
    fitKey,
    circles = [],
    polylines = [],
    markers = [],
  } = props;
  const map = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { south, west, north, east } = bounds ?? {};
  const { top, right, left } = padding;
  const bottom = Math.max(0, Math.min(padding.bottom, height - top - MIN_VIEWPORT_HEIGHT));

  useEffect(() => {
    if (!isReady || width === 0) return;
    if (south === undefined || west === undefined || north === undefined || east === undefined)
      return;
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    map.current?.fitToCoordinates(corners, {
      edgePadding: { top: 0, right, bottom: 0, left },
      animated: false,
    });
  }, [isReady, width, fitKey, south, west, north, east, top, right, bottom, left]);

  function handleRegionChange({ latitude, longitudeDelta }: Region) {
    const widthM = getOffset({ lat: latitude, lng: 0 }, { lat: latitude, lng: longitudeDelta }).x;
    if (width > 0) props.onScaleChange?.(widthM / width);
  }

  return (
    <NativeMap
      ref={map}
      style={styles.map}
      accessibilityLabel={props.accessibilityLabel}
      userInterfaceStyle={props.scheme}
      // Unlike `edgePadding`, this keeps the provider's attribution above a sheet.
      mapPadding={isReady ? { top, right: 0, bottom, left: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          props.onPress?.(toCoordinates(nativeEvent.coordinate));
      }}
    >
      {circles.map(({ id, center, radiusM }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          fillColor={SHAPE_STYLE.fill}
          strokeColor={SHAPE_STYLE.stroke}
          strokeWidth={SHAPE_STYLE.circleStrokeWidth}
        />
      ))}
      {getAccuracyCircles(props).map(({ id, center, radiusM }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          fillColor={SHAPE_STYLE.fill}
          strokeColor="transparent"
        />
      ))}
      {polylines.map(({ id, points, isDashed }) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={isDashed ? SHAPE_STYLE.gapStroke : SHAPE_STYLE.routeStroke}
          strokeWidth={SHAPE_STYLE.lineWidth}
          lineDashPattern={isDashed ? SHAPE_STYLE.dashPattern : undefined}
        />
      ))}
      {getShapeLabels(props).map(({ id, text, position }) => (
        <StaticMarker
          key={`${id} ${text}`}
          coordinate={toLatLng(position)}
          accessibilityLabel={text}
        >
          <MapLabel text={text} />
        </StaticMarker>
      ))}
      {markers.map((marker) => (
        <StaticMarker
          key={getMarkerKey(marker)}
          coordinate={toLatLng(marker.position)}
          accessibilityLabel={marker.accessibilityLabel}
          zIndex={1}
          draggable={marker.onDragEnd !== undefined}
          onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(toCoordinates(nativeEvent.coordinate))}
          onPress={() => marker.onPress?.()}
        >
          <MarkerSymbol marker={marker} />
        </StaticMarker>
      ))}
    </NativeMap>
  );
}

/** Apple Maps on iOS and Google Maps on Android, which needs an API key in the build. */
export function MapView(props: MapViewProps) {
  const { scheme } = useTheme();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return (
      <View
        className="flex-1 items-center justify-center bg-raised px-8"
        style={{ paddingBottom: props.padding?.bottom }}
      >
        <Text color="muted" className="text-center">
          The map is not available in this version of Daymark.
        </Text>
      </View>
    );
  }
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <PlatformMap key={scheme} scheme={scheme} {...props} />;
}

const styles = StyleSheet.create({ map: { flex: 1 } });
