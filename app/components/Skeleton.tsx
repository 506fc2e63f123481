import { clsx } from 'clsx';
import { View } from 'react-native';

import { ListCard } from './Card';

/** A grey block in place of loading content. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}

/** A card of loading rows. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className={clsx('h-3 rounded-full', index % 2 ? 'w-1/2' : 'w-2/3')} />
            <Skeleton className="h-2.5 w-1/3 rounded-full" />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
