import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowGrid } from './useIsNarrowGrid';

/** Lays out seven day columns, with `heading` beside them or, in a narrow grid, above them. */
export function GridLine({ heading, children }: PropsWithChildren<{ heading?: ReactNode }>) {
  if (useIsNarrowGrid()) {
    return (
      <View className="bg-surface px-0.5">
        {heading ? (
          <View aria-hidden className="flex-row items-center gap-1.5 px-1.5 pb-1 pt-2">
            {heading}
          </View>
        ) : null}
        <View className="flex-row">{children}</View>
      </View>
    );
  }
  return (
    <View className="flex-row bg-surface px-1 py-px">
      <View aria-hidden className="w-12 items-center justify-center gap-0.5">
        {heading}
      </View>
      {children}
    </View>
  );
}
