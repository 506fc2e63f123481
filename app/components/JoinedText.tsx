import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { PART_SEPARATOR } from '../utils/text';
import { getLineHeight, Text, type TextProps } from './Text';

type JoinedTextProps = TextProps & { children: string };

/** Joins each number to the word after it, as in "5 min", with a no-break space. */
const bindUnits = (text: string) => text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0');

function MeasuredText({ children, numberOfLines, ...props }: JoinedTextProps) {
  const { fontScale } = useWindowDimensions();
  const [isWrapped, setIsWrapped] = useState(false);
  const parts = children.split(PART_SEPARATOR);
  const maxSingleLineHeight = 1.5 * getLineHeight(props.variant, fontScale);

  if (isWrapped) {
    // The extra line keeps the last part, often an amount, visible under a long first part.
    return (
      <Text {...props} numberOfLines={numberOfLines && numberOfLines + 1}>
        {parts.join(parts.length === 2 ? '\n' : ', ')}
      </Text>
    );
  }
  return (
    <Text
      {...props}
      numberOfLines={numberOfLines}
      onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.height > maxSingleLineHeight)}
    >
      {children}
    </Text>
  );
}

/**
 * Text that may come from `joinParts`. If it needs more than one line, it drops the dots, so that
 * none ends a line: two parts get a line each, and more are separated by commas.
 */
export function JoinedText({ children, ...props }: JoinedTextProps) {
  const { width } = useWindowDimensions();
  const text = bindUnits(children);
  if (props.numberOfLines === 1 || !text.includes(PART_SEPARATOR))
    return <Text {...props}>{text}</Text>;
  // A recycled row with the same height gets no layout event, so new text mounts a new element.
  return (
    <MeasuredText key={`${width} ${text}`} {...props}>
      {text}
    </MeasuredText>
  );
}
