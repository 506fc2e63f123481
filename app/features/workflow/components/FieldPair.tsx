import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fits a date such as "Wed 13 Jan" and the field's icon. */
const MIN_FIELD_WIDTH = 150;

/** Two short fields side by side, or one above the other when they do not fit. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View className="flex-row flex-wrap gap-3">
      <View style={style}>{first}</View>
      <View style={style}>{second}</View>
    </View>
  );
}
