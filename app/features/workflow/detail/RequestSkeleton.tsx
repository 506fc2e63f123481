import { View } from 'react-native';

import { Card, Divider, ListSkeleton, Skeleton } from '../../../components';

/** The loading state of Request Detail: the summary card above the approval chain. */
export function RequestSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-1/2 rounded-full" />
            <Skeleton className="h-2.5 w-2/3 rounded-full" />
          </View>
        </View>
        <Divider />
        {['w-1/2', 'w-1/4', 'w-2/5'].map((widthClass) => (
          <View key={widthClass} className="flex-row gap-10 py-1">
            <Skeleton className="h-3 w-1/4 rounded-full" />
            <Skeleton className={`h-3 rounded-full ${widthClass}`} />
          </View>
        ))}
      </Card>
      <Skeleton className="mb-1 mt-3 h-3.5 w-1/3 rounded-full" />
      <ListSkeleton rowCount={2} />
    </>
  );
}
