import { clsx } from 'clsx';
import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '../theme';
import { getInitials } from '../utils/text';
import { Text } from './Text';

// Orange is omitted, because its tint is hard to tell from amber's.
const TONES: Tone[] = ['blue', 'green', 'violet', 'amber', 'red', 'grey'];
const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 1_000_003;

function selectTone(name: string): Tone {
  const hash = [...name].reduce(
    (value, character) => (value * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return TONES[hash % TONES.length] ?? 'blue';
}

/** A person's initials. One name always gets the same tone. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const tone = selectTone(name);
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', TINT_CLASSES[tone])}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
