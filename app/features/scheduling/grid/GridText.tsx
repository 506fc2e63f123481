import { Text, type TextProps } from '../../../components';

/** Seven columns leave little room for larger text. */
const MAX_FONT_SCALE = 1.15;
const CAPTION_STYLE = { fontSize: 10, lineHeight: 14, letterSpacing: -0.3 };

/** One line of text in a column of the grid. */
export function GridText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

/** The smallest text of the grid, which fits a column on a 320-point screen. */
export function GridCaption(props: TextProps) {
  return <GridText weight="medium" adjustsFontSizeToFit style={CAPTION_STYLE} {...props} />;
}
