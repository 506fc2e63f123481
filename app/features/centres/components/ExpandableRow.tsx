import { memo } from 'react';

import { Badge, Icon, ListRow, type ListRowProps } from '../../../components';

/** What a row shows of its item. */
export interface RowSummary extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isInvalid: boolean;
}

interface ExpandableRowProps extends RowSummary {
  id: string;
  isOpen: boolean;
  /** Receives `id` when the row opens, and undefined when it closes. */
  onOpenIdChange: (id?: string) => void;
}

/** The row above an item's editor. It is memoised, so typing in another item does not render it. */
export const ExpandableRow = memo(function ExpandableRow({
  id,
  isOpen,
  isInvalid,
  onOpenIdChange,
  ...row
}: ExpandableRowProps) {
  return (
    <ListRow
      {...row}
      trailing={
        isInvalid && !isOpen ? (
          <Badge label="Unfinished" tone="red" />
        ) : (
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        )
      }
      onPress={() => onOpenIdChange(isOpen ? undefined : id)}
    />
  );
});
