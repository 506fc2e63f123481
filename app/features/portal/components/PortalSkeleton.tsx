import { View } from 'react-native';

import { Card, Skeleton } from '../../../components';

const SHORTCUT_COUNT = 8;

/** The loading state of the shift card. */
export function ShiftCardSkeleton() {
  return (
    <View className="gap-3.5 rounded-hero bg-surface p-[18px] pt-6">
      <Skeleton className="h-3 w-1/3 rounded-full" />
      <Skeleton className="h-8 w-2/3 rounded-full" />
      <Skeleton className="h-3 w-2/5 rounded-full" />
      <Skeleton className="h-[52px] rounded-control" />
    </View>
  );
}

function CountCardSkeleton() {
  return (
    <View className="flex-1 flex-row items-center gap-2.5 rounded-card bg-surface px-3.5 py-3">
      <Skeleton className="h-10 w-10 rounded-full" />
      <Skeleton className="h-3 w-1/2 rounded-full" />
    </View>
  );
}

/** The loading state of the count cards and the shortcuts. */
export function SectionsSkeleton() {
  return (
    <>
      <View className="flex-row gap-3">
        <CountCardSkeleton />
        <CountCardSkeleton />
      </View>
      <Card className="flex-row flex-wrap gap-y-5 px-0">
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <View key={index} className="w-1/4 items-center gap-2.5">
            <Skeleton className="h-12 w-12 rounded-full" />
            <Skeleton className="h-2.5 w-12 rounded-full" />
          </View>
        ))}
      </Card>
    </>
  );
}
