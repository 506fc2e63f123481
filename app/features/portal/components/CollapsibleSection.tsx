import { Children, useState, type PropsWithChildren } from 'react';

import { RowSection } from './RowSection';

const COLLAPSED_ROW_COUNT = 3;

/** A `RowSection` that starts with its first rows, so that the sections below stay in view. */
export function CollapsibleSection({ title, children }: PropsWithChildren<{ title: string }>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const toggle = {
    label: isExpanded ? 'Show fewer' : `Show ${rows.length - COLLAPSED_ROW_COUNT} more`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <RowSection title={title} action={rows.length > COLLAPSED_ROW_COUNT ? toggle : undefined}>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
    </RowSection>
  );
}
