import { View } from 'react-native';

import { ListSkeleton } from '../../../components';

/** Loading rows that align with the rows of a map's sheet, which has no card padding. */
export function SheetSkeleton({ rowCount }: { rowCount?: number }) {
  return (
    <View className="-mx-4">
      <ListSkeleton rowCount={rowCount} />
    </View>
  );
}
