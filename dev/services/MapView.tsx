import { useEffect, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getMarkerSize, MapLabel, MarkerSymbol } from '../../app/components/map/MarkerSymbol';
import { getAccuracyCircles, getShapeLabels, SHAPE_STYLE } from '../../app/components/map/shapes';
import {
  DEFAULT_MAP_PADDING,
  type MapCircle,
  type MapMarker,
  type MapViewProps,
} from '../../app/services/map';
import { useTheme } from '../../app/theme';
import { Backdrop } from './map/Backdrop';
import { fitCamera, type Camera, type ScreenPoint } from './map/camera';

/** Jest has no layout, so the map starts at the size of a phone. */
const INITIAL_SIZE = { width: 390, height: 844 };
const LABEL_BOX_SIZE = 200;

function centerAt({ x, y }: ScreenPoint, size: number): ViewStyle {
  return {
    position: 'absolute',
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

const getPagePoint = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

function Marker({ marker, camera }: { marker: MapMarker; camera: Camera }) {
  const [drag, setDrag] = useState<{ start: ScreenPoint; current: ScreenPoint }>();
  const resting = camera.toScreen(marker.position);
  const point = drag
    ? { x: resting.x + drag.current.x - drag.start.x, y: resting.y + drag.current.y - drag.start.y }
    : resting;
  const common = {
    testID: `map-marker-${marker.kind}`,
    accessibilityLabel: marker.accessibilityLabel,
    style: centerAt(point, getMarkerSize(marker)),
    children: <MarkerSymbol marker={marker} />,
  };

  if (marker.onPress)
    return <Pressable {...common} accessibilityRole="button" onPress={marker.onPress} />;
  return (
    <View
      {...common}
      accessible
      accessibilityRole="image"
      onStartShouldSetResponder={() => marker.onDragEnd !== undefined}
      onResponderGrant={(event) =>
        setDrag({ start: getPagePoint(event), current: getPagePoint(event) })
      }
      onResponderMove={(event) => setDrag(drag && { ...drag, current: getPagePoint(event) })}
      onResponderRelease={() => {
        setDrag(undefined);
        marker.onDragEnd?.(camera.toCoordinates(point));
      }}
    />
  );
}

/**
 * Draws the shapes to scale on a generated backdrop. It does not pan or zoom. Tests read the
 * shapes from its props or by the ids `map-circle`, `map-polyline` and `map-marker-<kind>`.
 */
export function MapView(props: MapViewProps) {
  const {
    bounds,
    padding = DEFAULT_MAP_PADDING,
    circles = [],
    polylines = [],
    markers = [],
  } = props;
  const { onPress, onScaleChange } = props;
  const { scheme } = useTheme();
  const [size, setSize] = useState(INITIAL_SIZE);
  const camera = fitCamera(bounds, size, padding);
  const { metresPerPoint } = camera;

  useEffect(() => onScaleChange?.(metresPerPoint), [onScaleChange, metresPerPoint]);

  function getCircleProps({ center, radiusM }: MapCircle) {
    const { x, y } = camera.toScreen(center);
    return { cx: x, cy: y, r: radiusM / metresPerPoint, fill: SHAPE_STYLE.fill };
  }

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View
        testID="map-surface"
        accessible
        accessibilityRole="image"
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => onPress !== undefined}
        onResponderRelease={({ nativeEvent }) =>
          onPress?.(camera.toCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
        }
      >
        <Svg width={size.width} height={size.height} style={styles.inert}>
          <Backdrop camera={camera} size={size} scheme={scheme} />
          {circles.map((circle) => (
            <Circle
              key={circle.id}
              testID="map-circle"
              {...getCircleProps(circle)}
              stroke={SHAPE_STYLE.stroke}
              strokeWidth={SHAPE_STYLE.circleStrokeWidth}
            />
          ))}
          {getAccuracyCircles(props).map((circle) => (
            <Circle key={circle.id} {...getCircleProps(circle)} />
          ))}
          {polylines.map(({ id, points, isDashed }) => (
            <Polyline
              key={id}
              testID="map-polyline"
              points={points.map(camera.toScreen).flatMap(({ x, y }) => [x, y])}
              fill="none"
              stroke={isDashed ? SHAPE_STYLE.gapStroke : SHAPE_STYLE.routeStroke}
              strokeWidth={SHAPE_STYLE.lineWidth}
              strokeDasharray={isDashed ? SHAPE_STYLE.dashPattern : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {getShapeLabels(props).map(({ id, text, position }) => (
        <View key={id} style={[centerAt(camera.toScreen(position), LABEL_BOX_SIZE), styles.inert]}>
          <MapLabel text={text} />
        </View>
      ))}
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} camera={camera} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
