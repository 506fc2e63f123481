import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card, ListCard } from './Card';

/** A grey block in place of loading content. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}

/** A card of loading rows. `isPlain` omits the card, for rows in a sheet. */
export function ListSkeleton({ rowCount = 4, isPlain }: { rowCount?: number; isPlain?: boolean }) {
  const Container = isPlain ? View : ListCard;
  return (
    <Container>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className={clsx('h-3 rounded-full', index % 2 ? 'w-1/2' : 'w-2/3')} />
            <Skeleton className="h-2.5 w-1/3 rounded-full" />
          </View>
        </View>
      ))}
    </Container>
  );
}

/** The loading state of one record: a card with a heading and text, above a few rows. */
export function DetailSkeleton() {
  return (
    <View className="gap-3">
      <Card className="gap-3">
        <Skeleton className="mb-1 h-5 w-2/3 rounded-full" />
        <Skeleton className="h-3 rounded-full" />
        <Skeleton className="h-3 w-5/6 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </Card>
      <ListSkeleton rowCount={2} />
    </View>
  );
}

/** The loading state of a form: labels above their inputs. */
export function FormSkeleton() {
  return (
    <View className="gap-3">
      {['w-1/4', 'w-1/3', 'w-1/5'].map((widthClass) => (
        <View key={widthClass} className="gap-2.5 pt-1">
          <Skeleton className={clsx('h-3 rounded-full', widthClass)} />
          <Skeleton className="h-[52px] rounded-control" />
        </View>
      ))}
    </View>
  );
}
