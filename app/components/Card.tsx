import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

/** A padded surface. */
export function Card({ className, ...props }: ViewProps) {
  return <View {...props} className={clsx('rounded-card bg-surface p-4', className)} />;
}

/** A line between rows. */
export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of a few rows with dividers between them. A list that can grow uses `PagedList`. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <View className="rounded-card bg-surface px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
