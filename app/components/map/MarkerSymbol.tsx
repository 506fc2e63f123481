import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';

import type { MarkerAppearance } from '../../services/map';
import { COLORS, FILLS, FONTS } from '../../theme';

const { white, primary, foreground } = COLORS.light;

/** The side of the square that holds any symbol. Its centre is the marker's position. */
const MARKER_SIZE = 44;
/** Twice the pin's height, so that its tip is at the centre. */
const PIN_MARKER_SIZE = 80;

function Disc({ size, color, text }: { size: number; color: string; text?: string }) {
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  return (
    <View style={[styles.centred, styles.disc, shape]}>
      {text !== undefined && (
        <Text allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

function renderSymbol(marker: MarkerAppearance) {
  switch (marker.kind) {
    case 'position':
      return <Disc size={22} color={primary} />;
    case 'start':
      // Larger than the end marker, which covers it on a round trip.
      return <Disc size={30} color={FILLS.green} />;
    case 'end':
      return <Disc size={18} color={FILLS.grey} />;
    case 'avatar':
      return <Disc size={40} color={FILLS[marker.tone]} text={marker.initials} />;
    case 'numbered': {
      const { numbers, isStart } = marker;
      return (
        <Disc
          size={numbers.length > 1 ? MARKER_SIZE : 36}
          color={isStart ? FILLS.green : FILLS.violet}
          text={numbers.length > 2 ? `${numbers[0]}…` : numbers.join(',')}
        />
      );
    }
    case 'cluster':
      return <Disc size={MARKER_SIZE} color={primary} text={`+${marker.count}`} />;
    case 'pin':
      return <Ionicons name="location" size={40} color={primary} style={styles.pin} />;
  }
}

/** The side of the square that `MarkerSymbol` draws for a marker of this kind. */
export function getMarkerSize({ kind }: MarkerAppearance): number {
  return kind === 'pin' ? PIN_MARKER_SIZE : MARKER_SIZE;
}

/** The picture of a map marker, for every implementation of `MapView`. */
export function MarkerSymbol({ marker }: { marker: MarkerAppearance }) {
  const size = getMarkerSize(marker);
  return (
    <View style={[styles.centred, { width: size, height: size }]}>{renderSymbol(marker)}</View>
  );
}

/** The label of a circle or a polyline. It is drawn above its position, clear of the shape. */
export function MapLabel({ text }: { text: string }) {
  return (
    <View style={styles.labelFrame}>
      <View style={styles.label}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

// Map markers render outside the app's view tree on Android, so they use no theme classes.
const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderWidth: 3, borderColor: white },
  text: { color: white, fontFamily: FONTS.bold, fontSize: 12 },
  pin: { marginBottom: 36 },
  labelFrame: { paddingBottom: 36 },
  label: {
    maxWidth: 200,
    borderRadius: 14,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: FILLS.grey,
    backgroundColor: foreground,
  },
});
