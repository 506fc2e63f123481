import { View } from 'react-native';

import { Skeleton } from '../../../components';
import { DAYS_PER_WEEK } from '../week';
import { GridLine } from './GridLine';

/** Loading rows of the grid. */
export function GridSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <View>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <GridLine key={rowIndex} heading={<Skeleton className="h-6 w-6 rounded-full" />}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
            <Skeleton key={dayIndex} className="m-px h-12 flex-1 rounded-lg" />
          ))}
        </GridLine>
      ))}
    </View>
  );
}
