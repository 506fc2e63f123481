import { useWindowDimensions } from 'react-native';

/** Seven 44-point cells, the 48-point name column and 16 points of padding at each side. */
const MIN_WIDTH_WITH_NAME_COLUMN = 7 * 44 + 48 + 2 * 16;

/** True where a name column would make the cells too small to tap, so names go above them. */
export function useIsNarrowGrid(): boolean {
  return useWindowDimensions().width < MIN_WIDTH_WITH_NAME_COLUMN;
}
