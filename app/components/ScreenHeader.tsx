import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** A tab's header: a large title at the left and no back button. */
  hasLargeTitle?: boolean;
  /** Usually an `IconButton`. */
  action?: ReactNode;
  /** An `IconButton` before `action`. */
  secondaryAction?: ReactNode;
}

/** The round back button. */
export function BackButton({ isFloating }: { isFloating?: boolean }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label="Back"
      variant={isFloating ? 'floating' : 'surface'}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The title row of a `Screen`. */
export function ScreenHeader({ title, hasLargeTitle, action, secondaryAction }: ScreenHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {!hasLargeTitle && <BackButton />}
      {/* Centres the title by taking the width of `secondaryAction`, if the title leaves it. */}
      {secondaryAction && !hasLargeTitle ? <View className="max-w-11 grow-[999] basis-0" /> : null}
      <View className="shrink grow">
        {title ? (
          <Text
            role="heading"
            variant={hasLargeTitle ? 'largeTitle' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            className={hasLargeTitle ? 'text-left' : 'text-center'}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {secondaryAction}
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
}
