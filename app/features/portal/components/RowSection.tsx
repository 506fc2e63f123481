import { Children, type ComponentProps, type PropsWithChildren } from 'react';

import { ListCard, SectionHeader } from '../../../components';

/** A heading above a card of rows. It renders nothing without rows. */
export function RowSection({
  children,
  ...header
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionHeader {...header} />
      <ListCard>{children}</ListCard>
    </>
  );
}
